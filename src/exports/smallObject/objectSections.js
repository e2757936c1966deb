import { amount } from "../../utils/units.js";
import { BOX_SIZES, boxSection } from "../elements/furniture.js";
import { factsTable } from "../table.js";

export function outerSizesText(box, { t }) {
  const [width, depth, height] = BOX_SIZES.map((name) => amount("joinery", box[name]));
  return t("smallObject.sizes", { width, depth, height });
}

/** Why a model cannot be measured, and what to do about it. */
export function noScaleText({ scaleFault }, { t }) {
  return `${t("smallObject.noScale")} ${t(`smallObject.scaleFaults.${scaleFault}`)}`;
}

function modelFacts(model, format) {
  const { t } = format;
  if (model.scaleFault) return [[t("smallObject.notToScale"), noScaleText(model, format)]];
  return [
    [t("smallObject.facts.agreeing"), amount("count", model.agreeingCount)],
    [t("smallObject.facts.misfit"), amount("joinery", model.misfitM)],
  ];
}

export function objectSections({ objectModels: [model], photoFrames }, format) {
  const { t } = format;
  const photoCount = amount("count", (model?.frames ?? photoFrames).length);
  const facts = [[t("smallObject.facts.photos"), photoCount], ...(model ? modelFacts(model, format) : [])];
  const section = { title: t("smallObject.facts.title"), table: factsTable(facts, format) };
  if (!model?.box) return [section];
  return [boxSection(model.box, format), { ...section, notes: [t("smallObject.scaleNote")] }];
}
