import { useEffect, useEffectEvent, useMemo } from "react";
import { namedPlanes } from "../../exports/surveys/planeNames.js";
import { inBackground } from "../../state/failures.js";
import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import { currentScanPath } from "../../state/viewer/models.js";
import { refreshSurvey } from "../../state/viewer/surveys.js";
import { useModal } from "../modals/useModal.js";
import Legend from "../stage/Legend.js";
import ModelViewer from "./ModelViewer.js";
import PlaneModal from "./PlaneModal.js";
import { PLANE_COLOURS, surveyLooks } from "./surveyLooks.js";
import { GROUND_TOOLS } from "./ToolGroups.js";

/** The capture's survey, which is worked out again when the units or the scan change. */
function useSurvey(captureId) {
  const app = useApp();
  const { unitSystem } = useFormat();
  const record = useRecord(captureId);
  const scanPath = currentScanPath(record);
  const refresh = useEffectEvent((signal) => inBackground(app, refreshSurvey(app, record, unitSystem, signal)));

  useEffect(() => {
    const controller = new AbortController();
    refresh(controller.signal);
    return () => controller.abort();
  }, [unitSystem, scanPath]);
  return record.surveys[0];
}

/** The ModelViewer of a terrain or site scan, with its contours and planes. `firstLooks` go before its own. */
export default function SurveyViewer({ captureId, firstLooks = [], children }) {
  const format = useFormat();
  const showModal = useModal();
  const survey = useSurvey(captureId);
  const planes = useMemo(() => namedPlanes(survey?.planes ?? [], format), [survey, format]);
  const looks = useMemo(() => surveyLooks(planes, survey?.contours?.lines ?? [], format), [planes, survey, format]);

  const entries = planes.map((plane) => ({
    number: plane.number,
    colour: PLANE_COLOURS[plane.kind],
    name: plane.kindName,
    value: format.show("area", plane.areaM2),
    onPress: () => showModal(PlaneModal, { captureId, plane }),
  }));
  const legend = <Legend title={format.t("models.looks.planes")} entries={entries} foldedCount={0} />;

  return (
    <ModelViewer captureId={captureId} looks={[...firstLooks, ...looks]} legend={legend} extraTools={GROUND_TOOLS}>
      {children}
    </ModelViewer>
  );
}
