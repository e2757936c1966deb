import { writePhotosZip } from "../../exports/smallObject/photosZip.js";
import { vertexCountOf } from "../../geometry/mesh.js";
import { posesOf } from "../photos/frames.js";
import { loadScan, prepareScanEdit } from "../scanning/scanFiles.js";
import { modelFiles } from "../viewer/models.js";

const ROLE = "object";

/** Gives the edit that stores what placeObject made of these frames, in place of any earlier model. */
export async function prepareObjectEdit({ mesh, ...facts }, texture, frames) {
  const asset = { role: ROLE, photoFrames: frames.length, rebuiltAt: new Date().toISOString() };
  const storeMesh = await prepareScanEdit(mesh, asset);

  return async (change, record) => {
    await storeMesh(change, record);
    change.removeAll("objectModels", record.objectModels);
    change.removeAll("snapshots", record.snapshots);
    change.insert("objectModels", {
      ...facts,
      texturePath: await change.writeFile(texture.extension, texture.bytes),
      uvsPath: await change.writeFloats(mesh.uvs),
      frames: posesOf(frames),
    });
  };
}

/** The model's mesh, with its `uvs`. */
export async function loadObject(app, record) {
  const mesh = await loadScan(app, record, ROLE);
  const [{ uvsPath, scaleFault }] = record.objectModels;
  const uvs = await app.store.readFloats(uvsPath, 2 * vertexCountOf(mesh));
  return { ...mesh, uvs, isUnscaled: Boolean(scaleFault) };
}

const texturedWriter = (formatName) => async (app, record, _, run) => {
  const { texturePath } = record.objectModels[0];
  const picture = { bytes: await app.store.readFile(texturePath), extension: texturePath.split(".").at(-1) };
  return run(app.ar.exportMesh(formatName, { parts: [{ ...(await loadObject(app, record)), picture }] }));
};

async function writePhotos(app, record, _, run) {
  const photos = [];
  for (const { path, camera } of record.photoFrames) photos.push({ bytes: await app.store.readFile(path), camera });
  return run(writePhotosZip(photos));
}

function filesOfModel({ scaleFault }) {
  const caveatKey = scaleFault && "smallObject.notToScale";
  return {
    photoUsdz: { extension: "usdz", write: texturedWriter("usdz"), caveatKey },
    photoObj: { extension: "zip", write: texturedWriter("obj"), caveatKey },
    ply: { ...modelFiles(["ply"], loadObject).ply, caveatKey },
  };
}

export function objectFiles({ objectModels: [model], photoFrames }) {
  return {
    ...(model && filesOfModel(model)),
    ...(photoFrames.length > 0 && { photos: { extension: "photos.zip", write: writePhotos } }),
  };
}
