import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: "2027-03-08T17:00:00Z" });
after(server.stop);

const listItems = async (client) =>
  (await client.get("/calendar", { from: "2027-03-01", to: "2027-03-31" })).data.map(
    ({ startDate, type, title }) => `${startDate} ${type} ${title}`,
  );

test("the calendar shows the user's own published shifts, once each", async () => {
  const { owner, restaurant, addUser } = await server.createOrganization();
  const nodeId = restaurant.id;
  const crew = await addUser("crew");
  const employee = await owner.post("/employees", {
    nodeId,
    name: "Sam",
    position: "Cook",
    payRate: 15,
    hireDate: "2027-01-04",
    userId: crew.user.id,
  });
  const addShift = (start, end) =>
    owner.post("/shifts", { nodeId, employeeId: employee.id, position: "Cook", start, end });
  await addShift("2027-03-09T20:00:00-05:00", "2027-03-10T02:00:00-05:00");
  await owner.post("/schedules/publish", { nodeId, weekStart: "2027-03-08" });
  await addShift("2027-03-23T09:00:00-04:00", "2027-03-23T17:00:00-04:00");

  assert.deepEqual([await listItems(crew), await listItems(owner)], [["2027-03-09 shift Cook"], []]);
});

test("the calendar shows a form to its assignee only", async () => {
  const { owner, restaurant, addUser } = await server.createOrganization();
  const [assignee, colleague] = [await addUser("crew"), await addUser("crew")];
  const template = await owner.post("/form-templates", {
    title: "Closing",
    fields: [{ key: "locked", type: "yesNo", label: "Locked?" }],
  });
  await owner.post("/form-assignments", {
    templateId: template.id,
    nodeId: restaurant.id,
    assigneeId: assignee.user.id,
    due: "2027-03-10T23:00:00-05:00",
  });

  assert.deepEqual([await listItems(assignee), await listItems(colleague)], [["2027-03-10 form Closing"], []]);
});

test("the calendar shows maintenance only to those who may see equipment", async () => {
  const { owner, restaurant, addUser } = await server.createOrganization();
  await owner.post("/assets", {
    nodeId: restaurant.id,
    name: "Fryer",
    installDate: "2025-01-01",
    lifeYears: 10,
    maintenanceEveryDays: 14,
    lastServiced: "2027-03-01",
  });

  assert.deepEqual(
    [await listItems(owner), await listItems(await addUser("crew"))],
    [["2027-03-15 maintenance Fryer"], []],
  );
});
