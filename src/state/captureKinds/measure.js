function summary({ measurements, markers }, { t }) {
  const measured = t("measure.measurementCount", { count: measurements.length });
  const marked = t("measure.markerCount", { count: markers.length });
  if (markers.length === 0) return measured;
  return measurements.length === 0 ? marked : `${measured} · ${marked}`;
}

export const measure = { type: "measure", screenFor: () => "Measure", summary };
