import { format as formatDate } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { enUS } from "date-fns/locale/en-US";
import { ru } from "date-fns/locale/ru";
import { sv } from "date-fns/locale/sv";
import { feetAndInches, isLength, unitOf } from "../utils/units.js";
import { createTranslator } from "./translator.js";

export const NO_VALUE = "–";
const DATE_LOCALES = { metric: { en: enGB, sv, ru }, imperial: { en: enUS, sv, ru } };

const onOneLine = (text) => text.replaceAll(" ", "\u00A0");

/** Everything that turns stored values into text, for one language and one unit system. */
export function createFormat({ language, unitSystem }) {
  const translate = createTranslator(language);
  const unitSymbols = translate("units");
  const decimalSign = language === "en" ? "." : ",";

  function number(value, decimals) {
    const digits = Math.abs(value).toFixed(decimals);
    const sign = value < 0 && Number(digits) > 0 ? "-" : "";
    return sign + digits.replace(".", decimalSign);
  }

  /** The symbol of the unit that `plain` writes and that a field takes. */
  function unit(quantity) {
    return unitSymbols[unitOf(quantity, unitSystem).name];
  }

  /** A value for reading, with its unit. */
  function show(quantity, value) {
    if (!Number.isFinite(value)) return NO_VALUE;
    if (unitSystem === "imperial" && isLength(quantity)) return feetAndInches(value);
    const { name, size, decimals } = unitOf(quantity, unitSystem);
    const gap = name === "degree" || name === "none" ? "" : " ";
    return number(value / size, decimals) + gap + unitSymbols[name];
  }

  /** A bare number for a CSV cell. */
  function plain(quantity, value) {
    if (!Number.isFinite(value)) return "";
    const { size, fileDecimals } = unitOf(quantity, unitSystem);
    return String(Number((value / size).toFixed(fileDecimals))).replace(".", decimalSign);
  }

  /** A value as it would be typed into its field. */
  function editable(quantity, value) {
    const isFeetAndInches = unitSystem === "imperial" && isLength(quantity) && Number.isFinite(value);
    return isFeetAndInches ? feetAndInches(value) : plain(quantity, value);
  }

  /** A message. A blank may be filled with `amount(quantity, value)`, which is shown with its unit, unbroken. */
  function t(key, values) {
    if (!values) return translate(key);
    const shown = Object.entries(values).map(([name, blank]) => [
      name,
      blank?.quantity ? onOneLine(show(blank.quantity, blank.value)) : blank,
    ]);
    return translate(key, Object.fromEntries(shown));
  }

  const dateAs = (pattern) => (isoTime) =>
    formatDate(new Date(isoTime), pattern, { locale: DATE_LOCALES[unitSystem][language] });

  return {
    language,
    unitSystem,
    decimalSign,
    t,
    number,
    unit,
    show,
    plain,
    editable,
    date: dateAs("PP"),
    dateTime: dateAs("PPp"),
  };
}
