import { generateSW } from "workbox-build";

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
