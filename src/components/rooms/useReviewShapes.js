import { useMemo } from "react";
import { itemShape } from "../../exports/measurements/itemShapes.js";
import { moveShapes } from "../../exports/measurements/moveShapes.js";
import { elementsOf, listOf } from "../../measuring/rooms/elements.js";
import { itemsOf } from "../../measuring/tools/items.js";
import { useArStatus, useFormat } from "../../state/hooks.js";
import { roomToWorld } from "../../state/rooms/planFrame.js";
import { colours } from "../../utils/theme.js";
import { ELEMENT_LOOKS } from "./elementLooks.js";
import { sizesText } from "./elementSizes.js";
import { frameOf, shapesOfFrame, soffitEdgeShapes } from "./shapes.js";

const isUnsure = ({ inferred, open }) => Boolean(inferred || open);

function quietShapes(room, showsCeilings, format) {
  const shown = elementsOf(room).filter((element) => showsCeilings || listOf(element) !== "ceilings");
  return [
    ...shown.flatMap((element) =>
      shapesOfFrame(frameOf(room, element), { colour: colours.white, dashed: isUnsure(element) }),
    ),
    ...itemsOf({ measurements: [], markers: room.markers }).map((item) => itemShape(item, format)),
  ];
}

function highlightOf(room, element, format) {
  const frame = frameOf(room, element);
  const colour = colours[ELEMENT_LOOKS[element.kind].tone].DEFAULT;
  const shapes = [
    ...shapesOfFrame(frame, { colour, filled: true, dashed: isUnsure(element) }),
    { colour, dots: frame.rings.flat(), labels: [{ point: frame.middle, text: sizesText(room, element, format) }] },
  ];
  return { ...frame, colour, shapes };
}

/** The room's `shapes` in the world, the `highlight` of the element under review in the plan, and `toWorld`. */
export function useReviewShapes({ rooms, room, element }, showsCeilings) {
  const format = useFormat();
  const anchors = useArStatus((status) => status.anchors);
  const quiet = useMemo(() => quietShapes(room, showsCeilings, format), [room, showsCeilings, format]);
  const edges = useMemo(() => (showsCeilings ? soffitEdgeShapes(room, format) : []), [room, showsCeilings, format]);
  const highlight = useMemo(() => element && highlightOf(room, element, format), [room, element, format]);
  const isHidden = !element || (!showsCeilings && listOf(element) === "ceilings");

  return useMemo(() => {
    const toWorld = roomToWorld(rooms, anchors, room);
    const shapes = moveShapes([...quiet, ...(isHidden ? [] : highlight.shapes), ...edges], toWorld);
    return { shapes, highlight, toWorld };
  }, [rooms, room, anchors, quiet, edges, highlight, isHidden]);
}
