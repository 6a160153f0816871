import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";
import { buildDailySpans, buildSpan, createWorkplace, parseLocalTime } from "../../support/timekeeping.js";

const server = await startTestServer({ now: parseLocalTime("2027-01-08 18:00") });
after(server.stop);

const MONDAY = "2027-01-04";
const WEEK = { from: MONDAY, to: "2027-01-10" };
const editReason = "Corrected";

const createOwnWorkplace = async (roleKey) => {
  const workplace = await createWorkplace(server);
  const client = await workplace.addUser(roleKey);
  await workplace.owner.patch(`/employees/${workplace.employee.id}`, { userId: client.user.id });
  return { ...workplace, client };
};

test("every manager action requires a reason", async () => {
  const { owner, addSpans, addPunch } = await createWorkplace(server);
  const [{ id }] = await addSpans(buildDailySpans(MONDAY, [8]));

  await assert.rejects(addPunch("in", "2027-01-05 09:00", { editReason: " " }), { status: 422 });
  await assert.rejects(addSpans(buildDailySpans("2027-01-06", [8]), { editReason: "" }), { status: 422 });
  await assert.rejects(owner.patch(`/punches/${id}`, { at: parseLocalTime(`${MONDAY} 09:00`) }), { status: 422 });
  await assert.rejects(owner.post(`/punches/${id}/void`), { status: 422 });
});

test("a typed future time is refused", async () => {
  const { addPunch } = await createWorkplace(server);

  await assert.rejects(addPunch("in", "2027-01-08 18:01"), { errors: { at: { code: "in_future" } } });
});

test("the employee sees each version of an edited punch", async () => {
  const { owner, client, addSpans } = await createOwnWorkplace("crew");
  const [{ id, at }] = await addSpans(buildDailySpans(MONDAY, [8]));
  await owner.patch(`/punches/${id}`, { at: parseLocalTime(`${MONDAY} 09:00`), editReason });

  const { days } = await client.get("/timesheets/me", WEEK);
  const { versions } = days[0].spans[0].punches[0];
  assert.deepEqual(
    versions.map(({ action, editorName, reason, before }) => [action, editorName, reason, before?.at]),
    [
      ["create", "Test Owner", "Paper timesheet", undefined],
      ["update", "Test Owner", editReason, at],
    ],
  );
});

test("the employee is notified of a manager's change", async () => {
  const { client, addSpans } = await createOwnWorkplace("crew");
  await addSpans(buildDailySpans(MONDAY, [8, 8]));

  assert.deepEqual(
    (await client.get("/notices")).data.map((notice) => notice.kind),
    ["punchEdited"],
  );
});

test("an edit that moves the out before the in is refused", async () => {
  const { owner, addSpans } = await createWorkplace(server);
  const [, { id }] = await addSpans(buildDailySpans(MONDAY, [8]));

  const edit = { at: parseLocalTime(`${MONDAY} 07:00`), editReason };
  await assert.rejects(owner.patch(`/punches/${id}`, edit), { status: 409, code: "punch_out_of_order" });
});

test("voiding only the in of a closed span is refused", async () => {
  const { owner, addSpans } = await createWorkplace(server);
  const [{ id }] = await addSpans(buildDailySpans(MONDAY, [8]));

  await assert.rejects(owner.post(`/punches/${id}/void`, { reason: "Mistake" }), { code: "punch_out_of_order" });
});

test("a voided shift stops counting and stays visible to the employee", async () => {
  const { owner, client, addSpans } = await createOwnWorkplace("crew");
  const ids = (await addSpans(buildDailySpans(MONDAY, [8]))).map((punch) => punch.id);
  await owner.post("/punches/void", { ids, reason: "Wrong person" });

  const { hours, days } = await client.get("/timesheets/me", WEEK);
  assert.equal(hours, "0.00");
  assert.deepEqual(
    days[0].uncountedPunches.map((punch) => punch.voidReason),
    ["Wrong person", "Wrong person"],
  );
});

test("a forgotten break is added before a later one", async () => {
  const { owner, entry, addSpans, readPay } = await createWorkplace(server);
  await addSpans([{ ...buildDailySpans(MONDAY, [9])[0], breaks: [buildSpan(`${MONDAY} 14:00`, `${MONDAY} 14:30`)] }]);
  await owner.post("/punches/break", { ...entry, ...buildSpan(`${MONDAY} 10:00`, `${MONDAY} 11:00`) });

  assert.equal((await readPay(MONDAY, MONDAY))[0], "7.50");
});

test("worked time is added while the person is punched in", async () => {
  const { client, restaurant, addSpans, readPay } = await createOwnWorkplace("manager");
  await client.post("/punches", { nodeId: restaurant.id, type: "in" });
  await addSpans(buildDailySpans(MONDAY, [9, 9, 9, 9, 9]));

  assert.deepEqual(await readPay(WEEK.from, WEEK.to), ["40.00", "5.00", "15.00", "712.50"]);
});

test("worked time may end exactly where another span starts", async () => {
  const { addSpans, readPay } = await createWorkplace(server);
  await addSpans(buildDailySpans(MONDAY, [4]));
  await addSpans([buildSpan(`${MONDAY} 05:00`, `${MONDAY} 08:00`)]);

  assert.equal((await readPay(MONDAY, MONDAY))[0], "7.00");
});

test("when one day overlaps, none of the worked time is saved", async () => {
  const { addSpans, readPay } = await createWorkplace(server);
  await addSpans([buildSpan("2027-01-06 10:00", "2027-01-06 11:00")]);

  await assert.rejects(addSpans(buildDailySpans(MONDAY, [9, 9, 9])), {
    code: "worked_time_overlaps",
    date: "2027-01-06",
  });
  assert.equal((await readPay(WEEK.from, WEEK.to))[0], "1.00");
});

test("a long span cannot give its out to an open punch inside it", async () => {
  const { addSpans, addPunch } = await createWorkplace(server);
  await addPunch("in", "2027-01-05 02:00");

  await assert.rejects(addSpans(buildDailySpans(MONDAY, [20])), { code: "worked_time_overlaps" });
});

test("a manager cannot close a span at another restaurant", async () => {
  const { entry, addNode, addUser, addPunch } = await createWorkplace(server);
  await addPunch("in", `${MONDAY} 09:00`, { nodeId: (await addNode()).id });
  const manager = await addUser("manager");

  const body = { ...entry, type: "out", at: parseLocalTime(`${MONDAY} 17:00`) };
  await assert.rejects(manager.post("/punches", body), { status: 403 });
});

test("a manager cannot reach another restaurant's employee", async () => {
  const { entry, employee, addNode, addUser, addSpans } = await createWorkplace(server);
  const [{ id }] = await addSpans(buildDailySpans(MONDAY, [8]));
  const { id: nodeId } = await addNode();
  const outsider = await addUser("manager", nodeId);

  const spans = buildDailySpans("2027-01-05", [8]);
  await assert.rejects(outsider.post("/punches/worked-time", { ...entry, nodeId, spans }), { status: 403 });
  await assert.rejects(outsider.patch(`/punches/${id}`, { editReason }), { status: 403 });
  await assert.rejects(outsider.get(`/timesheets/${employee.id}`, WEEK), { status: 403 });
});

test("paging lists every punch of several restaurants once", async () => {
  const { owner, addNode, addSpans } = await createWorkplace(server);
  const punches = await addSpans(buildDailySpans(MONDAY, [8, 8]));
  punches.push(...(await addSpans(buildDailySpans("2027-01-06", [8]), { nodeId: (await addNode()).id })));

  const firstPage = await owner.get("/punches", { limit: 3 });
  const secondPage = await owner.get("/punches", { limit: 3, after: firstPage.next });
  const listIds = (records) => records.map((punch) => punch.id).sort();
  assert.deepEqual(listIds([...firstPage.data, ...secondPage.data]), listIds(punches));
});
