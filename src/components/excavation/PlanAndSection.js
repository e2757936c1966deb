import { useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { placeOfPlanPoint, planDrawing, withFirstTap } from "../../exports/excavation/planDrawing.js";
import { sectionDrawing, sectionKey } from "../../exports/excavation/sectionDrawing.js";
import { drawSection } from "../../state/excavation/edits.js";
import { useApp, useFormat } from "../../state/hooks.js";
import { mergeClasses } from "../../utils/mergeClasses.js";
import AppText from "../AppText.js";
import Card from "../Card.js";
import DrawingView from "../drawings/DrawingView.js";
import { useAction } from "../useAction.js";

/** The section, and the plan on which two taps draw a new one. `drawn` is what `planAndSection` gives. */
export default function PlanAndSection({ excavation, drawn }) {
  const app = useApp();
  const format = useFormat();
  const { width, height } = useWindowDimensions();
  const [firstTap, setFirstTap] = useState(null);
  const section = useMemo(() => sectionDrawing(excavation, drawn, format), [excavation, drawn, format]);
  const plan = useMemo(() => {
    const drawing = planDrawing(excavation, drawn, format);
    return firstTap ? withFirstTap(drawing, firstTap) : drawing;
  }, [excavation, drawn, format, firstTap]);

  const [onTap] = useAction(({ point }) => {
    app.services.haptics.tap();
    if (!firstTap) return setFirstTap(point);
    setFirstTap(null);
    const taps = [firstTap, point].map((tap) => placeOfPlanPoint(excavation, tap));
    return drawSection(app, excavation.captureId, taps);
  });

  const isLandscape = width > height;
  return (
    <View className={mergeClasses("flex-1 gap-2 px-4 pt-1", isLandscape && "flex-row")}>
      <Card className={mergeClasses("gap-0 p-2", isLandscape ? "flex-[4]" : "flex-[2]")}>
        <DrawingView drawing={section} className="flex-1" />
        <AppText variant="tiny" className="px-2 text-center font-body text-ink-quiet">
          {sectionKey(excavation, format)}
        </AppText>
      </Card>
      <Card className="flex-[3] gap-0 p-2">
        <AppText variant="label" className={mergeClasses("px-2 text-center", firstTap && "text-pink-deep")}>
          {format.t(firstTap ? "excavation.section.tapSecond" : "excavation.section.tapFirst")}
        </AppText>
        <DrawingView drawing={plan} onTap={onTap} className="flex-1" />
      </Card>
    </View>
  );
}
