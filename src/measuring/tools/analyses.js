// What the analyses of a scan find, as measurements: `{ kind, points, value, extras, details, isInferred }`.
// `details` may hold a `figure` to draw in place of the points, `remarks` for the report, and the `scale` of a map.
import { extent } from "d3-array";
import { meanPoint, moveAlong, normalize, subtract, UP } from "../../geometry/vector3.js";
import { inChunks } from "../../utils/jobs.js";
import { amount } from "../../utils/units.js";
import { STRAIGHTEDGE_M } from "../terrain/straightedge.js";
import { outlineOfCircle } from "./circle.js";
import { coversPatch } from "./patches.js";

// Every scan has pinholes. Above this share, they are not worth a warning.
const WHOLLY_SCANNED_SHARE = 0.995;
// A finer scale would paint the sensor's noise in strong colours.
const LEAST_FLATNESS_SCALE_M = 0.01;
const LEAST_CUT_FILL_SCALE_M = 0.05;
const VALUES_PER_CHUNK = 20_000;

const remark = (name, values = {}) => ({ key: `analysis.remarks.${name}`, values });
const scaleAroundZero = (reachM, look) => ({ from: -reachM, to: reachM, ...look });

export function volumeMeasurement(volume, boundary, baseKind) {
  return {
    kind: "volume",
    points: boundary,
    value: volume.netM3,
    extras: {
      above: volume.aboveM3,
      below: volume.belowM3,
      scanned: 100 * volume.scannedShare,
      area_plan: volume.planAreaM2,
      base_slope: volume.baseSlopeDeg,
    },
    details: {
      figure: { labelAt: moveAlong(meanPoint(boundary), UP, volume.highestM) },
      remarks: [remark(baseKind)],
    },
    isInferred: volume.scannedShare < WHOLLY_SCANNED_SHARE,
  };
}

export function cylinderMeasurement(pipe, tap) {
  const normal = normalize(subtract(pipe.end, pipe.start));
  const line = [pipe.start, pipe.end].flatMap((centre) =>
    outlineOfCircle({ centre, normal, radiusM: pipe.diameterM / 2 }),
  );
  return {
    kind: "cylinder",
    points: [tap],
    value: pipe.diameterM,
    extras: {
      straight_run: pipe.lengthM,
      slope: pipe.slopeDeg,
      misfit: pipe.rmsM,
      circumference: pipe.circumferenceM,
      arc: pipe.arcDeg,
    },
    details: { figure: { line } },
    isInferred: false,
  };
}

export function flatnessMeasurement(flatness, tap, scan) {
  const { worstGap, lowestM, highestM } = flatness;
  const reachM = Math.max(LEAST_FLATNESS_SCALE_M, -lowestM, highestM);
  return {
    kind: "flatness",
    points: [tap],
    value: worstGap.gapM,
    extras: {
      bow: flatness.bowM,
      [flatness.kind === "wall" ? "out_of_plumb" : "out_of_level"]: flatness.tiltPercent,
      noise: flatness.noiseM,
      tilt: flatness.tiltDeg,
      hollow: -lowestM,
      hump: highestM,
      area_judged: flatness.areaM2,
    },
    details: {
      figure: { line: worstGap.ends, dots: [worstGap.position], labelAt: worstGap.position },
      remarks: [
        remark(flatness.kind, { length: amount("length", STRAIGHTEDGE_M) }),
        ...(flatness.isFlat ? [remark("flat")] : []),
      ],
      scale: scaleAroundZero(reachM, { name: "flatness", ramp: "blueToRed", quantity: "joinery" }),
    },
    isInferred: coversPatch(scan, flatness.deviationsM),
  };
}

/** A job. `points` are the common points in the capture that keeps it, and `names` is `{ earlier, later }`. */
export function* cutFillMeasurement(cutFill, points, names) {
  let reachM = LEAST_CUT_FILL_SCALE_M;
  yield* inChunks(cutFill.differencesM.length, VALUES_PER_CHUNK, (start, end) => {
    const [deepestM = 0, highestM = 0] = extent(cutFill.differencesM.subarray(start, end));
    reachM = Math.max(reachM, -deepestM, highestM);
  });
  const hasSkipped = cutFill.skippedAreaM2 > 0;
  return {
    kind: "cutFill",
    points,
    value: cutFill.netM3,
    extras: {
      cut: cutFill.cutM3,
      fill: cutFill.fillM3,
      residual: cutFill.residualM,
      area_compared: cutFill.comparedAreaM2,
      scanned: 100 * cutFill.scannedShare,
    },
    details: {
      figure: { line: [], labelAt: points[0] },
      remarks: [
        remark("compared", names),
        ...(cutFill.isRefined ? [] : [remark("unrefined")]),
        ...(hasSkipped ? [remark("skipped", { area: amount("area", cutFill.skippedAreaM2) })] : []),
      ],
      scale: scaleAroundZero(reachM, { name: "cutFill", ramp: "redToBlue", quantity: "length" }),
    },
    isInferred: hasSkipped || cutFill.scannedShare < WHOLLY_SCANNED_SHARE,
  };
}
