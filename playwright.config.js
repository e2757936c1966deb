const { defineConfig } = require("@playwright/test");
const { findChromium } = require("./dev/server/findChromium.js");

// Not Expo's usual port, so that the journeys can run beside `npm run dev`.
const PORT = 8097;

module.exports = defineConfig({
  testDir: "test/browser",
  testMatch: "*.journey.js",
  // WebGL in software takes every core, and the first journey waits for the bundle.
  workers: 1,
  timeout: 400_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu", "--enable-unsafe-swiftshader"] },
  },
  webServer: {
    command: `npx expo start dev --dev-client --offline --port ${PORT}`,
    cwd: __dirname,
    port: PORT,
    env: { EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
    timeout: 180_000,
  },
});
