import { flightOf, RISE_SPREAD_LIMIT_M } from "../../measuring/stairs/flight.js";
import { nosingOf } from "../../measuring/stairs/stepAxes.js";
import { isTaped } from "../../measuring/tapedSizes.js";
import { colours } from "../../utils/theme.js";
import { amount } from "../../utils/units.js";
import { factsTable } from "../table.js";
import { sizeText, tapedRemark } from "./sizes.js";

const STEP_COLUMNS = { riseM: "joinery", goingM: "joinery", widthM: "joinery", pitchDeg: "angle" };

function remarksOn(step, { oddStep }, format) {
  const { t } = format;
  const remarks = Object.keys(step.scanned).map(
    (name) => `${t(`elements.sizes.${name}`)}: ${tapedRemark(step, name, format)}`,
  );
  if (!step.isWidthSeen && !isTaped(step, "widthM")) remarks.push(t("elements.widthUnseen"));
  if (step.goingM === null) remarks.push(t("elements.endsOnLanding"));
  if (oddStep?.index === step.index) {
    const { field, differenceM } = oddStep;
    const difference = amount("joinery", Math.abs(differenceM));
    remarks.unshift(t(`elements.odd.${field}.${differenceM > 0 ? "more" : "less"}`, { difference }));
  }
  return remarks.join(" ");
}

/** A file has each step's remarks in a column. A screen has no room for that, and takes them `asNotes`. */
export function stepsSection(steps, format, { asNotes } = {}) {
  const { t } = format;
  const flight = flightOf(steps);
  const remarks = steps.map((step) => remarksOn(step, flight, format));
  const columns = [
    { heading: t("report.number") },
    ...Object.entries(STEP_COLUMNS).map(([name, quantity]) => ({ heading: t(`elements.sizes.${name}`), quantity })),
  ];
  const rows = steps.map((step) => [step.index + 1, ...Object.keys(STEP_COLUMNS).map((name) => step[name])]);
  const title = t("elements.steps");

  if (asNotes) {
    const notes = remarks.flatMap((text, index) =>
      text ? [`${t("elements.step", { number: index + 1 })}. ${text}`] : [],
    );
    return { title, table: { columns, rows }, notes };
  }
  columns.push({ heading: t("elements.remark") });
  const table = { columns, rows: rows.map((row, index) => [...row, remarks[index]]) };
  return { title, table, notes: [t("elements.stepsNote")] };
}

export function flightSection({ stairs: [stair], stairSteps }, format) {
  const { t, number, unitSystem } = format;
  const flight = flightOf(stairSteps);
  const fact = (name, quantity = "joinery") => [t(`elements.flight.${name}`), amount(quantity, flight[name])];
  const rows = [
    [t("elements.flight.stepCount"), amount("count", stairSteps.length)],
    fact("totalRiseM"),
    fact("totalRunM"),
    fact("meanRiseM"),
    fact("meanGoingM"),
    fact("pitchDeg", "angle"),
    fact("twoRisesPlusGoingM"),
    fact("riseSpreadM"),
  ];
  // Whole millimetres would round the limit up.
  const limit =
    unitSystem === "metric"
      ? `${number(1000 * RISE_SPREAD_LIMIT_M, 1)} ${t("units.mm")}`
      : amount("joinery", RISE_SPREAD_LIMIT_M);
  const notes = [`${t(`elements.spread.${flight.spreadVerdict}`, { limit })} ${t("elements.noCodeCheck")}`];
  if (!stair.isWhole) notes.unshift(t("elements.partOfStair"));
  return { title: t("elements.flight.title"), table: factsTable(rows, format), notes };
}

export function stepShapes(steps, format) {
  const { oddStep } = flightOf(steps);
  return steps.map((step) => ({
    colour: step.index === oddStep?.index ? colours.orange.DEFAULT : colours.blue.DEFAULT,
    line: nosingOf(step),
    dots: nosingOf(step),
    labels: [{ point: step.middle, number: step.index + 1, text: `↑ ${sizeText(step, "riseM", format)}` }],
  }));
}
