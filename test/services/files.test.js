import { Buffer } from "node:buffer";
import { files } from "../../src/services/files.js";

// These run against the file system in memory that expo-file-system ships for Jest.
afterEach(() => files.remove("project"));

test("a fresh install has no files", async () => {
  expect(await files.list()).toEqual([]);
});

test("bytes come back as they were written, from a folder that did not exist", async () => {
  await files.write("project/scan/mesh.ply", Uint8Array.of(1, 2, 3));

  expect(await files.read("project/scan/mesh.ply")).toEqual(Uint8Array.of(1, 2, 3));
});

test("a file of several megabytes comes back whole and in order", async () => {
  const bytes = new Uint8Array(2_500_000).map((_, index) => index % 251);

  await files.write("project/mesh.ply", bytes);

  expect(Buffer.compare(await files.read("project/mesh.ply"), bytes)).toBe(0);
});

test("text is written as UTF-8, in place of what the file held", async () => {
  await files.write("project/walls.csv", "a longer text");

  await files.write("project/walls.csv", "ö");

  expect(await files.read("project/walls.csv")).toEqual(Uint8Array.of(0xc3, 0xb6));
});

test("a name with characters that mean something in an address is listed as it was written", async () => {
  await files.write("project/Kök [й] 50% #2?.csv", "text");

  expect(await files.list()).toEqual(["project/Kök [й] 50% #2?.csv"]);
});

test("a letter that the system split from its dots is listed whole", async () => {
  await files.write("project/Ko\u0308k.csv", "text");

  expect(await files.list()).toEqual(["project/K\u00f6k.csv"]);
});

test("a file moves into a folder that did not exist", async () => {
  await files.write("project/draft.csv", "text");

  await files.move("project/draft.csv", "project/exports/walls.csv");

  expect(await files.list()).toEqual(["project/exports/walls.csv"]);
});

test("a folder is removed with all in it, and nothing beside it", async () => {
  await files.write("project/scan/photos/1.jpg", "photo");
  await files.write("project/report.pdf", "report");

  await files.remove("project/scan");

  expect(await files.list()).toEqual(["project/report.pdf"]);
});

test("removing what is not there is no error", async () => {
  await expect(files.remove("project/missing.ply")).resolves.toBeUndefined();
});

test("reading what is not there is rejected", async () => {
  await expect(files.read("project/missing.ply")).rejects.toThrow();
});
