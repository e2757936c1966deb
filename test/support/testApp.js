import { createFormat } from "../../src/i18n/format.js";
import { holdCamera } from "../../src/state/camera.js";
import { createCapture } from "../../src/state/captures.js";
import { createApp } from "../../src/state/createApp.js";
import { launch } from "../../src/state/launch.js";
import { createProject, openProject } from "../../src/state/projects.js";
import { pause } from "../../src/utils/jobs.js";
import { createTestDevice } from "./testDevice.js";

export const english = createFormat({ language: "en", unitSystem: "metric" });

/** The app's state, with no screens, as a launch on this device leaves it. */
export async function launchApp(device) {
  const app = createApp(device.services);
  await launch(app);
  return app;
}

/** A launched app with an open project that holds one new capture. The options are createTestDevice's. */
export async function appWithCapture(kindName, options) {
  const device = await createTestDevice(options);
  const app = await launchApp(device);
  const projectId = await createProject(app, "Villa");
  await openProject(app, projectId);
  const captureId = await createCapture(app, kindName, english);
  return { ...device, app, projectId, captureId, record: () => app.projects.getState().records[captureId] };
}

export async function tick({ simulator }, frames = 1) {
  for (let frame = 0; frame < frames; frame++) {
    simulator.tick();
    await pause(0);
  }
}

/** Starts the capture's AR session as a screen would, and gives the function that closes it again. */
export async function openCamera(context) {
  const { app, captureId } = context;
  const cameraSteps = () => app.enqueueCameraStep(() => {});
  const letGo = holdCamera(app, captureId, { mesh: true });
  await cameraSteps();
  await tick(context);
  return () => {
    letGo();
    return cameraSteps();
  };
}
