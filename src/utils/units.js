export const INCH_M = 0.0254;
export const FOOT_M = 12 * INCH_M;
const YARD_M = 3 * FOOT_M;
const US_GALLON_L = 3.785411784;

/** The size of each unit in what is stored: m, m², m³, litres, degrees or percent. */
export const UNIT_SIZES = {
  mm: 0.001,
  cm: 0.01,
  m: 1,
  in: INCH_M,
  ft: FOOT_M,
  yd: YARD_M,
  cm2: 0.0001,
  m2: 1,
  in2: INCH_M ** 2,
  ft2: FOOT_M ** 2,
  m3: 1,
  ft3: FOOT_M ** 3,
  yd3: YARD_M ** 3,
  litre: 1,
  gallon: US_GALLON_L,
  m2PerLitre: 1,
  ft2PerGallon: FOOT_M ** 2 / US_GALLON_L,
  degree: 1,
  percent: 1,
  none: 1,
};

// `decimals` is for reading. `fileDecimals` is for CSV and edited fields, where rounding must lose nothing.
const unit = (name, decimals, fileDecimals) => ({ name, size: UNIT_SIZES[name], decimals, fileDecimals });
const inBothSystems = (both) => ({ metric: both, imperial: both });

const UNITS_OF_QUANTITY = {
  length: { metric: unit("m", 2, 3), imperial: unit("ft", 2, 3) },
  joinery: { metric: unit("mm", 0, 0), imperial: unit("in", 2, 3) },
  area: { metric: unit("m2", 2, 3), imperial: unit("ft2", 1, 2) },
  smallArea: { metric: unit("cm2", 1, 2), imperial: unit("in2", 1, 2) },
  volume: { metric: unit("m3", 2, 3), imperial: unit("yd3", 2, 3) },
  liquid: { metric: unit("litre", 2, 2), imperial: unit("gallon", 2, 2) },
  coverage: { metric: unit("m2PerLitre", 1, 2), imperial: unit("ft2PerGallon", 0, 1) },
  angle: inBothSystems(unit("degree", 1, 2)),
  percent: inBothSystems(unit("percent", 1, 2)),
  factor: inBothSystems(unit("none", 2, 3)),
  count: inBothSystems(unit("none", 0, 0)),
};

export function unitOf(quantity, unitSystem) {
  return UNITS_OF_QUANTITY[quantity][unitSystem];
}

export function isLength(quantity) {
  return quantity === "length" || quantity === "joinery";
}

/** A stored value with its quantity, for a table cell or a blank in a message. */
export function amount(quantity, value) {
  return { quantity, value };
}

const EIGHTHS = ["", "⅛", "¼", "⅜", "½", "⅝", "¾", "⅞"];
const EIGHTHS_PER_FOOT = 96;

/** 1 m is `3' 3⅜"`. Under a foot, only the inches are written. */
export function feetAndInches(metres) {
  const totalEighths = Math.round((Math.abs(metres) / INCH_M) * 8);
  const sign = metres < 0 && totalEighths > 0 ? "-" : "";
  const feet = Math.floor(totalEighths / EIGHTHS_PER_FOOT);
  const inches = Math.floor((totalEighths % EIGHTHS_PER_FOOT) / 8);
  const fraction = EIGHTHS[totalEighths % 8];
  if (feet > 0) return `${sign}${feet}' ${inches}${fraction}"`;
  if (inches === 0 && fraction) return `${sign}${fraction}"`;
  return `${sign}${inches}${fraction}"`;
}
