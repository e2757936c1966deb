import { compose, invertRigid } from "../../geometry/transform.js";
import { nextStep } from "../../measuring/photoCapture/guidance.js";
import { useFrameSample } from "../camera/hooks.js";

/** What `select` takes from the next step (see guidance.js), with a render only when that changes. Null without one. */
export function useGuidance({ plan, toWorld }, select) {
  const hasShots = Boolean(toWorld) && plan?.shots.length > 0;
  const sample = useFrameSample(({ camera }) =>
    hasShots ? select(nextStep(plan.shots, compose(invertRigid(toWorld), camera))) : null,
  );
  return hasShots ? sample : null;
}
