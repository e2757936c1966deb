const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer imports only from those after it. Any layer may use utils/, and only the entries use services/.
const LAYERS = [
  ["screens"],
  ["components"],
  ["state"],
  ["ar", "storage", "exports"],
  ["i18n"],
  ["measuring"],
  ["geometry"],
  ["utils"],
];
const foldersOf = (names) => names.map((name) => `./src/${name}`);

const layerZones = LAYERS.map((layer, index) => ({
  target: foldersOf(layer),
  from: foldersOf(["services", ...LAYERS.slice(0, index).flat()]),
}));
const releaseZone = { target: ["./src", "./modules", "./App.js", "./index.js"], from: ["./dev", "./test"] };

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "ios", "coverage", "test-results"]),
  expoConfig,
  {
    rules: {
      // With full file names, Node runs the measuring code as it stands.
      "import/extensions": ["error", "ignorePackages"],
      "import/no-restricted-paths": ["error", { zones: [...layerZones, releaseZone] }],
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**", "modules/**", "App.js", "index.js"],
    rules: {
      "no-restricted-globals": ["error", "WebAssembly", "SharedArrayBuffer", "fetch", "XMLHttpRequest", "WebSocket"],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes lacks it." },
        { object: "Intl", property: "PluralRules", message: "Hermes lacks it." },
        { object: "Platform", property: "OS", message: "Take what differs from the services." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
          message: "NativeWind drops a function-valued style on the phone. Use active: classes.",
        },
      ],
    },
  },
  {
    files: ["src/{exports,i18n,measuring,geometry,utils}/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [{ regex: "^@?(react|expo)($|[-/])" }] }],
    },
  },
  { files: ["*.config.js", "dev/**", "test/**", ".ci/**"], languageOptions: { globals: globals.node } },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
