import { max, min } from "d3-array";
import { Refusal } from "../../../utils/refusal.js";
import { ceilingHeightM, ceilingsAlong, sizesOfCeiling } from "../ceilings.js";
import { openingsIn, planPointOnWall, wallLengthM, wallOf } from "../room.js";

const SLACK_M = 0.001;

function beyondWallM(room, opening) {
  return Math.max(-opening.offsetM, opening.offsetM + opening.widthM - wallLengthM(wallOf(room, opening)));
}

function aboveCeilingM(room, opening) {
  const { offsetM, widthM, sillM, heightM } = opening;
  const span = [offsetM, offsetM + widthM].map((alongM) => planPointOnWall(wallOf(room, opening), alongM));
  const heightsM = ceilingsAlong(room, span).flatMap(({ start, end, ceiling }) =>
    [start, end].map((point) => ceilingHeightM(room, ceiling, point)),
  );
  return sillM + heightM - min(heightsM);
}

function intoNeighbourM(room, opening) {
  const sharedM = (other, from, size) =>
    Math.min(opening[from] + opening[size], other[from] + other[size]) - Math.max(opening[from], other[from]);
  const others = openingsIn(room, wallOf(room, opening)).filter((other) => other.id !== opening.id);
  return max(others, (other) => Math.min(sharedM(other, "offsetM", "widthM"), sharedM(other, "sillM", "heightM"))) ?? 0;
}

const belowFloorM = (room, ceiling) => -sizesOfCeiling(room, ceiling).minHeightM;

const MISFITS = [
  { name: "beyondWall", list: "openings", measureM: beyondWallM },
  { name: "belowFloor", list: "ceilings", measureM: belowFloorM },
  { name: "aboveCeiling", list: "openings", measureM: aboveCeilingM },
  { name: "intoNeighbour", list: "openings", measureM: intoNeighbourM },
];

/**
 * Gives the `corrected` room, unless something fits worse in it than in `room`. What the scan itself left a little out
 * of place blocks no correction. Like every refused correction, this names the element in the way by its `elementId`.
 */
export function requireFit(room, corrected) {
  for (const { name, list, measureM } of MISFITS) {
    for (const element of corrected[list]) {
      const earlier = room[list].find(({ id }) => id === element.id);
      const allowedM = Math.max(0, earlier ? measureM(room, earlier) : 0) + SLACK_M;
      if (measureM(corrected, element) > allowedM) {
        throw new Refusal(`rooms.refused.${name}`, { elementId: element.id });
      }
    }
  }
  return corrected;
}
