import { useState } from "react";
import AppText from "../components/AppText.js";
import Card from "../components/Card.js";
import NumberField from "../components/forms/NumberField.js";
import { useNumberForm } from "../components/forms/useNumberForm.js";
import Page from "../components/Page.js";
import Segments from "../components/Segments.js";
import { LANGUAGE_NAMES } from "../i18n/translator.js";
import { inBackground } from "../state/failures.js";
import { useApp, useFormat, useSettings } from "../state/hooks.js";
import { changeSettings, SETTING_RULES } from "../state/settings.js";
import { readTyped } from "../utils/typedNumbers.js";

export default function SettingsScreen() {
  const app = useApp();
  const { t } = useFormat();
  const settings = useSettings((all) => all);
  const [settingsOnEntry] = useState(settings);
  const form = useNumberForm(SETTING_RULES, settings);

  // A value is saved as it is typed. On the way to an invalid "150", "15" was valid, and must not be what stays.
  function savingField(name) {
    const field = form.field(name);
    function onChangeText(text) {
      field.onChangeText(text);
      const { value = settingsOnEntry[name] } = readTyped(text, field.rule, settings.unitSystem);
      inBackground(app, changeSettings(app, { [name]: value }));
    }
    return { ...field, onChangeText };
  }

  return (
    <Page title={t("settings.title")}>
      <Card title={t("settings.units")}>
        <Segments
          label={t("settings.units")}
          options={["metric", "imperial"].map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={settings.unitSystem}
          onChange={(unitSystem) => changeSettings(app, { unitSystem })}
        />
        <AppText variant="note">{t("settings.unitsNote")}</AppText>
      </Card>
      <Card title={t("settings.language")}>
        <Segments
          label={t("settings.language")}
          options={Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }))}
          value={settings.language}
          onChange={(language) => changeSettings(app, { language })}
        />
      </Card>
      <Card title={t("settings.estimates")}>
        <NumberField label={t("settings.waste")} {...savingField("defaultWastePct")} />
        <NumberField label={t("settings.truckCapacity")} {...savingField("truckCapacityM3")} />
      </Card>
      <Card title={t("settings.about")}>
        <AppText variant="note">{t("settings.privacy")}</AppText>
        <AppText variant="note">{t("report.disclaimer")}</AppText>
      </Card>
    </Page>
  );
}
