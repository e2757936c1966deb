import { flightOf } from "../../measuring/stairs/flight.js";
import { useFormat } from "../../state/hooks.js";
import FigureRow from "../FigureRow.js";

export default function StairFigures({ steps }) {
  const { t, show } = useFormat();
  const { totalRiseM, pitchDeg } = flightOf(steps);
  const figures = [
    [t("elements.steps"), show("count", steps.length)],
    [t("elements.flight.totalRiseM"), show("joinery", totalRiseM)],
    [t("elements.flight.pitchDeg"), show("angle", pitchDeg)],
  ];
  return <FigureRow figures={figures} />;
}
