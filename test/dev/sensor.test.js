import { deviation, max, min, range, sum } from "d3-array";
import { strFromU8 } from "fflate";
import { positionOf, transformPoint, translation } from "../../src/geometry/transform.js";
import { distance } from "../../src/geometry/vector3.js";
import { near, seenFaces, startPhone } from "./simulatedPhone.js";

const ON_THE_BARE_WALL = [1.2, 1.3, 0];

describe("seeing", () => {
  test("a hit test finds the point that is shown at that place on the screen", async () => {
    const { simulator, sensor } = await startPhone();

    const hit = await sensor.hitTest(...simulator.screenPlaceOf(ON_THE_BARE_WALL));

    expect(simulator.toScene(hit)).toEqual(near(ON_THE_BARE_WALL));
  });

  test("aiming exactly at a corner hits it", async () => {
    const { simulator, heard } = await startPhone();

    simulator.lookAt([0, 0, 0]);
    simulator.tick();

    expect(simulator.toScene(heard("onFrame").at(-1).hit)).toEqual(near([0, 0, 0]));
  });

  test("a frame's view-projection puts a point where the hit test found it", async () => {
    const { sensor, heard } = await startPhone();
    const point = [...(await sensor.hitTest(0.2, 0.3)), 1];

    const { viewProjection } = heard("onFrame").at(-1);
    const [x, y, , w] = range(4).map((row) => sum(point, (value, column) => value * viewProjection[4 * column + row]));

    expect([x / w, y / w]).toEqual(near([-0.6, 0.4]));
  });

  test("glass gives no hit", async () => {
    const { simulator, sensor } = await startPhone();

    simulator.lookAt([4, 1.5, 1.3]);

    expect(await sensor.hitTest(0.5, 0.5)).toBeNull();
  });

  test("the camera's x runs down the screen", async () => {
    const { simulator, sensor } = await startPhone();

    simulator.lookAt([1.5, 1.4, 0]);

    expect((await sensor.readDepth()).camera.slice(0, 3)).toEqual(near([0, -1, 0]));
  });

  test("the depth pixels of a wall lie on it, with the noise that was asked for", async () => {
    const { simulator, sensor } = await startPhone({ noise: { depthM: 0.005 } });
    simulator.standAt([2, 1.2, 1]);
    simulator.lookAt([1.8, 1.3, 0]);

    const { width, depth, camera, intrinsics, imageWidth } = await sensor.readDepth();
    const [fx, fy, cx, cy] = intrinsics.map((value) => (value * width) / imageWidth);
    const offWallM = new Float32Array(depth.buffer).map((d, pixel) => {
      const [u, v] = [pixel % width, Math.floor(pixel / width)];
      return simulator.toScene(transformPoint(camera, [((u - cx) * d) / fx, (-(v - cy) * d) / fy, -d]))[2];
    });

    expect(deviation(offWallM)).toBeCloseTo(0.005, 3);
    expect(max(offWallM, Math.abs)).toBeLessThan(0.03);
  });
});

describe("the mesh", () => {
  test("holds nothing from behind the camera", async () => {
    const faces = await seenFaces(await startPhone({ mesh: true }));

    expect(max(faces, (face) => face.z)).toBeLessThan(1.9);
  });

  test("covers the whole bare wall after the walk", async () => {
    const phone = await startPhone({ mesh: true });

    await phone.simulator.walk();

    const onWall = (await seenFaces(phone)).filter(({ z }) => z < 0.001);
    expect(sum(onWall, (face) => face.areaM2)).toBeCloseTo(10, 1);
  });

  test("lacks the wall behind the wardrobe", async () => {
    const phone = await startPhone({ mesh: true });

    await phone.simulator.walk();

    expect((await seenFaces(phone)).filter(({ x, y, z }) => x > 3.5 && y < 1.9 && z > 2.3)).toEqual([]);
  });
});

describe("tracking", () => {
  async function startWithAnchor() {
    const phone = await startPhone();
    await phone.sensor.addAnchor("mark", translation(phone.simulator.toSession(ON_THE_BARE_WALL)));
    const anchorInScene = async () =>
      phone.simulator.toScene(positionOf((await phone.sensor.getAnchors())[0].transform));
    return { ...phone, anchorInScene };
  }

  test("each session has an origin of its own", async () => {
    const { simulator, sensor } = await startPhone();
    const before = simulator.toSession(ON_THE_BARE_WALL);

    await sensor.startSession({});

    expect(distance(before, simulator.toSession(ON_THE_BARE_WALL))).toBeGreaterThan(0.1);
  });

  test("a pose jump leaves plain numbers behind and takes anchors along", async () => {
    const { simulator, anchorInScene } = await startWithAnchor();
    const plain = simulator.toSession(ON_THE_BARE_WALL);

    simulator.jumpPose();

    expect(distance(simulator.toScene(plain), ON_THE_BARE_WALL)).toBeGreaterThan(0.02);
    expect(await anchorInScene()).toEqual(near(ON_THE_BARE_WALL));
  });

  test("with drift, the phone is 2 cm wrong about where it is after 2 m", async () => {
    const { simulator } = await startPhone();
    simulator.standAt([1, 1.4, 1]);
    const withoutDrift = simulator.toSession([3, 1.4, 1]);

    simulator.setFaults({ drift: true });
    simulator.standAt([3, 1.4, 1]);

    expect(distance(simulator.toSession([3, 1.4, 1]), withoutDrift)).toBeCloseTo(0.02, 4);
  });

  test("a world map brings its anchors back to their places", async () => {
    const { sensor, heard, tickForASecond, anchorInScene } = await startWithAnchor();
    await sensor.saveWorldMap("file:///map");

    await sensor.loadWorldMap("file:///map");
    tickForASecond();

    expect(heard("onTracking").map(({ reason }) => reason)).toEqual(["none", "relocalizing", "none"]);
    expect(await anchorInScene()).toEqual(near(ON_THE_BARE_WALL));
  });

  test("after an interruption the phone must recognise the place again", async () => {
    const { simulator, heard, tickForASecond } = await startPhone();

    simulator.setFaults({ interrupted: true });
    tickForASecond();
    simulator.setFaults({ interrupted: false });
    tickForASecond();

    expect(heard("onTracking").map(({ reason }) => reason)).toEqual(["none", "interrupted", "relocalizing", "none"]);
  });

  test("relocalising that fails goes on and on", async () => {
    const { simulator, sensor, heard, tickForASecond } = await startPhone();
    await sensor.saveWorldMap("file:///map");
    simulator.setFaults({ relocalisingFails: true });

    await sensor.loadWorldMap("file:///map");
    tickForASecond();

    expect(heard("onTracking").at(-1)).toMatchObject({ state: "limited", reason: "relocalizing" });
  });
});

describe("photogrammetry", () => {
  async function buildFromTwoPhotos(faults = {}) {
    const { simulator, sensor, files, tickForASecond } = await startPhone();
    simulator.setFaults(faults);
    for (const x of [2, 3]) {
      simulator.standAt([x, 1, 0.5]);
      await sensor.capturePhoto(`file:///photos/${x}.jpg`, `file:///small/${x}.jpg`);
    }
    const done = new Promise((resolve) => sensor.addListener("onBuildDone", resolve));
    await sensor.reconstruct("file:///photos", "file:///model");
    tickForASecond();
    return { ...(await done), files };
  }

  test("the model and the poses share one scale", async () => {
    const { poses, files } = await buildFromTwoPhotos();

    const [first, second] = poses.map(({ transform }) => positionOf(transform));
    const lines = strFromU8(await files.read("model/model.obj")).match(/^v .*/gm);
    const vertices = lines.map((line) => line.split(" ").slice(1, 4).map(Number));
    const nearestM = min(vertices, (vertex) => distance(vertex, first) / distance(first, second));
    // The photos are 1 m apart, and the eaves' nearest corner is at [3, 0.82, 1.04].
    expect(nearestM).toBeCloseTo(Math.hypot(1, 0.18, 0.54), 3);
  });

  test("a build can be made to fail", async () => {
    expect((await buildFromTwoPhotos({ buildFails: true })).outcome).toBe("failed");
  });
});
