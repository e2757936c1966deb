import { unzipSync } from "fflate";
import { itemsOf } from "../../src/measuring/tools/items.js";
import { CAPTURE_KINDS, kindOf } from "../../src/state/captureKinds/index.js";
import { changeCapture } from "../../src/state/captures.js";
import { filesOf, shareCapture, shareProjectReport } from "../../src/state/exporting/sharing.js";
import { amountsOf, newEstimate, saveEstimate } from "../../src/state/materials/estimates.js";
import { addToDraft } from "../../src/state/measure/drafts.js";
import { labelItem } from "../../src/state/measure/items.js";
import { createModelSpace } from "../../src/state/measure/modelSpace.js";
import { changeProject } from "../../src/state/projects.js";
import { renameRoom } from "../../src/state/rooms/editRooms.js";
import { groundScan } from "../../dev/sheetScans.js";
import { IDENTITY } from "../../src/geometry/transform.js";
import { createFormat } from "../../src/i18n/format.js";
import { finishJob, pause } from "../../src/utils/jobs.js";
import { Refusal } from "../../src/utils/refusal.js";
import { appWithCapture, english } from "../support/testApp.js";
import { firstHalfOf, storedBy } from "./disk.js";
import { FINISHED, LAID_OUT, PHOTOGRAPHED, PINNED, SCANNED, workOut } from "./samples.js";

// The samples were worked out in metric, so this makes a report read their scans again.
const imperial = createFormat({ language: "en", unitSystem: "imperial" });

/** Each of a capture's exports by format, and the `project` report: the shared file, or the `refusal` of it. */
async function shareEverything({ app, captureId, record, shared }, format = english) {
  function outcomeOf(sharing) {
    return sharing.then(
      () => shared.at(-1),
      (error) => (error instanceof Refusal ? { refusal: error.key } : Promise.reject(error)),
    );
  }
  const outcomes = { project: await outcomeOf(shareProjectReport(app, format)) };
  for (const formatName of Object.keys(filesOf(app.projects.getState().project, record()))) {
    outcomes[formatName] = await outcomeOf(shareCapture(app, captureId, formatName, format));
  }
  return outcomes;
}

const refusalsIn = (outcomes) => Object.values(outcomes).flatMap(({ refusal }) => refusal ?? []);

test("there is a finished sample of every kind", () => {
  expect(Object.keys(FINISHED).sort()).toEqual(Object.keys(CAPTURE_KINDS).sort());
});

describe.each(Object.keys(FINISHED))("a finished %s", (kindName) => {
  test("is shared in every format after the documents folder has moved", async () => {
    const context = await FINISHED[kindName]();
    const { files, share } = context.services;
    files.uriOf = (path) => `file:///moved/${path}`;
    context.services.share = (uri) => share(uri.replace("/moved", ""));

    expect(refusalsIn(await shareEverything(context))).toEqual([]);
    expect((await storedBy(context.app)).rows).not.toContain("file:");
  });

  test.each([
    ["missing", (contents, path) => contents.delete(path)],
    ["cut short", (contents, path) => contents.set(path, firstHalfOf(contents.get(path)))],
  ])("still has its reports and tables with its files %s", async (_, damage) => {
    const context = await FINISHED[kindName]();
    const { contents } = context.services.files;
    for (const path of [...contents.keys()]) {
      damage(contents, path);
    }

    const { project, pdf, csv } = await shareEverything(context, imperial);

    expect(refusalsIn({ project, pdf, csv })).toEqual([]);
  });
});

describe.each(Object.keys(SCANNED))("a scan for a %s", (kindName) => {
  test.each([
    ["missing", "storage.fileMissing", (contents, path) => contents.delete(path)],
    ["cut short", "storage.scanDamaged", (contents, path) => contents.set(path, firstHalfOf(contents.get(path)))],
  ])("that is %s fails with %s, and does not hold up the project's report", async (_, key, damage) => {
    const context = await SCANNED[kindName]();
    damage(context.services.files.contents, context.record().meshAssets[0].path);

    await expect(workOut(context)).rejects.toThrow(key);
    expect((await shareEverything(context)).project.text).toContain(context.record().capture.name);
  });
});

const stagesOf = (stage, samples) => Object.entries(samples).map(([kindName, open]) => [kindName, stage, open]);

test.each([
  ...Object.keys(CAPTURE_KINDS).map((kindName) => [kindName, "begun", () => appWithCapture(kindName)]),
  ...stagesOf("scanned", SCANNED),
  ...stagesOf("photographed", PHOTOGRAPHED),
  ...stagesOf("pinned", PINNED),
  ...stagesOf("laid out", LAID_OUT),
])("a %s that is only %s can be listed, estimated from and reported", async (_kindName, _stage, open) => {
  const context = await open();
  const record = context.record();

  const summary = record.capture.status === "ready" ? kindOf(record.capture).summary(record, english) : "";
  const amounts = finishJob(amountsOf(record, english)).map(({ name, value }) => `${name} ${value}`);
  const { project } = await shareEverything(context);

  expect([summary, ...amounts, project.text.replace(/<[^>]*>/g, " ")].join()).not.toMatch(/undefined|NaN|missing "/);
});

describe.each(Object.keys(FINISHED))("an awkward name on all that can be named in a %s", (kindName) => {
  const NAME = `=1+2,"a";'b' <evil>&</svg>\r\n0\r\nEOF ../\\P $& %{count} 😀`;
  let files;

  beforeAll(async () => {
    const context = await FINISHED[kindName]();
    const { app, captureId, record } = context;
    const picture = { bytes: Uint8Array.of(1), width: 400, height: 300, viewProjection: IDENTITY };
    const space = createModelSpace(app, groundScan({ sizeM: 1 }), () => picture);
    await addToDraft(app, captureId, space, { tool: "custom", point: [0.5, 0.3, 0] });
    await pause(0);
    await changeProject(app, { name: NAME });
    await changeCapture(app, captureId, { name: NAME });
    await saveEstimate(app, captureId, { ...newEstimate(app, "paint", []), base: 20, label: NAME });
    for (const item of itemsOf(record())) await labelItem(app, captureId, item, NAME);
    for (const room of record().rooms) await renameRoom(app, captureId, room.id, NAME);
    files = await shareEverything(context);
  });

  test("is text in the reports and their drawings", () => {
    for (const { text } of [files.pdf, files.project]) {
      expect(text).toContain("&lt;evil&gt;&amp;&lt;/svg&gt;  0  EOF ../\\P $&amp; %{count} 😀");
      expect(text).not.toMatch(/<evil|"a"/);
    }
  });

  test("is quoted in the CSV, and is no formula", () => {
    const quotedFields = /"(?:[^"]|"")*"/g;

    expect(files.csv.text.replace(quotedFields, "")).not.toMatch(/evil|EOF|(^|,)=/m);
    expect(files.csv.text.match(quotedFields)).not.toContainEqual(expect.stringMatching(/^"=/));
  });

  test("adds no tag to a DXF", () => {
    const tags = files.dxf?.text.match(/.*\r\n.*\r\n/g) ?? [];

    expect(tags.slice(0, -1).filter((tag) => !/^\d+\r/.test(tag) || tag.startsWith("0\r\nEOF"))).toEqual([]);
  });

  test("is in no model, and names nothing in a zip", () => {
    const { project, pdf, csv, dxf, ...models } = files;
    const zips = Object.values(models).filter(({ name }) => /\.(zip|usdz)$/.test(name));

    expect(Object.keys(models).filter((formatName) => models[formatName].text.includes("evil"))).toEqual([]);
    expect(zips.flatMap(({ bytes }) => Object.keys(unzipSync(bytes))).join("")).toMatch(/^[\w.-]*$/);
  });

  test("leaves each file's name readable and safe", () => {
    for (const { name } of Object.values(files)) expect(name).toMatch(/^=1\+2, a ;'b' evil[^"<>/\\\r\n]+$/);
  });
});
