import { greatest, range } from "d3-array";
import { toDegrees } from "../../geometry/angles.js";
import { outOfBox } from "../../geometry/box.js";
import { dot2, normalize2, rotate2, toPlan } from "../../geometry/vector2.js";
import { itemsOf, itemsShownWith } from "../../measuring/tools/items.js";
import { amount } from "../../utils/units.js";
import { label, line, mark, planFrame, polygon } from "../drawings/drawing.js";
import { itemShape } from "../measurements/itemShapes.js";
import { namedPlanes } from "./planeNames.js";

const PLANE_LAYERS = {
  terrace: { name: "TERRACES", tone: "blue", stroke: "medium", fill: "tint" },
  ramp: { name: "RAMPS", tone: "cyan", stroke: "medium", fill: "tint" },
  step: { name: "STEPS", tone: "violet", stroke: "medium", fill: "tint" },
  wall: { name: "WALLS", stroke: "thick" },
};

function contourItems({ levelM, points, label: figure }, place, format) {
  if (!figure) return [line(points.map(place))];
  const [alongX, alongY] = place(figure.direction);
  const options = { isSmall: true, angleDeg: toDegrees(Math.atan(alongY / alongX)) };
  return [line(points.map(place)), label(place(figure.position), format.show("length", levelM), options)];
}

function planeItems({ outline, centre, name }, place) {
  return [polygon(outline.map(place)), label(place(centre), name, { isSmall: true })];
}

function measurementItems(item, place, format) {
  const { line: points, dots, labels } = itemShape(item, format);
  return [
    ...(points.length > 1 ? [line(points.map(place))] : []),
    ...dots.map((point) => mark(place(point), "dot")),
    label(place(labels[0].point), `${item.number} · ${labels[0].text}`, { towards: [0, 1] }),
  ];
}

/** The scan's heading is rough, so the plan is set square to its largest wall, as near that heading as can be. */
function rightwardsOf(heading, planes) {
  const rough = toPlan(outOfBox({ heading }, [1, 0, 0]));
  const walls = planes.filter(({ kind }) => kind === "wall");
  if (walls.length === 0) return rough;
  const facing = normalize2(toPlan(greatest(walls, (wall) => wall.areaM2).normal));
  const squareWays = range(4).map((quarterTurns) => rotate2(facing, (quarterTurns * Math.PI) / 2));
  return greatest(squareWays, (way) => dot2(way, rough));
}

/** The plan of a survey's contours and planes, with the capture's measurements. Null if there are none of these. */
export function surveyDrawing({ heading, planes, contours }, record, format) {
  const toDrawing = planFrame([0, 0], rightwardsOf(heading, planes));
  const place = (point) => toDrawing(toPlan(point));
  const named = namedPlanes(planes, format);
  const lines = contours?.lines ?? [];
  const items = itemsShownWith(null, itemsOf(record));
  const layers = [
    { name: "CONTOURS", tone: "grey", items: lines.flatMap((contour) => contourItems(contour, place, format)) },
    ...Object.entries(PLANE_LAYERS).map(([kind, layer]) => ({
      ...layer,
      items: named.filter((plane) => plane.kind === kind).flatMap((plane) => planeItems(plane, place)),
    })),
    { name: "MEASUREMENTS", tone: "pink", items: items.flatMap((item) => measurementItems(item, place, format)) },
  ].filter((layer) => layer.items.length > 0);
  if (layers.length === 0) return null;

  const title =
    lines.length > 0
      ? format.t("models.contoursEvery", { interval: amount("length", contours.intervalM) })
      : format.t("models.plan");
  return { title, layers };
}
