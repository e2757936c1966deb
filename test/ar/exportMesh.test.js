import { Buffer } from "node:buffer";
import { crc32 } from "node:zlib";
import { strFromU8, unzipSync, unzlibSync } from "fflate";
import { OBJLoader } from "three/examples/jsm/loaders/OBJLoader.js";
import { cone, groundScan, panelScan } from "../../dev/sheetScans.js";
import { exportMesh } from "../../src/ar/exportMesh.js";
import { finishJob } from "../../src/utils/jobs.js";

// 3,200 faces are more than one piece of text.
const pile = groundScan({ sizeM: 4, edgeM: 0.1, heightAt: cone({ radiusM: 1.5, heightM: 1 }), noiseM: 0.002 });

const squareAt = (z) => panelScan([0, 0, z], [1, 0, 0], [0, 1, 0], { edgeM: 1 });
const photo = { extension: "jpg", bytes: Uint8Array.from({ length: 250_001 }, (_, index) => index % 251) };
const parts = [
  { ...squareAt(0), colour: "#FF0000" },
  { ...squareAt(2), picture: photo, uvs: Float32Array.of(0, 0, 0.5, 0, 0, 0.5, 0.5, 0.5) },
];

const exported = (format, model) => finishJob(exportMesh(format, model));
const readObj = (bytes) => new OBJLoader().parse(strFromU8(bytes)).children;
const usdaOf = (model) => strFromU8(unzipSync(exported("usdz", model))["model.usda"]);
const numbersOf = (usda, name) =>
  usda.split(`${name} = [`)[1].split("]")[0].replace(/[()]/g, "").split(",").map(Number);

/** Each file of a zip as a reader finds it who goes from header to header, as USD does. */
function storedFilesOf(bytes) {
  const zip = Buffer.from(bytes);
  const files = [];
  for (let at = 0; zip.readUInt32LE(at) === 0x04034b50; at = files.at(-1).end) {
    const start = at + 30 + zip.readUInt16LE(at + 26) + zip.readUInt16LE(at + 28);
    const end = start + zip.readUInt32LE(at + 18);
    files.push({ start, end, isIntact: zip.readUInt32LE(at + 14) === crc32(zip.subarray(start, end)) });
  }
  return files;
}

test("every corner of an OBJ's faces is read back within a tenth of a millimetre", () => {
  const [{ geometry }] = readObj(exported("obj", pile));

  const corners = [...pile.faces].flatMap((vertex) => [...pile.positions.subarray(3 * vertex, 3 * vertex + 3)]);
  const errors = corners.map((value, index) => Math.abs(value - geometry.attributes.position.array[index]));
  expect(Math.max(...errors)).toBeLessThan(0.0001);
});

test.each([
  ["ply", (mesh) => mesh],
  ["obj", (mesh) => ({ parts: [mesh] })],
  ["usdz", (mesh) => ({ parts: [mesh] })],
])("a %s file says that it is in metres only where the scale is known", (format, modelOf) => {
  const noteOf = (mesh) => strFromU8(exported(format, modelOf(mesh)), true).match(/in metres|not to scale/g);

  expect([parts[1], { ...parts[1], isUnscaled: true }].map(noteOf)).toEqual([["in metres"], ["not to scale"]]);
});

test("a pictured part keeps its texture coordinates after a part that has none", () => {
  const [, { geometry }] = readObj(unzipSync(exported("obj", { parts }))["model.obj"]);

  const { position, uv } = geometry.attributes;
  expect([...position.array.slice(0, 9)]).toEqual([0, 0, 2, 1, 0, 2, 0, 1, 2]);
  expect([...uv.array.slice(0, 6)]).toEqual([0, 0, 0.5, 0, 0, 0.5]);
});

test("the zip of an OBJ holds the picture that its material names", () => {
  const files = unzipSync(exported("obj", { parts }));

  const [, name] = strFromU8(files["model.mtl"]).match(/map_Kd (.+)/);
  expect(Buffer.compare(files[name], photo.bytes)).toBe(0);
});

test("the files of a USDZ start on 64-byte bounds, and match their checksums", () => {
  const files = storedFilesOf(exported("usdz", { parts }));

  expect(files.map(({ start, isIntact }) => [start % 64, isIntact])).toEqual([
    [0, true],
    [0, true],
  ]);
});

test("a USDZ has all the faces", () => {
  const usda = usdaOf(pile);

  expect(numbersOf(usda, "faceVertexIndices")).toEqual([...pile.faces]);
  expect(numbersOf(usda, "faceVertexCounts")).toEqual(new Array(3200).fill(3));
});

test("in a USDZ the top of a pile is red, and its foot blue", () => {
  const png = Buffer.from(unzipSync(exported("usdz", pile))["part1.png"]);
  const pixels = unzlibSync(png.subarray(png.indexOf("IDAT") + 4)).subarray(1);
  const uvs = numbersOf(usdaOf(pile), "primvars:st");

  const colourAt = (vertex) => pixels.subarray(3 * Math.floor((uvs[2 * vertex] * pixels.length) / 3));
  const [top, foot] = [colourAt(20 * 41 + 20), colourAt(0)];
  expect([top[0] > top[2], foot[2] > foot[0]]).toEqual([true, true]);
});
