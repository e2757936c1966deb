import { readObj } from "../../exports/models/readObj.js";
import { readTexture } from "../../exports/models/readTexture.js";
import { nameOfPhoto } from "../../exports/smallObject/photosZip.js";
import { placeObject } from "../../measuring/smallObject/placeObject.js";
import { Cancelled, stage } from "../../utils/jobs.js";
import { orRefuse } from "../../utils/orRefuse.js";
import { Refusal } from "../../utils/refusal.js";
import { areSameFrames } from "../photos/frames.js";
import { prepareObjectEdit } from "./objectFiles.js";

const FEWEST_PHOTOS = 10;
// The system's part of the progress bar. It takes minutes, and reading its model a moment.
const SYSTEM_SHARE = 0.95;

export const haveFramesChanged = ({ objectModels: [model], photoFrames }) => !areSameFrames(model.frames, photoFrames);

export function requireEnoughPhotos({ photoFrames }) {
  if (photoFrames.length < FEWEST_PHOTOS) throw new Refusal("smallObject.tooFewPhotos", { fewest: FEWEST_PHOTOS });
}

/** The system takes a folder with nothing but the photos in it. */
async function prepareFolders({ store, services: { files } }, frames, images, output) {
  await files.makeFolder(output.path);
  for (const [index, frame] of frames.entries()) {
    await files.write(`${images.path}/${nameOfPhoto(index)}`, await store.readFile(frame.path));
  }
}

async function readOutput({ store }, output, run) {
  const read = (extension) => store.readFile(`${output.path}/model.${extension}`);
  try {
    const mesh = await run(stage(SYSTEM_SHARE, 1, readObj(await read("obj"))));
    return { mesh, texture: readTexture(await read("mtl"), await read("usdz")) };
  } catch (cause) {
    throw cause instanceof Cancelled ? cause : new Refusal("smallObject.unreadable", {}, { cause });
  }
}

/** Has the system build a model, and gives its `{ mesh, texture, poses }`. No file of that work is left. */
function reconstruct(app, frames, { signal, onProgress, run }) {
  const { ar, store } = app;
  const control = { signal, onProgress: (fraction) => onProgress(SYSTEM_SHARE * fraction) };
  async function buildIn(images, output) {
    await orRefuse("storage.writeFailed", () => prepareFolders(app, frames, images, output));
    const poses = await ar.reconstruct(images.uri, output.uri, control);
    return { poses, ...(await readOutput(app, output, run)) };
  }
  return store.withScratchFiles(2, buildIn);
}

/** A small object's `process`. On a device that cannot build, the photos are the whole result. */
export async function buildObject(app, record, control) {
  if (!app.ar.canReconstruct()) return () => {};
  requireEnoughPhotos(record);
  const { mesh, texture, poses } = await reconstruct(app, record.photoFrames, control);

  const modelCameras = new Map(poses.map(({ name, transform }) => [name, transform]));
  const frames = record.photoFrames.map((frame, at) => ({ ...frame, modelCamera: modelCameras.get(nameOfPhoto(at)) }));
  const [earlier] = record.objectModels;
  const object = await control.run(placeObject(mesh, frames, earlier));
  if (object.scaleFault && earlier?.box) throw new Refusal("smallObject.earlierKept");
  return prepareObjectEdit(object, texture, frames);
}
