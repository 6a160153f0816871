import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig } from "eslint/config";
import js from "@eslint/js";
import globals from "globals";

const DEVELOPMENT_CODE = "(^|/)(dev|test|bench)/";
const APP_CODE = "^#(src|atoms|molecules|shell)/|(^|/)src/";
const SERVER_CODE = "^#server/|(^|/)server/";
const SCREEN_CODE = "/screens/";

/** Imports point one way: screens → shell → components, store → services, and everything → core. */
const restrictImports = (files, patterns) => ({
  files,
  rules: {
    "no-restricted-imports": ["error", { patterns: [DEVELOPMENT_CODE, ...patterns].map((regex) => ({ regex })) }],
  },
});

export default defineConfig([
  { ignores: ["dist", "dist-phone", "test-results", "**/.expo"] },
  js.configs.recommended,
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    languageOptions: { ecmaVersion: "latest" },
    rules: {
      "import/named": "error",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  { files: ["{server,dev,test,bench,scripts}/**", "*.{js,cjs}"], languageOptions: { globals: globals.node } },
  { files: ["test/app/**"], languageOptions: { globals: globals.jest } },
  { files: ["{server,core}/**"], rules: { "import/no-cycle": ["error", { ignoreExternal: true }] } },
  restrictImports(["core/**"], [APP_CODE, SERVER_CODE, "^node:", "^react"]),
  restrictImports(["server/**"], [APP_CODE]),
  restrictImports(["index.js", "src/**"], [SERVER_CODE]),
  restrictImports(["src/screens/**"], [SERVER_CODE, "^axios$"]),
  restrictImports(["src/{shell,hooks,utils,store}/**"], [SERVER_CODE, SCREEN_CODE]),
  restrictImports(["src/components/**"], [SERVER_CODE, SCREEN_CODE, "/store/", "/services/"]),
  restrictImports(["src/services/**"], [SERVER_CODE, SCREEN_CODE, "/store/"]),
]);
