import { sort } from "d3-array";
import { itemsOf } from "../../measuring/tools/items.js";
import { namedPlanes } from "./planeNames.js";

const EARTH_READINGS = ["above", "below", "cut", "fill"];
// Less than this shows as 0.00.
const LEAST_VOLUME_M3 = 0.005;

/** The larger of an item's two volumes has the item's id as its key. A pile is loose already, and a cut was not. */
function amountsOfItem({ id, number, label, readings, isInferred }, { t }) {
  const volumes = readings.filter(({ name, value }) => EARTH_READINGS.includes(name) && value >= LEAST_VOLUME_M3);
  return sort(volumes, ({ value }) => -value).map(({ name, quantity, value }, index) => ({
    key: index === 0 ? id : `${id}/${name}`,
    name: `${number}. ${[label, t(`measure.readings.${name}`)].filter(Boolean).join(" · ")}`,
    quantity,
    value,
    needsBulking: name === "cut",
    isInferred,
  }));
}

/** What Materials can start from in a terrain or site scan: its volumes, and the areas of its planes. */
export function surveyAmounts(record, format) {
  const planes = namedPlanes(record.surveys[0]?.planes ?? [], format);
  return [
    ...itemsOf(record).flatMap((item) => amountsOfItem(item, format)),
    ...planes.map(({ key, name, areaM2 }) => ({ key, name, quantity: "area", value: areaM2 })),
  ];
}
