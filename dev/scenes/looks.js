import { FACE_CLASS } from "../../src/geometry/mesh.js";

export const FLOOR = { colour: "#B98F62", faceClass: FACE_CLASS.floor };
export const CEILING = { colour: "#FAFAF7", faceClass: FACE_CLASS.ceiling };
export const PLASTER = { colour: "#F4F1EA", faceClass: FACE_CLASS.wall };
export const GRASS = { colour: "#6F9150", faceClass: FACE_CLASS.floor };
export const CONCRETE = { colour: "#B9B7B0", faceClass: FACE_CLASS.none };
