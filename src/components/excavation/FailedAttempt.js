import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import Banner from "../Banner.js";
import Button from "../Button.js";

/** Says why something from `useAttempt` failed, and offers to try again. */
export default function FailedAttempt({ attempt: { failure, retry } }) {
  const { t } = useFormat();
  return (
    <View role="alert" className="gap-2">
      <Banner tone="red" text={t(failure.key, failure.values)} />
      <Button icon="refresh" label={t("common.retry")} tone="tinted" onPress={retry} />
    </View>
  );
}
