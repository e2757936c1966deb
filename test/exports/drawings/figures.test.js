import { drawingFigures } from "../../../src/exports/drawings/figures.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { textsOfSvg } from "../../support/drawings.js";
import { imperial, metric, slab } from "./samples.js";

const A4_TEXT_WIDTH_MM = ((595 - 2 * 40) / 72) * 25.4;

const svgOf = (drawing, format = metric) => finishJob(drawingFigures([drawing], format))[0].svg;

test("at a stated 1:25, four metres are 160 mm on the paper", () => {
  const svg = svgOf(slab());

  const viewWidth = Number(svg.match(/width="100%" viewBox="\S+ \S+ (\S+)/)[1]);
  const slabWidth = Number(svg.match(/<path d="M0 0 (\S+)/)[1]);

  expect(textsOfSvg(svg)).toContain("Scale 1:25");
  expect((slabWidth / viewWidth) * A4_TEXT_WIDTH_MM).toBeCloseTo(160, 1);
});

test("a larger site gets the next standard scale that fits", () => {
  expect(textsOfSvg(svgOf(slab({ widthM: 60 })))).toContain("Scale 1:500");
});

test("an imperial figure has an architect's scale and a bar in feet", () => {
  expect(textsOfSvg(svgOf(slab({ widthM: 8 }), imperial))).toEqual(
    expect.arrayContaining([`Scale ¼" = 1' (1:48)`, "5 ft"]),
  );
});

test("figures side by side share the scale of the largest", () => {
  const drawings = [{ ...slab({ widthM: 1, depthM: 1 }), title: "Small" }, slab({ widthM: 8 })];

  const [small] = finishJob(drawingFigures(drawings, metric, "half"));

  expect(small.caption).toBe("Small · 1:100");
});

test("markup in a name stays text", () => {
  const name = `</text><script>"&'`;

  expect(textsOfSvg(svgOf(slab({ name })))).toContain(name);
});

test("an empty drawing gives a figure with real numbers in it", () => {
  expect(svgOf({ layers: [] })).not.toMatch(/NaN|Infinity/);
});
