// The files that the system's photogrammetry leaves: an OBJ, a USDZ, and an MTL that names the picture inside the USDZ.
import { range } from "d3-array";
import { unzipSync } from "fflate";
import { nameOfPart, nameOfPicture } from "../../src/exports/models/parts.js";
import { writeObjZip } from "../../src/exports/models/writeObj.js";
import { writeUsdz } from "../../src/exports/models/writeUsdz.js";
import { boundsOfScan, vertexCountOf } from "../../src/geometry/mesh.js";
import { transformScan } from "../../src/geometry/scans/transformScan.js";
import { finishJob } from "../../src/utils/jobs.js";
import { toyHouseFrontPng } from "./pictures.js";

function uvsFromTheFront(mesh) {
  const { min, max } = finishJob(boundsOfScan(mesh));
  const shareAlong = (vertex, axis) => (mesh.positions[3 * vertex + axis] - min[axis]) / (max[axis] - min[axis]);
  return range(vertexCountOf(mesh)).flatMap((vertex) => [shareAlong(vertex, 0), shareAlong(vertex, 1)]);
}

/** The model's files by name. The picture is laid on the mesh from the front, and `toModel` then moves it. */
export function modelFilesOf(mesh, toModel) {
  const picture = { bytes: toyHouseFrontPng(), extension: "png" };
  const part = { ...finishJob(transformScan(toModel, mesh)), uvs: uvsFromTheFront(mesh), picture };
  return {
    "model.obj": unzipSync(finishJob(writeObjZip([part])))["model.obj"],
    "model.mtl": `newmtl ${nameOfPart(0)}\n\tmap_Kd model.usdz[${nameOfPicture(part, 0)}]\n`,
    "model.usdz": finishJob(writeUsdz([part])),
  };
}
