import { getRandomValues } from "expo-crypto";

export function randomBytes(count) {
  return getRandomValues(new Uint8Array(count));
}
