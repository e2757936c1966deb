import { groups } from "d3-array";
import { MATERIALS } from "../../measuring/materials/materials.js";
import { amount } from "../../utils/units.js";

/** "Paint", or "Paint · White matt". */
export function estimateName({ material, label }, { t }) {
  return [t(`materials.names.${material}`), label].filter(Boolean).join(" · ");
}

/** "Walls: Kitchen, Hall; Ceilings: Hall". */
export function sourcesText(sources, { t }) {
  if (sources.length === 0) return t("materials.typedSize");
  return groups(sources, (source) => source.group)
    .map(([group, members]) => [group, members.map((member) => member.name).join(", ")].filter(Boolean).join(": "))
    .join("; ");
}

/** What follows the figure to buy: "packs of 2.20 m²", or "for 2 coats at 12.0 m²/L". */
export function purchaseText(estimate, { t }) {
  const { material, toBuy, coats, coverageM2PerL } = estimate;
  const { measuredAs, sizeName } = MATERIALS[material];
  const blanks = sizeName
    ? { count: toBuy.value, size: amount(measuredAs, estimate[sizeName]) }
    : { count: coats, coverage: amount("coverage", coverageM2PerL) };
  return t(`materials.purchases.${material}`, blanks);
}

/** What a buyer must know before trusting an estimate. */
export function cautionsOf({ sources }, format) {
  const cautionFor = (key, concerned) =>
    concerned.length > 0 ? [format.t(key, { names: sourcesText(concerned, format) })] : [];
  const gone = sources.filter((source) => source.isGone);
  const inferred = sources.filter((source) => source.isInferred);
  return [...cautionFor("materials.sourceGone", gone), ...cautionFor("materials.sourceInferred", inferred)];
}
