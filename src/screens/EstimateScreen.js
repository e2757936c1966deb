import { useCallback } from "react";
import { ActivityIndicator } from "react-native";
import EstimatePage from "../components/materials/EstimatePage.js";
import Page from "../components/Page.js";
import { useJobResult } from "../components/useJobResult.js";
import { useFormat, useRecord } from "../state/hooks.js";
import { amountsOf } from "../state/materials/estimates.js";

/** The form for a saved estimate (`estimateId`), or for a new one of a `material` or from one amount (`sourceKey`). */
export default function EstimateScreen({ route }) {
  const format = useFormat();
  const record = useRecord(route.params.captureId);
  const amounts = useJobResult(useCallback(() => amountsOf(record, format), [record, format]));
  if (amounts) return <EstimatePage record={record} amounts={amounts} wanted={route.params} />;

  return (
    <Page title={format.t("materials.title")}>
      <ActivityIndicator />
    </Page>
  );
}
