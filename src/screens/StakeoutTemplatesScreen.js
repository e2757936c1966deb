import ChoiceRow from "../components/ChoiceRow.js";
import Page from "../components/Page.js";
import { useIsForDigging } from "../components/stakeout/hooks.js";
import { TEMPLATE_LOOKS } from "../components/stakeout/templateLooks.js";
import TipsButton from "../components/TipsButton.js";
import { TEMPLATES } from "../measuring/stakeout/templates.js";
import { useFormat } from "../state/hooks.js";

export default function StakeoutTemplatesScreen({ navigation, route }) {
  const { captureId } = route.params;
  const { t } = useFormat();
  const isForDigging = useIsForDigging(captureId);
  const templates = Object.keys(TEMPLATES).filter((template) => !isForDigging || TEMPLATES[template].isClosed);

  return (
    <Page title={t("stakeout.newLayout")} tools={<TipsButton tipsKey="stakeout.form.tips" />}>
      {templates.map((template) => (
        <ChoiceRow
          key={template}
          {...TEMPLATE_LOOKS[template]}
          name={t(`stakeout.templates.${template}.name`)}
          explanation={t(`stakeout.templates.${template}.explanation`)}
          onPress={() => navigation.navigate("StakeoutLayout", { captureId, template })}
        />
      ))}
    </Page>
  );
}
