import Button from "../components/Button.js";
import ChoiceRow from "../components/ChoiceRow.js";
import ExportButton from "../components/exporting/ExportButton.js";
import Message from "../components/Message.js";
import Page from "../components/Page.js";
import SectionCard from "../components/SectionCard.js";
import CameraKeeper from "../components/stakeout/CameraKeeper.js";
import { useLayouts, useSite } from "../components/stakeout/hooks.js";
import LayoutCard from "../components/stakeout/LayoutCard.js";
import SitePlan from "../components/stakeout/SitePlan.js";
import UnitToggle from "../components/UnitToggle.js";
import { accuracySection } from "../exports/stakeout/stakeoutSections.js";
import { arePinned } from "../measuring/stakeout/referenceLines.js";
import { useFormat, useRecord } from "../state/hooks.js";

/** A stake-out's plan and layouts. It needs no camera, so layouts can be typed and exported away from the site. */
export default function StakeoutScreen({ navigation, route }) {
  const { captureId } = route.params;
  const format = useFormat();
  const { t } = format;
  const { capture } = useRecord(captureId);
  const site = useSite(captureId);
  const layouts = useLayouts(site);
  // A pin can be undone for as long as there is no layout.
  const hasLines = arePinned(site.referenceLines);

  const footer = (
    <>
      <ExportButton captureId={captureId} tone="tinted" className="flex-1" />
      <Button
        icon="add"
        label={t("stakeout.newLayout")}
        onPress={() => navigation.navigate("StakeoutTemplates", { captureId })}
        className="flex-1"
      />
    </>
  );

  return (
    <Page title={capture.name} tools={<UnitToggle />} footer={hasLines && footer}>
      <CameraKeeper captureId={captureId} />
      {hasLines ? <SitePlan site={site} /> : <Message icon="pin-outline" title={t("stakeout.notPinnedYet")} />}
      {hasLines && layouts.length === 0 && (
        <Message icon="shapes-outline" title={t("stakeout.noLayoutYet")} text={t("stakeout.addLayout")} />
      )}
      {layouts.map((layout) => (
        <LayoutCard key={layout.id} captureId={captureId} layout={layout} />
      ))}
      <ChoiceRow
        icon="pin-outline"
        tone="pink"
        {...t("stakeout.references")}
        onPress={() => navigation.navigate("StakeoutSetup", { captureId })}
      />
      {hasLines && <SectionCard section={accuracySection(site, format)} />}
    </Page>
  );
}
