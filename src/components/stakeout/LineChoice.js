import { LINE_NAMES } from "../../measuring/stakeout/referenceLines.js";
import { useFormat } from "../../state/hooks.js";
import Segments from "../Segments.js";

export default function LineChoice({ form }) {
  const { t } = useFormat();
  return (
    <Segments
      label={t("stakeout.columns.line")}
      options={LINE_NAMES.map((name) => ({ value: name, label: t("stakeout.form.alongLine", { name }) }))}
      value={form.choices.lineName}
      onChange={(lineName) => form.choose({ lineName })}
    />
  );
}
