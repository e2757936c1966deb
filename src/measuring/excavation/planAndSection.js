import { toPlan } from "../../geometry/vector2.js";
import { asDug } from "./asDug.js";
import { sectionAlong } from "./section.js";
import { sectionLineAcross, startingSectionPoints } from "./sectionLine.js";

/** What an excavation's drawings show: the rings of its `top` and `bottom` in plan, its `sectionLine` and `section`. */
export function* planAndSection(excavation, ground) {
  const { topEdge, bottomEdge } = yield* asDug(excavation, ground);
  const [top, bottom] = [topEdge, bottomEdge].map((rings) => rings.map((ring) => ring.map(toPlan)));
  const points = excavation.sectionPoints ?? startingSectionPoints(excavation.layout);
  const sectionLine = sectionLineAcross(points, [...top, ...bottom]);
  yield;
  return { top, bottom, sectionLine, section: yield* sectionAlong(sectionLine, excavation, ground) };
}
