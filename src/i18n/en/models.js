export const models = {
  scanHints: {
    terrain: "Walk slowly around it, until the mesh covers all of it",
    site: "Sweep the ground, then the walls and steps",
  },
  scanSize: "%{thousands} thousand of at most %{millions} million triangles",
  opening: "Opening the model…",
  cannotOpen: "The model can’t be opened",
  working: "Working it out…",
  tools: "Tools",
  groups: { measure: "Measure", analyse: "Analyse", mark: "Markers", edit: "Edit" },
  looks: { height: "Height", contours: "Contours", planes: "Planes" },
  base: "Base",
  bases: { fitted: "Fitted base", level: "Level base" },
  volumeHint: "Go on around it, or tap Done",
  clip: {
    axes: {
      height: { label: "H", spokenLabel: "Height" },
      width: { label: "W", spokenLabel: "Width" },
      depth: { label: "D", spokenLabel: "Depth" },
    },
    sides: { height: ["Bottom", "Top"], width: ["Left side", "Right side"], depth: ["Far side", "Near side"] },
    note: "The view is clipped to a box of %{width} × %{depth} × %{height}. Analyses and model files use the whole scan.",
  },
  remove: {
    preview: "What is red will go, and the hole is closed",
    undo: "Undo the last removal",
    confirm: "Remove",
    note: {
      one: "%{count} object has been removed from the scan, and its hole patched.",
      other: "%{count} objects have been removed from the scan, and their holes patched.",
    },
  },
  cutFill: {
    choose: "Choose the other scan",
    again: "Compare",
    compareWith: "Compare with",
    noOtherScan:
      "Cut/fill needs two scans of the same place in this project. Add another 3D scan, of terrain or a site.",
    earlier: "Before: %{name}",
    later: "After: %{name}",
    pick: "Point %{number} of at least 3: tap the same fixed spot in both scans",
    unpaired: "Tap point %{number} in the other scan too",
    agree: "Residual %{residual}. Calculate, or add more points",
    calculate: "Calculate",
    netCut: "net cut %{volume}",
    netFill: "net fill %{volume}",
    tips: [
      {
        title: "Common points",
        text: "Pick at least three spots that have not moved, such as pegs, stones or the corners of a slab, spread around the site. Tap them in the same order in both scans.",
      },
      {
        title: "Moving a point",
        text: "Pinch to zoom in, and tap close to a point to move it. The residual says how far the points disagree. The fit is then refined on ground that did not change.",
      },
    ],
  },
  scan: "Scan",
  plan: "Plan",
  contoursEvery: "Contours every %{interval}",
  heightOfScan: "%{height} high",
  planeCount: { one: "%{count} plane", other: "%{count} planes" },
  facts: { heightM: "Lowest to highest point", reliefM: "Lowest to highest ground", intervalM: "Contour interval" },
  datumNote: "Contours and levels count from the lowest ground in the scan.",
  planeNames: { wall: "Wall", terrace: "Terrace", step: "Step", ramp: "Ramp" },
  planeSizes: {
    lengthM: "Length",
    widthM: "Width",
    heightM: "Height",
    levelM: "Level",
    slopeDeg: "Slope",
    areaM2: "Area",
  },
  planeNotes: {
    wall: "A wall’s level is that of its top.",
    terrace: "A terrace’s height is over the ground beside it.",
    step: "A step’s height is over the step or ground below it.",
    ramp: "A ramp’s length runs up its slope, and its height is its rise.",
  },
  nothingToDraw:
    "This scan has no contours, planes or measurements to draw. Measure something first, or share it as a model.",
  scanTips: [
    {
      title: "Scanning",
      text: "Walk slowly, 1–3 m (3–10 ft) from the surface. What the mesh covers is scanned. Go back over any holes before you finish. The scan is saved as it grows.",
    },
    {
      title: "Piles and pits",
      text: "Take in a good stride of bare ground all around, for the base of the volume. Hold the device high to see the top of a pile and the bottom of a pit.",
    },
    {
      title: "For cut/fill",
      text: "Before digging, include at least three things that will stay put, and some ground that will not be touched. Include them again in the later scan.",
    },
    {
      title: "Size limit",
      text: "The bar shows how much of the largest scan is used, and need not be filled. At 2 million triangles the scan stops, and all of it is kept.",
    },
  ],
  viewerTips: [
    {
      title: "Moving around",
      text: "Drag to turn the model, pinch to zoom, and drag with two fingers to pan. Press and hold a spot to turn around it. Surfaces show only from the side that you scanned.",
    },
    {
      title: "Measuring",
      text: "Choose a tool and tap the model. Zoom in first for an exact point. Everything is saved at once. Tap a result to see all its values, to label or delete it, or to go on to Materials.",
    },
    {
      title: "Volumes",
      text: "Look from above, and tap the ground just outside the pile or pit. A fitted base follows the slope of that ground, and a level base lies at its mean height. “≈” marks a value that rests on unseen or patched surface.",
    },
    {
      title: "Flatness",
      text: "Blue is a hollow and red a hump, measured from the surface’s own plane, so a tilt does not colour it. The line shows where a straightedge leaves the worst gap.",
    },
    {
      title: "Clipping and removing",
      text: "What the clip box hides can’t be tapped. A removed object’s hole is closed to follow the surface around it. The original scan is kept, and Undo in either tool brings it back.",
    },
  ],
};
