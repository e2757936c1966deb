import escapeHtml from "escape-html";

// XML has no way to write these, and a pasted name can hold them.
const CONTROL_CHARACTERS = /[\u0000-\u001F\u007F\uFFFE\uFFFF]/g;

/** Makes any text safe between tags, and inside a quoted attribute, of HTML or SVG. */
export function escapeMarkup(text) {
  return escapeHtml(String(text).replace(CONTROL_CHARACTERS, " "));
}
