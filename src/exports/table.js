// One description of a table becomes screen rows, report rows and CSV: `{ columns: [{ heading, quantity }], rows }`.
// A row is a list of cells. Under a column with a quantity, a cell is a stored value, or null where there is none.
// Under any other column it is text, or an `amount(quantity, value)` where the rows differ in quantity.

const isAmount = (cell) => Boolean(cell?.quantity);

export function holdsAmounts({ rows }, columnIndex) {
  return rows.some((row) => isAmount(row[columnIndex]));
}

export function numericColumnsOf(table) {
  return table.columns.map((column, index) => Boolean(column.quantity) || holdsAmounts(table, index));
}

function cellAsText(cell, column, format) {
  if (isAmount(cell)) return format.show(cell.quantity, cell.value);
  return column.quantity ? format.show(column.quantity, cell) : String(cell ?? "");
}

export function rowsAsText({ columns, rows }, format) {
  return rows.map((row) => row.map((cell, index) => cellAsText(cell, columns[index], format)));
}

/** A table of two columns, from rows of `[name, amount]`. */
export function factsTable(rows, { t }) {
  return { columns: [{ heading: t("report.quantity") }, { heading: t("report.value") }], rows };
}
