import { range, shuffler } from "d3-array";
import { randomLcg } from "d3-random";
import { BufferAttribute, BufferGeometry, Mesh, Raycaster, Vector3 } from "three";
import { asPoints, boxScan, cone, groundScan, joined } from "../../../dev/sheetScans.js";
import { pick } from "../../../src/geometry/scans/pick.js";
import { pickIndexOf } from "../../../src/geometry/scans/pickIndex.js";
import { distance, normalize, subtract } from "../../../src/geometry/vector3.js";
import { finishJob } from "../../../src/utils/jobs.js";

const indexOf = (scan) => finishJob(pickIndexOf(scan));
const downAt = (x, z) => ({ origin: [x, 5, z], direction: [0, -1, 0] });
const closeTo = (point) => point.map((value) => expect.closeTo(value, 5));
const crateOnFloor = joined(groundScan({ sizeM: 4, edgeM: 0.25 }), boxScan([0, 0, 0], [1, 1, 1], { edgeM: 0.25 }));

test("on a rough mesh with shuffled faces, 200 rays hit what three's Raycaster hits", () => {
  const random = randomLcg(1);
  const heightAt = cone({ radiusM: 1.5, heightM: 1.2 });
  const { positions, faces: inRows } = groundScan({ sizeM: 4, edgeM: 0.08, heightAt, noiseM: 0.01 });
  const order = shuffler(random)(range(inRows.length / 3));
  const faces = Uint32Array.from(order.flatMap((face) => [...inRows.subarray(3 * face, 3 * face + 3)]));
  const geometry = new BufferGeometry().setAttribute("position", new BufferAttribute(positions, 3));
  const mesh = new Mesh(geometry.setIndex(new BufferAttribute(faces, 1)));
  const index = indexOf({ positions, faces });
  const anywhere = () => [6 * random() - 3, 3 * random() - 1, 6 * random() - 3];

  for (let count = 0; count < 200; count++) {
    const origin = anywhere();
    const direction = normalize(subtract(anywhere(), origin));
    const [hit] = new Raycaster(new Vector3(...origin), new Vector3(...direction)).intersectObject(mesh);

    expect(pick(index, { origin, direction })).toEqual(hit ? closeTo(hit.point.toArray()) : null);
  }
});

test("a ray through a corner that faces share does not slip between them", () => {
  expect(pick(indexOf(crateOnFloor), downAt(-1, -1))).toEqual(closeTo([-1, 0, -1]));
});

test("a ray goes through what the clip box hides", () => {
  const belowLid = { min: [-2, -1, -2], max: [2, 0.5, 2] };

  expect(pick(indexOf(crateOnFloor), downAt(0.4, 0.6), belowLid)).toEqual(closeTo([0.4, 0, 0.6]));
});

test("among dense points, the nearest surface is picked", () => {
  const points = asPoints(
    joined(groundScan({ sizeM: 1, edgeM: 0.014 }), boxScan([0, 0, 0], [0.3, 0.2, 0.3], { edgeM: 0.014 })),
  );

  expect(distance(pick(indexOf(points), downAt(0.1, 0.2)), [0.1, 0.2, 0.2])).toBeLessThan(0.01);
});

test("a broken vertex hides none of the faces around it", () => {
  const positions = crateOnFloor.positions.slice().fill(NaN, 0, 3);

  expect(pick(indexOf({ ...crateOnFloor, positions }), downAt(-1.6, -1.6))).toEqual(closeTo([-1.6, 0, -1.6]));
});

test("an empty scan has nothing to pick", () => {
  expect(pick(indexOf({ positions: new Float32Array(), faces: new Uint32Array() }), downAt(0, 0))).toBeNull();
});
