import { writeDxf } from "../../exports/drawings/dxf/writeDxf.js";
import { drawingFigures } from "../../exports/drawings/figures.js";
import { runJob } from "../../utils/jobs.js";

/** The report's section with an element's sketch, on a `share` of the page's width. */
export async function sketchSection(drawing, format, share) {
  const figures = await runJob(drawingFigures([drawing], format, share));
  return { title: format.t("elements.sketch"), figures, notes: [format.t("elements.starNote")] };
}

/** A kind's DXF file of what `drawingOf(record, format)` gives. */
export function dxfFile(drawingOf) {
  return { extension: "dxf", write: (_app, record, format, run) => run(writeDxf(drawingOf(record, format), format)) };
}
