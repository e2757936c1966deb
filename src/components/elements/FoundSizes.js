import { useFormat } from "../../state/hooks.js";
import FigureRow from "../FigureRow.js";

export default function FoundSizes({ names, sizes }) {
  const { t, show } = useFormat();
  const textOf = (name) => show(name === "stepCount" ? "count" : "joinery", sizes[name]);
  return <FigureRow figures={names.map((name) => [t(`elements.found.${name}`), textOf(name)])} />;
}
