import { Buffer } from "node:buffer";
import { fileName } from "../../src/exports/fileName.js";

test("Swedish and Russian names stay readable", () => {
  expect(fileName(["Kök", "Кухня"], "pdf")).toBe("Kök - Кухня.pdf");
});

test("a name cannot lead out of its folder", () => {
  expect(fileName(["../../a/b\\c"], "pdf")).toBe("a b c.pdf");
});

test("a name with nothing usable in it becomes the app's", () => {
  expect(fileName(['<>:"?'], "csv")).toBe("Tumstock.csv");
});

test("the longest names fit a file system's 255 bytes", () => {
  const longest = "😀".repeat(80);

  expect(Buffer.byteLength(fileName([longest, longest], "usdz"))).toBeLessThanOrEqual(255);
});
