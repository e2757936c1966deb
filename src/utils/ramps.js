import { schemeRdBu, schemeSpectral } from "d3-scale-chromatic";

export const RAMP_STOPS = 11;

/** Evenly spaced colours, from the lowest value to the highest. */
export const RAMPS = {
  height: [...schemeSpectral[RAMP_STOPS]].reverse(),
  blueToRed: [...schemeRdBu[RAMP_STOPS]].reverse(),
  redToBlue: schemeRdBu[RAMP_STOPS],
};

/** "#FF8000" is [255, 128, 0]. */
export const bytesOfColour = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** Red, green and blue, each from 0 to 1. */
export const sharesOfColour = (hex) => bytesOfColour(hex).map((byte) => byte / 255);
