import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { MINUTE_MS } from "#core/common/time.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: "2026-03-04T17:00:00Z" });
after(server.stop);
// Every test calls from one address, so each starts in a new window of the guess limit.
beforeEach(() => server.clock.advanceTime(11 * MINUTE_MS));

const organization = await server.createOrganization();
const { owner, restaurant } = organization;
const INVALID_CODE = { status: 422, errors: { code: { code: "invalid_pair_code" } } };

const createDevice = (values) => owner.post("/display-devices", { nodeId: restaurant.id, ...values });
const pairDevice = (code, kind = "display") => server.createClient().post(`/${kind}/pair`, { code });

test("a pair code has six characters and no look-alikes", async () => {
  assert.match((await createDevice()).pairCode, /^[^0O1IL2Z5S8Ba-z]{6}$/);
});

test("a pair code is accepted in lower case and with a space", async () => {
  const { pairCode } = await createDevice();
  const paired = await pairDevice(`${pairCode.slice(0, 3)} ${pairCode.slice(3)}`.toLowerCase());
  assert.equal(paired.nodeId, restaurant.id);
});

test("a pair code works until ten minutes have passed", async () => {
  const [first, second] = [await createDevice(), await createDevice()];
  server.clock.advanceTime(10 * MINUTE_MS - 1);
  assert.ok((await pairDevice(first.pairCode)).token);
  server.clock.advanceTime(1);
  await assert.rejects(pairDevice(second.pairCode), INVALID_CODE);
});

test("simultaneous uses of one code pair one device", async () => {
  const { pairCode } = await createDevice();
  const results = await Promise.allSettled([pairDevice(pairCode), pairDevice(pairCode), pairDevice(pairCode)]);
  assert.equal(results.filter((result) => result.status === "fulfilled").length, 1);
});

test("a code pairs only its own kind of device", async () => {
  const { pairCode } = await createDevice({ kind: "display" });
  await assert.rejects(pairDevice(pairCode, "kiosk"), INVALID_CODE);
});

test("twenty wrong guesses block the address, even with a valid code", async () => {
  const { pairCode } = await createDevice();
  for (let index = 0; index < 20; index += 1) await assert.rejects(pairDevice("000000"), INVALID_CODE);
  await assert.rejects(pairDevice(pairCode), { status: 429 });
});

test("a revoked device's code no longer pairs", async () => {
  const { id, pairCode } = await createDevice();
  await owner.post(`/display-devices/${id}/void`, { reason: "Shown to a guest" });
  await assert.rejects(pairDevice(pairCode), INVALID_CODE);
});

test("a revoked device's token is refused", async () => {
  const { id, pairCode } = await createDevice();
  const device = server.createClient((await pairDevice(pairCode)).token);
  await owner.post(`/display-devices/${id}/void`, { reason: "Replaced" });
  await assert.rejects(device.get("/dashboard"), { status: 401 });
});

test("neither the database nor the audit trail holds a pair code", async () => {
  const { pairCode } = await createDevice();
  const { rows } = await server.pool.query(
    "SELECT d::text AS text FROM display_devices d UNION ALL SELECT a::text FROM audit_entries a",
  );
  assert.deepEqual(
    rows.filter((row) => row.text.includes(pairCode)),
    [],
  );
});

test("a role that manages displays cannot create a kiosk without time.edit", async () => {
  const other = await server.createOrganization();
  const manager = await other.addUser("manager");
  await server.pool.query("UPDATE roles SET permissions = '{display.edit}' WHERE id = $1", [manager.role.id]);
  await assert.rejects(manager.post("/display-devices", { nodeId: other.restaurant.id, kind: "kiosk" }), {
    code: "permission_denied",
  });
});

test("a manager cannot revoke another restaurant's device", async () => {
  const manager = await organization.addUser("manager", (await organization.addNode()).id);
  const { id } = await createDevice();
  await assert.rejects(manager.post(`/display-devices/${id}/void`, { reason: "Test" }), { code: "out_of_scope" });
});
