import { greatest } from "d3-array";
import { toDegrees } from "../../geometry/angles.js";
import { edgesOf } from "../../geometry/polygon.js";
import { distance2 } from "../../geometry/vector2.js";
import { ceilingAbove } from "../../measuring/rooms/ceilings.js";
import { label, labelAlong, line, shape } from "../drawings/drawing.js";
import { targetOf } from "./dimensions.js";
import { nameInRoom } from "./elementNames.js";
import { layer, PRIORITY } from "./layerStyles.js";
import { marked, provenanceOf } from "./provenance.js";

const SMALL_CEILING_M2 = 4;

const longestOf = (segments) => greatest(segments, (segment) => distance2(...segment));
const angleOf = ([start, end]) => toDegrees(Math.atan2(end[1] - start[1], end[0] - start[0]));

export const isSloped = (ceiling) => ceiling.sizes.slopeDeg > 0;

/** "h 2.50 m", or "h 1.85 m – 2.60 m, 26.6°". */
export function ceilingHeightText(room, ceiling, { format, writeLength }) {
  const { minHeightM, maxHeightM, slopeDeg } = ceiling.sizes;
  const heights = (isSloped(ceiling) ? [minHeightM, maxHeightM] : [maxHeightM]).map(writeLength).join(" – ");
  const height = marked(heights, provenanceOf(room, ceiling, "minHeightM", "maxHeightM"));
  return format.t("plans.height", { height }) + (isSloped(ceiling) ? `, ${format.show("angle", slopeDeg)}` : "");
}

function ceilingItems(room, ceiling, view) {
  const rings = ceiling.shape.map((ring) => ring.map(view.toDrawing));
  const id = targetOf(room, ceiling);
  const isPlain = ceiling === room.ceilings[0] && !isSloped(ceiling);
  const outline = isPlain ? [] : [shape(rings, { id })];
  // The height of the ceiling over a room's middle stands under the room's name.
  if (rings.length === 0 || ceiling === ceilingAbove(room, room.middle)) return outline;

  const lines = [nameInRoom(room, ceiling, view.format), ceilingHeightText(room, ceiling, view)];
  const angleDeg = angleOf(longestOf(rings.flatMap(edgesOf)));
  const isDetail = ceiling.sizes.planAreaM2 < SMALL_CEILING_M2;
  const options = { id, angleDeg, isSmall: true, isDetail, priority: PRIORITY.ceiling };
  // Most soffits are too narrow for two lines.
  const text = ceiling.kind === "soffit" ? lines.join(": ") : lines;
  return [...outline, label(view.toDrawing(ceiling.middle), text, options)];
}

export function ceilingLayers(rooms, view) {
  const itemsOf = (kind) =>
    rooms.flatMap((room) =>
      room.ceilings.filter((ceiling) => ceiling.kind === kind).flatMap((ceiling) => ceilingItems(room, ceiling, view)),
    );
  return [layer("CEILINGS", itemsOf("ceiling")), layer("SOFFITS", itemsOf("soffit"))];
}

function soffitEdgeItems({ segments, stepM }, { toDrawing, format, writeLength }) {
  const drawn = segments.map((segment) => segment.map(toDrawing));
  const [start, end] = longestOf(drawn);
  const text = format.t("plans.step", { height: writeLength(stepM) });
  // Without a slide it may go on a leader, so that even a short edge has its step.
  const step = labelAlong(end, start, text, { slideM: 0, isSmall: true, priority: PRIORITY.soffitEdge });
  return [...drawn.map((segment) => line(segment)), step];
}

export function soffitEdgeLayer(rooms, view) {
  const items = rooms.flatMap((room) => room.soffitEdges).flatMap((edge) => soffitEdgeItems(edge, view));
  return layer("SOFFIT-EDGES", items);
}
