import { sum } from "d3-array";
import { SCENES } from "../../dev/scenes/index.js";
import { PILE, PILE_LATER } from "../../dev/scenes/pile.js";
import { sceneOfPly } from "../../dev/scenes/plyScene.js";
import { meshOfShape, pointsOfShape } from "../../dev/scenes/sampling.js";
import { YARD } from "../../dev/scenes/yard.js";
import { writePly } from "../../src/exports/models/writePly.js";
import { add } from "../../src/geometry/vector3.js";
import { finishJob } from "../../src/utils/jobs.js";
import { near, seenFaces, startPhone } from "./simulatedPhone.js";

async function facesAfterWalk(scene, walk) {
  const phone = await startPhone({ scene: SCENES[scene](), mesh: true });
  await phone.simulator.walk(walk);
  return seenFaces(phone);
}

test.each([
  ["living", 20, ({ x }) => x < 5],
  ["kitchen", 13.75, ({ x, z }) => x > 5.12 && z > 0],
  ["bedroom", 10.5, ({ z }) => z < -0.12],
])("the flat's %s walk sees all %d m² of that floor", async (walk, areaM2, isInRoom) => {
  const faces = await facesAfterWalk("flat", walk);

  const floor = faces.filter((face) => face.y < 0.001 && isInRoom(face));
  expect(sum(floor, (face) => face.areaM2)).toBeCloseTo(areaM2, 1);
});

test.each([
  ["pile", PILE],
  ["pileLater", PILE_LATER],
])("the walk in %s sees the stated volumes of the pile and the pit", async (scene, { pile, pit }) => {
  const faces = await facesAfterWalk(scene);

  const volumeOf = ({ centre, radiusM }) =>
    sum(faces, ({ x, y, z, planM2 }) => (Math.hypot(x - centre[0], z - centre[1]) < radiusM + 0.2 ? y * planM2 : 0));
  expect([volumeOf(pile), volumeOf(pit)]).toEqual(near([pile.volumeM3, -pit.volumeM3], 2));
});

test("the stairs' treads hide the steps that lie just under them", async () => {
  const faces = await facesAfterWalk("stairs");

  const underLanding = faces.filter(({ x, y, z }) => x > 0.1 && x < 0.8 && z < -1.4 && z > -2.1 && y < 1.04);
  expect(underLanding).toEqual([]);
});

test("the yard's lines can be aimed at, at the foot of the kerbs", async () => {
  const { simulator, sensor } = await startPhone({ scene: SCENES.yard() });

  for (const point of [...YARD.lineA, ...YARD.lineB]) {
    simulator.lookAt(point);
    expect(simulator.toScene(await sensor.hitTest(0.5, 0.5))).toEqual(near(point));
  }
});

test.each([
  ["a mesh", (facets) => meshOfShape(facets, { edgeM: 0.2 })],
  ["points", (facets) => pointsOfShape(facets, { spacingM: 0.1 })],
])("in a PLY file of %s, the phone is held 1.4 m above the floor", async (_, scanOf) => {
  const scene = sceneOfPly("room.ply", finishJob(writePly(scanOf(SCENES.room().facets))));
  const { simulator, sensor } = await startPhone({ scene });
  const underfoot = add(scene.start.at, [0, -1.4, 0]);

  simulator.lookAt(underfoot);

  expect(simulator.toScene(await sensor.hitTest(0.5, 0.5))).toEqual(near(underfoot));
});
