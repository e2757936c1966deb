import { mergeClasses } from "../../src/utils/mergeClasses.js";

test.each([
  ["min-w-touch", "min-w-16"],
  ["min-h-touch", "min-h-[60px]"],
  ["max-w-page", "max-w-dialog"],
  ["rounded-card", "rounded-full"],
  ["font-body", "font-heavy"],
])("%s gives way to a later %s", (earlier, later) => {
  expect(mergeClasses(earlier, later)).toBe(later);
});
