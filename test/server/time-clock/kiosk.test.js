import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { after, beforeEach, test } from "node:test";
import { MINUTE_MS } from "#core/common/time.js";
import { SEALING_KEY_LENGTH, sealPin } from "#core/time-clock/pinSealing.js";
import { startTestServer } from "../../support/server.js";
import { buildQueuedPunches, buildSpan, createWorkplace, parseLocalTime } from "../../support/timekeeping.js";

const NOW = parseLocalTime("2027-01-08 18:00");
const PIN = "4826";

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.setTime(NOW));

const createKiosk = async () => {
  const workplace = await createWorkplace(server);
  const { owner, restaurant, employee } = workplace;
  await owner.put(`/employees/${employee.id}/pin`, { pin: PIN });
  const { pairCode } = await owner.post("/display-devices", { nodeId: restaurant.id, kind: "kiosk" });
  const kiosk = server.createClient((await server.createClient().post("/kiosk/pair", { code: pairCode })).token);
  const { publicKey } = await kiosk.get("/kiosk/roster");

  const buildRequest = (pin, employeeId = employee.id) => {
    const punches = buildQueuedPunches(restaurant.id, [["in", "2027-01-08 09:00"]]);
    const sealedPin = sealPin(
      { pin, employeeId, punches },
      { publicKey, randomBytes: randomBytes(SEALING_KEY_LENGTH) },
    );
    return { sentAt: NOW, employeeId, punches, sealedPin };
  };
  const unlockWith = (pin) => kiosk.post("/kiosk/unlock", { employeeId: employee.id, pin });
  return {
    ...workplace,
    kiosk,
    buildRequest,
    unlockWith,
    readHeldReason: async (request) => (await kiosk.post("/kiosk/punches", request)).data[0].heldReason,
    exhaustAttempts: async () => {
      for (let attempt = 0; attempt < 5; attempt += 1) await assert.rejects(unlockWith("0000"), { code: "wrong_pin" });
    },
  };
};

test("the roster holds only this restaurant's active employees, and no pay or PIN", async () => {
  const { kiosk, owner, employee, restaurant, addNode } = await createKiosk();
  await owner.post("/employees", { nodeId: (await addNode()).id, name: "Elsewhere" });
  const former = await owner.post("/employees", { nodeId: restaurant.id, name: "Former" });
  await owner.post(`/employees/${former.id}/terminate`);

  const { employees } = await kiosk.get("/kiosk/roster");
  assert.deepEqual(employees, [{ id: employee.id, name: "Ana Ruiz", hasPin: true, openPunches: [] }]);
});

test("the right PIN shows the employee's published shifts", async () => {
  const { owner, employee, restaurant, unlockWith } = await createKiosk();
  const span = buildSpan("2027-01-09 09:00", "2027-01-09 15:00");
  await owner.post("/shifts", { nodeId: restaurant.id, employeeId: employee.id, position: "Cook", ...span });
  await owner.post("/schedules/publish", { nodeId: restaurant.id, weekStart: "2027-01-04" });

  assert.deepEqual(
    (await unlockWith(PIN)).nextShifts.map((shift) => shift.start),
    [span.start],
  );
});

test("a punch with the right sealed PIN counts", async () => {
  const { owner, buildRequest, readHeldReason } = await createKiosk();

  assert.equal(await readHeldReason(buildRequest(PIN)), null);
  assert.equal((await owner.get("/time-clock/board")).onClock[0].employee, "Ana Ruiz");
});

test("a punch with a wrong PIN is held for review", async () => {
  const { owner, buildRequest, readHeldReason } = await createKiosk();

  assert.equal(await readHeldReason(buildRequest("0000")), "wrongPin");
  assert.deepEqual((await owner.get("/time-clock/board")).onClock, []);
});

test("a sealed PIN copied to another punch does not authorize it", async () => {
  const { buildRequest, readHeldReason } = await createKiosk();

  assert.equal(await readHeldReason({ ...buildRequest("0000"), sealedPin: buildRequest(PIN).sealedPin }), "wrongPin");
});

test("five wrong PINs lock the employee out for 15 minutes", async () => {
  const { unlockWith, exhaustAttempts } = await createKiosk();
  await exhaustAttempts();
  await assert.rejects(unlockWith(PIN), { status: 429, code: "pin_locked" });

  server.clock.advanceTime(15 * MINUTE_MS);
  assert.deepEqual((await unlockWith(PIN)).openPunches, []);
});

test("during a lockout a queued punch is held without revealing whether its PIN was right", async () => {
  const { buildRequest, readHeldReason, exhaustAttempts } = await createKiosk();
  await exhaustAttempts();

  assert.equal(await readHeldReason(buildRequest(PIN)), "pinLocked");
});

test("a new PIN ends a lockout", async () => {
  const { owner, employee, unlockWith, exhaustAttempts } = await createKiosk();
  await exhaustAttempts();
  await owner.put(`/employees/${employee.id}/pin`, { pin: "1357" });

  assert.deepEqual((await unlockWith("1357")).openPunches, []);
});

test("a kiosk cannot punch another restaurant's employee", async () => {
  const { owner, addNode, buildRequest, readHeldReason } = await createKiosk();
  const other = await owner.post("/employees", { nodeId: (await addNode()).id, name: "Elsewhere" });

  await assert.rejects(readHeldReason(buildRequest(PIN, other.id)), { status: 403 });
});

test("a queued punch is held when the employee has since moved to another restaurant", async () => {
  const { owner, employee, addNode, addSpans, buildRequest, readHeldReason } = await createKiosk();
  await addSpans([buildSpan("2027-01-07 09:00", "2027-01-07 15:00")]);
  await owner.patch(`/employees/${employee.id}`, { nodeId: (await addNode()).id });

  assert.equal(await readHeldReason(buildRequest(PIN)), "notOnRoster");
});

test("a terminated employee's queued punch is held", async () => {
  const { owner, employee, buildRequest, readHeldReason } = await createKiosk();
  await owner.post(`/employees/${employee.id}/terminate`);

  assert.equal(await readHeldReason(buildRequest(PIN)), "terminated");
});

test("a kiosk token reaches nothing else", async () => {
  const { kiosk } = await createKiosk();

  for (const path of ["/employees", "/employees/me", "/punches", "/dashboard", "/time-clock/board"]) {
    await assert.rejects(kiosk.get(path), { status: 403 });
  }
});
