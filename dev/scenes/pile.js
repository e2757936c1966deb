import { distance2, fromPlan } from "../../src/geometry/vector2.js";
import { GRASS } from "./looks.js";
import { box, ground } from "./shapes.js";
import { circle, sweep } from "./walks.js";

const PLOT = { min: [0, 0], max: [9, 6] };
const SOIL = { colour: "#8B6B4A" };
const LANDMARK_COLOURS = ["#D93A2F", "#F2B632", "#2F6FD9", "#FFFFFF"];

function cone(radiusM, heightM) {
  return { centre: [2.8, 3], radiusM, heightM, volumeM3: (Math.PI * radiusM ** 2 * heightM) / 3 };
}

function bowl(radiusM, depthM) {
  return { centre: [6.6, 3], radiusM, depthM, volumeM3: (Math.PI * radiusM ** 2 * depthM) / 2 };
}

/** Each landmark is the middle of the top of a block. */
export const PILE = {
  pile: cone(1.5, 0.9),
  pit: bowl(1.2, 0.3),
  landmarks: [
    [1, 0.25, 1],
    [8, 0.25, 0.8],
    [7.8, 0.25, 5.2],
    [1.2, 0.25, 5],
  ],
};

/** The same place after the pit was dug deeper, onto the pile. */
export const PILE_LATER = { ...PILE, pile: cone(1.7, 1.1), pit: bowl(1.2, 0.7) };

function earthworks({ pile, pit, landmarks }) {
  const shareOfRadius = ({ centre, radiusM }, x, z) => Math.min(1, distance2(centre, [x, z]) / radiusM);
  const heightAt = (x, z) =>
    pile.heightM * (1 - shareOfRadius(pile, x, z)) - pit.depthM * (1 - shareOfRadius(pit, x, z) ** 2);
  const bareWhereDug = ({ corners }) => ({ corners, ...(corners.every(([, y]) => y === 0) ? GRASS : SOIL) });
  const block = ([x, y, z], index) =>
    box([x - 0.15, 0, z - 0.15], [x + 0.15, y, z + 0.15], { colour: LANDMARK_COLOURS[index] });
  const round = ({ centre }) =>
    circle({ centre: fromPlan(centre, 1.5), radiiM: [2.4, 2.4], towards: fromPlan(centre, 0) });

  return {
    place: "pile",
    facets: [...ground({ ...PLOT, cellM: 0.1, heightAt }).map(bareWhereDug), ...landmarks.flatMap(block)],
    posters: [],
    start: { at: [8.8, 1.5, 3.8], towards: [4.5, 0, 3] },
    walks: { ground: [...sweep({ ...PLOT, heightAt }), ...round(pile)], pile: round(pile), pit: round(pit) },
  };
}

export const pile = () => earthworks(PILE);
export const pileLater = () => earthworks(PILE_LATER);
