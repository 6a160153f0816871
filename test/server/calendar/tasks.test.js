import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: "2027-03-08T17:00:00Z" });
after(server.stop);

/** Creates two restaurants, a crew member at the first, and a task for the whole organization. */
const createTask = async (values) => {
  const organization = await server.createOrganization();
  const body = { nodeId: organization.rootId, type: "task", title: "Clean the hood", start: "2027-03-08", ...values };
  const { id } = await organization.owner.post("/calendar-entries", body);
  return {
    ...organization,
    sister: await organization.addNode(),
    crew: await organization.addUser("crew"),
    path: `/calendar-entries/${id}`,
  };
};

const listProgress = async (client) =>
  (await client.get("/calendar", { from: "2027-03-08", to: "2027-03-09" })).data.map(
    (item) => `${item.doneCount}/${item.restaurantCount}`,
  );

const listStates = async (client) =>
  (await client.get("/calendar", { from: "2027-03-01", to: "2027-03-21" })).data.map(
    ({ startDate, title, done }) => `${startDate} ${title} ${done}`,
  );

test("a task set above the restaurants is done at each one separately", async () => {
  const { owner, crew, path } = await createTask();
  await crew.post(`${path}/done`);
  const { done, restaurants } = await owner.get(path);

  assert.equal(done, false);
  assert.deepEqual(
    restaurants.map(({ name, doneByName }) => [name, doneByName]),
    [
      ["Main Street", "Test crew"],
      ["Second Street", null],
    ],
  );
  assert.deepEqual([await listProgress(crew), await listProgress(owner)], [["1/1"], ["1/2"]]);
});

test("crew neither see nor change a sister restaurant's progress", async () => {
  const { crew, restaurant, sister, path } = await createTask();

  assert.deepEqual(
    (await crew.get(path)).restaurants.map(({ nodeId }) => nodeId),
    [restaurant.id],
  );
  await assert.rejects(crew.post(`${path}/done`, { nodeId: sister.id }), { status: 403 });
});

test("each occurrence of a repeating task is done separately", async () => {
  const { crew, path } = await createTask({ repeat: { frequency: "daily" } });
  await crew.post(`${path}/done`, { date: "2027-03-09" });

  assert.deepEqual(await listProgress(crew), ["0/1", "1/1"]);
});

test("a date on which the task does not occur cannot be marked", async () => {
  const { crew, path } = await createTask({ repeat: { frequency: "weekly" } });

  await assert.rejects(crew.post(`${path}/done`, { date: "2027-03-09" }), {
    errors: { date: { code: "no_occurrence" } },
  });
});

test("the mark with the later device time wins, whichever arrives last", async () => {
  const { crew, path } = await createTask();
  await crew.post(`${path}/done`, { done: false, at: "2027-03-08T16:00:00Z" });

  assert.equal((await crew.post(`${path}/done`, { done: true, at: "2027-03-08T15:00:00Z" })).done, false);
});

test("crew can patch done and nothing else", async () => {
  const { owner, crew, restaurant, path } = await createTask();
  await owner.patch(path, { nodeId: restaurant.id });

  assert.equal((await crew.patch(path, { done: true })).done, true);
  await assert.rejects(crew.patch(path, { done: true, title: "Renamed" }), { status: 403, code: "permission_denied" });
});

test("a finished task stays done when it is moved to another date", async () => {
  const { owner, crew, path } = await createTask();
  await crew.post(`${path}/done`);
  await owner.patch(path, { start: "2027-03-09" });

  assert.deepEqual(await listProgress(crew), ["1/1"]);
});

test("an event cannot be marked done", async () => {
  const { crew, path } = await createTask({ type: "event" });

  await assert.rejects(crew.post(`${path}/done`), { errors: { done: { code: "not_a_task" } } });
});

test("moving one occurrence takes its state along and leaves the others", async () => {
  const { owner, crew, rootId, path } = await createTask({ start: "2027-03-01", repeat: { frequency: "weekly" } });
  await crew.post(`${path}/done`, { date: "2027-03-08" });
  const entry = { nodeId: rootId, type: "task", title: "Moved", start: "2027-03-09" };
  await owner.post(`${path}/split`, { date: "2027-03-08", extent: "single", entry });

  assert.deepEqual(await listStates(crew), [
    "2027-03-01 Clean the hood false",
    "2027-03-09 Moved true",
    "2027-03-15 Clean the hood false",
  ]);
});

test("changing the following occurrences keeps the states and skipped dates on both sides", async () => {
  const repeat = { frequency: "weekly" };
  const { owner, crew, rootId, path } = await createTask({ start: "2027-03-01", repeat });
  for (const date of ["2027-03-01", "2027-03-08"]) await crew.post(`${path}/done`, { date });
  await owner.post(`${path}/skip`, { date: "2027-03-15" });
  const entry = { nodeId: rootId, type: "task", title: "Renamed", start: "2027-03-08", repeat };
  await owner.post(`${path}/split`, { date: "2027-03-08", extent: "following", entry });

  assert.deepEqual(await listStates(crew), ["2027-03-01 Clean the hood true", "2027-03-08 Renamed true"]);
});
