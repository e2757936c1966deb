import { useFormat } from "../state/hooks.js";
import Button from "./Button.js";
import Message from "./Message.js";
import Page from "./Page.js";

/** Stands in place of all the screens when they cannot be shown. `message` is a `{ key, values }`. */
export default function FailedPage({ title, message, onRetry }) {
  const { t } = useFormat();
  return (
    <Page title="Tumstock" isStart footer={<Button label={t("common.retry")} onPress={onRetry} className="flex-1" />}>
      <Message icon="alert-circle" tone="red" title={title} text={t(message.key, message.values)} />
    </Page>
  );
}
