import { ActivityIndicator } from "react-native";
import EstimatePage from "../components/materials/EstimatePage.js";
import { useAmounts } from "../components/materials/useAmounts.js";
import Page from "../components/Page.js";
import { useFormat, useRecord } from "../state/hooks.js";

/** The form for a saved estimate (`estimateId`), or for a new one of a `material` or from one amount (`sourceKey`). */
export default function EstimateScreen({ route }) {
  const { t } = useFormat();
  const record = useRecord(route.params.captureId);
  const amounts = useAmounts(record);
  if (amounts) return <EstimatePage record={record} amounts={amounts} wanted={route.params} />;

  return (
    <Page title={t("materials.title")}>
      <ActivityIndicator className="flex-1" />
    </Page>
  );
}
