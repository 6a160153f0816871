// Sends input just past each stated limit to a production process whose heap is capped.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { LIMITS } from "#core/common/limits.js";
import { createOrganization } from "../../../dev/accounts.js";
import { buildUpload } from "../../../dev/apiClient.js";
import { createTestDatabase } from "../../support/databases.js";
import { startServerProcess } from "../../support/serverProcess.js";
import { startSmtpServer } from "../../support/smtpServer.js";
import { openSocket } from "../../support/socket.js";

const database = await createTestDatabase();
const smtp = await startSmtpServer();
const server = await startServerProcess({
  databaseUrl: database.url,
  smtp,
  nodeArguments: ["--max-old-space-size=160"],
});
after(() => Promise.all([server.stop({ signal: "SIGKILL" }), smtp.stop()]).then(database.drop));

const { owner, restaurant } = await createOrganization(server);
const nodeId = restaurant.id;
const oversizedList = Array(500000).fill({});

for (const [description, path, body, field, code] of [
  ["lines in a count", "/counts", { nodeId, lines: oversizedList }, "lines", "too_many"],
  ["lines in a recipe", "/recipes", { nodeId, name: "Soup", lines: oversizedList }, "lines", "too_many"],
  ["questions in a form", "/form-templates", { title: "Audit", fields: oversizedList }, "fields", "too_many"],
  ["characters in a name", "/suppliers", { nodeId, name: "x".repeat(1000000) }, "name", "too_long"],
]) {
  test(`too many ${description} are refused`, async () => {
    assert.equal((await owner.sendRequest("POST", path, { body })).body.errors[field].code, code);
  });
}

test("a date range of centuries is refused", async () => {
  await assert.rejects(owner.get("/reports/gain-loss", { from: "1900-01-01", to: "2199-12-31" }), { status: 422 });
});

test("an upload over the size limit is refused", async () => {
  await assert.rejects(owner.post("/media", buildUpload("large.bin", Buffer.alloc(LIMITS.uploadBytes + 1))), {
    status: 413,
  });
});

test("an oversized frame closes its socket", async () => {
  const { socket, closeCode } = await openSocket(server.url, owner.token);
  socket.send("x".repeat(LIMITS.socketFrameBytes + 1));

  assert.equal(await closeCode, 1009);
});
