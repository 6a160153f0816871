import { test as base, expect } from "@playwright/test";
import { openAppAs } from "../support/browser.js";
import { startTestServer } from "../support/server.js";

// Chromium logs every 4xx response and every request made offline. Tests cause both on purpose.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to|Service Worker registration blocked)/;

const createServerFixture = (options) => [
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  async ({}, provide) => {
    const server = await startTestServer(options);
    await provide(server);
    await server.stop();
  },
  { scope: "worker", timeout: 300000 },
];

export const test = base.extend({
  server: createServerFixture(),
  demoServer: createServerFixture({ databaseKind: "demo" }),
  /** A new, empty organization: `{ owner, restaurant, rootId, addNode, addUser }`. */
  organization: async ({ server }, provide) => provide(await server.createOrganization()),
  /** `openApp(client, path)` opens the app in `page`, signed in as that API client. */
  openApp: ({ page, server }, provide) => provide((client, path) => openAppAs(page, server, client, path)),
  /** Every test fails on an uncaught error, or on a console error or warning. */
  page: async ({ page }, provide) => {
    const messages = [];
    page.on("pageerror", (error) => messages.push(error.stack));
    page.on("console", (message) => {
      const isProblem = ["error", "warning"].includes(message.type());
      if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) messages.push(message.text());
    });
    await provide(page);
    expect(messages).toEqual([]);
  },
});

export { expect };
