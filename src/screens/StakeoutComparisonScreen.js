import AppText from "../components/AppText.js";
import Banner from "../components/Banner.js";
import Button from "../components/Button.js";
import ChoiceRow from "../components/ChoiceRow.js";
import ExportButton from "../components/exporting/ExportButton.js";
import Page from "../components/Page.js";
import { useLayouts, useSite } from "../components/stakeout/hooks.js";
import SitePlan from "../components/stakeout/SitePlan.js";
import SpansCard from "../components/stakeout/SpansCard.js";
import { targetChoice } from "../components/stakeout/targetChoice.js";
import { useLayoutSteps } from "../components/stakeout/useLayoutSteps.js";
import UnitToggle from "../components/UnitToggle.js";
import { doubtsAbout } from "../exports/stakeout/stakeoutSections.js";
import { useFormat } from "../state/hooks.js";

export default function StakeoutComparisonScreen({ route }) {
  const { captureId, layoutId } = route.params;
  const format = useFormat();
  const { t } = format;
  const site = useSite(captureId);
  const layout = useLayouts(site).find(({ id }) => id === layoutId);
  const steps = useLayoutSteps(captureId, layoutId);
  const doubts = doubtsAbout(site, layout, format);

  const footer = (
    <>
      {layout.isClosed && (
        <Button icon="pit" label={t("stakeout.excavate")} tone="tinted" onPress={steps.excavate} className="flex-1" />
      )}
      <ExportButton captureId={captureId} className="flex-1" />
    </>
  );

  return (
    <Page title={t("stakeout.comparison.title")} tools={<UnitToggle />} footer={footer}>
      {doubts.length > 0 && <Banner text={doubts.join(" ")} />}
      <SpansCard captureId={captureId} layout={layout} lines={site.referenceLines} />
      <SitePlan site={site} layoutId={layoutId} />
      <AppText variant="label" role="heading" className="px-1 pt-1 text-ink-quiet">
        {t("stakeout.comparison.points")}
      </AppText>
      {layout.targets.map((target) => (
        <ChoiceRow key={target.id} {...targetChoice(target, format)} onPress={() => steps.guide(target)} />
      ))}
    </Page>
  );
}
