import { useMemo } from "react";
import { drawingOfRecord } from "../../exports/stakeout/siteDrawing.js";
import { useFormat } from "../../state/hooks.js";
import Card from "../Card.js";
import DrawingView from "../drawings/DrawingView.js";

/** The plan of all of a site's layouts, or only of the one with `layoutId`. */
export default function SitePlan({ site, layoutId }) {
  const format = useFormat();
  const drawing = useMemo(() => {
    const layouts = site.layouts.filter(({ id }) => !layoutId || id === layoutId);
    return drawingOfRecord({ ...site, layouts }, format);
  }, [site, layoutId, format]);

  return (
    <Card className="p-1.5">
      <DrawingView drawing={drawing} className="aspect-[4/3]" />
    </Card>
  );
}
