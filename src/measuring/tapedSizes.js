// A taped size replaces a scanned one. The row keeps what was scanned under the same name in `scanned`.

// The least sizes also catch metres that were typed into a field of millimetres.
const joinery = (least, most) => ({ quantity: "joinery", least, most });
const optional = (rule) => ({ ...rule, whenEmpty: null });

export const OPENING_RULES = {
  widthM: joinery(0.05, 20),
  heightM: optional(joinery(0.05, 20)),
  sillM: optional(joinery(0, 10)),
  revealM: optional(joinery(0, 2)),
};

export function rulesOfStep({ goingM }) {
  const going = goingM === null ? {} : { goingM: joinery(0.05, 2) };
  return { riseM: joinery(0.03, 0.6), ...going, widthM: joinery(0.1, 20) };
}

export const isTaped = (row, name) => name in (row.scanned ?? {});

/** The fields to change for these sizes. An empty one, or the very value that was scanned, is the scanned size again. */
export function fieldsAfterTaping(row, sizes) {
  const fields = { scanned: { ...row.scanned } };
  for (const [name, size] of Object.entries(sizes)) {
    const scannedSize = isTaped(row, name) ? row.scanned[name] : row[name];
    fields[name] = size ?? scannedSize;
    if (fields[name] === scannedSize) delete fields.scanned[name];
    else fields.scanned[name] = scannedSize;
  }
  return fields;
}
