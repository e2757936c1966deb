import { writeCsv } from "../../exports/csv.js";
import { fileName } from "../../exports/fileName.js";
import { paperFor } from "../../exports/report/paper.js";
import { reportHtml } from "../../exports/report/reportHtml.js";
import { Cancelled, runJob } from "../../utils/jobs.js";
import { orRefuse } from "../../utils/orRefuse.js";
import { Refusal } from "../../utils/refusal.js";
import { hasResults, kindOf } from "../captureKinds/index.js";
import { projectShoppingSection } from "../materials/estimates.js";
import { keepDraftIfComplete } from "../measure/drafts.js";
import { editProject } from "../projects.js";
import { editCapture, readRecord } from "../records.js";
import { captureSections } from "./captureSections.js";

async function writeReport(app, project, records, format, closingSection) {
  const chapters = [];
  for (const record of records) {
    const sections = await captureSections(app, record, format, { withPictures: true });
    chapters.push({ capture: record.capture, sections });
  }
  const html = reportHtml({ project, chapters, closingSection, madeAt: new Date().toISOString() }, format);
  return orRefuse("exporting.printFailed", () => app.services.printToPdf(html, paperFor(format.unitSystem)));
}

async function writeTables(app, record, format) {
  const sections = await captureSections(app, record, format, { withPictures: false });
  if (!sections.some((section) => section.table)) throw new Refusal("report.nothingMeasured");
  return writeCsv(sections, format);
}

/** The files that a capture of this project can be shared as, by format. */
export function filesOf(project, record) {
  return {
    pdf: { extension: "pdf", write: (app, current, format) => writeReport(app, project, [current], format) },
    csv: { extension: "csv", write: writeTables },
    ...(hasResults(record) && kindOf(record.capture).files?.(record)),
  };
}

/** Stores an export in the project's folder, in place of the last one like it, and opens the share sheet. */
async function keepAndShare(app, { project, capture, formatName, caveat = "", extension, content }) {
  const name = fileName(capture ? [project.name, capture.name, caveat] : [project.name], extension);
  const isLikeThis = (earlier) => earlier.captureId === (capture?.id ?? null) && earlier.format === formatName;
  async function keep(change) {
    change.removeAll("exports", (await app.store.select("exports", "projectId", project.id)).filter(isLikeThis));
    const path = await change.writeNamedFile(name, content);
    change.insert("exports", { format: formatName, path });
    return path;
  }
  const path = await (capture ? editCapture(app, capture.id, keep) : editProject(app, project.id, keep));
  await app.services.share(app.services.files.uriOf(path));
}

async function recordWithDraftKept(app, captureId) {
  await keepDraftIfComplete(app, captureId);
  return readRecord(app, captureId);
}

/** `control` is the `{ signal, onProgress }` of the writing. */
export async function shareCapture(app, captureId, formatName, format, control = {}) {
  const { project } = app.projects.getState();
  const record = await recordWithDraftKept(app, captureId);
  const { extension, write, caveatKey } = filesOf(project, record)[formatName];
  const content = await write(app, record, format, (job) => runJob(job, control));
  if (control.signal?.aborted) throw new Cancelled();
  const caveat = caveatKey ? format.t(caveatKey) : "";
  await keepAndShare(app, { project, capture: record.capture, formatName, caveat, extension, content });
}

export async function shareScreenshot(app, capture, jpeg) {
  const { project } = app.projects.getState();
  await keepAndShare(app, { project, capture, formatName: "screenshot", extension: "jpg", content: jpeg });
}

export async function shareProjectReport(app, format) {
  const { project, records: recordsById } = app.projects.getState();
  const records = [];
  for (const captureId of Object.keys(recordsById)) records.push(await recordWithDraftKept(app, captureId));
  const shopping = await runJob(projectShoppingSection(records, format));
  const content = await writeReport(app, project, records, format, shopping);
  await keepAndShare(app, { project, formatName: "pdf", extension: "pdf", content });
}
