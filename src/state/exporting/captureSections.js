import { estimatesSection } from "../../exports/materials/materialSections.js";
import { itemSections, shapesInSnapshot, snapshotFigure } from "../../exports/measurements/itemSections.js";
import { formatIn, sectionIn } from "../../exports/quantities.js";
import { itemsOf } from "../../measuring/tools/items.js";
import { usefulSnapshots } from "../../measuring/tools/snapshots.js";
import { runJob } from "../../utils/jobs.js";
import { hasResults, kindOf } from "../captureKinds/index.js";
import { estimatesOf } from "../materials/estimates.js";

// More than this, and the PDF is too large to send.
const MOST_PICTURES = 24;

/** All that is drawn on one of a capture's snapshots. */
export function shapesOnSnapshot(record, snapshot, format) {
  const { snapshotShapes, quantities } = kindOf(record.capture);
  const own = snapshotShapes?.(record, format) ?? [];
  return [...own, ...shapesInSnapshot(snapshot, itemsOf(record), formatIn(quantities, format))];
}

async function picturesSection(app, record, format) {
  const candidates = usefulSnapshots(record.snapshots, itemsOf(record));
  const drawnOn = candidates.filter((snapshot) => shapesOnSnapshot(record, snapshot, format).length > 0);
  const useful = drawnOn.length > 0 ? drawnOn : candidates;
  const figures = [];
  for (const snapshot of useful.slice(-MOST_PICTURES)) {
    // A lost picture must not keep the numbers from being shared. The note says that one is left out.
    const jpeg = await app.store.readFileAsBase64(snapshot.path).catch(() => null);
    if (jpeg) figures.push(snapshotFigure(snapshot, shapesOnSnapshot(record, snapshot, format), jpeg));
  }
  const leftOut = useful.length - figures.length;
  const notes = leftOut > 0 ? [format.t("report.picturesLeftOut", { count: leftOut })] : [];
  return useful.length > 0 ? { title: format.t("report.pictures"), figures, notes } : null;
}

/** A last section that `takesPictures` has room for them beside its own figure. */
function withPicturesAfter(sections, pictures) {
  if (!pictures) return sections;
  const last = sections.at(-1);
  if (!last?.takesPictures) return [...sections, pictures];
  const joined = {
    ...last,
    figures: [...last.figures, ...pictures.figures],
    notes: [...last.notes, ...pictures.notes],
  };
  return [...sections.slice(0, -1), joined];
}

/** A capture's part of a report or CSV. */
export async function captureSections(app, record, format, { withPictures }) {
  if (!hasResults(record)) return [];
  const estimates = await runJob(estimatesOf(record, format));
  const own = (await kindOf(record.capture).sections?.(app, record, format, { withPictures })) ?? [];
  return [
    ...withPicturesAfter(own, withPictures ? await picturesSection(app, record, format) : null),
    ...itemSections(record, format),
    ...(estimates.length > 0 ? [estimatesSection(estimates, format)] : []),
  ].map((section) => sectionIn(kindOf(record.capture).quantities, section));
}
