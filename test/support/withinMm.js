/** Matches a length, in metres, that lies within some millimetres of the true one. */
export function withinMm(toleranceMm, trueM) {
  return {
    asymmetricMatch: (valueM) => typeof valueM === "number" && Math.abs(valueM - trueM) <= toleranceMm / 1000,
    toJSON: () => `${trueM} m ± ${toleranceMm} mm`,
  };
}
