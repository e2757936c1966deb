import { useState } from "react";
import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import { colours } from "../../utils/theme.js";
import AppText from "../AppText.js";
import Icon from "../Icon.js";
import Touchable from "../Touchable.js";
import SheetModal from "./SheetModal.js";

/** `tipsKey` names a list of `{ title, text }` in i18n/. The tip on accuracy ends every list. */
export default function TipsModal({ tipsKey, onClose }) {
  const { t } = useFormat();
  const [openIndex, setOpenIndex] = useState(0);
  const tips = [...t(tipsKey), { title: t("common.accuracy"), text: t("report.disclaimer") }];

  return (
    <SheetModal title={t("common.tips")} onClose={onClose}>
      {tips.map(({ title, text }, index) => {
        const isOpen = index === openIndex;
        return (
          <View key={title} className="rounded-2xl bg-white px-4 py-1">
            <Touchable
              label={title}
              aria-expanded={isOpen}
              onPress={() => setOpenIndex(isOpen ? null : index)}
              className="flex-row items-center gap-2"
            >
              <AppText variant="strong" className="flex-1">
                {title}
              </AppText>
              <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} colour={colours.ink.faint} />
            </Touchable>
            {isOpen && <AppText className="pb-3">{text}</AppText>}
          </View>
        );
      })}
    </SheetModal>
  );
}
