import { mark } from "../../../src/exports/drawings/drawing.js";
import { drawingPage } from "../../../src/exports/drawings/page.js";
import { finishJob } from "../../../src/utils/jobs.js";
import { drawingOf, slab } from "./samples.js";

const PHONE = { width: 360, height: 500 };

const pageOf = (drawing) => finishJob(drawingPage(drawing, PHONE));
const tapAt = (point) => pageOf(slab()).tapOf(JSON.stringify({ point, zoom: 1 }));

test.each([0.5, 4, 90])("text is about 12 pixels high on a phone, for a drawing %s m wide", (widthM) => {
  const { html } = pageOf(slab({ widthM, depthM: widthM / 2 }));

  const viewWidth = Number(html.match(/viewBox="\S+ \S+ (\S+)/)[1]);
  const textSize = Number(html.match(/font-size="([\d.]+)"/)[1]);

  expect((textSize * PHONE.width) / viewWidth).toBeCloseTo(12, 0);
});

test("the page may load nothing", () => {
  expect(pageOf(slab()).html).toMatch(/Content-Security-Policy" content="default-src 'none'/);
});

test("a name or a title cannot add a script to the page", () => {
  const hostile = "</title></text><script>";

  const { html } = pageOf({ ...slab({ name: hostile }), title: hostile });

  expect(html.match(/<script>/g)).toHaveLength(1);
});

test("a single point can be shown", () => {
  expect(pageOf(drawingOf([mark([3, 3], "dot")])).html).not.toMatch(/NaN|Infinity/);
});

test("a tap inside a polygon reports it", () => {
  expect(tapAt([1, 1])).toEqual({ point: [1, 1], id: "slab" });
});

test("a tap just beside a dimension's text reports the dimension", () => {
  expect(tapAt([2, -0.35]).id).toBe("width");
});

test("a tap on nothing reports only the point", () => {
  expect(tapAt([2, 5])).toEqual({ point: [2, 5], id: null });
});
