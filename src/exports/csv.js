import { holdsAmounts } from "./table.js";

// Without it, Excel reads the file in the system's old code page.
const BYTE_ORDER_MARK = "\uFEFF";

// A spreadsheet takes a cell that starts with one of these for a formula. An apostrophe before it keeps it text.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

function textField(value) {
  const text = String(value ?? "");
  const inert = FORMULA_START.test(text) ? `'${text}` : text;
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replace(/"/g, '""')}"` : inert;
}

/** How a column is written: its `headings`, and the `fields` of a cell. Amounts take a second column for the unit. */
function columnWriter(table, index, format) {
  const { heading, quantity } = table.columns[index];
  if (quantity) {
    const unit = format.unit(quantity);
    return { headings: [unit ? `${heading} (${unit})` : heading], fields: (cell) => [format.plain(quantity, cell)] };
  }
  if (!holdsAmounts(table, index)) return { headings: [heading], fields: (cell) => [textField(cell)] };
  return {
    headings: [heading, format.t("report.unit")],
    fields: (cell) =>
      cell?.quantity ? [format.plain(cell.quantity, cell.value), format.unit(cell.quantity)] : [textField(cell), ""],
  };
}

function linesOf({ title, table }, format) {
  const writers = table.columns.map((_, index) => columnWriter(table, index, format));
  return [
    [textField(title)],
    writers.flatMap((writer) => writer.headings.map(textField)),
    ...table.rows.map((row) => writers.flatMap((writer, index) => writer.fields(row[index]))),
    [],
  ];
}

/** The tables of a report's sections, each under its title, with an empty line between them. */
export function writeCsv(sections, format) {
  const separator = format.decimalSign === "," ? ";" : ",";
  const lines = sections.filter((section) => section.table).flatMap((section) => linesOf(section, format));
  return BYTE_ORDER_MARK + lines.map((fields) => fields.join(separator)).join("\r\n");
}
