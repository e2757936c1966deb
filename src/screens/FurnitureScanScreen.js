import { useMemo, useState } from "react";
import CameraStage from "../components/camera/CameraStage.js";
import { useAim } from "../components/camera/hooks.js";
import WalkRoundPanel from "../components/elements/WalkRoundPanel.js";
import MainButton from "../components/stage/MainButton.js";
import ToolPanel from "../components/stage/ToolPanel.js";
import { useFormat } from "../state/hooks.js";
import { colours } from "../utils/theme.js";

export default function FurnitureScanScreen({ navigation, route }) {
  const { captureId } = route.params;
  const { t } = useFormat();
  const aim = useAim({ snaps: false });
  const [picked, setPicked] = useState(null);
  const shapes = useMemo(() => (picked ? [{ colour: colours.violet.DEFAULT, dots: [picked] }] : []), [picked]);
  const picking = picked ? {} : { aim, onPick: setPicked };
  const pickButton = (
    <MainButton icon="locate" label={t("furniture.thisPiece")} onPress={() => setPicked(aim.point())} />
  );

  return (
    <CameraStage
      captureId={captureId}
      session={{ mesh: true }}
      tipsKey="furniture.tips"
      showMesh={Boolean(picked)}
      shapes={shapes}
      onLost={navigation.goBack}
      {...picking}
    >
      {picked ? (
        <WalkRoundPanel captureId={captureId} picked={picked} onPickAgain={() => setPicked(null)} />
      ) : (
        <ToolPanel hint={t("furniture.pickHint")} actions={pickButton} />
      )}
    </CameraStage>
  );
}
