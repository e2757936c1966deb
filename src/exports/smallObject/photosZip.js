import { strToU8 } from "fflate";
import { positionOf } from "../../geometry/transform.js";
import { rounded } from "../models/parts.js";
import { storedZip } from "../models/storedZip.js";

/** Names that sort in the order of taking. */
export const nameOfPhoto = (index) => `photo-${String(index + 1).padStart(2, "0")}.jpg`;

/** A job that zips photos, each `{ bytes, camera }`, with their positions, from which other software can take the scale. */
export function writePhotosZip(photos) {
  const rows = photos.map(({ camera }, index) => [nameOfPhoto(index), ...positionOf(camera).map(rounded)].join());
  const positions = ["photo,x_m,y_up_m,z_m", ...rows, ""].join("\n");
  return storedZip([
    ...photos.map(({ bytes }, index) => ({ name: nameOfPhoto(index), pieces: [bytes] })),
    { name: "positions.csv", pieces: [strToU8(positions)] },
  ]);
}
