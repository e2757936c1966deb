import { range } from "d3-array";
import { faceCountOf, vertexCountOf } from "../../src/geometry/mesh.js";
import { compose, fromAxes, positionOf, transformPoint } from "../../src/geometry/transform.js";
import { pointAt } from "../../src/geometry/vector3.js";
import { meshOfShape } from "../scenes/sampling.js";
import { transformShape } from "../scenes/shapes.js";
import { noteOf } from "./jpeg.js";
import { eyeOf } from "./optics.js";

const BUILD_TICKS = 30;

function objOf(mesh) {
  const vertices = range(vertexCountOf(mesh)).map((vertex) => ["v", ...pointAt(mesh.positions, vertex)]);
  const faces = range(faceCountOf(mesh)).map((face) => ["f", ...pointAt(mesh.faces, face).map((vertex) => vertex + 1)]);
  return [...vertices, ...faces].map((words) => `${words.join(" ")}\n`).join("");
}

/** Photos tell neither size nor gravity, so the model comes at any scale and turn. */
function arbitraryFrame(random) {
  const anyPoint = () => [random.noise(1), random.noise(1), random.noise(1)];
  const turn = eyeOf({ at: anyPoint(), towards: anyPoint() });
  const size = random.between(1.5, 4);
  const scaling = fromAxes(
    [
      [size, 0, 0],
      [0, size, 0],
      [0, 0, size],
    ],
    [0, 0, 0],
  );
  const toModel = compose(turn, scaling);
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
    const mesh = meshOfShape(transformShape(toModel, smallObject), { edgeM: 0.02 });
    await files.write(`${outputFolder}/model.obj`, objOf(mesh));
    return photos.map(({ name, chip }) => ({ name, transform: poseInModel(chip) }));
  }

  const end = (outcome, { message = "", poses = [] } = {}) => phone.emit("onBuildDone", { outcome, message, poses });

  return {
    isSupported,

    async start(imagesFolder, outputFolder) {
      if (!isSupported()) throw new Error("This device cannot build a model from photos");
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
