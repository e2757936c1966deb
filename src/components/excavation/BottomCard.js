import { bottomFacts } from "../../exports/excavation/excavationSections.js";
import { useFormat } from "../../state/hooks.js";
import AppText from "../AppText.js";
import Card from "../Card.js";
import FactRow from "../FactRow.js";

export default function BottomCard({ excavation }) {
  const format = useFormat();
  const { t, show } = format;
  return (
    <Card title={t("excavation.bottomAndDepths")} className="gap-2">
      {bottomFacts(excavation, format).map(([name, { quantity, value }]) => (
        <FactRow key={name} name={name} value={show(quantity, value)} />
      ))}
      <AppText variant="note">{t(`excavation.bases.${excavation.basis}.depth`)}</AppText>
    </Card>
  );
}
