import { useEffect, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";

// Two lines of a field's hint or problem.
const ROOM_UNDER_FIELD = 48;

function showFocusedField(scrollView) {
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !scrollView?.contains(field)) return;
  const hidden = field.getBoundingClientRect().bottom + ROOM_UNDER_FIELD - scrollView.getBoundingClientRect().bottom;
  if (hidden > 0) scrollView.scrollTo({ y: scrollView.scrollTop + hidden });
}

/** A ScrollView for fields. When the keyboard has made it smaller, it brings the focused one back into view. */
export default function FormScrollView(props) {
  const scrollView = useRef(null);
  useEffect(() => {
    const listener = Keyboard.addListener("keyboardDidShow", () => showFocusedField(scrollView.current));
    return () => listener.remove();
  }, []);

  return <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled" {...props} />;
}
