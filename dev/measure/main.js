// npm run measure -- [--export FOLDER] [--language sv] [--units imperial] JOB.json...
// Puts scan files through the functions that the screens call, and prints one line of JSON for each job.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname, join, resolve } from "node:path";
import { parseArgs } from "node:util";
import { createFormat } from "../../src/i18n/format.js";
import { Refusal } from "../../src/utils/refusal.js";
import { readScan } from "./readScan.js";

const { values: options, positionals: jobPaths } = parseArgs({
  allowPositionals: true,
  options: {
    export: { type: "string" },
    language: { type: "string", default: "en" },
    units: { type: "string", default: "metric" },
  },
});
const format = createFormat({ language: options.language, unitSystem: options.units });

function writeFiles(folder, files) {
  mkdirSync(folder, { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
}

// Each file in kinds/ exports `measure(job, openScan)`, which gives `{ answer, exportFiles(format) }`.
async function runJobFile(jobPath) {
  const job = JSON.parse(readFileSync(jobPath, "utf8"));
  if (!/^\w+$/.test(job.kind ?? "")) throw new Error("The job names no kind.");
  const { measure } = await import(`./kinds/${job.kind}.js`);
  const { answer, exportFiles } = await measure(job, (path) => readScan(resolve(dirname(jobPath), path)));
  if (options.export) writeFiles(options.export, await exportFiles(format));
  return answer;
}

if (options.export && jobPaths.length !== 1) throw new Error("--export takes a single job.");
for (const jobPath of jobPaths) {
  const answer = await runJobFile(jobPath).catch((error) => {
    if (error instanceof Refusal) return { error: format.t(error.key, error.values) };
    console.error(error);
    return { error: error.message };
  });
  console.log(JSON.stringify(answer));
}
