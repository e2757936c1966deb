import { groups, sort } from "d3-array";
import earcut from "earcut";
import { joinMeshes } from "../../geometry/mesh.js";
import { coordinatesOfPlane } from "../../geometry/plane.js";
import { closedOutline } from "../../measuring/tools/area.js";
import { finishJob } from "../../utils/jobs.js";
import { colours } from "../../utils/theme.js";
import { HEIGHT_LOOK } from "./looks.js";

export const PLANE_COLOURS = { wall: "#F4F1EA", terrace: "#A8CCF5", step: "#C9B8F5", ramp: "#9FE0EA" };

const GROUND_COLOUR = "#7C8B74";
// Each caption is a native view that follows the model.
const MOST_CAPTIONS = 40;

function meshOfPlane({ outline, centre, normal }) {
  const corners = earcut(outline.flatMap(coordinatesOfPlane({ centre, normal }).toPlane));
  return { positions: Float32Array.from(outline.flat()), faces: Uint32Array.from(corners) };
}

const linesLayers = (lines, colour) => (lines.length > 0 ? [{ lines, colour }] : []);

function contourCaptions(contours, { show }) {
  return contours.flatMap(({ levelM, label }) =>
    label ? [{ point: label.position, lines: [show("length", levelM)] }] : [],
  );
}

function contourLook(contours, format) {
  const layers = linesLayers(
    contours.map(({ points }) => points),
    colours.ink.DEFAULT,
  );
  return {
    ...HEIGHT_LOOK,
    labelKey: "models.looks.contours",
    icon: "layers-outline",
    layersOf: (model) => [...HEIGHT_LOOK.layersOf(model), ...layers],
    captions: contourCaptions(contours, format).slice(0, MOST_CAPTIONS),
  };
}

function planesLook(planes, contours, format) {
  const layers = [
    ...groups(planes, (plane) => plane.kind).map(([kind, alike]) => ({
      scan: finishJob(joinMeshes(alike.map(meshOfPlane))),
      colour: PLANE_COLOURS[kind],
      liesOnScan: true,
    })),
    ...linesLayers(
      planes.map(({ outline }) => closedOutline(outline)),
      colours.ink.DEFAULT,
    ),
    ...linesLayers(
      contours.map(({ points }) => points),
      colours.white,
    ),
  ];
  const names = sort(planes, (plane) => -plane.areaM2).map(({ centre, name, size }) => ({
    point: centre,
    lines: [name, size],
  }));
  return {
    labelKey: "models.looks.planes",
    icon: "cube-outline",
    layersOf: ({ scan }) => [{ scan, colour: GROUND_COLOUR }, ...layers],
    captions: [...names.slice(0, MOST_CAPTIONS / 2), ...contourCaptions(contours, format)].slice(0, MOST_CAPTIONS),
  };
}

/** The looks of a scan with these named `planes` and contour lines, the one to open with first. */
export function surveyLooks(planes, contours, format) {
  return [
    ...(planes.length > 0 ? [planesLook(planes, contours, format)] : []),
    HEIGHT_LOOK,
    ...(contours.length > 0 ? [contourLook(contours, format)] : []),
  ];
}
