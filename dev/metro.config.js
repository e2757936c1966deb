const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");
const { withPrinting } = require("./server/printing.js");

const projectRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [projectRoot];
// In a browser, expo-sqlite runs SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");
config.server.enhanceMiddleware = withPrinting;

module.exports = withNativeWind(config, {
  input: path.join(projectRoot, "global.css"),
  configPath: path.join(projectRoot, "tailwind.config.js"),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
