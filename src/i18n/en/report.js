export const report = {
  madeOn: "Report of %{date}",
  number: "No.",
  label: "Label",
  quantity: "Item",
  value: "Value",
  unit: "Unit",
  pictures: "Pictures",
  picturesLeftOut: {
    one: "%{count} picture is left out. The tables are complete.",
    other: "%{count} pictures are left out. The tables are complete.",
  },
  nothingMeasured: "This capture has no results yet.",
  disclaimer:
    "Results are approximate and not survey-grade: about ±1–2 cm (⅜–¾ in) at short range, and in stake-out within 5–6 m (16–20 ft) of the reference lines. The error grows with distance. Check with a tape before you order, cut or dig.",
};
