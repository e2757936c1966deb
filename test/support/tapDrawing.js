import { act, screen } from "@testing-library/react-native";
import { settle } from "./user.js";

/** The web view of the drawing on screen, once it is drawn. Its page is `props.html`. */
export const findDrawing = async () => (await screen.findAllByTestId("page", {}, { timeout: 30_000 })).at(-1);

/** Taps a point, in the drawing's metres. */
export async function tapDrawing(point) {
  const page = await findDrawing();
  act(() => void page.props.onMessage(JSON.stringify({ point, zoom: 1 })));
  await settle();
}
