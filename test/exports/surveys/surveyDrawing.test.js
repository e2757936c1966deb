import { extent } from "d3-array";
import { surveyDrawing } from "../../../src/exports/surveys/surveyDrawing.js";
import { outOfBox } from "../../../src/geometry/box.js";
import { createFormat } from "../../../src/i18n/format.js";

const english = createFormat({ language: "en", unitSystem: "metric" });

test("a site's wall runs straight across its plan, although the scan's heading is a little off", () => {
  const turned = (point) => outOfBox({ heading: 0.53 }, point);
  // prettier-ignore
  const outline = [[0, 0, 0], [8, 0, 0], [8, 3, 0], [0, 3, 0]].map(turned);
  const place = { outline, centre: turned([4, 1.5, 0]), normal: turned([0, 0, 1]) };
  const planes = [{ kind: "wall", ...place, lengthM: 8, heightM: 3, areaM2: 24 }];

  const { layers } = surveyDrawing({ heading: 0.5, planes }, { measurements: [], markers: [] }, english);

  const [ring] = layers[0].items[0].rings;
  expect(extent(ring, ([, y]) => y)).toEqual([expect.closeTo(0), expect.closeTo(0)]);
});
