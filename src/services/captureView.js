import { strToU8 } from "fflate";
import { captureRef } from "react-native-view-shot";

const ONE_BYTE_A_CHARACTER = true;

/** The JPEG bytes of a React Native view. */
export async function captureView(ref) {
  const base64 = await captureRef(ref, { format: "jpg", quality: 0.9, result: "base64" });
  return strToU8(atob(base64), ONE_BYTE_A_CHARACTER);
}
