import { planeFacts } from "../../exports/surveys/surveySections.js";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import Card from "../Card.js";
import FactRow from "../FactRow.js";
import MaterialsButton from "../materials/MaterialsButton.js";
import SheetModal from "../modals/SheetModal.js";

/** All sizes of one named plane of a site. */
export default function PlaneModal({ captureId, plane, onClose }) {
  const { t, show } = useFormat();
  return (
    <SheetModal title={plane.name} onClose={onClose}>
      <Card>
        {planeFacts(plane).map(({ nameKey, quantity, value }) => (
          <FactRow key={nameKey} name={t(nameKey)} value={show(quantity, value)} />
        ))}
        <AppText variant="note">{t(`models.planeNotes.${plane.kind}`)}</AppText>
      </Card>
      <MaterialsButton captureId={captureId} sourceKey={plane.key} onLeave={onClose} />
    </SheetModal>
  );
}
