import { test as base, expect } from "@playwright/test";
import { createPhone } from "./phone.js";

const IPHONE_SAFE_AREA = { top: 47, bottom: 34 };

// Blobs and data have no host.
const isLocal = (url) => ["", "localhost", "127.0.0.1"].includes(new URL(url).hostname);

/** Playwright's `test`, with the preview open in `page`. A page error or a request off this computer fails it. */
export const test = base.extend({
  page: async ({ page }, provide) => {
    const faults = [];
    const checkAddress = (request) => isLocal(request.url()) || faults.push(`Request to ${request.url()}`);
    page.on("pageerror", (error) => faults.push(error.stack || error.message));
    page.on("request", checkAddress);
    page.on("websocket", checkAddress);
    page.on("console", (message) => message.type() === "error" && console.error(message.text()));

    const devTools = await page.context().newCDPSession(page);
    await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets: IPHONE_SAFE_AREA });
    await page.goto("/");
    await expect.poll(async () => faults.length > 0 || page.evaluate(() => "simulator" in window)).toBe(true);
    expect(faults).toEqual([]);

    await provide(page);
    expect(faults).toEqual([]);
  },

  phone: ({ page }, provide) => provide(createPhone(page)),
});

export { expect };
