import { drawingFigures } from "../../exports/drawings/figures.js";
import { starNotes } from "../../exports/elements/sizes.js";
import { runJob } from "../../utils/jobs.js";

/** The report's section with the sketch of an element's `rows`, on a `share` of the page's width. */
export async function sketchSection(drawing, rows, format, share) {
  const figures = await runJob(drawingFigures([drawing], format, share));
  return {
    title: format.t("elements.sketch"),
    figures,
    notes: starNotes(rows, format),
    takesPictures: share === "half",
  };
}
