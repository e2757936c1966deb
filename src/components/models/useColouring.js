import { reportFailure } from "../../state/failures.js";
import { useApp, useRecord } from "../../state/hooks.js";
import { loadMap } from "../../state/viewer/analyses.js";
import { useLoaded } from "../useLoaded.js";
import { layerOnScale } from "./looks.js";

/** The `{ layers, scale, captions }` to draw: the chosen tool's own, or else its result's map, or else the `look`. */
export function useColouring(captureId, model, look, { tool, result }) {
  const app = useApp();
  const mapped = useRecord(captureId).measurements.find(({ id, valuesPath }) => id === result?.id && valuesPath);
  const load = () => mapped && loadMap(app, model, mapped).catch((error) => reportFailure(app, error));
  const { value: map, isCurrent } = useLoaded(mapped?.id, load);

  if (tool.layers) return { layers: tool.layers };
  if (map && isCurrent) return { layers: [layerOnScale(map.scan, map.scale, map.values)], scale: map.scale };
  return { layers: look.layersOf(model), scale: look.showsHeights ? model.heightScale : null, captions: look.captions };
}
