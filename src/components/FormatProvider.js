import { useMemo } from "react";
import { createFormat } from "../i18n/format.js";
import { FormatContext, useProjects, useSettings } from "../state/hooks.js";

export default function FormatProvider({ children }) {
  const language = useSettings((settings) => settings.language);
  const defaultUnitSystem = useSettings((settings) => settings.unitSystem);
  const unitSystem = useProjects((state) => state.project?.unitSystem) ?? defaultUnitSystem;
  const format = useMemo(() => createFormat({ language, unitSystem }), [language, unitSystem]);
  return <FormatContext value={format}>{children}</FormatContext>;
}
