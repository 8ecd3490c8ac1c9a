const { transformIgnorePatterns } = require("jest-expo/jest-preset");

/** Libraries that reach phones as ES modules only, which Jest has to compile as Metro does. */
const ES_MODULES = ["supercluster", "kdbush", "uuid"];

/** Every test runs twice, with each platform's files and native stand-ins. */
module.exports = {
  // The first test of a file also waits for React Native to be compiled.
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/unit/**/*.test.{ts,tsx}"],
    setupFiles: ["<rootDir>/tests/support/setup.ts"],
    clearMocks: true,
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          presets: ["babel-preset-expo"],
          // Compiles import(), which Jest's CommonJS runtime cannot execute.
          plugins: ["@babel/plugin-transform-dynamic-import"],
          caller: { name: "metro", bundler: "jest", platform },
        },
      ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULES.join("|")}|`),
    ),
  })),
};
