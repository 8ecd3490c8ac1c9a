/** Every test runs twice, with each platform's files and native stand-ins. */
module.exports = {
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/unit/**/*.test.{ts,tsx}"],
    resolver: "react-native-worklets/jest/resolver.js",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  })),
};
