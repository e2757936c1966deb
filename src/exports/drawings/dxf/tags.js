// A DXF is a list of tags. Each takes two lines: a group code, and its value.

const FRACTIONS = { "⅛": "1/8", "¼": "1/4", "⅜": "3/8", "½": "1/2", "⅝": "5/8", "¾": "3/4", "⅞": "7/8" };
// What CAD would read as a code: %%d is a degree sign, %< starts a field, \U+0041 is a letter and \P a new line.
const CODE_START = /%(?=[%<])|\\(?=[UM]\+|[P~])/gi;
// Programs disagree on how to escape those codes. Parted by this, none of them sees one.
const ZERO_WIDTH_SPACE = "\u200B";

/** Takes codes and values in turns. */
export const tags = (...codesAndValues) => `${codesAndValues.join("\r\n")}\r\n`;

export const section = (name, content) => [tags(0, "SECTION", 2, name), content, tags(0, "ENDSEC")].join("");

/** One line of text that CAD shows as it stands. */
export function dxfText(text) {
  return (
    text
      .replace(/[\u0000-\u001F\u007F\u0085\u2028\u2029]/g, " ")
      .replace(/\^/g, "^ ")
      .replace(CODE_START, `$&${ZERO_WIDTH_SPACE}`)
      // CAD's fonts lack the eighths.
      .replace(/(\d?)([⅛¼⅜½⅝¾⅞])/g, (_match, digit, fraction) => (digit ? `${digit} ` : "") + FRACTIONS[fraction])
  );
}

/** Gives `nextHandle()`. Every object in a file has a hexadecimal handle of its own. */
export function createHandles() {
  let count = 0;
  return () => (++count).toString(16).toUpperCase();
}
