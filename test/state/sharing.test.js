import { changeCapture, createCapture, deleteCapture } from "../../src/state/captures.js";
import { shareCapture, shareProjectReport } from "../../src/state/exporting/sharing.js";
import { appWithCapture, english } from "../support/testApp.js";

test("an export lies in its project's folder under a readable name", async () => {
  const { app, captureId, projectId, services } = await appWithCapture("measure");

  await shareCapture(app, captureId, "pdf", english);

  const [path] = await services.files.list();
  expect(path).toMatch(new RegExp(`^projects/${projectId}/[\\w-]+/Villa - Measurement 1\\.pdf$`));
});

test("a new export takes the place of the last one of its format", async () => {
  const { app, captureId, services } = await appWithCapture("measure");
  await shareCapture(app, captureId, "pdf", english);
  await changeCapture(app, captureId, { name: "Hall" });

  await shareCapture(app, captureId, "pdf", english);

  expect(await services.files.list()).toEqual([expect.stringContaining("Villa - Hall.pdf")]);
});

test("an export is deleted with its capture", async () => {
  const { app, captureId, services } = await appWithCapture("measure");
  await shareCapture(app, captureId, "pdf", english);

  await deleteCapture(app, captureId);

  expect(await services.files.list()).toEqual([]);
});

test("a project's report has a chapter for each capture", async () => {
  const { app, shared } = await appWithCapture("measure");
  await createCapture(app, "measure", english);

  await shareProjectReport(app, english);

  expect(shared[0].text.match(/(?<=<h2>)[^<]+/g)).toEqual(["Measurement 1", "Measurement 2"]);
});

test("an export that cannot be stored is not shared", async () => {
  const { app, captureId, services, shared } = await appWithCapture("measure");
  jest.spyOn(services.files, "write").mockRejectedValue(new Error("disk full"));

  await expect(shareCapture(app, captureId, "pdf", english)).rejects.toThrow("storage.writeFailed");

  expect(shared).toEqual([]);
});
