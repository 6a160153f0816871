import assert from "node:assert/strict";
import { after, test } from "node:test";
import { LIMITS } from "#core/common/limits.js";
import { buildApp } from "#server/app.js";
import { readConfig } from "#server/platform/config.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer();
after(server.stop);
const anonymous = server.createClient();

test("missing settings are all named", () => {
  assert.throws(
    () => readConfig({ APP_SECRET: "short" }),
    /DATABASE_URL[^]*SMTP_URL[^]*MAIL_FROM[^]*PUBLIC_URL[^]*APP_SECRET/,
  );
});

test("a route with no access declaration stops the start", async (context) => {
  const app = await buildApp({ config: server.app.services.config, db: server.pool });
  context.after(() => app.close());

  assert.throws(() => app.get("/undeclared", () => "open"), /declares neither/);
});

test("the health check answers 204", async () => {
  assert.equal((await anonymous.sendRequest("GET", "/health")).status, 204);
});

test("the OpenAPI document takes its bodies from the routes' schemas", async () => {
  const { paths } = await anonymous.get("/openapi.json");

  assert.deepEqual(paths["/sales-days"].post.requestBody.content["application/json"].schema.required.sort(), [
    "date",
    "nodeId",
    "sales",
  ]);
});

test("an invalid field is named in a problem+json body", async () => {
  const { status, headers, body } = await anonymous.sendRequest("POST", "/auth/request-code", {
    body: { email: "nobody" },
  });

  assert.equal(status, 422);
  assert.match(headers["content-type"], /^application\/problem\+json/);
  assert.deepEqual(body.errors, { email: { code: "invalid_email" } });
});

test("an action accepts an empty body that is labelled as JSON", async () => {
  const { owner } = await server.createOrganization();
  const { status } = await owner.sendRequest("POST", "/auth/sign-out", {
    headers: { "content-type": "application/json" },
  });

  assert.equal(status, 204);
});

test("a body over the size limit is refused", async () => {
  const payload = { email: "a".repeat(LIMITS.bodyBytes) };

  assert.equal((await server.app.inject({ method: "POST", url: "/auth/request-code", payload })).statusCode, 413);
});

test("a deeply nested body is refused", async () => {
  const payload = `{"email":${"[".repeat(100000)}${"]".repeat(100000)}}`;
  const headers = { "content-type": "application/json" };

  assert.equal(
    (await server.app.inject({ method: "POST", url: "/auth/request-code", headers, payload })).statusCode,
    422,
  );
});

test("requests over the rate limit get 429", async (context) => {
  const limitedServer = await startTestServer({ config: { requestsPerMinute: 2 } });
  context.after(limitedServer.stop);
  const client = limitedServer.createClient();
  await client.get("/health");
  await client.get("/health");

  await assert.rejects(client.get("/health"), { status: 429, code: "too_many_requests" });
});

test("security headers do not force HTTPS on a plain HTTP installation", async () => {
  const { headers } = await anonymous.sendRequest("GET", "/health");

  assert.match(headers["content-security-policy"], /script-src 'self'/);
  assert.doesNotMatch(headers["content-security-policy"], /upgrade-insecure-requests/);
  assert.equal(headers["strict-transport-security"], undefined);
});

test("pages of a list join without gaps or repeats", async () => {
  const { owner, restaurant } = await server.createOrganization();
  const dates = ["2026-01-03", "2026-01-02", "2026-01-01"];
  for (const date of dates) await owner.post("/sales-days", { nodeId: restaurant.id, date, sales: 1 });

  const firstPage = await owner.get("/sales-days", { limit: 2 });
  const lastPage = await owner.get("/sales-days", { limit: 2, after: firstPage.next });

  assert.deepEqual(
    [...firstPage.data, ...lastPage.data].map((day) => day.date),
    dates,
  );
  assert.equal(lastPage.next, null);
});
