import assert from "node:assert/strict";
import { after, test } from "node:test";
import { importEmployees } from "#server/modules/people/employees/service.js";
import { runInContext } from "#server/platform/context.js";
import { startTestServer } from "../../support/server.js";
import { addUserWithPermissions, buildDailySpans, buildSpan, createWorkplace } from "../../support/timekeeping.js";

const server = await startTestServer({ now: "2027-01-08T23:00:00Z" });
after(server.stop);

const createInvitedEmployee = async () => {
  const workplace = await createWorkplace(server);
  const { owner, employee } = workplace;
  const roleId = (await owner.get("/roles")).data.find((role) => role.key === "crew").id;
  const email = `${employee.id}@example.com`;
  await owner.post(`/employees/${employee.id}/invite`, { email, roleId });
  return { ...workplace, crew: await server.signIn(email) };
};

const runImport = ({ owner, restaurant }, rows) =>
  runInContext(server.app.services, { token: owner.token }, (context) => importEmployees(context, restaurant.id, rows));

test("changing payRate leaves earlier work at the old rate", async () => {
  const { owner, employee, addSpans, readPay } = await createWorkplace(server);
  await addSpans(buildDailySpans("2027-01-07", [1, 1]));
  await owner.patch(`/employees/${employee.id}`, { payRate: 20 });

  assert.deepEqual(await readPay("2027-01-07", "2027-01-08"), ["2.00", "0.00", "17.50", "35.00"]);
});

test("removing a mistaken rate restores the previous one", async () => {
  const { owner, employee } = await createWorkplace(server);
  const { payRates } = await owner.patch(`/employees/${employee.id}`, { payRate: 150 });

  assert.equal((await owner.delete(`/employees/${employee.id}/pay-rates/${payRates[1].id}`)).payRate, "15.00");
});

/** The list leaves out the payloads, so each entry is read by id. */
const readAuditEntries = async (client) => {
  const { data } = await client.get("/audit-entries");
  return Promise.all(data.map(({ id }) => client.get(`/audit-entries/${id}`)));
};

test("the home restaurant's manager is not shown the rate at another restaurant", async () => {
  const workplace = await createWorkplace(server);
  const { owner, employee, addNode, addSpans } = workplace;
  const manager = await addUserWithPermissions(workplace, ["people.pay", "payroll.export", "audit.view"]);
  const { id: nodeId } = await addNode();
  await owner.post(`/employees/${employee.id}/pay-rates`, { nodeId, rate: "71.39", effectiveDate: "2027-01-01" });
  await owner.patch(`/employees/${employee.id}`, { payRate: "66.11" });
  await addSpans(buildDailySpans("2027-01-04", [1]));
  await addSpans(buildDailySpans("2027-01-05", [1]), { nodeId });

  const auditText = JSON.stringify(await readAuditEntries(manager));
  assert.match(auditText, /66\.11/);
  assert.doesNotMatch(auditText, /71\.39/);
  const query = { employeeId: employee.id, from: "2027-01-04", to: "2027-01-05" };
  assert.equal((await manager.get("/payroll/working", query)).weeks[0].averageRate, undefined);
});

test("without people.pay no employee or audit response holds a rate", async () => {
  const workplace = await createWorkplace(server, { payRate: "71.39" });
  const clerk = await addUserWithPermissions(workplace, ["people.view", "people.edit", "audit.view"]);
  const path = `/employees/${workplace.employee.id}`;

  const responses = [
    clerk.get("/employees"),
    clerk.get(path),
    clerk.patch(path, { phone: "1" }),
    readAuditEntries(clerk),
  ];
  for (const text of (await Promise.all(responses)).map((body) => JSON.stringify(body))) {
    assert.match(text, /Ana Ruiz/);
    assert.doesNotMatch(text, /71\.39/);
  }
});

test("without people.pay a rate can be neither set nor guessed", async () => {
  const workplace = await createWorkplace(server);
  const clerk = await addUserWithPermissions(workplace, ["people.edit"]);

  for (const payRate of ["15.00", "99.00"]) {
    await assert.rejects(clerk.patch(`/employees/${workplace.employee.id}`, { payRate }), { status: 403 });
  }
});

test("without people.pay a user cannot link another record to themselves", async () => {
  const workplace = await createWorkplace(server);
  const clerk = await addUserWithPermissions(workplace, ["people.edit"]);

  await assert.rejects(clerk.patch(`/employees/${workplace.employee.id}`, { userId: clerk.user.id }), { status: 403 });
});

test("an invited employee sees their own pay", async () => {
  const { crew } = await createInvitedEmployee();

  assert.equal((await crew.get("/employees/me")).payRate, "15.00");
});

test("an employee can change their availability and nothing else", async () => {
  const { crew } = await createInvitedEmployee();
  const availability = [{ weekday: 5, start: "18:00", end: "02:00" }];
  const updated = await crew.patch("/employees/me", { availability, payRate: 99 });

  assert.deepEqual([updated.availability, updated.payRate], [availability, "15.00"]);
});

test("terminating ends access, and rehiring restores it", async () => {
  const { owner, employee, crew } = await createInvitedEmployee();
  await owner.post(`/employees/${employee.id}/terminate`);
  await assert.rejects(crew.get("/time-clock"), { status: 401 });

  await owner.post(`/employees/${employee.id}/rehire`);
  assert.equal((await (await server.signIn(crew.email)).get("/employees/me")).status, "active");
});

test("a terminated employee cannot punch, although their user is enabled again", async () => {
  const { owner, employee, crew } = await createInvitedEmployee();
  await owner.post(`/employees/${employee.id}/terminate`);
  await owner.patch(`/users/${crew.user.id}`, { status: "active" });
  const enabledCrew = await server.signIn(crew.email);
  const current = await enabledCrew.get("/employees/me");

  await assert.rejects(enabledCrew.post("/punches", { nodeId: employee.nodeId, type: "in" }), {
    code: "employee_terminated",
    current,
  });
});

test("terminating reopens future shifts", async () => {
  const { owner, employee, restaurant } = await createWorkplace(server);
  const span = buildSpan("2027-01-09 09:00", "2027-01-09 15:00");
  const shift = await owner.post("/shifts", {
    nodeId: restaurant.id,
    employeeId: employee.id,
    position: "Cook",
    ...span,
  });
  await owner.post(`/employees/${employee.id}/terminate`);

  assert.equal((await owner.get(`/shifts/${shift.id}`)).employeeId, null);
});

test("terminating the last Owner is refused and changes nothing", async () => {
  const { owner, restaurant } = await server.createOrganization();
  const { employeeId } = await owner.post("/punches", { nodeId: restaurant.id, type: "in" });

  await assert.rejects(owner.post(`/employees/${employeeId}/terminate`), { code: "last_owner" });
  assert.equal((await owner.get("/employees/me")).status, "active");
});

test("an employee with punches cannot be voided", async () => {
  const { owner, employee, addSpans } = await createWorkplace(server);
  await addSpans(buildDailySpans("2027-01-07", [1]));

  const request = owner.post(`/employees/${employee.id}/void`, { reason: "Duplicate" });
  await assert.rejects(request, { status: 409, code: "employee_has_punches" });
});

test("a second restaurant's manager sees a shared employee but cannot edit them", async () => {
  const { owner, employee, addNode, addUser } = await createWorkplace(server);
  const second = await addNode();
  const manager = await addUser("manager", second.id);
  await assert.rejects(manager.get(`/employees/${employee.id}`), { status: 403 });
  await owner.patch(`/employees/${employee.id}`, { otherNodeIds: [second.id] });

  assert.equal((await manager.get("/employees")).data[0].id, employee.id);
  await assert.rejects(manager.patch(`/employees/${employee.id}`, { name: "Changed" }), { status: 403 });
});

test("a manager's edit keeps the restaurants outside their scope", async () => {
  const { owner, employee, addNode, addUser } = await createWorkplace(server);
  const otherNodeIds = [(await addNode()).id];
  await owner.patch(`/employees/${employee.id}`, { otherNodeIds });

  const manager = await addUser("manager");
  assert.deepEqual((await manager.patch(`/employees/${employee.id}`, { otherNodeIds: [] })).otherNodeIds, otherNodeIds);
});

test("an import matches by name, and a blank cell keeps the stored value", async () => {
  const workplace = await createWorkplace(server);
  await runImport(workplace, [{ name: "ana ruíz", position: "", phone: "555", payRate: "16" }]);

  const { data } = await workplace.owner.get("/employees");
  assert.deepEqual(
    data.map(({ position, phone, payRate }) => [position, phone, payRate]),
    [["Cook", "555", "16.00"]],
  );
});

test("namesakes with different emails import as two people, once", async () => {
  const workplace = await createWorkplace(server);
  const rows = ["first", "second"].map((prefix) => ({
    name: "Sam Lee",
    email: `${prefix}@example.com`,
    payRate: "14",
  }));

  assert.deepEqual(await runImport(workplace, rows), { createdCount: 2, updatedCount: 0 });
  assert.deepEqual(await runImport(workplace, rows), { createdCount: 0, updatedCount: 2 });
});

test("inviting an email that has an account links it, so the first punch creates no second record", async () => {
  const { owner, employee, restaurant, addUser } = await createWorkplace(server);
  const crew = await addUser("crew");
  await owner.post(`/employees/${employee.id}/invite`, { email: crew.email, roleId: crew.role.id });

  assert.equal((await crew.post("/punches", { nodeId: restaurant.id, type: "in" })).employeeId, employee.id);
});
