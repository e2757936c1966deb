import { standOf } from "../../measuring/smallObject/rings.js";
import { useFrameSample } from "../camera/hooks.js";
import WalkRings, { inTurnSteps } from "../camera/WalkRings.js";

export default function RingsMap({ coverage }) {
  const stand = useFrameSample(({ camera }) => {
    const { ring, radians } = standOf(coverage, camera);
    return { standRing: ring, standRadians: inTurnSteps(radians) };
  });
  return <WalkRings rings={coverage.rings} firstSectorStart={-0.5} icon="cube-outline" {...stand} />;
}
