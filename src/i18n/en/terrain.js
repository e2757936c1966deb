export const terrain = {
  layoutHasNoArea: "This layout encloses no area to dig. Choose a rectangle or an outline.",
  sectionMissesDig: "This line misses the excavation. Draw it across the dig.",
  outlineCrossesItself: "The outline crosses itself. Tap its points in order around the pile or pit.",
  outlineHasNoArea: "The outline encloses no ground. Tap at least three points around the pile or pit.",
  tooLittleScanned:
    "Only %{share} of the area inside the outline was scanned, and a volume needs half. Scan it from all sides and from above.",
  notRound:
    "No round pipe or column was found here. Tap a straight stretch that is scanned at least a third of the way around.",
  noGround: "This scan shows no ground. Point the device at the ground as you scan.",
  tooFewCommonPoints: "Cut/fill needs at least 3 common points. Pick the same fixed spots in both scans.",
  commonPointsBunched:
    "The common points lie too close together. Spread them around the site, with three at least %{spacing} apart.",
  commonPointsDisagree:
    "The common points disagree: point %{number} is %{gap} out. Pick it again, on the same spot in both scans.",
  noSharedGround: "The two scans show no ground in common. Scan the same ground both times.",
  noFlatSurface: "No wall, floor or ceiling was found here. Tap a bare, well-scanned part of one, away from its edges.",
  noObject: "No object was found here. Tap something that stands out from the floor, the ground or a wall.",
  objectTooLarge:
    "This object, or something joined to it, reaches more than %{reach} from where you tapped. Tap nearer its middle, or pick a smaller one.",
  removingNeedsMesh: "Objects cannot be removed from a scan made of points. Scan with Terrain/Object or Site.",
};
