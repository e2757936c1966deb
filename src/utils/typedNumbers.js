import { isAtLeast, isAtMost } from "./limits.js";
import { amount, FOOT_M, INCH_M, isLength, UNIT_SIZES, unitOf } from "./units.js";

const LENGTH_SPELLINGS = {
  mm: ["mm", "мм"],
  cm: ["cm", "см"],
  m: ["m", "м", "meter", "meters", "metre", "metres", "метр", "метра", "метров"],
  in: ['"', "in", "inch", "inches", "tum", "дюйм", "дюйма", "дюймов"],
  ft: ["'", "ft", "foot", "feet", "fot", "фут", "фута", "футов"],
  yd: ["yd", "yard", "yards"],
};

// Written as `tidy` leaves them, and without spaces or full stops: "кв. м" is "квм".
const SPELLINGS = {
  length: LENGTH_SPELLINGS,
  joinery: LENGTH_SPELLINGS,
  area: { m2: ["m²", "m2", "м²", "м2", "sqm", "kvm", "квм"], ft2: ["ft²", "ft2", "sqft", "sf", "фут²"] },
  volume: {
    m3: ["m³", "m3", "м³", "м3", "kbm", "кубм"],
    yd3: ["yd³", "yd3", "cuyd", "yd", "cy", "ярд³"],
    ft3: ["ft³", "ft3", "cuft"],
  },
  liquid: { litre: ["l", "л"], gallon: ["gal", "гал"] },
  coverage: { m2PerLitre: ["m²/l", "m2/l", "м²/л", "м2/л"], ft2PerGallon: ["ft²/gal", "ft2/gal", "sqft/gal"] },
  angle: { degree: ["°", "º", "deg", "grader", "град"] },
  percent: { percent: ["%"] },
  factor: {},
  count: {},
};

const DECIMAL = String.raw`\d+\.?\d*|\.\d+`;
const NUMBER_AND_UNIT = new RegExp(String.raw`^(\d+/\d+|\d+[ -]+\d+/\d+|${DECIMAL}) ?(.*)$`);
const FEET_AND_REST = new RegExp(
  String.raw`^(${DECIMAL}) ?(?:${LENGTH_SPELLINGS.ft.join("|")})(?:\. )?[ -]*(\.?\d.*)$`,
);

const problem = (name, values = {}) => ({ problem: { key: `typing.${name}`, values } });

/** One spelling for each sign that a keyboard or a pasted text may bring. */
function tidy(text) {
  return text
    .toLowerCase()
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKD")}`)
    .replace(/⁄/g, "/")
    .replace(/[‘’′´`]/g, "'")
    .replace(/[“”„″«»]|''/g, '"')
    .replace(/[−–—]/g, "-")
    .replace(/,/g, ".")
    .replace(/\s+/g, " ")
    .trim()
    .replace(/^-?\d{1,3}( \d{3})+(?![\d/])/, (thousands) => thousands.replace(/ /g, ""));
}

/** The value of "5.75", "3/4" or "5 3/4". NaN for "53/4", which is a missed space more often than 13.25. */
function valueOfDigits(digits) {
  if (!digits.includes("/")) return Number(digits);
  const [denominator, numerator, whole = 0] = digits
    .split(/[ /-]+/)
    .map(Number)
    .reverse();
  return numerator < denominator ? whole + numerator / denominator : NaN;
}

/** Splits a text into `{ digits, number, unitName }`. The unit's name is undefined where none was typed. */
function readNumberAndUnit(text, quantity) {
  const [, digits, rest] = text.match(NUMBER_AND_UNIT) ?? [];
  if (digits === undefined) return problem("notANumber");
  if (rest.startsWith(".")) return problem("twoDecimalSigns");
  if (/^e[+-]?\d/.test(rest)) return problem("exponent");
  if (/^[-:]? ?\d/.test(rest)) return problem("twoNumbers");

  const number = valueOfDigits(digits);
  if (Number.isNaN(number)) return problem("badFraction");
  if (!Number.isFinite(number)) return problem("notANumber");

  const spelling = rest.replace(/[ .]/g, "");
  const unitName = Object.keys(SPELLINGS[quantity]).find((name) => SPELLINGS[quantity][name].includes(spelling));
  if (spelling && !unitName) return problem("unknownUnit", { unit: rest });
  return { digits, number, unitName };
}

function readFeetAndInches(feet, inchesText) {
  const inches = readNumberAndUnit(inchesText, "length");
  if (inches.problem) return inches;
  if (inches.unitName && inches.unitName !== "in") return problem("twoNumbers");
  if (inches.number >= 12) return problem("tooManyInches");
  return { value: Number(feet) * FOOT_M + inches.number * INCH_M };
}

// In these units a value in the thousands is ordinary and three decimals are not, so "1,200" could be either.
const UNITS_TYPED_IN_THOUSANDS = ["mm", "cm", "ft2"];

function readUnsigned(text, quantity, unitSystem) {
  const feetAndRest = isLength(quantity) && text.match(FEET_AND_REST);
  if (feetAndRest) return readFeetAndInches(feetAndRest[1], feetAndRest[2]);

  const typed = readNumberAndUnit(text, quantity);
  if (typed.problem) return typed;
  const unitName = typed.unitName ?? unitOf(quantity, unitSystem).name;
  if (!typed.unitName && unitName === "ft" && typed.digits.includes("/")) return problem("feetOrInches");
  if (UNITS_TYPED_IN_THOUSANDS.includes(unitName) && /^[1-9]\d?\.\d{3}$/.test(typed.digits)) {
    return problem("thousandsOrDecimals");
  }
  return { value: typed.number * UNIT_SIZES[unitName] };
}

function checkLimits(value, { quantity, above, least, most, below }) {
  const broken = (name, limit) => problem(name, { limit: amount(quantity, limit) });
  if (quantity === "count" && !Number.isInteger(value)) return problem("wholeNumber");
  if (above !== undefined && isAtMost(value, above)) return broken("mustBeAbove", above);
  if (least !== undefined && !isAtLeast(value, least)) return broken("mustBeAtLeast", least);
  if (most !== undefined && !isAtMost(value, most)) return broken("mustBeAtMost", most);
  if (below !== undefined && isAtLeast(value, below)) return broken("mustBeBelow", below);
  return { value };
}

/**
 * Reads a field by its rule, `{ quantity, above, least, most, below, whenEmpty }`, of which only `quantity` is needed.
 * A rule with `whenEmpty` makes the field optional. Gives `{ value }` in stored units, or `{ problem: { key, values } }`.
 */
export function readTyped(text, rule, unitSystem) {
  const tidied = tidy(text);
  if (tidied === "") return "whenEmpty" in rule ? { value: rule.whenEmpty } : problem("empty");

  const reading = readUnsigned(tidied.replace(/^[+-] ?/, ""), rule.quantity, unitSystem);
  if (reading.problem) return reading;
  const isNegative = tidied.startsWith("-") && reading.value > 0;
  return checkLimits(isNegative ? -reading.value : reading.value, rule);
}
