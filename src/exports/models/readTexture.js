import { strFromU8, unzipSync } from "fflate";
import { Refusal } from "../../utils/refusal.js";

const PICTURE_IN_USDZ = /map_Kd .*\[(.+)\]/;

/** The `{ bytes, extension }` of the colour picture that an MTL file names inside a USDZ, which holds other maps too. */
export function readTexture(mtl, usdz) {
  const name = strFromU8(mtl).match(PICTURE_IN_USDZ)?.[1];
  const bytes = unzipSync(usdz, { filter: (entry) => entry.name === name })[name];
  if (!bytes) throw new Refusal("storage.scanDamaged");
  return { bytes, extension: name.split(".").at(-1) };
}
