import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  buildTimes,
  createRestaurant,
  listNoticeContexts,
  NOW,
  WEEK_START,
} from "../../support/schedule/createRestaurant.js";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: NOW });
after(server.stop);

const MONDAY_OFF = { from: WEEK_START, to: WEEK_START };

/** Ana has a published shift on Monday. Ben has none. */
const setUpCrew = async () => {
  const restaurant = createRestaurant(await server.createOrganization());
  const [ana, ben] = [await restaurant.addCrew("Ana"), await restaurant.addCrew("Ben")];
  const shift = await restaurant.addShift(ana.employee, { published: true });
  return { ...restaurant, ana, ben, shiftUrl: `/shifts/${shift.id}`, decision: { claimedBy: ben.employee.id } };
};

const setUpClaim = async () => {
  const restaurant = await setUpCrew();
  await restaurant.ana.post(`${restaurant.shiftUrl}/offer`);
  await restaurant.ben.post(`${restaurant.shiftUrl}/claim`);
  return restaurant;
};

test("a time-off request reaches the manager with the shifts it affects", async () => {
  const { owner, ana, readWeek } = await setUpCrew();
  await ana.post("/time-off-requests", MONDAY_OFF);

  const [{ status, shiftCount }] = (await owner.get("/time-off-requests")).data;
  assert.deepEqual([status, shiftCount, (await readWeek()).requestCount], ["pending", 1, 1]);
  assert.deepEqual(await listNoticeContexts(owner), ["timeOff"]);
});

test("approved time off flags the shift that falls in it", async () => {
  const { owner, ana, readWeek } = await setUpCrew();
  const request = await ana.post("/time-off-requests", MONDAY_OFF);
  await owner.post(`/time-off-requests/${request.id}/approve`);

  assert.deepEqual((await readWeek()).shifts[0].warnings, ["timeOff"]);
});

test("crew who have never punched can request time off", async () => {
  const crew = await (await server.createOrganization()).addUser("crew");

  assert.equal((await crew.post("/time-off-requests", MONDAY_OFF)).employeeName, "Test crew");
});

test("a time-off request is decided once", async () => {
  const { owner, ana } = await setUpCrew();
  const request = await ana.post("/time-off-requests", MONDAY_OFF);
  await owner.post(`/time-off-requests/${request.id}/decline`);

  await assert.rejects(owner.post(`/time-off-requests/${request.id}/approve`), { status: 409 });
});

test("crew cannot approve their own time off", async () => {
  const { ana } = await setUpCrew();
  const request = await ana.post("/time-off-requests", MONDAY_OFF);

  await assert.rejects(ana.post(`/time-off-requests/${request.id}/approve`), { status: 403 });
  await assert.rejects(ana.post("/time-off-requests", { ...MONDAY_OFF, employeeId: ana.employee.id }), { status: 403 });
});

test("crew cannot reach a colleague's time off", async () => {
  const { ana, ben } = await setUpCrew();
  const request = await ana.post("/time-off-requests", MONDAY_OFF);

  assert.deepEqual((await ben.get("/time-off-requests")).data, []);
  await assert.rejects(ben.get(`/time-off-requests/${request.id}`), { status: 403 });
  await assert.rejects(ben.post(`/time-off-requests/${request.id}/void`, { reason: "Mine now" }), { status: 403 });
});

test("the same days can be requested again only after a cancellation", async () => {
  const { ana } = await setUpCrew();
  const request = await ana.post("/time-off-requests", MONDAY_OFF);

  await assert.rejects(ana.post("/time-off-requests", MONDAY_OFF), { errors: { from: { code: "time_off_overlap" } } });
  await ana.post(`/time-off-requests/${request.id}/void`, { reason: "Plans changed" });
  assert.equal((await ana.post("/time-off-requests", MONDAY_OFF)).status, "pending");
});

test("a claimed shift changes hands only when the manager approves", async () => {
  const { owner, shiftUrl, decision } = await setUpClaim();

  assert.equal((await owner.get(shiftUrl)).employeeName, "Ana");
  assert.equal((await owner.post(`${shiftUrl}/approve-claim`, decision)).employeeName, "Ben");
});

test("an approval tells both employees", async () => {
  const { owner, ana, ben, shiftUrl, decision } = await setUpClaim();
  await owner.post(`${shiftUrl}/approve-claim`, decision);

  assert.deepEqual(await listNoticeContexts(ana), ["added", "offerTaken"]);
  assert.deepEqual(await listNoticeContexts(ben), ["pickupApproved"]);
});

test("approval checks again for an overlap that arose after the claim", async () => {
  const { owner, ben, addShift, shiftUrl, decision } = await setUpClaim();
  await addShift(ben.employee, buildTimes(WEEK_START, "16:00", "20:00"));

  await assert.rejects(owner.post(`${shiftUrl}/approve-claim`, decision), { code: "shift_overlap" });
});

test("an approval meant for a withdrawn claim does not fall on the next one", async () => {
  const { owner, ben, addCrew, shiftUrl, decision } = await setUpClaim();
  await ben.post(`${shiftUrl}/withdraw`);
  await (await addCrew("Cam")).post(`${shiftUrl}/claim`);

  await assert.rejects(owner.post(`${shiftUrl}/approve-claim`, decision), { code: "schedule_request_settled" });
});

test("a declined claim puts the shift back on offer", async () => {
  const { owner, shiftUrl, decision } = await setUpClaim();

  const { employeeName, offerStatus } = await owner.post(`${shiftUrl}/decline-claim`, decision);
  assert.deepEqual([employeeName, offerStatus], ["Ana", "offered"]);
});

test("changing a claimed shift cancels the claim", async () => {
  const { owner, ben, nodeId, shiftUrl } = await setUpClaim();
  await owner.patch(shiftUrl, buildTimes(WEEK_START, "05:00", "13:00"));

  assert.deepEqual((await owner.get("/shifts/offered", { nodeId })).data, []);
  assert.deepEqual(await listNoticeContexts(ben), ["pickupCancelled"]);
});

test("only one of two simultaneous claims on an open shift is taken", async () => {
  const { ana, ben, addShift } = await setUpCrew();
  const shift = await addShift(null, { published: true, ...buildTimes("2027-01-12") });

  const results = await Promise.allSettled([ana, ben].map((crew) => crew.post(`/shifts/${shift.id}/claim`)));
  assert.deepEqual(results.map((result) => result.status).sort(), ["fulfilled", "rejected"]);
});

test("a colleague's shift can be neither offered nor taken unasked", async () => {
  const { ben, shiftUrl } = await setUpCrew();

  await assert.rejects(ben.post(`${shiftUrl}/offer`), { status: 403 });
  await assert.rejects(ben.post(`${shiftUrl}/claim`), { code: "shift_not_offered" });
});

test("another restaurant's crew can neither see nor claim an open shift", async () => {
  const { addNode, addCrew, addShift } = await setUpCrew();
  const outsider = await addCrew("Cam", { nodeId: (await addNode()).id });
  const shift = await addShift(null, { published: true });

  assert.deepEqual((await outsider.get("/shifts/available")).data, []);
  await assert.rejects(outsider.post(`/shifts/${shift.id}/claim`), { status: 403 });
});

test("an open shift that overlaps one's own is not listed as available", async () => {
  const { ana, ben, addShift } = await setUpCrew();
  await addShift(null, { published: true });

  assert.equal((await ana.get("/shifts/available")).data.length, 0);
  assert.equal((await ben.get("/shifts/available")).data.length, 1);
});

test("a shift that has started cannot be offered", async () => {
  const { ana, addShift } = await setUpCrew();
  const shift = await addShift(ana.employee, { published: true, ...buildTimes("2027-01-08") });

  await assert.rejects(ana.post(`/shifts/${shift.id}/offer`), { code: "shift_started" });
});

test("terminating the claimant puts the shift back on offer", async () => {
  const { owner, ana, ben } = await setUpClaim();
  await owner.post(`/employees/${ben.employee.id}/terminate`);

  assert.equal((await ana.get("/shifts/mine")).data[0].offerStatus, "offered");
});
