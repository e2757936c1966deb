import { colours } from "../../utils/theme.js";

export const REPORT_STYLE = `
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colours.ink.DEFAULT}; font: 10pt/1.4 -apple-system, "Helvetica Neue", Arial, sans-serif; }
  h1, h2, h3, p, figcaption, .overlong { overflow-wrap: anywhere; }
  h1 { margin: 2pt 0; font-size: 22pt; line-height: 1.15; }
  h2 { margin: 14pt 0 0; font-size: 15pt; }
  h3 { margin: 14pt 0 5pt; font-size: 11.5pt; break-after: avoid; }
  p { margin: 4pt 0; }
  header { padding-bottom: 8pt; border-bottom: 2pt solid ${colours.blue.deep}; }
  article + article { break-before: page; }
  .flowing { orphans: 1; widows: 1; }
  .together, figure, tr { break-inside: avoid; }
  .brand { color: ${colours.blue.deep}; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; }
  .quiet, figcaption { color: ${colours.ink.quiet}; font-size: 9pt; }
  .disclaimer { margin-top: 8pt; padding: 6pt 9pt; border-radius: 6pt; background: ${colours.page}; font-size: 8.5pt; }
  figure { margin: 0 0 8pt; }
  figure svg { display: block; max-width: 100%; height: auto; }
  figure.third, figure.half { display: inline-block; padding-right: 6pt; vertical-align: top; }
  figure.third figcaption, figure.half figcaption { margin-bottom: 6pt; text-align: center; }
  figure.third { width: 33.3%; }
  figure.half { width: 50%; }
  table { width: 100%; border-collapse: collapse; font-size: 9.5pt; }
  th, td { padding: 3.5pt 6pt; border-bottom: 0.5pt solid ${colours.line}; text-align: left; vertical-align: top; }
  th { background: ${colours.page}; font-size: 8.5pt; vertical-align: bottom; }
  td { max-width: 220pt; overflow-wrap: break-word; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  td.number, td.short { white-space: nowrap; }
`;
