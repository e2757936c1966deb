import { screen } from "@testing-library/react-native";
import { range } from "d3-array";
import { createCapture } from "../../src/state/captures.js";
import { createProject, openProject } from "../../src/state/projects.js";
import { appWithCapture, english, launchApp } from "../support/testApp.js";
import { launchOn, press } from "../support/user.js";

const MOST_ROWS_RENDERED = 100;

async function queriesOf({ services }, work) {
  const spy = jest.spyOn(services.database, "getAllAsync");
  await work();
  const count = spy.mock.calls.length;
  spy.mockRestore();
  return count;
}

async function addProjects({ app }, count) {
  for (const number of range(count)) await createProject(app, `House ${number}`);
}

async function addCaptures({ app }, count) {
  const putToRest = (change, captureId) => change.update("captures", captureId, { status: "ready" });
  for (let added = 0; added < count; added++) await createCapture(app, "measure", english, putToRest);
}

test("a launch takes as few queries with 500 projects as with one", async () => {
  const context = await appWithCapture("measure");
  await launchApp(context);
  const withOne = await queriesOf(context, () => launchApp(context));

  await addProjects(context, 499);

  expect(await queriesOf(context, () => launchApp(context))).toBe(withOne);
});

test("a project opens with as few queries with 200 captures as with one", async () => {
  const context = await appWithCapture("measure");
  const open = () => openProject(context.app, context.projectId);
  const withOne = await queriesOf(context, open);

  await addCaptures(context, 199);

  expect(await queriesOf(context, open)).toBe(withOne);
});

test("of 500 projects, the list renders only the first ones", async () => {
  const context = await appWithCapture("measure");
  await addProjects(context, 499);

  await launchOn(context);

  expect(screen.getAllByText(/^House \d+$/).length).toBeLessThan(MOST_ROWS_RENDERED);
});

test("of 200 captures, a project renders only the first ones", async () => {
  const context = await appWithCapture("measure");
  await addCaptures(context, 200);

  await launchOn(context);
  await press("Villa");

  expect(screen.getAllByText(/^Measurement \d+$/).length).toBeLessThan(MOST_ROWS_RENDERED);
});
