import { strToU8 } from "fflate";
import { faceCountOf, vertexCountOf } from "../../geometry/mesh.js";
import { stage } from "../../utils/jobs.js";
import { sharesOfColour } from "../../utils/ramps.js";
import { nameOfPart, nameOfPicture, pictureFiles, rounded, unitsNote } from "./parts.js";
import { joinPieces, piecesOf, textRows } from "./pieces.js";
import { storedZip } from "./storedZip.js";

const MATERIALS_NAME = "model.mtl";

const headerOf = (mesh) => `# Tumstock model, ${unitsNote(mesh)}\n`;

function vertexRows({ positions }) {
  return textRows(positions.length / 3, "", (vertex) => {
    const at = 3 * vertex;
    return `v ${rounded(positions[at])} ${rounded(positions[at + 1])} ${rounded(positions[at + 2])}\n`;
  });
}

function uvRows({ uvs }) {
  return textRows(uvs.length / 2, "", (vertex) => `vt ${rounded(uvs[2 * vertex])} ${rounded(uvs[2 * vertex + 1])}\n`);
}

/** OBJ counts vertices from 1 through the whole file, and texture coordinates likewise. */
function faceRows({ faces }, firstVertex) {
  return textRows(faceCountOf({ faces }), "", (face) => {
    const at = 3 * face;
    return `f ${faces[at] + firstVertex} ${faces[at + 1] + firstVertex} ${faces[at + 2] + firstVertex}\n`;
  });
}

function texturedFaceRows({ faces }, firstVertex, firstUv) {
  const corner = (at) => `${faces[at] + firstVertex}/${faces[at] + firstUv}`;
  const rowAt = (face) => `f ${corner(3 * face)} ${corner(3 * face + 1)} ${corner(3 * face + 2)}\n`;
  return textRows(faceCountOf({ faces }), "", rowAt);
}

function contentsOfParts(parts) {
  const contents = [headerOf(parts[0]), `mtllib ${MATERIALS_NAME}\n`];
  let firstVertex = 1;
  let firstUv = 1;
  for (const [index, part] of parts.entries()) {
    contents.push(`o ${nameOfPart(index)}\nusemtl ${nameOfPart(index)}\n`, vertexRows(part));
    if (part.picture) {
      contents.push(uvRows(part), texturedFaceRows(part, firstVertex, firstUv));
      firstUv += vertexCountOf(part);
    } else {
      contents.push(faceRows(part, firstVertex));
    }
    firstVertex += vertexCountOf(part);
  }
  return contents;
}

function materialOf(part, index) {
  const look = part.picture
    ? `Kd 1 1 1\nmap_Kd ${nameOfPicture(part, index)}`
    : `Kd ${sharesOfColour(part.colour).map(rounded).join(" ")}`;
  return `newmtl ${nameOfPart(index)}\n${look}\n`;
}

/** A job that gives the bytes of a bare mesh as an OBJ file. */
export function* writeObj(mesh) {
  const pieces = yield* stage(0, 0.95, piecesOf([headerOf(mesh), vertexRows(mesh), faceRows(mesh, 1)]));
  return yield* stage(0.95, 1, joinPieces(pieces));
}

/** A job that gives the bytes of a zip: the parts as an OBJ file, with its materials and pictures. */
export function* writeObjZip(parts) {
  const model = { name: "model.obj", pieces: yield* stage(0, 0.5, piecesOf(contentsOfParts(parts))) };
  const materials = { name: MATERIALS_NAME, pieces: [strToU8(parts.map(materialOf).join("\n"))] };
  return yield* stage(0.5, 1, storedZip([model, materials, ...pictureFiles(parts)]));
}
