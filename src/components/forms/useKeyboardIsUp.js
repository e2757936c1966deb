import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

/** For a form that must make room while the user types. It changes as the keyboard starts to move. */
export function useKeyboardIsUp() {
  const [isUp, setUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener("keyboardWillShow", () => setUp(true)),
      Keyboard.addListener("keyboardWillHide", () => setUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isUp;
}
