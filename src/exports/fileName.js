// Two names this long, at up to four bytes a character, and a caveat stay under the 255 bytes of a file's name.
const LONGEST_PART = 24;

// What some file system forbids, what means something in a file's address, and the marks that reverse text.
const UNSAFE_CHARACTERS = /[\u0000-\u001F\u007F/\\:*?"<>|#%\u202A-\u202E\u2066-\u2069]/g;

function safePart(text) {
  const cleaned = text
    .normalize("NFC")
    .replace(UNSAFE_CHARACTERS, " ")
    .replace(/\s+/g, " ")
    .replace(/^[ .]+/, "");
  return [...cleaned]
    .slice(0, LONGEST_PART)
    .join("")
    .replace(/[ .]+$/, "");
}

/** A readable name that is safe on any system, such as "Villa - Kitchen.pdf". */
export function fileName(parts, extension) {
  const name = parts.map(safePart).filter(Boolean).join(" - ");
  return `${name || "Tumstock"}.${extension}`;
}
