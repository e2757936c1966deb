import { itemsOf } from "../../measuring/tools/items.js";

const MATERIALS_OF_READING = {
  distance: ["skirting", "pipe"],
  area_surface: ["paint", "flooring"],
  area_circle: ["paint", "flooring"],
  perimeter: ["skirting"],
  pipe: ["pipe"],
};

function amountsOfItem({ id, number, label, tool, readings, isInferred }, { t }) {
  return readings
    .filter(({ name }) => name in MATERIALS_OF_READING)
    .map(({ name, quantity, value }, index) => ({
      key: index === 0 ? id : `${id}/${name}`,
      group: tool === "pipe" ? t("materials.surfaces.pipes") : undefined,
      name: `${number}. ${[label, t(`measure.readings.${name}`)].filter(Boolean).join(" · ")}`,
      quantity,
      value,
      materials: MATERIALS_OF_READING[name],
      isInferred,
    }));
}

/** What Materials can start from among a capture's pipes and measurements. An item's main amount has its id as key. */
export function itemAmounts(record, format) {
  const items = itemsOf(record);
  return ["pipe", "distance", "area_surface", "circle"].flatMap((tool) =>
    items.filter((item) => item.tool === tool).flatMap((item) => amountsOfItem(item, format)),
  );
}
