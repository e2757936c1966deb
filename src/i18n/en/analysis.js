export const analysis = {
  showMap: "Show the map",
  remark: "Remark",
  remarksTitle: "Remarks",
  scales: { depth: "Depth of cut", height: "Height", flatness: "Hollow – hump", cutFill: "Cut – fill" },
  remarks: {
    inferred: "It rests in part on surface that was patched or not seen.",
    fitted: "The base is fitted to the ground along the outline.",
    level: "The base is level, at the mean height of the ground along the outline.",
    wall: "A wall, under a straightedge of %{length}.",
    floor: "A floor, under a straightedge of %{length}.",
    ceiling: "A ceiling, under a straightedge of %{length}.",
    flat: "The gap is no more than the scan’s own noise could give.",
    compared: "From “%{earlier}” to “%{later}”.",
    skipped: "Holes of %{area} in all were too large to bridge, and nothing is counted there.",
    unrefined: "No unchanged ground was found, so the scans are aligned by the common points alone.",
  },
};
