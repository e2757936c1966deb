import AsDugStage from "../components/excavation/AsDugStage.js";
import { useExcavationView } from "../components/excavation/useExcavationView.js";
import OpeningCard from "../components/models/OpeningCard.js";
import Stage from "../components/stage/Stage.js";
import { loadAsDug } from "../state/excavation/views.js";

export default function AsDugScreen({ route }) {
  const { excavation, view, failure } = useExcavationView(route.params.captureId, loadAsDug);

  if (view) return <AsDugStage excavation={excavation} dug={view} />;
  return (
    <Stage tipsKey="excavation.asDug.tips">
      <OpeningCard failure={failure} />
    </Stage>
  );
}
