import { greatest, pairs, range, sort } from "d3-array";
import { heightAt, isSeenAt } from "../../geometry/heightGrid/heightGrid.js";
import { mitredDistanceFrom } from "../../geometry/offset.js";
import { simplifyLine } from "../../geometry/simplify.js";
import { direction2, distance2 } from "../../geometry/vector2.js";
import { Refusal } from "../../utils/refusal.js";
import { dugHeightM, insideTopM, placeDig } from "./dig.js";

const STEPS = 300;
const BREAK_PRECISION_M = 1e-5;
const PROFILE_TOLERANCE_M = 0.002;

/** Gives `stationAt(alongM)`: what the ground and the dig are like that far along the line. */
function stationsOn([start, end], dig, ground) {
  const offsetAt = mitredDistanceFrom(dig.layout);
  const direction = direction2(start, end);
  return function stationAt(alongM) {
    const x = start[0] + alongM * direction[0];
    const z = start[1] + alongM * direction[1];
    const groundM = heightAt(ground, x, z);
    const offsetM = offsetAt(x, z);
    return {
      alongM,
      groundM,
      dugM: dugHeightM(dig, offsetM, groundM),
      isBottom: offsetM <= dig.workingSpaceM,
      isDug: insideTopM(dig, offsetM, groundM) >= 0,
      isUnseen: !isSeenAt(ground, x, z),
    };
  };
}

/** The stations just before and just after each place where `flag` changes, so that corners come out sharp. */
function breaksIn(stations, flag, stationAt) {
  return pairs(stations)
    .filter((pair) => pair[0][flag] !== pair[1][flag])
    .flatMap(([before, after]) => {
      while (after.alongM - before.alongM > BREAK_PRECISION_M) {
        const middle = stationAt((before.alongM + after.alongM) / 2);
        if (middle[flag] === before[flag]) before = middle;
        else after = middle;
      }
      return [before, after];
    });
}

function spansOf(stations, flag) {
  const starts = stations.filter((station, index) => station[flag] && !stations[index - 1]?.[flag]);
  const ends = stations.filter((station, index) => station[flag] && !stations[index + 1]?.[flag]);
  return starts.map((start, index) => [start.alongM, ends[index].alongM]);
}

function profileOf(stations, height) {
  const points = stations.map((station) => [station.alongM, station[height]]);
  return simplifyLine(points, PROFILE_TOLERANCE_M);
}

/**
 * The section along `line`, two points in plan. A line that misses the dig is refused. Gives:
 * - `lengthM` and `bottomHeightM`
 * - `groundProfile` and `dugProfile`: lists of `[alongM, heightM]`
 * - `bottomSpans`, `topSpans` and `unseenSpans`: lists of `[fromM, toM]`, since a line can cross an L twice
 * - `deepest`: `{ alongM, groundM, dugM }`
 */
export function* sectionAlong(line, design, ground) {
  const dig = yield* placeDig(design, ground);
  const lengthM = distance2(...line);
  const stationAt = stationsOn(line, dig, ground);
  const even = range(STEPS + 1).map((step) => stationAt((lengthM * step) / STEPS));
  if (!even.some((station) => station.isDug)) throw new Refusal("terrain.sectionMissesDig");
  yield;

  const breaks = ["isBottom", "isDug"].flatMap((flag) => breaksIn(even, flag, stationAt));
  const stations = sort([...even, ...breaks], (station) => station.alongM);
  const { alongM, groundM, dugM } = greatest(stations, (station) => station.groundM - station.dugM);
  yield;
  return {
    lengthM,
    bottomHeightM: dig.bottomHeightM,
    groundProfile: profileOf(stations, "groundM"),
    dugProfile: profileOf(stations, "dugM"),
    bottomSpans: spansOf(stations, "isBottom"),
    topSpans: spansOf(stations, "isDug"),
    unseenSpans: spansOf(stations, "isUnseen"),
    deepest: { alongM, groundM, dugM },
  };
}
