import { groundNote } from "../../exports/excavation/excavationSections.js";
import { levelReachM } from "../../measuring/excavation/dig.js";
import { BASES } from "../../measuring/excavation/figures.js";
import { changeExcavation } from "../../state/excavation/edits.js";
import { siteIdOf } from "../../state/excavation/start.js";
import { useApp, useFormat, useProjects } from "../../state/hooks.js";
import { amount } from "../../utils/units.js";
import AppText from "../AppText.js";
import Banner from "../Banner.js";
import Card from "../Card.js";
import Segments from "../Segments.js";
import ScanMoreButton from "./ScanMoreButton.js";
import VolumePair from "./VolumePair.js";

/** The level and the scanned cut side by side, with the choice between them, or what to scan to have that choice. */
export default function GroundCard({ excavation }) {
  const app = useApp();
  const format = useFormat();
  const { t } = format;
  const { captureId, scanned, scannedShare } = excavation;
  const siteId = useProjects(({ records }) => siteIdOf(excavation, records));
  const cuts = BASES.map((basis) => [t(`excavation.bases.${basis}.name`), excavation[basis]?.cutM3]);
  const whatToScan = siteId
    ? t("excavation.ground.whatToScan", { reach: amount("length", levelReachM(excavation)) })
    : t("excavation.ground.siteGone");

  return (
    <Card title={t("excavation.figures.cutM3")}>
      <VolumePair volumes={cuts} />
      {scanned ? (
        <>
          <Segments
            label={t("excavation.basis")}
            options={BASES.map((value) => ({ value, label: t(`excavation.bases.${value}.short`) }))}
            value={excavation.basis}
            onChange={(basis) => changeExcavation(app, captureId, { prefersLevel: basis === "level" })}
          />
          <AppText variant="note">{groundNote(excavation, format)}</AppText>
        </>
      ) : (
        <Banner text={`${groundNote(excavation, format)} ${whatToScan}`} />
      )}
      {siteId && scannedShare < 1 && <ScanMoreButton captureId={captureId} siteId={siteId} />}
    </Card>
  );
}
