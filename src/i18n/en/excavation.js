const planKey =
  "The dashed line is the layout, the black line the bottom, and the violet line the top edge. The outer dimensions span the whole dig.";

export const excavation = {
  noSizesYet: "Sizes not entered yet",
  fillIn: "Fill in the fields below to get volumes and truckloads.",
  design: "Design",
  volumes: "Volumes and depths",
  bottomAndDepths: "Bottom and depths",
  loads: { one: "%{count} truckload", other: "%{count} truckloads" },
  toTheBottom: "From the ground to the bottom",
  onEverySide: "On every side",
  safety: "Tumstock does not judge whether a slope is safe. Have cables and pipes located before you dig.",
  inputs: {
    depthM: "Depth",
    workingSpaceM: "Working space",
    slopeHV: "Slope (H : V)",
    bulkFactor: "Bulk factor",
    truckCapacityM3: "Truck capacity",
  },
  slope: {
    hint: "0 is vertical",
    angle: "%{angle} from level",
    vertical: "%{angle}, vertical",
    notRun: "Enter only the horizontal run for 1 of depth, such as 1.5.",
  },
  figures: {
    cutM3: "Dug volume",
    looseM3: "Loose volume",
    truckloads: "Truckloads",
    fillM3: "Fill",
    bottomAreaM2: "Bottom area",
    layoutAreaM2: "Layout area",
    leastDepthM: "Least depth",
    meanDepthM: "Mean depth",
    greatestDepthM: "Greatest depth",
    slopeDeg: "Slope angle",
    scannedShare: "Share of the ground scanned",
  },
  basis: "Haulage and depths are for",
  bases: {
    level: {
      short: "Level",
      name: "Level ground (prismoidal)",
      cut: "Dug volume, level ground (prismoidal)",
      counted: "For level ground",
      depth: "The ground is taken to be level.",
      sectionKey: "Violet is cut. The dashed ground is taken to be level.",
    },
    scanned: {
      short: "Scanned",
      name: "Scanned ground",
      cut: "Dug volume, scanned ground",
      counted: "Against the scanned ground",
      depth: "The bottom lies the given depth under the mean ground level inside the layout.",
      sectionKey: "Violet is cut, blue is fill. Dashes are unscanned.",
    },
  },
  ground: {
    reading: "Reading the ground…",
    whole: "All of the ground to be dug was scanned.",
    partly: "%{share} of the ground to be dug was scanned. The rest is estimated from the ground around it.",
    tooLittle: "%{share} of the ground to be dug was scanned, and a cut against it needs %{needed}.",
    whatToScan: "Walk over the whole layout and %{reach} around it, with the camera on the ground.",
    siteGone: "Its layout has been deleted from the stake-out, so start a new excavation to scan more.",
    scanMore: "Scan more ground",
  },
  plan: { title: "Plan", key: planKey },
  section: {
    title: "Section",
    tapFirst: "Tap two points for a new section",
    tapSecond: "Tap the second point",
    tooClose: "The two points are too close together. Tap one on each side of the dig.",
    misses: "That line misses the layout. Tap one point on each side of the dashed outline.",
    tips: [
      {
        title: "Draw a section",
        text: "Tap two points on the plan. The section runs through them and right across the dig, with S1 on the left. A line that is nearly parallel to a side is made parallel. The report and the DXF show the same section.",
      },
      { title: "Read the plan", text: planKey },
      {
        title: "Read the section",
        text: "Heights and lengths have the same scale. A section that crosses a side at an angle shows it flatter than it is. Pinch to zoom, or turn the device.",
      },
    ],
  },
  asDug: {
    open: "3D view",
    tips: [
      {
        title: "As dug",
        text: "The colours show how deep to cut at each place, and a depth under 0 is fill. Grey ground is untouched. The white outline is the layout, on the bottom.",
      },
      {
        title: "Look around",
        text: "Drag to turn, pinch to zoom, and drag with two fingers to move. Export puts the present view in the report.",
      },
    ],
  },
  tips: [
    {
      title: "Before you dig",
      text: "Have cables and pipes located first: the scan sees nothing underground. Tumstock does not judge whether a slope is safe. That depends on the soil, water, depth and loads near the edge, so follow local rules and ask someone qualified.",
    },
    {
      title: "Working space and slope",
      text: "The bottom is the layout plus the working space on every side. Slope is horizontal : vertical, so 1 is 45°, 2 is flatter, 0.5 is steeper and 0 is a vertical side.",
    },
    {
      title: "Level or scanned?",
      text: "Level takes the ground to be flat, and uses the prismoidal formula. Scanned follows the real ground: depth is from its mean level inside the layout, and the sides run out until they meet it. Your choice gives the loose volume and truckloads.",
    },
    {
      title: "Loose volume and fill",
      text: "Soil swells when it is dug: loose volume is dug volume × bulk factor. Truckloads go by volume, so check the truck’s weight limit too. Fill is needed where the ground lies below the bottom, and is not taken off what is hauled.",
    },
  ],
};
