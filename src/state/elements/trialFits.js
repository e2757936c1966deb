// An element is fitted again and again while it is scanned, so that the user sees what is missing before finishing.
import { mean } from "d3-array";
import { repeatWhileTracking } from "../../ar/whileTracking.js";
import { meanPoint } from "../../geometry/vector3.js";
import { measureOpening } from "../../measuring/openings/measureOpening.js";
import { flightOf } from "../../measuring/stairs/flight.js";
import { measureStairs } from "../../measuring/stairs/measureStairs.js";
import { Cancelled, runJob } from "../../utils/jobs.js";
import { Refusal } from "../../utils/refusal.js";

// A fit shares the thread with the gathering of points, which has it alone for this long in between.
const REST_S = 2;

function* tryStairs({ scan }) {
  const { steps, isWhole } = yield* measureStairs(scan);
  return {
    stepCount: steps.length,
    totalRiseM: isWhole ? flightOf(steps).totalRiseM : null,
    widthM: steps.every((step) => step.isWidthSeen) ? mean(steps, (step) => step.widthM) : null,
  };
}

const TRIALS = {
  opening: ({ scan, standpoints }) => measureOpening(scan, meanPoint(standpoints)),
  stairs: tryStairs,
};

/** Fits what `peek()` gives of a running scan. `onSizes` gets the sizes that it shows, by name. Returns `stop`. */
export function startTrialFits({ ar }, subType, peek, onSizes) {
  const stopper = new AbortController();

  async function fit() {
    try {
      onSizes(await runJob(TRIALS[subType](await peek()), { signal: stopper.signal }));
    } catch (error) {
      if (error instanceof Refusal) onSizes({});
      else if (!(error instanceof Cancelled)) throw error;
    }
  }

  const stopRepeating = repeatWhileTracking(ar, REST_S, fit);
  return function stop() {
    stopRepeating();
    stopper.abort();
  };
}
