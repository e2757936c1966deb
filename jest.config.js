// Jest runs CommonJS, so Babel must translate the packages that ship as ES modules or JSX.
const TRANSLATED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "nativewind",
  "clipper2-ts",
  "d3-",
  "earcut",
  "fast-png",
  "iobuffer",
  "internmap",
  "polylabel",
  "three",
  "tinyqueue",
  "uuid",
];

module.exports = {
  preset: "jest-expo/ios",
  roots: ["<rootDir>/test", "<rootDir>/src"],
  testMatch: ["**/*.test.js"],
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  moduleNameMapper: {
    // Its CommonJS entry only warns, and then loads this.
    "^three$": "<rootDir>/node_modules/three/build/three.module.js",
    // Metro takes this from its source too: the built copy has lost its worklets.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    "\\.css$": "<rootDir>/test/support/noStyles.js",
  },
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!${TRANSLATED_PACKAGES.join("|")})`],
  // Looking a global up through Jest's sandbox is slow enough to dominate a geometry test.
  sandboxInjectedGlobals: ["Math", "Number", "Infinity"],
  testTimeout: 120_000,
};
