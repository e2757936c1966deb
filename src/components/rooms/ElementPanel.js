import { View } from "react-native";
import { elementName } from "../../exports/rooms/elementNames.js";
import { remarkOn } from "../../exports/rooms/provenance.js";
import { accept, acceptAll, setSizes } from "../../measuring/rooms/corrections/correct.js";
import { sizesOfElement } from "../../measuring/rooms/elements.js";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import { useLeaveQuestion } from "../forms/useLeaveQuestion.js";
import { useModal } from "../modals/useModal.js";
import MainButton from "../stage/MainButton.js";
import SideButton from "../stage/SideButton.js";
import ToolButton from "../stage/ToolButton.js";
import ToolPanel from "../stage/ToolPanel.js";
import { mainSizeNames } from "./elementSizes.js";
import ElementModal from "./ElementModal.js";
import SizeFields from "./SizeFields.js";
import { useDeleteQuestion } from "./useDeleteQuestion.js";
import { useSizesForm } from "./useSizesForm.js";

/** The card of the element under review. What is typed in it is saved by whichever button leads on. */
export default function ElementPanel({ review, onTool }) {
  const { captureId, rooms, room, element, index, count, correct, setIndex } = review;
  const format = useFormat();
  const { t } = format;
  const showModal = useModal();
  const form = useSizesForm(mainSizeNames(element), sizesOfElement(room, element));
  const remark = remarkOn(room, element, format);
  const name = elementName(rooms, room, element, format);
  const withTyped = (saved) => setSizes(saved, element.id, form.typedSizes);
  const isTyped = form.names.some(form.wasTyped);
  useLeaveQuestion(isTyped);

  /** The props of a button that saves what is typed, with a further `change` if it has one, and then goes on. */
  const leadingOn = (goOn, change) => ({
    disabled: !form.isValid,
    async onPress() {
      if (change) await correct((saved) => change(withTyped(saved)));
      else if (isTyped) await correct(withTyped);
      goOn();
    },
  });
  const edit = () =>
    showModal(ElementModal, { captureId, roomId: room.id, elementId: element.id, onCorrected: review.remember });
  const askToDelete = useDeleteQuestion(name, element, correct);

  const actions = (
    <>
      <SideButton
        icon="chevron-back"
        label={t("rooms.previous")}
        {...leadingOn(() => setIndex(index - 1))}
        disabled={index === 0 || !form.isValid}
      />
      <MainButton
        icon="checkmark-circle"
        label={t("rooms.accept")}
        {...leadingOn(
          () => setIndex(index + 1),
          (saved) => accept(saved, element.id),
        )}
      />
      <SideButton
        icon="checkmark-done"
        label={t("rooms.acceptAll")}
        {...leadingOn(() => setIndex(Infinity), acceptAll)}
      />
    </>
  );

  return (
    <ToolPanel hint={t("rooms.position", { name, number: index + 1, total: count })} actions={actions}>
      <View className="gap-1 px-2">
        <SizeFields form={form} />
        {remark !== "" && <AppText variant="note">{remark}</AppText>}
      </View>
      <View className="flex-row">
        <ToolButton icon="locate-outline" label={t("rooms.moveEdge")} {...leadingOn(() => onTool("edge"))} />
        <ToolButton icon="pencil" label={t("plans.edit")} {...leadingOn(edit)} />
        <ToolButton icon="trash-outline" label={t("common.delete")} onPress={askToDelete} />
        <ToolButton icon="add-circle-outline" label={t("rooms.add")} {...leadingOn(() => onTool("add"))} />
      </View>
    </ToolPanel>
  );
}
