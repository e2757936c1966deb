import { strFromU8, strToU8 } from "fflate";

const COMMENT_MARKER = [0xff, 0xfe];

// 8 × 6 grey pixels.
const BLANK_BASE64 =
  "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQH/wAARCAAGAAgDAREAAhEAAxEA/8QAFAABAAAAAAAAAAAAAAAAAAAAAP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAgADAAA/AAP/2Q==";

// 40 × 36 pixels: a dark roof over a red wall, with the door to the left, and the window and chimney to the right.
const TOY_HOUSE_FRONT_BASE64 =
  "iVBORw0KGgoAAAANSUhEUgAAACgAAAAkCAIAAAB0Xu9BAAAAa0lEQVRYw2O0tnZgoDbYunoSmoh3aB6aCBPVbSUSjFo8avGoxUPfYkZalFyD2sejFg9/i1mqWN+PLB+PWkw3wEK5EdbLFuORPRoVS6zFmAbh0kwJGHlxPGrx8LeYCvmYvMw28oJ61OLhbzEARIANpUjoVZgAAAAASUVORK5CYII=";

const fromBase64 = (text) => Uint8Array.from(atob(text), (letter) => letter.charCodeAt(0));

export const blankJpeg = () => fromBase64(BLANK_BASE64);
export const toyHouseFrontPng = () => fromBase64(TOY_HOUSE_FRONT_BASE64);

// A JPEG starts with a two-byte marker. Each segment after it is a marker, and then a length that counts itself.
const endOfSegment = (jpeg, start) => start + 2 + 256 * jpeg[start + 2] + jpeg[start + 3];
const startOfSecondSegment = (jpeg) => endOfSegment(jpeg, 2);

/** The picture with `data` in a comment, where it survives being moved, copied and reloaded. */
export function withNote(jpeg, data) {
  const text = strToU8(JSON.stringify(data));
  const length = text.length + 2;
  const start = startOfSecondSegment(jpeg);
  const head = [...jpeg.subarray(0, start), ...COMMENT_MARKER, Math.floor(length / 256), length % 256, ...text];
  const noted = new Uint8Array(head.length + jpeg.length - start);
  noted.set(head);
  noted.set(jpeg.subarray(start), head.length);
  return noted;
}

export function noteOf(jpeg) {
  const start = startOfSecondSegment(jpeg);
  return JSON.parse(strFromU8(jpeg.subarray(start + 4, endOfSegment(jpeg, start))));
}
