// `quantities` names those to show in place of the usual ones. `{ length: "joinery" }` turns metres into millimetres.

export function formatIn(quantities, format) {
  if (!quantities) return format;
  return { ...format, show: (quantity, value) => format.show(quantities[quantity] ?? quantity, value) };
}

export function sectionIn(quantities, section) {
  if (!quantities || !section.table) return section;
  const { columns, rows } = section.table;
  const replaced = (entry) =>
    quantities[entry?.quantity] ? { ...entry, quantity: quantities[entry.quantity] } : entry;
  return { ...section, table: { columns: columns.map(replaced), rows: rows.map((row) => row.map(replaced)) } };
}
