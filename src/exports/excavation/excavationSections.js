import { areaOf } from "../../geometry/polygon.js";
import { BASES } from "../../measuring/excavation/figures.js";
import { ENOUGH_GROUND_SHARE, slopeDegOf } from "../../measuring/excavation/measureExcavation.js";
import { amount } from "../../utils/units.js";
import { factsTable } from "../table.js";

// Rounded down, so that ground which is not quite enough never reads as the share that is needed.
const percentOf = (share) => amount("percent", Math.floor(1000 * share) / 10);

export function truckloadsText({ truckloads, truckCapacityM3 }, { t }) {
  const loads = t("materials.purchases.earthworks", { count: truckloads, size: amount("volume", truckCapacityM3) });
  return `${truckloads} ${loads}`;
}

/** How much of the ground to be dug was scanned, and what follows from that. */
export function groundNote({ scanned, scannedShare }, { t }) {
  const share = percentOf(scannedShare);
  if (!scanned) return t("excavation.ground.tooLittle", { share, needed: percentOf(ENOUGH_GROUND_SHARE) });
  return scannedShare < 1 ? t("excavation.ground.partly", { share }) : t("excavation.ground.whole");
}

/** The figures of the bottom and the depths, as rows of `[name, amount]`. */
export function bottomFacts(excavation, { t }) {
  const counted = excavation[excavation.basis];
  const depths = ["leastDepthM", "meanDepthM", "greatestDepthM"];
  return [
    [t("excavation.figures.bottomAreaM2"), amount("area", excavation.bottomAreaM2)],
    [t("excavation.figures.fillM3"), amount("volume", excavation.fillM3)],
    ...depths.map((name) => [t(`excavation.figures.${name}`), amount("length", counted[name])]),
  ];
}

function volumesSection(excavation, format) {
  const { t } = format;
  const cuts = BASES.filter((basis) => excavation[basis]).map((basis) => [
    t(`excavation.bases.${basis}.cut`),
    amount("volume", excavation[basis].cutM3),
  ]);
  const rows = [
    ...cuts,
    [t("excavation.figures.scannedShare"), percentOf(excavation.scannedShare)],
    [t("excavation.basis"), t(`excavation.bases.${excavation.basis}.name`)],
    [t("excavation.figures.looseM3"), amount("volume", excavation.looseM3)],
    [t("excavation.figures.truckloads"), amount("count", excavation.truckloads)],
    ...bottomFacts(excavation, format),
  ];
  const notes = [`${t(`excavation.bases.${excavation.basis}.depth`)} ${groundNote(excavation, format)}`];
  return { title: t("excavation.volumes"), table: factsTable(rows, format), notes };
}

function designSection(excavation, format) {
  const { t } = format;
  const input = (name, quantity) => [t(`excavation.inputs.${name}`), amount(quantity, excavation[name])];
  const rows = [
    [t("excavation.figures.layoutAreaM2"), amount("area", areaOf(excavation.layout))],
    input("depthM", "length"),
    input("workingSpaceM", "length"),
    input("slopeHV", "factor"),
    [t("excavation.figures.slopeDeg"), amount("angle", slopeDegOf(excavation.slopeHV))],
    input("bulkFactor", "factor"),
    input("truckCapacityM3", "volume"),
  ];
  return { title: t("excavation.design"), table: factsTable(rows, format), notes: [t("excavation.safety")] };
}

/** The tables of an excavation that has figures. */
export function excavationSections(excavation, format) {
  return [designSection(excavation, format), volumesSection(excavation, format)];
}
