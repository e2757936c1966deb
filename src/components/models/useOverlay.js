import { useMemo } from "react";
import { draftShape, itemShape } from "../../exports/measurements/itemShapes.js";
import { itemsShownWith } from "../../measuring/tools/items.js";
import { useFormat } from "../../state/hooks.js";

const captionOf = ({ labels: [{ point, number, text }] }) => ({ point, lines: [`${number} · ${text}`] });

/** A cut/fill lies all over the model, so a pill would point at nothing. Its figures stand in the result's card. */
function resultShape(result, format) {
  const shape = itemShape(result, format);
  return result.tool === "cutFill" ? { ...shape, labels: [] } : shape;
}

/**
 * The `{ shapes, captions }` over a model: the given ones, and the measurements of `tools`. Only the chosen tool's
 * result has a pill, since a few pills would bury a model that is seen whole. The others have captions.
 */
export function useOverlay({ shapes, captions, scale }, { tool, result, measuring }) {
  const format = useFormat();
  const { items, draft, draftNumber } = measuring;
  const overlay = useMemo(() => {
    const shown = itemsShownWith(scale, items);
    const others = shown.filter((item) => item !== result).map((item) => itemShape(item, format));
    return {
      shapes: [
        ...(shapes ?? []),
        ...others.map((shape) => ({ ...shape, labels: [] })),
        ...(shown.includes(result) ? [resultShape(result, format)] : []),
        ...(draft ? [draftShape(draft, draftNumber, format)] : []),
      ],
      captions: [...others.map(captionOf).reverse(), ...(captions ?? [])],
    };
  }, [shapes, captions, scale, items, result, draft, draftNumber, format]);
  return tool.shapes ? { shapes: tool.shapes } : overlay;
}
