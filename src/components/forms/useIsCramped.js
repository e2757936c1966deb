import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

// A phone has less than this above its keyboard, and an upright iPad more.
const ROOMY_HEIGHT = 640;

/** Whether the keyboard leaves so little of the screen that a form must make room for its fields. */
export function useIsCramped() {
  const [isCramped, setCramped] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener("keyboardWillShow", ({ endCoordinates }) =>
        setCramped(endCoordinates.screenY < ROOMY_HEIGHT),
      ),
      Keyboard.addListener("keyboardWillHide", () => setCramped(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isCramped;
}
