import { createElement } from "react";

/** The gl service with no GPU behind it. */
export function createTestGl() {
  return { View: (props) => createElement("View", { testID: "gl", ...props }) };
}
