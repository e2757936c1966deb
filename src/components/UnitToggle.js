import { useApp, useFormat } from "../state/hooks.js";
import { changeProject } from "../state/projects.js";
import Segments from "./Segments.js";

/** Switches the open project between metric and imperial. */
export default function UnitToggle() {
  const app = useApp();
  const { t, unitSystem } = useFormat();
  return (
    <Segments
      label={t("settings.units")}
      options={[
        { value: "metric", label: t("units.m"), spokenLabel: t("settings.metric") },
        { value: "imperial", label: t("units.ft"), spokenLabel: t("settings.imperial") },
      ]}
      value={unitSystem}
      onChange={(chosen) => changeProject(app, { unitSystem: chosen })}
      sharesRow
      className="self-center"
    />
  );
}
