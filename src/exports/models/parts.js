// A part of a model is a mesh with a look: `{ positions, faces }` and either a `colour`, such as "#C8C8C8", or a
// `picture`, `{ bytes, extension }`, with `uvs`: for each vertex its place in the picture, from the bottom left.

// Numbers are written to this many steps in a metre, or across a picture.
const STEPS = 10_000;

export const nameOfPart = (index) => `part${index + 1}`;
export const nameOfPicture = ({ picture }, index) => `${nameOfPart(index)}.${picture.extension}`;

/** What a file says of its units. A mesh from photos that gave no true scale has `isUnscaled`. */
export const unitsNote = ({ isUnscaled }) => (isUnscaled ? "not to scale" : "in metres with Y up");

export const rounded = (value) => Math.round(value * STEPS) / STEPS;

/** The parts' pictures, as a zip takes them. */
export function pictureFiles(parts) {
  return parts.flatMap((part, index) =>
    part.picture ? [{ name: nameOfPicture(part, index), pieces: [part.picture.bytes] }] : [],
  );
}
