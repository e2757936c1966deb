import { cross, range } from "d3-array";
import * as fc from "fast-check";
import { dimension, label, labelAlong, line, polygon } from "../../../src/exports/drawings/drawing.js";
import { trueBoundsOf } from "../../../src/exports/drawings/layout/bounds.js";
import { layOut } from "../../../src/exports/drawings/layout/layOut.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { rectangle } from "../../support/rooms.js";
import { drawingOf } from "./samples.js";

const metresPerPtAt = (ratio) => (ratio * 0.0254) / 72;

function annotationsOf(items, ratio = 50) {
  const drawing = drawingOf(items, { keepsLabelsOff: true });
  return finishJob(layOut(drawing, finishJob(trueBoundsOf(drawing)), metresPerPtAt(ratio))).annotations;
}

const textsOf = (annotations) => annotations.flatMap(({ parts }) => parts.filter((part) => part.type === "text"));
const wordsOf = (annotations) => textsOf(annotations).map(({ text }) => text);

test("a label with room around it stays on its point", () => {
  const [{ box }] = annotationsOf([label([1, 2], "Kitchen")]);

  expect(box.centre).toEqual([1, 2]);
});

test("no two labels overlap, however they are crowded", () => {
  const metres = fc.integer({ min: 0, max: 150 }).map((centimetres) => centimetres / 100);
  const labels = fc.array(fc.tuple(fc.tuple(metres, metres), fc.string({ minLength: 1 })), { minLength: 8 });
  const areApart = (a, b) =>
    Math.abs(a.centre[0] - b.centre[0]) >= (a.widthM + b.widthM) / 2 ||
    Math.abs(a.centre[1] - b.centre[1]) >= (a.heightM + b.heightM) / 2;

  fc.assert(
    fc.property(labels, (wanted) => {
      const boxes = annotationsOf(wanted.map(([point, text]) => label(point, text))).map(({ box }) => box);
      expect(cross(boxes, boxes).filter(([a, b]) => a !== b && !areApart(a, b))).toEqual([]);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("a label moves off a wall", () => {
  const wall = line([
    [0, 0],
    [4, 0],
  ]);

  const [{ box }] = annotationsOf([wall, label([2, 0], "Kitchen")]);

  expect(Math.abs(box.centre[1])).toBeGreaterThanOrEqual(box.heightM / 2);
});

test("where there is no room for all, the label of the highest priority stays", () => {
  const crowd = range(80).map((index) => label([0, 0], `Label ${index}`));

  const words = wordsOf(annotationsOf([...crowd, label([0, 0], "Kitchen", { priority: 1 })]));

  expect(words.length).toBeLessThan(80);
  expect(words).toContain("Kitchen");
});

test("the name of a room that is too small for it gets a leader line into the room", () => {
  const closet = polygon(rectangle([0, 0], 0.4, 0.4));

  const [{ parts }] = annotationsOf([closet, label([0.2, 0.2], "0.16 m²", { heading: "Broom cupboard" })]);

  expect(parts[0]).toMatchObject({ type: "line", points: [[0.2, 0.2], expect.anything()] });
});

test("a long heading wraps and loses no word", () => {
  const heading = "Upstairs guest bedroom facing the garden";

  const words = wordsOf(annotationsOf([label([0, 0], [], { heading })]));

  expect(words.length).toBeGreaterThan(1);
  expect(words.join(" ")).toBe(heading);
});

test("a detail is left out of a drawing at a small scale", () => {
  const detail = label([0, 0], "Socket", { isDetail: true });

  expect(wordsOf(annotationsOf([detail], 100))).toEqual(["Socket"]);
  expect(wordsOf(annotationsOf([detail], 200))).toEqual([]);
});

test.each([
  ["a dimension", dimension],
  ["a label along a line", labelAlong],
])("%s that runs leftwards lies below, and is not upside down", (_name, annotate) => {
  const [text] = textsOf(annotationsOf([annotate([4, 0], [0, 0], "4.00 m")]));

  expect(text.point[1]).toBeLessThan(0);
  expect(text.angleDeg).toBeCloseTo(0);
});

test("both diagonals of a rectangle keep their texts", () => {
  const diagonals = [dimension([0, 0], [4, 3], "first", { row: 0 }), dimension([0, 3], [4, 0], "second", { row: 0 })];

  expect(wordsOf(annotationsOf(diagonals))).toEqual(["first", "second"]);
});

test("a dimension with no length is left out", () => {
  expect(annotationsOf([dimension([1, 1], [1, 1], "0.00 m")])).toEqual([]);
});
