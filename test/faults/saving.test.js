import { Cancelled, pause } from "../../src/utils/jobs.js";
import { Refusal } from "../../src/utils/refusal.js";
import { appWithCapture, launchApp } from "../support/testApp.js";
import { ACTIONS, readyFor } from "./actions/index.js";
import { copyDisk, fail, interceptDisk, startFromDisk, storedAfterRestart, storedBy } from "./disk.js";

const WHOLE = { missing: [], strays: [] };
const CALLS_THAT_NEED_SPACE = ["runAsync", "write", "setItem"];

/** Whether the action was refused with a message. Any other failure fails the test. */
async function isRefused({ act }) {
  try {
    await act();
    return false;
  } catch (error) {
    if (error instanceof Refusal && error.key !== "common.unexpected") return true;
    throw error;
  } finally {
    await pause(0);
  }
}

const fillDisk = (context) =>
  interceptDisk(context, (call, proceed) =>
    CALLS_THAT_NEED_SPACE.includes(call.name) ? fail(call, proceed) : proceed(),
  );

const storedOn = async (disk) => storedBy((await startFromDisk(disk)).app);

/** Does an action without a fault. Gives its `calls` to the disk, and the `disks` before it and after each write. */
async function rehearse(action) {
  const context = await readyFor(action);
  const calls = [];
  const disks = [copyDisk(context)];
  let isInTransaction = false;
  interceptDisk(context, async (call, proceed) => {
    calls.push(`${call.name} ${call.args[0].slice(0, 50)}`);
    const result = await proceed();
    if (call.name === "execAsync") isInTransaction = call.args[0].startsWith("BEGIN");
    // SQLite rolls an open transaction back, so the database is then as the last commit left it.
    const isOnDisk = !call.name.endsWith("Async") || (!isInTransaction && call.name !== "getAllAsync");
    if (isOnDisk) disks.push(copyDisk(context, isInTransaction ? disks.at(-1).databaseBytes : undefined));
    return result;
  });
  await context.act();
  await pause(0);
  return { calls, disks, before: await storedOn(disks[0]), after: await storedOn(disks.at(-1)) };
}

describe.each(ACTIONS)("$name", (action) => {
  let calls, disks, before, after;
  beforeAll(async () => {
    ({ calls, disks, before, after } = await rehearse(action));
  });

  test("leaves no row without its file, and no stray file", () => {
    expect(after).toMatchObject(WHOLE);
  });

  test("cut off after any write, it is done or not done", async () => {
    for (const disk of disks.slice(1, -1)) {
      expect([before, after]).toContainEqual(await storedOn(disk));
    }
  });

  test("whichever call to the disk fails, it is done, or else refused with nothing changed", async () => {
    let context;
    for (const [index, failedCall] of calls.entries()) {
      context ??= await readyFor(action);
      let callCount = 0;
      const stop = interceptDisk(context, (call, proceed) => (callCount++ === index ? fail(call, proceed) : proceed()));

      const wasRefused = await isRefused(context).finally(stop);

      if (wasRefused) {
        expect({ failedCall, ...(await storedBy(context.app)) }).toEqual({ failedCall, ...before });
      } else {
        const stored = await storedAfterRestart(context);
        expect({ failedCall, ...stored }).toMatchObject({ failedCall, ...(action.isQuiet ? WHOLE : after) });
        context = null;
      }
    }
  });

  test("on a full disk it changes nothing, on the disk or on the screen", async () => {
    const context = await readyFor(action);
    const shown = context.app.projects.getState();
    fillDisk(context);

    await isRefused(context);

    expect(await storedBy(context.app)).toEqual(before);
    expect(context.app.projects.getState()).toEqual(shown);
  });

  test(action.repeats ? "twice at once, it loses nothing" : "twice at once, it counts once", async () => {
    const context = await readyFor(action);

    const outcomes = await Promise.allSettled([context.act(), context.act()]);
    await pause(0);

    const stored = await storedAfterRestart(context);
    expect(outcomes.filter(({ reason }) => reason && !(reason instanceof Cancelled))).toEqual([]);
    expect(stored).toMatchObject(WHOLE);
    if (!action.repeats) expect(stored).toEqual(after);
  });
});

test("the app opens on a full disk, also with a capture that it cannot put to rest", async () => {
  const context = await appWithCapture("measure");
  fillDisk(context);

  const app = await launchApp(context);

  expect(app.projects.getState().cards).toMatchObject([{ name: "Villa" }]);
});
