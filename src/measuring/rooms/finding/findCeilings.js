import { groups, median, sum } from "d3-array";
import { growRing } from "../../../geometry/offset.js";
import { areaOf, perimeterOf, ringContains, signedAreaOf } from "../../../geometry/polygon.js";
import { areaOfShape, overlapOfShapes } from "../../../geometry/shapes.js";
import { mapInSteps } from "../../../utils/jobs.js";
import { thinOut } from "../../../utils/lists.js";
import { Refusal } from "../../../utils/refusal.js";
import { isLevelPlane, levelCeilingPlane, SEAM_M, shapeOfCeiling, soffitEdgesOfCeiling } from "../ceilings.js";
import { outlineOf } from "../room.js";
import { cutIntoPieces, directionsOf } from "./ceilingPieces.js";
import { findCeilingPlanes } from "./ceilingPlanes.js";
import { quarterTurnsOf } from "./stretches.js";

// Less than this may be the underside of a cupboard or a lamp.
const LEAST_SEEN_SHARE = 0.1;
const WELL_SEEN_SHARE = 0.3;
const LEAST_CEILING_M2 = 0.15;
const MOST_SPOTS = 1000;
// A lowered ceiling is a soffit while its area is under this many times its perimeter: a strip about 1.2 m wide.
const WIDEST_SOFFIT_M = 0.45;

/** The rings `{ ring, plane }` round pieces that touch and share a plane. One that lies in another comes after it. */
function* joinPieces(pieces, outline) {
  const joined = yield* mapInSteps(
    groups(pieces, (piece) => piece.plane),
    ([plane, own]) => {
      const grown = own.flatMap((piece) => piece.shape).flatMap((ring) => growRing(ring, SEAM_M));
      const outerRings = overlapOfShapes([outline], grown).filter((ring) => signedAreaOf(ring) > LEAST_CEILING_M2);
      return outerRings.map((ring) => ({ ring, plane }));
    },
  );
  return joined.flat().sort((a, b) => areaOf(b.ring) - areaOf(a.ring));
}

/** How much of a ring's ceiling was seen, and at what level. */
function seenWithin({ ring, plane }, spots) {
  const ofPlane = spots.filter((spot) => spot.plane === plane);
  const chosen = thinOut(ofPlane, MOST_SPOTS);
  const inside = chosen.filter((spot) => ringContains(ring, spot.x, spot.z));
  return {
    areaM2: (sum(inside, (spot) => spot.areaM2) * ofPlane.length) / chosen.length,
    y: median(inside, (spot) => spot.y),
  };
}

function* describeCeilings(walls, rings, { planes, spots }) {
  const seen = yield* mapInSteps(rings, (ring) => seenWithin(ring, spots));
  const ceilings = rings.map(({ ring, plane }, index) => {
    // Two soffits that share a plane may still differ by a few centimetres.
    const hasOwnLevel =
      isLevelPlane(planes[plane]) &&
      seen[index].areaM2 > 0 &&
      rings.filter((other) => other.plane === plane).length > 1;
    return { id: `ceiling-${index + 1}`, ring, plane: hasOwnLevel ? levelCeilingPlane(seen[index].y) : planes[plane] };
  });

  const room = { walls, ceilings };
  return yield* mapInSteps(ceilings, (ceiling, index) => {
    const shape = shapeOfCeiling(room, ceiling);
    const areaM2 = areaOfShape(shape);
    const isSoffit =
      areaM2 < WIDEST_SOFFIT_M * sum(shape, perimeterOf) && soffitEdgesOfCeiling(room, ceiling).length > 0;
    return {
      ...ceiling,
      kind: isSoffit ? "soffit" : "ceiling",
      inferred: seen[index].areaM2 < WELL_SEEN_SHARE * areaM2,
    };
  });
}

/** With no ceiling scanned, the room gets an inferred one at `seenHeightM`, as high as its walls were seen. */
export function* findCeilings(plan, allPlanes, walls, seenHeightM) {
  const outline = outlineOf({ walls });
  const directions = directionsOf(walls);
  const { planes, spots } = yield* findCeilingPlanes(plan, outline, directions.flatMap(quarterTurnsOf), allPlanes);
  if (sum(spots, (spot) => spot.areaM2) < LEAST_SEEN_SHARE * areaOf(outline)) {
    if (seenHeightM === undefined) throw new Refusal("roomFinding.noHeight");
    const plane = levelCeilingPlane(plan.floorY + seenHeightM);
    return [{ id: "ceiling-1", kind: "ceiling", ring: outline, plane, inferred: true }];
  }
  const pieces = yield* cutIntoPieces({ plan, planes, walls, directions }, [outline], spots);
  return yield* describeCeilings(walls, yield* joinPieces(pieces, outline), { planes, spots });
}
