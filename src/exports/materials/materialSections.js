import { shoppingListOf } from "../../measuring/materials/estimates.js";
import { MATERIALS } from "../../measuring/materials/materials.js";
import { amount } from "../../utils/units.js";
import { cautionsOf, estimateName, purchaseText, sourcesText } from "./estimateTexts.js";

function bulkingNotes({ sources, bulkFactor }, format) {
  const bulked = sources.filter((source) => source.needsBulking);
  if (bulked.length === 0) return [];
  return [format.t("materials.bulked", { names: sourcesText(bulked, format), factor: amount("factor", bulkFactor) })];
}

/** The table of a capture's estimates. */
export function estimatesSection(estimates, format) {
  const { t } = format;
  const columns = [
    { heading: t("materials.material") },
    { heading: t("materials.usedFor") },
    { heading: t("materials.base") },
    { heading: t("materials.inputs.wastePct"), quantity: "percent" },
    { heading: t("materials.quantity") },
    { heading: t("materials.toBuy") },
    { heading: t("materials.soldAs") },
  ];
  const rows = estimates.map((estimate) => {
    const { measuredAs } = MATERIALS[estimate.material];
    return [
      estimateName(estimate, format),
      sourcesText(estimate.sources, format),
      amount(measuredAs, estimate.base),
      estimate.wastePct,
      amount(measuredAs, estimate.quantity),
      estimate.toBuy,
      purchaseText(estimate, format),
    ];
  });
  const notes = estimates.flatMap((estimate) => [...bulkingNotes(estimate, format), ...cautionsOf(estimate, format)]);
  return { title: t("materials.title"), table: { columns, rows }, notes: [...new Set(notes)] };
}

/** What to buy for the estimates of several captures. Each estimate has its `captureName`. */
export function shoppingSection(allEstimates, format) {
  const { t } = format;
  const columns = ["material", "usedFor", "toBuy", "soldAs"].map((name) => ({ heading: t(`materials.${name}`) }));
  const rows = shoppingListOf(allEstimates).map(({ estimates, toBuy }) => {
    const [product] = estimates;
    return [
      estimateName(product, format),
      [...new Set(estimates.map((estimate) => estimate.captureName))].join(", "),
      toBuy,
      MATERIALS[product.material].sizeName ? purchaseText({ ...product, toBuy }, format) : "",
    ];
  });
  const notes = [...new Set(allEstimates.flatMap((estimate) => cautionsOf(estimate, format)))];
  return { title: t("materials.wholeProject"), table: { columns, rows }, notes };
}
