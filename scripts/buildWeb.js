import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { generateSW } from "workbox-build";

// Tree shaking drops Reanimated and Gesture Handler, which only the phone's drawer uses.
const DEFAULT_ENVIRONMENT = {
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
  EXPO_UNSTABLE_TREE_SHAKING: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
};

execFileSync(
  process.execPath,
  [createRequire(import.meta.url).resolve("expo/bin/cli"), "export", "--platform", "web"],
  {
    stdio: "inherit",
    env: { ...DEFAULT_ENVIRONMENT, ...process.env },
  },
);

// Precaches the exported web app, so that it starts with no network.
await generateSW({
  globDirectory: "dist",
  globPatterns: ["**/*.{html,js,css,ttf,png,ico}", "manifest.json"],
  // The default would skip the icon font, which is exported under assets/node_modules.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  swDest: "dist/service-worker.js",
  navigateFallback: "/app/index.html",
  inlineWorkboxRuntime: true,
  sourcemap: false,
  clientsClaim: true,
  skipWaiting: true,
});

// The server sends these in place of compressing several megabytes on each request.
const BUNDLE_DIRECTORY = "dist/_expo/static/js/web";
for (const file of readdirSync(BUNDLE_DIRECTORY)) {
  const path = `${BUNDLE_DIRECTORY}/${file}`;
  const source = readFileSync(path);
  writeFileSync(`${path}.gz`, gzipSync(source, { level: 9 }));
  writeFileSync(`${path}.br`, brotliCompressSync(source, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }));
}
