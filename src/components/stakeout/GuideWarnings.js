import { warningsFor } from "../../measuring/stakeout/accuracy.js";
import { useFormat } from "../../state/hooks.js";
import StatusBadge from "../stage/StatusBadge.js";

export default function GuideWarnings({ site, target }) {
  const { t } = useFormat();
  const warnings = warningsFor(site, [target.designPos]).map(({ key, values }) => t(key, values));
  if (warnings.length === 0) return null;
  return <StatusBadge tone="orange" icon="warning" text={warnings.join("\n")} />;
}
