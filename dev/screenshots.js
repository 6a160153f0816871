// `npm run screenshots` draws the README's pictures from the built web app and the demo organization.
import { chromium } from "@playwright/test";
import { mkdirSync } from "node:fs";
import sharp from "sharp";
import { buildLaunchOptions, openAppAs, waitForScreen } from "../test/support/browser.js";
import { startTestServer } from "../test/support/server.js";
import { DEMO_LOGINS } from "./demo/settings.js";

const OUTPUT_DIRECTORY = "docs/images";
const GAP = 20;
const SHEETS = {
  phone: {
    viewport: { width: 390, height: 780 },
    screens: [
      ["manager", "/"],
      ["manager", "/inventory"],
      ["manager", "/inventory/count"],
      ["manager", "/schedule"],
      ["crew", "/"],
    ],
  },
  desktop: {
    viewport: { width: 1280, height: 800 },
    screens: [
      ["owner", "/reports"],
      ["manager", "/schedule"],
    ],
  },
};

const server = await startTestServer({ databaseKind: "demo" });
const browser = await chromium.launch(buildLaunchOptions());

const takeScreenshot = async (viewport, [role, path]) => {
  const page = await browser.newPage({ viewport, locale: "en-US", serviceWorkers: "block" });
  await openAppAs(page, server, await server.signIn(DEMO_LOGINS[role]), path);
  await waitForScreen(page);
  await page.waitForLoadState("networkidle");
  return page.screenshot().finally(() => page.close());
};

try {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, { viewport, screens }] of Object.entries(SHEETS)) {
    const layers = [];
    for (const screen of screens) {
      layers.push({
        input: await takeScreenshot(viewport, screen),
        top: GAP,
        left: GAP + layers.length * (viewport.width + GAP),
      });
    }
    const size = { width: GAP + screens.length * (viewport.width + GAP), height: viewport.height + 2 * GAP };
    await sharp({ create: { ...size, channels: 3, background: "#CCDAF1" } })
      .composite(layers)
      .png({ compressionLevel: 9 })
      .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
} finally {
  await browser.close();
  await server.stop();
}
