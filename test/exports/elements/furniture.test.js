import { boxSection } from "../../../src/exports/elements/furniture.js";
import { createFormat } from "../../../src/i18n/format.js";

test("only the size that ends at an unseen side has a remark", () => {
  const againstWall = { widthM: 1.8, depthM: 0.85, heightM: 0.8, unseen: ["depthM"] };

  const { table } = boxSection(againstWall, createFormat({ language: "en", unitSystem: "metric" }));

  expect(table.rows).toEqual([
    ["Width", 1.8, ""],
    ["Depth", 0.85, "One side was not seen, so it may be larger."],
    ["Height", 0.8, ""],
  ]);
});
