import { paperFor } from "../../../src/exports/report/paper.js";
import { reportHtml } from "../../../src/exports/report/reportHtml.js";
import { createFormat } from "../../../src/i18n/format.js";

const TIME = "2027-03-07T12:00:00";

/** A report with the same text in every place that a user's text can reach. */
function reportOf(text, language = "en") {
  const table = { columns: [{ heading: text }], rows: [[text]] };
  const section = { title: text, figures: [{ svg: "", caption: text }], table, notes: [text] };
  const chapter = { capture: { name: text, type: "measure", createdAt: TIME }, sections: [section] };
  return reportHtml(
    { project: { name: text }, chapters: [chapter], madeAt: TIME },
    createFormat({ language, unitSystem: "metric" }),
  );
}

test("a user's markup stays text", () => {
  const html = reportOf('<img src="x">');

  expect(html).toContain("&lt;img src=&quot;x&quot;&gt;");
  expect(html).not.toContain("<img");
});

test.each([
  ["en", "not survey-grade"],
  ["sv", "ungefärliga"],
  ["ru", "приблизительны"],
])("a report in %s has the disclaimer", (language, words) => {
  expect(reportOf("Villa", language)).toContain(words);
});

test("a word too long for its column may be broken, so that the table stays on the paper", () => {
  expect(reportOf("W".repeat(80))).toContain('<td class="overlong">');
});

test("a report has its date", () => {
  expect(reportOf("Villa")).toContain("7 Mar 2027");
});

test("the paper is A4, or Letter in an imperial project", () => {
  expect([paperFor("metric"), paperFor("imperial")]).toMatchObject([
    { widthPt: 595, heightPt: 842 },
    { widthPt: 612, heightPt: 792 },
  ]);
});
