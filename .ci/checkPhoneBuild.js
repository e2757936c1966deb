// Checks the phone's build as far as that can be done without a Mac. Everything it makes lies in a temporary folder.
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { after, before, describe, test } = require("node:test");

const ROOT = path.resolve(__dirname, "..");
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "tumstock-phone-"));

after(() => fs.rmSync(scratch, { recursive: true }));

function runTool(name, args, cwd = ROOT) {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return execFileSync(path.join(ROOT, "node_modules/.bin", name), args, { cwd, env, encoding: "utf8" });
}

const readText = (...parts) => fs.readFileSync(path.join(...parts), "utf8");

describe("the iOS bundle", () => {
  let sources;

  before(() => {
    const output = path.join(scratch, "bundle");
    // Hermes's compiler for Linux is built for x64 only.
    const bytecode = process.arch === "x64" ? [] : ["--no-bytecode"];
    runTool("expo", ["export", "--platform", "ios", "--source-maps", "--output-dir", output, ...bytecode]);
    const mapPath = fs.readdirSync(output, { recursive: true }).find((name) => name.endsWith(".map"));
    sources = JSON.parse(readText(output, mapPath)).sources;
  });

  test("holds the real sensor", () => {
    assert.ok(sources.includes("/modules/depth-ar/index.js"));
  });

  test("holds nothing from dev/ or test/", () => {
    const strays = sources.filter((source) => /^\/(dev|test)\//.test(source));
    assert.deepEqual(strays, []);
  });
});

describe("the Xcode project", () => {
  const copy = path.join(scratch, "project");
  const readNative = (name) => readText(copy, "ios", name);

  // Prebuild writes an ios/ folder and edits package.json, so it works on a copy.
  before(() => {
    for (const name of ["app.json", "package.json", "assets", "modules"]) {
      fs.cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
    }
    fs.symlinkSync(path.join(ROOT, "node_modules"), path.join(copy, "node_modules"));
    runTool("expo", ["prebuild", "--platform", "ios", "--no-install"], copy);
  });

  test("asks for the camera, and the dev launcher's local network, and nothing else", () => {
    const permissions = readNative("Tumstock/Info.plist").match(/\w+UsageDescription/g);
    assert.deepEqual(permissions.sort(), ["NSCameraUsageDescription", "NSLocalNetworkUsageDescription"]);
  });

  test("takes the local network out of a release", () => {
    assert.ok(readNative("Tumstock.xcodeproj/project.pbxproj").includes("Delete :NSLocalNetworkUsageDescription"));
  });

  for (const language of ["en", "sv", "ru"]) {
    test(`says why it needs the camera in ${language}`, () => {
      assert.match(readNative(`Tumstock/Supporting/${language}.lproj/InfoPlist.strings`), /NSCameraUsageDescription/);
    });
  }

  test("declares that it does no tracking", () => {
    assert.match(readNative("Tumstock/PrivacyInfo.xcprivacy"), /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });

  test("is for the same iOS version as the sensor's pod", () => {
    const [, podVersion] = readText(ROOT, "modules/depth-ar/ios/DepthAr.podspec").match(/ios: '(.+)'/);
    assert.equal(JSON.parse(readNative("Podfile.properties.json"))["ios.deploymentTarget"], podVersion);
  });
});

test("the sensor's module is linked", () => {
  const { modules } = JSON.parse(runTool("expo-modules-autolinking", ["resolve", "--platform", "apple", "--json"]));
  const sensor = modules.find(({ pods }) => pods.some((pod) => pod.podName === "DepthAr"));
  assert.equal(sensor?.modules[0].class, "DepthArModule");
});
