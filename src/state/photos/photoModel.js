import { BUILDER_VERSION, partsOfModel } from "../../measuring/photoModel/photoModel.js";
import { runJob, stage } from "../../utils/jobs.js";
import { loadScan, prepareScanEdit } from "../scanning/scanFiles.js";
import { areSameFrames, posesOf } from "./frames.js";
import { loadWholeScan, scanPathsOf, sourceOf, standpointsOf } from "./scanSources.js";

const ROLE = "photoModel";
const UNSEEN_COLOUR = "#B4B7BD";

/** A model that shows a room or an object which has since been deleted does not count. */
export function hasPhotoModel(record) {
  const [built] = record.photoModels;
  return Boolean(built?.scanFiles.every((path) => scanPathsOf(record).includes(path))) && record.photoFrames.length > 0;
}

export function needsRebuild(record) {
  if (!hasPhotoModel(record)) return record.photoFrames.length > 0;
  const [built] = record.photoModels;
  return (
    built.builderVersion < BUILDER_VERSION ||
    !areSameFrames(built.frames, record.photoFrames) ||
    built.scanFiles.length !== scanPathsOf(record).length
  );
}

/** The model's frames as they were posed when it was built, with a gap for each that has been deleted. */
export function framesOfModel({ photoModels: [built], photoFrames }) {
  return built.frames.map(({ id, camera }) => {
    const frame = photoFrames.find((candidate) => candidate.id === id);
    return frame && { ...frame, camera };
  });
}

/** The model's meshes. Each has `uvs` and its frame as `photo`, or else a `colour`. */
export async function loadPhotoParts(app, record, run = runJob) {
  const model = await loadScan(app, record, ROLE);
  const parts = await run(partsOfModel(model, framesOfModel(record)));
  return parts.map((part) => (part.photo ? part : { ...part, colour: UNSEEN_COLOUR }));
}

async function build(app, record, { signal, onProgress }) {
  const frames = record.photoFrames;
  const scan = await loadWholeScan(app, record);
  const [standpoint] = standpointsOf(record);
  const model = await app.ar.buildPhotoModel(frames, { scan, standpoint, signal, onProgress });
  const rebuiltAt = new Date().toISOString();
  const storeMesh = await prepareScanEdit(model, { role: ROLE, photoFrames: frames.length, rebuiltAt });

  return async (change, current) => {
    await storeMesh(change, current);
    change.removeAll("photoModels", current.photoModels);
    change.insert("photoModels", {
      builderVersion: BUILDER_VERSION,
      scanFiles: scanPathsOf(record),
      frames: posesOf(frames),
    });
  };
}

const writerOf = (format, picturePathOf) => async (app, record, _, run) => {
  const parts = [];
  for (const { photo, ...part } of await loadPhotoParts(app, record, (job) => run(stage(0, 0.2, job)))) {
    const picture = photo && { bytes: await app.store.readFile(picturePathOf(photo)), extension: "jpg" };
    parts.push({ ...part, picture });
  }
  return run(stage(0.2, 1, app.ar.exportMesh(format, { parts })));
};

const PHOTO_FILES = {
  // A phone that opens the USDZ holds all its pictures at once, and fifty full ones would take 553 MB.
  photoUsdz: { extension: "usdz", write: writerOf("usdz", (frame) => frame.smallPath) },
  photoObj: { extension: "zip", write: writerOf("obj", (frame) => frame.path) },
};

/** Gives the kind "room" or "site" its photo model. Once its scans are worked out, to process it is to build that. */
export function withPhotoModel(kind) {
  const isForPhotos = (record) => record.photoFrames.length > 0 && !sourceOf(record).awaitsProcessing(record);
  return {
    ...kind,
    isComplete: (_app, record) => kind.hasResults(record) && !sourceOf(record).awaitsProcessing(record),
    process: (app, record, control) => (isForPhotos(record) ? build : kind.process)(app, record, control),
    files: (record) => ({ ...kind.files(record), ...(hasPhotoModel(record) && PHOTO_FILES) }),
  };
}
