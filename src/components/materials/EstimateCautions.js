import { cautionsOf } from "../../exports/materials/estimateTexts.js";
import { useFormat } from "../../state/hooks.js";
import Banner from "../Banner.js";

export default function EstimateCautions({ estimate }) {
  return cautionsOf(estimate, useFormat()).map((caution) => <Banner key={caution} text={caution} />);
}
