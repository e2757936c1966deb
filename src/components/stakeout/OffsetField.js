import { useFormat } from "../../state/hooks.js";
import NumberField from "../forms/NumberField.js";

/** An optional distance from a line. Left empty, or at 0, it reads "On the line". */
export default function OffsetField({ form, name, label }) {
  const { t } = useFormat();
  const hint = form.inputs[name] === 0 ? t("stakeout.form.onTheLine") : null;
  return <NumberField {...form.field(name)} label={label} hint={hint} className="flex-1" />;
}
