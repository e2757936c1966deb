import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import { expect } from "@playwright/test";

const POSE_MS = 100;
// Long enough for the picture to be drawn, and for the app to find what to snap to.
const STEADY_FRAMES = 18;

/** Runs in the page. Frames are counted and not timed, so that a slow computer sees as many as a quick one. */
async function showFrames(count) {
  for (let frame = 0; frame < count; frame++) {
    window.simulator.tick();
    await new Promise((resolve) => setTimeout(resolve, 1000 / 30));
  }
}

/** What a journey does with the phone, apart from using the app's own controls. Points are in the scene. */
export function createPhone(page) {
  const panel = page.locator("aside.panel");
  const holdSteady = () => page.evaluate(showFrames, STEADY_FRAMES);

  async function simulate(call, argument) {
    await page.waitForFunction(() => "simulator" in window);
    return page.evaluate(([name, value]) => window.simulator[name](value), [call, argument]);
  }

  async function changeScene(name, change) {
    const handle = page.getByLabel("Simulator", { exact: true });
    await handle.click();
    await change();
    await expect(panel.getByLabel("Scene")).toHaveValue(name);
    await handle.click();
  }

  /** Where the camera view shows a point, as `[x, y]` for `page.mouse`. */
  async function pixelOf(point) {
    const view = await page.getByTestId("camera-view").filter({ visible: true }).last().boundingBox();
    const [x, y] = await simulate("screenPlaceOf", point);
    if (Math.min(x, y) < 0 || Math.max(x, y) > 1) throw new Error(`[${point}] is off the screen`);
    return [view.x + x * view.width, view.y + y * view.height];
  }

  return {
    pickScene: (name) => changeScene(name, () => panel.getByLabel("Scene").selectOption(name)),
    openPly: (path) => changeScene(basename(path), () => panel.getByLabel("Open a PLY file").setInputFiles(path)),
    setFaults: (faults) => simulate("setFaults", faults),
    jumpPose: () => simulate("jumpPose"),
    standAt: (point) => simulate("standAt", point),
    pixelOf,
    tapAt: async (point) => page.mouse.click(...(await pixelOf(point))),

    async aimAt(point) {
      await simulate("lookAt", point);
      await holdSteady();
    },

    async walk(name) {
      await page.evaluate(
        ([walkName, ms]) => window.simulator.walk(walkName, () => new Promise((resolve) => setTimeout(resolve, ms))),
        [name, POSE_MS],
      );
      await holdSteady();
    },

    /** Runs `action`, and gives the `{ name, path, bytes }` of the file that the app then shares. */
    async catchShared(action) {
      const [download] = await Promise.all([page.waitForEvent("download"), action()]);
      const path = await download.path();
      return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
    },
  };
}
