import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import Button from "../components/Button.js";
import Card from "../components/Card.js";
import Message from "../components/Message.js";
import Page from "../components/Page.js";
import { CAPTURE_LOOKS } from "../components/projects/captureLooks.js";
import ProcessingStatus from "../components/scanning/ProcessingStatus.js";
import WaysOn from "../components/scanning/WaysOn.js";
import { hasResults, kindNameOf, kindOf } from "../state/captureKinds/index.js";
import { useFormat, useRecord } from "../state/hooks.js";

/** A capture that is being processed or has failed. It gives way to the result as soon as that is ready. */
export default function ProcessingScreen({ navigation, route }) {
  const { captureId } = route.params;
  const { t } = useFormat();
  const isFocused = useIsFocused();
  const record = useRecord(captureId);
  const { capture } = record;
  const resultScreen = kindOf(capture).screenFor(record);
  const hasFailed = capture.status === "failed";

  useEffect(() => {
    if (isFocused && capture.status === "ready") navigation.replace(resultScreen, { captureId });
  }, [isFocused, capture.status, navigation, resultScreen, captureId]);

  return (
    <Page title={capture.name}>
      <Message
        {...CAPTURE_LOOKS[kindNameOf(capture)]}
        title={t(hasFailed ? "captures.failedTitle" : "captures.workingTitle")}
        text={t(hasFailed ? "captures.failed" : "captures.working")}
      />
      <Card>
        <ProcessingStatus captureId={captureId} />
        {hasResults(record) && (
          <Button
            label={t("captures.openSoFar")}
            tone="tinted"
            onPress={() => navigation.replace(resultScreen, { captureId })}
          />
        )}
        {hasFailed && <WaysOn record={record} />}
      </Card>
    </Page>
  );
}
