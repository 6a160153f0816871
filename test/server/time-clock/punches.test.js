import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { HOUR_MS } from "#core/common/time.js";
import { startTestServer } from "../../support/server.js";
import { buildQueuedPunches, parseLocalTime } from "../../support/timekeeping.js";

const TODAY = "2027-01-08";
const NOW = parseLocalTime(`${TODAY} 18:00`);

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.setTime(NOW));

const createCrew = async () => {
  const organization = await server.createOrganization();
  const nodeId = organization.restaurant.id;
  const crew = await organization.addUser("crew");
  const sendPunches = async (punches, sentAt = NOW) => (await crew.post("/punches/sync", { sentAt, punches })).data;
  const buildToday = (entries) =>
    buildQueuedPunches(
      nodeId,
      entries.map(([type, time]) => [type, `${TODAY} ${time}`]),
    );
  return {
    ...organization,
    crew,
    buildToday,
    sendPunches,
    punchNow: (type) => crew.post("/punches", { nodeId, type }),
    syncToday: (entries, sentAt) => sendPunches(buildToday(entries), sentAt),
    readHours: async () => (await crew.get("/timesheets/me", { from: TODAY, to: "2027-01-10" })).hours,
  };
};

test("punching out with no open punch is refused", async () => {
  const { punchNow } = await createCrew();

  await assert.rejects(punchNow("out"), { status: 409, code: "punch_out_of_order" });
});

test("a refused punch is not stored", async () => {
  const { crew, punchNow } = await createCrew();
  const punch = await punchNow("in");
  await assert.rejects(punchNow("in"), { code: "punch_out_of_order" });

  assert.deepEqual((await crew.get("/punches")).data, [punch]);
});

test("a punch with the id of a stored one is refused", async () => {
  const { crew, restaurant, punchNow } = await createCrew();
  const { id } = await punchNow("in");

  await assert.rejects(crew.post("/punches", { id, nodeId: restaurant.id, type: "out" }), { code: "already_exists" });
});

test("the response to a punch equals the stored punch", async () => {
  const { crew, punchNow } = await createCrew();
  const punch = await punchNow("in");

  assert.deepEqual(punch, await crew.get(`/punches/${punch.id}`));
});

test("the response to a held punch equals the stored punch", async () => {
  const { crew, syncToday } = await createCrew();
  const [punch] = await syncToday([["out", "17:00"]]);

  assert.deepEqual(punch, await crew.get(`/punches/${punch.id}`));
});

test("a first punch creates the user's employee record", async () => {
  const { owner, crew, punchNow } = await createCrew();
  const { employeeId } = await punchNow("in");

  assert.equal((await owner.get(`/employees/${employeeId}`)).userId, crew.user.id);
});

test("of simultaneous punches in, exactly one is accepted", async () => {
  const { punchNow } = await createCrew();
  const results = await Promise.allSettled([punchNow("in"), punchNow("in"), punchNow("in")]);

  assert.deepEqual(results.map((result) => result.reason?.status ?? 201).sort(), [201, 409, 409]);
});

test("after 16 hours a new shift starts, and the old one is flagged and gains no end", async () => {
  const { owner, punchNow, readHours } = await createCrew();
  const forgotten = await punchNow("in");
  server.clock.advanceTime(17 * HOUR_MS);
  await punchNow("in");
  server.clock.advanceTime(2 * HOUR_MS);
  await punchNow("out");

  assert.equal(await readHours(), "2.00");
  assert.deepEqual((await owner.get(`/punches/${forgotten.id}`)).flags, ["openOver16h"]);
  assert.deepEqual(
    (await owner.get("/time-clock/board")).flags.map(({ kind, at }) => [kind, at]),
    [["openOver16h", NOW]],
  );
});

test("the board shows who is on a break, at that restaurant only", async () => {
  const { owner, addNode, punchNow } = await createCrew();
  await punchNow("in");
  await punchNow("breakStart");

  const { onClock } = await owner.get("/time-clock/board");
  assert.deepEqual(
    onClock.map(({ employee, kind }) => [employee, kind]),
    [["Test crew", "onBreak"]],
  );
  assert.deepEqual((await owner.get("/time-clock/board", { nodeId: (await addNode()).id })).onClock, []);
});

test("a queued punch keeps its device time and records its arrival", async () => {
  const { syncToday } = await createCrew();
  const [{ at, receivedAt, flags }] = await syncToday([["in", "09:00"]]);

  assert.deepEqual({ at, receivedAt, flags }, { at: parseLocalTime(`${TODAY} 09:00`), receivedAt: NOW, flags: [] });
});

test("a queued punch counts although its restaurant has since been archived", async () => {
  const { owner, restaurant, addNode } = await server.createOrganization();
  await owner.post("/employees", { nodeId: restaurant.id, name: "Owner", userId: owner.user.id });
  const { id: nodeId } = await addNode();
  await owner.post(`/nodes/${nodeId}/void`, { reason: "Closed down" });

  const punches = buildQueuedPunches(nodeId, [["in", `${TODAY} 09:00`]]);
  const { data } = await owner.post("/punches/sync", { sentAt: NOW, punches });
  assert.equal(data[0].heldReason, null);
});

test("a future device time is taken as now, flagged, and kept as deviceAt", async () => {
  const { syncToday } = await createCrew();
  const [{ at, deviceAt, flags }] = await syncToday([["in", "20:00"]]);

  assert.deepEqual([at, deviceAt, flags], [NOW, parseLocalTime(`${TODAY} 20:00`), ["clockDrift"]]);
});

test("a punch from a slightly fast device does not block the next one", async () => {
  const { syncToday, punchNow } = await createCrew();
  const [punchIn] = await syncToday([["in", "18:03"]]);

  assert.equal((await punchNow("out")).at, punchIn.at);
});

test("a punch that follows a fast device's past midnight is stored with that time and date", async () => {
  const { crew, restaurant, sendPunches, punchNow } = await createCrew();
  const deviceTime = parseLocalTime("2027-01-09 00:01");
  server.clock.setTime(parseLocalTime(`${TODAY} 23:59`));
  await sendPunches(buildQueuedPunches(restaurant.id, [["in", "2027-01-09 00:01"]]), deviceTime);
  const { at, date } = await crew.get(`/punches/${(await punchNow("out")).id}`);

  assert.deepEqual([new Date(at), date], [new Date(deviceTime), "2027-01-09"]);
});

test("approving a drift flag clears it from the board", async () => {
  const { owner, syncToday } = await createCrew();
  const [punch] = await syncToday([["in", "17:30"]], parseLocalTime(`${TODAY} 17:30`));
  assert.equal((await owner.get("/time-clock/board")).flags[0].clockDriftMinutes, -30);

  await owner.post("/punches/approve", { ids: [punch.id], editReason: "Time is right" });
  assert.deepEqual((await owner.get("/time-clock/board")).flags, []);
});

test("repeated and simultaneous syncs store each punch once", async () => {
  const { crew, buildToday, sendPunches } = await createCrew();
  const punches = buildToday([
    ["in", "09:00"],
    ["out", "12:00"],
  ]);
  await Promise.all([sendPunches(punches), sendPunches([...punches, ...punches])]);

  const { data } = await crew.get("/punches");
  assert.deepEqual(
    data.map(({ type, held }) => [type, held]),
    [
      ["out", false],
      ["in", false],
    ],
  );
});

test("another user's punch id is refused and reveals nothing", async () => {
  const { addUser, buildToday, sendPunches } = await createCrew();
  const punches = buildToday([["in", "09:00"]]);
  await sendPunches(punches);

  const colleague = await addUser("crew");
  await assert.rejects(colleague.post("/punches/sync", { sentAt: NOW, punches }), { status: 422 });
});

test("of two users who send one punch id at once, exactly one is accepted", async () => {
  const { crew, addUser, buildToday } = await createCrew();
  const users = [crew, await addUser("crew")];
  for (let minute = 10; minute < 30; minute += 1) {
    const body = { sentAt: NOW, punches: buildToday([["out", `09:${minute}`]]) };
    const results = await Promise.allSettled(users.map((user) => user.post("/punches/sync", body)));

    assert.deepEqual(results.map(({ status }) => status).sort(), ["fulfilled", "rejected"]);
  }
});

test("a queued punch out of order is held, and the others count", async () => {
  const { syncToday, readHours } = await createCrew();
  const punches = await syncToday([
    ["out", "08:00"],
    ["in", "09:00"],
    ["out", "12:00"],
  ]);

  assert.deepEqual(
    punches.map((punch) => punch.heldReason),
    ["outOfOrder", null, null],
  );
  assert.equal(await readHours(), "3.00");
});

test("a held punch notifies managers until it is voided", async () => {
  const { owner, syncToday } = await createCrew();
  const [held] = await syncToday([["out", "08:00"]]);
  assert.equal((await owner.get("/notices")).data[0].kind, "punchHeld");

  await owner.post(`/punches/${held.id}/void`, { reason: "Mistake" });
  assert.equal((await owner.get("/notices")).unreadCount, 0);
});

test("a whole earlier shift that arrives late is accepted", async () => {
  const { syncToday, readHours } = await createCrew();
  await syncToday([
    ["in", "14:00"],
    ["out", "17:00"],
  ]);
  await syncToday([
    ["in", "08:00"],
    ["out", "12:00"],
  ]);

  assert.equal(await readHours(), "7.00");
});

test("held punches that fit only together are approved together", async () => {
  const { owner, syncToday, readHours } = await createCrew();
  await syncToday([
    ["in", "14:00"],
    ["out", "17:00"],
  ]);
  const ids = [...(await syncToday([["in", "08:00"]])), ...(await syncToday([["out", "12:00"]]))].map(({ id }) => id);
  const editReason = "Phone was offline";
  await assert.rejects(owner.post("/punches/approve", { ids: [ids[0]], editReason }), { code: "punch_out_of_order" });

  await owner.post("/punches/approve", { ids, editReason });
  assert.equal(await readHours(), "7.00");
});

test("crew cannot backdate a punch", async () => {
  const { crew, restaurant } = await createCrew();
  const body = { nodeId: restaurant.id, type: "in", at: parseLocalTime(`${TODAY} 06:00`), editReason: "Forgot" };

  await assert.rejects(crew.post("/punches", body), { status: 403 });
});

test("crew cannot read a colleague's punches", async () => {
  const { addUser, punchNow } = await createCrew();
  const { id, employeeId } = await punchNow("in");
  const colleague = await addUser("crew");

  assert.deepEqual((await colleague.get("/punches")).data, []);
  await assert.rejects(colleague.get("/punches", { employeeId }), { status: 403 });
  await assert.rejects(colleague.get(`/punches/${id}`), { status: 403 });
});
