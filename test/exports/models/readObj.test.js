import { range } from "d3-array";
import { strToU8, zipSync } from "fflate";
import { readObj } from "../../../src/exports/models/readObj.js";
import { readTexture } from "../../../src/exports/models/readTexture.js";
import { finishJob } from "../../../src/utils/jobs.js";

const SQUARE = "v 0 0 0\nv 1 0 0\nv 1 1 0\nv 0 1 0\nvt 0 0\nvt 1 0\nvt 1 1\nvt 0 1\n";
const read = (text) => finishJob(readObj(strToU8(text)));

test("comments, groups, materials and normals are passed over", () => {
  const mesh = read(
    `# A file\nmtllib model.mtl\ng Mesh\n${SQUARE}vn 0 0 1\nusemtl Texture\nf 1/1/1 2/2/1 3/3/1\ns off\n`,
  );

  expect([...mesh.positions]).toEqual([0, 0, 0, 1, 0, 0, 1, 1, 0]);
  expect([...mesh.uvs]).toEqual([0, 0, 1, 0, 1, 1]);
  expect([...mesh.faces]).toEqual([0, 1, 2]);
});

test("numbers may have a sign and an exponent", () => {
  const { positions } = read("v -0.125 -9.5e-05 1.5e+02\nvt 0 0\nf 1/1 1/1 1/1");

  expect(positions).toEqual(Float32Array.of(-0.125, -0.000095, 150));
});

test("a quadrangle becomes two triangles", () => {
  expect([...read(`${SQUARE}f 1/1 2/2 3/3 4/4 \r\n`).faces]).toEqual([0, 1, 2, 0, 2, 3]);
});

test("a point on a seam of the picture becomes a vertex on each side", () => {
  const mesh = read(`${SQUARE}vt 0.5 0.25\nf 1/1 2/2 3/3\nf 1/5 3/3 4/4\nf 1/5 4/4 2/2\n`);

  expect([...mesh.faces]).toEqual([0, 1, 2, 3, 2, 4, 3, 4, 1]);
  expect([...mesh.uvs.subarray(6, 8)]).toEqual([0.5, 0.25]);
});

test("no line is lost between the chunks of a long file", () => {
  const lines = range(1, 9001).map((point) => `v ${point} 0 0\nvt 0 0\nf ${point}/1 ${point}/1 ${point}/1\n`);

  const { positions } = read(lines.join(""));

  expect(positions.filter(Boolean)).toEqual(Float32Array.from(range(1, 9001)));
});

test.each([
  ["has no face", SQUARE],
  ["is cut short", `${SQUARE}f 1/1 2/2`],
  ["names a point that it lacks", `${SQUARE}f 1/1 2/2 9/3\n`],
  ["has no places in a picture", `${SQUARE}f 1//1 2//1 3//1\n`],
  ["has a point that is not a number", `v nan 0 0\n${SQUARE}f 1/1 2/2 3/3\n`],
])("a file that %s is refused", (_, text) => {
  expect(() => read(text)).toThrow("storage.scanDamaged");
});

test("the texture is the colour picture, not the first in the USDZ", () => {
  const mtl = "newmtl Texture\n\tmap_ao model.usdz[0/ao0.png]\n\tmap_Kd model.usdz[0/tex0.png]\n";
  const usdz = zipSync({ "0/ao0.png": Uint8Array.of(1), "0/tex0.png": Uint8Array.of(2) }, { level: 0 });

  expect(readTexture(strToU8(mtl), usdz)).toEqual({ bytes: Uint8Array.of(2), extension: "png" });
});
