import { View } from "react-native";
import { itemFacts, itemRemarks, takeoffSection } from "../../exports/measurements/itemSections.js";
import { itemName } from "../../exports/measurements/itemShapes.js";
import { formatIn } from "../../exports/quantities.js";
import { itemsOf } from "../../measuring/tools/items.js";
import { kindOf } from "../../state/captureKinds/index.js";
import { useApp, useFormat, useRecord } from "../../state/hooks.js";
import { deleteItem, labelItem } from "../../state/measure/items.js";
import AppText from "../AppText.js";
import Button from "../Button.js";
import Card from "../Card.js";
import FactRow from "../FactRow.js";
import MaterialsButton from "../materials/MaterialsButton.js";
import NameModal from "../modals/NameModal.js";
import SheetModal from "../modals/SheetModal.js";
import { useModal } from "../modals/useModal.js";
import { useQuestions } from "../modals/useQuestions.js";
import SectionCard from "../SectionCard.js";

/** All readings of one measurement or marker, with its label and deletion. */
export default function ItemModal({ captureId, space, itemId, onShowMap, onClose }) {
  const app = useApp();
  const record = useRecord(captureId);
  const format = formatIn(kindOf(record.capture).quantities, useFormat());
  const { t } = format;
  const showModal = useModal();
  const { askToDelete } = useQuestions();
  const item = itemsOf(record).find(({ id }) => id === itemId);
  if (!item) return null;
  const title = `${item.number}. ${itemName(item, format)}`;

  const askForLabel = () =>
    showModal(NameModal, {
      title: t("report.label"),
      initialName: item.label,
      mayBeEmpty: true,
      onSubmit: (label) => labelItem(app, captureId, item, label),
    });

  const remove = () => askToDelete(title, () => deleteItem(app, captureId, space, item).then(onClose));

  return (
    <SheetModal title={title} onClose={onClose}>
      <Card>
        {itemFacts(item, format).map(([name, { quantity, value }]) => (
          <FactRow key={name} name={name} value={format.show(quantity, value)} />
        ))}
        {itemRemarks(item, format).map((remark) => (
          <AppText key={remark} variant="note">
            {remark}
          </AppText>
        ))}
      </Card>
      {item.scale && (
        <Button
          icon="color-palette-outline"
          label={t("analysis.showMap")}
          tone="tinted"
          onPress={() => onShowMap(item).then(onClose)}
        />
      )}
      <MaterialsButton captureId={captureId} sourceKey={item.id} onLeave={onClose} />
      {item.table === "markers" && <SectionCard section={takeoffSection(record.markers, format)} />}
      <View className="flex-row gap-3">
        <Button
          label={t("common.delete")}
          icon="trash-outline"
          tone="quietDanger"
          onPress={remove}
          className="flex-1"
        />
        <Button label={t("report.label")} icon="pencil" onPress={askForLabel} className="flex-1" />
      </View>
    </SheetModal>
  );
}
