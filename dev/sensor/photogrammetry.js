import { compose, positionOf, scaling, transformPoint } from "../../src/geometry/transform.js";
import { meshOfShape } from "../scenes/sampling.js";
import { noteOf } from "./pictures.js";
import { modelFilesOf } from "./modelFiles.js";
import { eyeOf } from "./optics.js";

const BUILD_TICKS = 30;
const MODEL_EDGE_M = 0.01;

/** Photos tell neither size nor gravity, so the model comes at any scale and turn. */
export function arbitraryFrame(random) {
  const anyPoint = () => [random.noise(1), random.noise(1), random.noise(1)];
  const turn = eyeOf({ at: anyPoint(), towards: anyPoint() });
  const toModel = compose(turn, scaling(random.between(1.5, 4)));
  const poseInModel = (chip) => [...compose(turn, chip).slice(0, 12), ...transformPoint(toModel, positionOf(chip)), 1];
  return { toModel, poseInModel };
}

/** Stands in for the system's photogrammetry: after some ticks it gives the scene's small object as the model. */
export function createPhotogrammetry(phone, files) {
  const isSupported = () => !phone.faults.noLidar && !phone.faults.noPhotogrammetry;
  let build = null;

  async function writeModel({ photos, outputFolder }) {
    const { smallObject } = phone.world.scene;
    if (phone.faults.buildFails || !smallObject || photos.length === 0) throw new Error("The photos show no object");
    const { toModel, poseInModel } = arbitraryFrame(phone.random);
    const modelFiles = modelFilesOf(meshOfShape(smallObject, { edgeM: MODEL_EDGE_M }), toModel);
    for (const [name, content] of Object.entries(modelFiles)) await files.write(`${outputFolder}/${name}`, content);
    return photos.map(({ name, chip }) => ({ name, transform: poseInModel(chip) }));
  }

  const end = (outcome, { message = "", poses = [] } = {}) => phone.emit("onBuildDone", { outcome, message, poses });

  return {
    isSupported,

    async start(imagesFolder, outputFolder) {
      if (!isSupported()) throw new Error("This device cannot build a model from photos");
      if (build) throw new Error("Another model is being built");
      const paths = (await files.list()).filter((path) => path.slice(0, path.lastIndexOf("/")) === imagesFolder);
      const readPhoto = async (path) => ({ name: path.split("/").at(-1), ...noteOf(await files.read(path)) });
      build = { photos: await Promise.all(paths.map(readPhoto)), outputFolder, ticks: 0 };
    },

    cancel() {
      if (!build) return;
      build = null;
      end("cancelled");
    },

    tick() {
      if (!build) return;
      build.ticks += 1;
      if (build.ticks < BUILD_TICKS) return phone.emit("onBuildProgress", { fraction: build.ticks / BUILD_TICKS });
      writeModel(build).then(
        (poses) => end("done", { poses }),
        ({ message }) => end("failed", { message }),
      );
      build = null;
    },
  };
}
