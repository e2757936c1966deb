import { useArStatus, useFormat } from "../../state/hooks.js";
import StatusBadge from "../stage/StatusBadge.js";

/** Says what to do while tracking is poor. While it is good, it shows `children`, or that all is ready. */
export default function TrackingBadge({ children }) {
  const { t } = useFormat();
  const state = useArStatus((status) => status.tracking.state);
  const reason = useArStatus((status) => status.tracking.reason);
  if (state === "normal")
    return children ?? <StatusBadge tone="green" icon="checkmark-circle" text={t("ar.tracking")} />;

  const { text, detail } = t(`ar.trouble.${reason === "none" ? "initializing" : reason}`);
  return <StatusBadge tone={reason === "failed" ? "red" : "orange"} icon="warning" text={text} detail={detail} />;
}
