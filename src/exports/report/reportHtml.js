// A capture describes itself as sections: `{ title, figures, table, notes }`, of which only the title is needed.
// A figure is `{ svg, caption, share }`. A `share` of "half" or "third" sets it beside others.
import { range } from "d3-array";
import { escapeMarkup } from "../markup.js";
import { numericColumnsOf, rowsAsText } from "../table.js";
import { REPORT_STYLE } from "./reportStyle.js";

const NO_NETWORK_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
const MOST_ROWS_KEPT_TOGETHER = 16;
const LONGEST_UNBROKEN_NAME = 22;
// Left whole, such a word widens its table. A printer then shrinks every page to fit, and the drawings lose their scale.
const OVERLONG_WORD = /\S{17}/;

const element = (tag, text, className) =>
  `<${tag}${className ? ` class="${className}"` : ""}>${escapeMarkup(text)}</${tag}>`;

function classOfText(text, columnIndex) {
  if (OVERLONG_WORD.test(text)) return "overlong";
  return columnIndex === 0 && text.length <= LONGEST_UNBROKEN_NAME ? "short" : null;
}

/** A column that is empty in every row is left out. */
function tableHtml(table, format) {
  const isNumeric = numericColumnsOf(table);
  const usedIndices = range(table.columns.length).filter((index) =>
    table.rows.some((row) => (row[index] ?? "") !== ""),
  );
  const cellHtml = (tag, text, index) => element(tag, text, isNumeric[index] ? "number" : classOfText(text, index));
  const rowHtml = (tag, cells) => `<tr>${usedIndices.map((index) => cellHtml(tag, cells[index], index)).join("")}</tr>`;
  const headings = table.columns.map((column) => column.heading);
  const body = rowsAsText(table, format).map((cells) => rowHtml("td", cells));
  return `<table><thead>${rowHtml("th", headings)}</thead><tbody>${body.join("")}</tbody></table>`;
}

function figureHtml({ svg, caption, share = "whole" }) {
  return `<figure class="${share}">${svg}${caption ? element("figcaption", caption) : ""}</figure>`;
}

function sectionHtml({ title, figures = [], table, notes = [] }, format) {
  const fitsOneRow =
    figures.length <= 1 || (figures.length <= 3 && figures.every((figure) => figure.share === "third"));
  const isShort = fitsOneRow && (table?.rows.length ?? 0) <= MOST_ROWS_KEPT_TOGETHER;
  return [
    `<section class="${isShort ? "together" : "flowing"}">`,
    element("h3", title),
    ...figures.map(figureHtml),
    table ? tableHtml(table, format) : "",
    ...notes.map((note) => element("p", note, "quiet")),
    "</section>",
  ].join("");
}

function chapterHtml({ capture, sections }, format) {
  const kind = format.t(`captures.kinds.${capture.subType ?? capture.type}.name`);
  return [
    "<article>",
    element("h2", capture.name),
    element("p", `${kind} · ${format.dateTime(capture.createdAt)}`, "quiet"),
    sections.length === 0 ? element("p", format.t("report.nothingMeasured")) : "",
    ...sections.map((section) => sectionHtml(section, format)),
    "</article>",
  ].join("\n");
}

/** A static page for printing. Each of `chapters` is `{ capture, sections }`. A `closingSection` sums them up. */
export function reportHtml({ project, chapters, closingSection, madeAt }, format) {
  return [
    `<!DOCTYPE html><html lang="${format.language}"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="${NO_NETWORK_POLICY}">`,
    `${element("title", project.name)}<style>${REPORT_STYLE}</style></head><body><header>`,
    element("div", "Tumstock", "brand"),
    element("h1", project.name),
    element("div", format.t("report.madeOn", { date: format.date(madeAt) }), "quiet"),
    "</header>",
    element("p", format.t("report.disclaimer"), "disclaimer"),
    ...chapters.map((chapter) => chapterHtml(chapter, format)),
    closingSection ? sectionHtml(closingSection, format) : "",
    "</body></html>",
  ].join("\n");
}
