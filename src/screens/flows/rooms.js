import RoomEditorScreen from "../RoomEditorScreen.js";
import RoomScreen from "../RoomScreen.js";
import { arScreen, pageScreen } from "./screenTypes.js";

export const roomScreens = { Room: arScreen(RoomScreen), RoomEditor: pageScreen(RoomEditorScreen) };
