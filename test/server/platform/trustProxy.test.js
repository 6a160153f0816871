import assert from "node:assert/strict";
import { test } from "node:test";
import Fastify from "fastify";
import { readConfig } from "#server/platform/config.js";

const SETTINGS = {
  DATABASE_URL: "postgres://localhost/trivet",
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "trivet@example.com",
  PUBLIC_URL: "https://trivet.example.com",
  APP_SECRET: "s".repeat(32),
};
const [FIRST_HOP, LAST_HOP, PUBLIC_PEER] = ["192.0.2.1", "198.51.100.2", "203.0.113.3"];

const CASES = [
  { setting: undefined, peer: "127.0.0.1", expected: "127.0.0.1" },
  { setting: "1", peer: "127.0.0.1", expected: LAST_HOP },
  { setting: "1", peer: "::ffff:10.0.0.5", expected: LAST_HOP },
  { setting: "1", peer: PUBLIC_PEER, expected: PUBLIC_PEER },
  { setting: "2", peer: "127.0.0.1", expected: FIRST_HOP },
  { setting: PUBLIC_PEER, peer: PUBLIC_PEER, expected: LAST_HOP },
  { setting: "true", peer: PUBLIC_PEER, expected: FIRST_HOP },
];

for (const { setting, peer, expected } of CASES) {
  test(`with TRUST_PROXY=${setting}, a forwarded request from ${peer} counts as from ${expected}`, async () => {
    const { trustProxy } = readConfig({ ...SETTINGS, TRUST_PROXY: setting });
    const app = Fastify({ trustProxy }).get("/", async (request) => request.ip);
    const headers = { "x-forwarded-for": `${FIRST_HOP}, ${LAST_HOP}` };

    assert.equal((await app.inject({ url: "/", remoteAddress: peer, headers })).body, expected);
  });
}
