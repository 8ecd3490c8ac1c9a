import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import { configs as typescript } from "typescript-eslint";

const TESTS = ["**/tests/**", "e2e/**"];

const typeCheckedRules = Object.assign(
  {},
  ...typescript.recommendedTypeChecked.map(({ rules }) => rules),
);

/** Imports run one way: dev, e2e, bench → mobile, server → core. */
function mayNotImport(folder, workspaces) {
  const group = workspaces.flatMap((name) => [`@townmend/${name}*`, `../**/${name}/**`]);
  return {
    files: [`${folder}/**`],
    rules: { "no-restricted-imports": ["error", { patterns: [{ group }] }] },
  };
}

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/test-results",
    "**/expo-env.d.ts",
    "mobile/android",
    "mobile/ios",
  ]),
  expo,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "max-lines": ["error", { max: 300, skipBlankLines: true }],
      // The type checker and knip resolve imports, with the workspaces' own path settings.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      ...typeCheckedRules,
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // An async function without await is how a plugin or an in-memory store meets its interface.
      "@typescript-eslint/require-await": "off",
    },
  },
  { files: ["**/mobile/tests/**"], languageOptions: { globals: globals.jest } },
  // Playwright requires a fixture's first parameter to be a pattern, even an empty one.
  {
    files: ["e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
  // Only the app's bundler inlines settings.
  {
    ignores: ["**/mobile/**"],
    rules: { "expo/no-env-var-destructuring": "off", "expo/no-dynamic-env-var": "off" },
  },
  mayNotImport("core", ["server", "mobile", "dev", "e2e", "bench"]),
  mayNotImport("server", ["mobile", "dev", "e2e", "bench"]),
  mayNotImport("mobile", ["server", "dev", "e2e", "bench"]),
);
