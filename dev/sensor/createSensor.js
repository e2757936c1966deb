import { strFromU8 } from "fflate";
import { compose, transformPoint } from "../../src/geometry/transform.js";
import { depthPicture, distanceAhead, LIDAR_RANGE_M } from "./depthPicture.js";
import { withNote } from "./pictures.js";
import { aimThrough, chipOf, eyeOf, PHOTO_LENS, resizeLens, viewProjectionOf } from "./optics.js";
import { createPhotogrammetry } from "./photogrammetry.js";
import { createSession } from "./session.js";

const DEPTH_LENS = resizeLens(PHOTO_LENS, 256);
const SMALL_PHOTO_LENS = resizeLens(PHOTO_LENS, 1024);
const SNAPSHOT_PIXELS_PER_POINT = 2;
const HIGH_CONFIDENCE = 2;

export const pathOf = (uri) => uri.replace("file:///", "").replace(/\/$/, "");
const bytesOf = (numbers) => new Uint8Array(numbers.buffer);

/** The calls of docs/sensor.md over a simulated phone, and the `tick` that sends their events. */
export function createSensor(phone, { files, noise, jpegOfView }) {
  const photogrammetry = createPhotogrammetry(phone, files);
  let isRunning = false;

  const frame = () => phone.session.tracking.frame();
  const isSeeing = () => isRunning && phone.session.hasStarted() && !phone.faults.interrupted;
  const camera = () => compose(frame(), chipOf(phone.pose));
  const viewProjection = () => viewProjectionOf(compose(frame(), eyeOf(phone.pose)), phone.viewLens);

  function calibration() {
    const { width, height, focal } = PHOTO_LENS;
    return {
      camera: camera(),
      intrinsics: [focal, focal, width / 2, height / 2],
      imageWidth: width,
      imageHeight: height,
    };
  }

  function hitAt(place) {
    if (!isSeeing() || phone.faults.trackingLost) return null;
    const eye = eyeOf(aimThrough(phone.pose, phone.viewLens, place));
    const distanceM = distanceAhead(phone.world.exactBlocks, eye) + phone.random.noise(noise.hitM);
    return distanceM <= LIDAR_RANGE_M ? transformPoint(compose(frame(), eye), [0, 0, -distanceM]) : null;
  }

  function start(options, map) {
    phone.session = createSession(phone, options, map);
    isRunning = true;
  }

  function requirePicture() {
    if (!isSeeing()) throw new Error("The camera has no picture");
  }

  const calls = {
    isDepthSupported: () => !phone.faults.noLidar,
    isPhotoModelSupported: photogrammetry.isSupported,
    startSession: async (options) => start(options),
    async stopSession() {
      isRunning = false;
    },
    hitTest: async (x, y) => hitAt([x, y]),
    addAnchor: async (id, transform) => phone.session.tracking.addAnchor(id, transform),
    removeAnchor: async (id) => phone.session.tracking.removeAnchor(id),
    getAnchors: async () => phone.session.tracking.anchors(),
    listMesh: async () => phone.session.mesh()?.list() ?? [],

    async readMesh(id) {
      const block = phone.session.mesh()?.read(id);
      if (!block) return null;
      const { revision, transform, positions, faces, classes } = block;
      return {
        revision,
        transform,
        vertices: bytesOf(positions),
        faces: bytesOf(faces),
        classes: classes ?? new Uint8Array(),
      };
    },

    async readDepth() {
      if (!isSeeing() || phone.faults.noLidar) return null;
      const exact = depthPicture(phone.world.exactBlocks, chipOf(phone.pose), DEPTH_LENS);
      const depths = exact.map((depthM) => (depthM < Infinity ? depthM + phone.random.noise(noise.depthM) : 0));
      const confidence = new Uint8Array(exact.map((depthM) => (depthM <= LIDAR_RANGE_M ? HIGH_CONFIDENCE : 0)));
      const { width, height } = DEPTH_LENS;
      return { timeS: phone.timeS, width, height, depth: bytesOf(depths), confidence, ...calibration() };
    },

    async capturePhoto(uri, smallUri) {
      requirePicture();
      const taken = calibration();
      const chip = chipOf(phone.pose);
      const { scene } = phone.world;
      // The note tells the stand-in for photogrammetry where the photo was taken from.
      const photoThrough = async (lens) => withNote(await jpegOfView(scene, chip, lens), { chip });
      await files.write(pathOf(uri), await photoThrough(PHOTO_LENS));
      await files.write(pathOf(smallUri), await photoThrough(SMALL_PHOTO_LENS));
      return taken;
    },

    async snapshot(uri) {
      requirePicture();
      const lens = resizeLens(phone.viewLens, SNAPSHOT_PIXELS_PER_POINT * phone.viewLens.width);
      const taken = { width: lens.width, height: lens.height, viewProjection: viewProjection() };
      await files.write(pathOf(uri), await jpegOfView(phone.world.scene, eyeOf(phone.pose), lens));
      return taken;
    },

    async saveWorldMap(uri) {
      if (!isSeeing() || !phone.session.isMapped()) throw new Error("Too little is mapped");
      const map = { place: phone.world.scene.place, ...phone.session.tracking.toMap() };
      await files.write(pathOf(uri), JSON.stringify(map));
    },

    async loadWorldMap(uri) {
      const map = JSON.parse(strFromU8(await files.read(pathOf(uri))));
      start(phone.session.options, map);
    },

    reconstruct: (imagesUri, outputUri) => photogrammetry.start(pathOf(imagesUri), pathOf(outputUri)),
    cancelBuild: async () => photogrammetry.cancel(),
  };

  function tick() {
    photogrammetry.tick();
    if (isRunning) phone.session.tick();
    if (!isSeeing()) return;
    const hit = hitAt([0.5, 0.5]);
    phone.emit("onFrame", { timeS: phone.timeS, camera: camera(), viewProjection: viewProjection(), hit });
  }

  return { calls, tick };
}
