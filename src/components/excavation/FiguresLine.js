import { useFormat } from "../../state/hooks.js";
import FigureRow from "../FigureRow.js";

/** The main figures in one row, which leaves room for the fields above a keyboard. */
export default function FiguresLine({ excavation }) {
  const { t, show } = useFormat();
  const figureOf = (name, quantity) => [t(`excavation.figures.${name}`), show(quantity, excavation?.[name])];
  return (
    <FigureRow
      className="p-0"
      figures={[figureOf("cutM3", "volume"), figureOf("looseM3", "volume"), figureOf("truckloads", "count")]}
    />
  );
}
