import { planesSection } from "../../exports/surveys/surveySections.js";
import { useFormat } from "../../state/hooks.js";
import MaterialsButton from "../materials/MaterialsButton.js";
import SheetModal from "../modals/SheetModal.js";
import SectionCard from "../SectionCard.js";

/** All sizes of one named plane of a site. */
export default function PlaneModal({ captureId, plane, onClose }) {
  const { table, notes } = planesSection([plane], useFormat());
  return (
    <SheetModal title={plane.name} onClose={onClose}>
      <SectionCard section={{ table, notes }} />
      <MaterialsButton captureId={captureId} sourceKey={plane.key} onLeave={onClose} />
    </SheetModal>
  );
}
