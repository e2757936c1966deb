import { drawingFigures } from "../../exports/drawings/figures.js";
import { runJob } from "../../utils/jobs.js";

/** The report's section with an element's sketch, on a `share` of the page's width. */
export async function sketchSection(drawing, format, share) {
  const figures = await runJob(drawingFigures([drawing], format, share));
  return { title: format.t("elements.sketch"), figures, notes: [format.t("elements.starNote")] };
}
