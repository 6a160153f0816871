import assert from "node:assert/strict";
import { after, beforeEach, test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "#core/common/time.js";
import { RESTAURANTS_PER_READ } from "#server/modules/payroll/labor/cache.js";
import { listLaborDays, refreshLiveDays } from "#server/modules/payroll/labor/service.js";
import { incrementEmployeeRevisions } from "#server/modules/time-clock/revisions/queries.js";
import { runInContext } from "#server/platform/context.js";
import { startTestServer } from "../../support/server.js";
import { buildDailySpans, buildSpan, createWorkplace, parseLocalTime } from "../../support/timekeeping.js";

const TODAY = "2027-01-08";
const MONDAY = "2026-12-07";
const FRIDAY = "2026-12-11";

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.setTime(parseLocalTime(`${TODAY} 18:00`)));

const postSales = (owner, nodeId, { hour, sales }) =>
  owner.post("/sales-days", { nodeId, date: TODAY, sales, hourly: Array(24).fill(0).with(hour, sales) });

const readCost = async (owner, nodeId, date) => (await owner.get("/labor", { nodeId, date })).data[0].cost;

test("labor over several restaurants divides the sums", async () => {
  const { owner, restaurant, addNode, addSpans } = await createWorkplace(server, { payRate: 300 });
  const second = await addNode();
  await addSpans([buildSpan(`${TODAY} 08:00`, `${TODAY} 09:00`)]);
  await addSpans([buildSpan(`${TODAY} 10:00`, `${TODAY} 16:00`)], { nodeId: second.id });
  await postSales(owner, restaurant.id, { hour: 17, sales: 1000 });
  await postSales(owner, second.id, { hour: 17, sales: 9000 });

  const { laborPct, labor } = await owner.get("/dashboard");
  assert.deepEqual({ laborPct, labor }, { laborPct: "21.00", labor: { hasSales: true, targetPct: "30.00" } });
});

test("with no sales the dashboard shows zero and says so", async () => {
  const { owner, addPunch } = await createWorkplace(server);
  await addPunch("in", `${TODAY} 08:00`);

  const { laborPct, labor } = await owner.get("/dashboard");
  assert.deepEqual([laborPct, labor.hasSales], ["0.00", false]);
});

test("an open punch counts up to the end of the last hour that has sales", async () => {
  const { owner, restaurant, addPunch } = await createWorkplace(server);
  await addPunch("in", `${TODAY} 08:00`);
  await postSales(owner, restaurant.id, { hour: 11, sales: 600 });

  const { hours, cost, laborPct } = await owner.get("/labor");
  assert.deepEqual([hours, cost, laborPct], ["4.00", "60.00", "10.00"]);
});

test("a restaurant with no sales adds no labor to the ratio", async () => {
  const { owner, restaurant, addNode, addSpans } = await createWorkplace(server);
  await addSpans([buildSpan(`${TODAY} 08:00`, `${TODAY} 10:00`)]);
  await addSpans([buildSpan(`${TODAY} 11:00`, `${TODAY} 16:00`)], { nodeId: (await addNode()).id });
  await postSales(owner, restaurant.id, { hour: 17, sales: 100 });

  assert.equal((await owner.get("/labor")).laborPct, "30.00");
});

test("a running span's cost grows with the clock, and is dropped after 16 hours", async () => {
  const { owner, restaurant, addPunch } = await createWorkplace(server);
  await addPunch("in", `${TODAY} 04:00`);

  const costs = [];
  for (let hour = 0; hour < 4; hour += 1) {
    costs.push(await readCost(owner, restaurant.id));
    server.clock.advanceTime(HOUR_MS);
  }
  assert.deepEqual(costs, ["210.00", "225.00", "240.00", "0.00"]);
});

test("labor days equal the payroll, calculated or cached", async () => {
  const { id, restaurant, addSpans } = await createWorkplace(server);
  await addSpans(buildDailySpans(MONDAY, [9, 9, 9, 9, 9]));
  const listDays = () =>
    runInContext(server.app.services, { orgId: id }, (context) =>
      listLaborDays(context, { from: "2026-12-10", to: "2026-12-13" }),
    );

  const expected = [
    { nodeId: restaurant.id, date: "2026-12-10", hours: "9.00", overtimeHours: "0.00", cost: "135.00" },
    { nodeId: restaurant.id, date: FRIDAY, hours: "9.00", overtimeHours: "5.00", cost: "172.50" },
  ];
  assert.deepEqual(await listDays(), expected);
  assert.deepEqual(await listDays(), expected);
});

const CACHE_CASES = {
  "an edit of an earlier day of the week": {
    expectedCost: "157.50",
    applyChange: ({ owner }, [punchIn]) =>
      owner.patch(`/punches/${punchIn.id}`, { at: parseLocalTime(`${MONDAY} 10:00`), editReason: "Came late" }),
  },
  "earlier hours at another restaurant": {
    expectedCost: "187.50",
    applyChange: async ({ addNode, addSpans }) =>
      addSpans([buildSpan(`${MONDAY} 20:00`, `${MONDAY} 22:00`)], { nodeId: (await addNode()).id }),
  },
  "a shift that reaches in from the previous week": {
    expectedCost: "180.00",
    applyChange: ({ addSpans }) => addSpans([buildSpan("2026-12-06 20:00", `${MONDAY} 01:00`)]),
  },
  "a void of the day's shift": {
    expectedCost: "0.00",
    applyChange: ({ owner }, punches) =>
      owner.post("/punches/void", { ids: punches.slice(-2).map((punch) => punch.id), reason: "Did not work" }),
  },
  "a backdated rate": {
    expectedCost: "230.00",
    applyChange: ({ owner, employee }) =>
      owner.post(`/employees/${employee.id}/pay-rates`, { rate: 20, effectiveDate: MONDAY }),
  },
  "the daily overtime setting": {
    expectedCost: "142.50",
    applyChange: ({ owner, restaurant }) => owner.patch(`/nodes/${restaurant.id}`, { dailyOvertime: true }),
  },
};

for (const [name, { expectedCost, applyChange }] of Object.entries(CACHE_CASES)) {
  test(`a cached day's cost follows ${name}`, async () => {
    const workplace = await createWorkplace(server);
    const { owner, restaurant, addSpans } = workplace;
    const punches = await addSpans(buildDailySpans(MONDAY, [9, 9, 9, 9, 9]));
    assert.equal(await readCost(owner, restaurant.id, FRIDAY), "172.50");

    await applyChange(workplace, punches);
    assert.equal(await readCost(owner, restaurant.id, FRIDAY), expectedCost);
  });
}

test("today's cached cost follows an open punch that is added to yesterday", async () => {
  server.clock.setTime(parseLocalTime(`${TODAY} 02:00`));
  const { owner, restaurant, addPunch } = await createWorkplace(server);
  assert.equal(await readCost(owner, restaurant.id), "0.00");

  await addPunch("in", "2027-01-07 22:00");
  assert.equal(await readCost(owner, restaurant.id), "30.00");
});

test("a punch invalidates a cached day without waiting for another transaction on that day", async () => {
  const { id, owner, restaurant, employee, addSpans } = await createWorkplace(server);
  await addSpans(buildDailySpans(MONDAY, [1]));
  assert.equal(await readCost(owner, restaurant.id, MONDAY), "15.00");

  await runInContext(server.app.services, { orgId: id }, async ({ db }) => {
    await incrementEmployeeRevisions(db, [employee.id]);
    await addSpans([buildSpan(`${MONDAY} 20:00`, `${MONDAY} 22:00`)]);
    assert.equal(await readCost(owner, restaurant.id, MONDAY), "45.00");
  });
});

/** Creates one restaurant more than a read recalculates, and caches today's labor at all of them. */
const createCachedChain = async () => {
  const workplace = await createWorkplace(server);
  for (let index = 0; index < RESTAURANTS_PER_READ; index += 1)
    await workplace.addNode({ name: `Restaurant ${index}` });
  const readRows = async () => (await workplace.owner.get("/labor")).data;
  const countLaggingRows = async () =>
    (await readRows()).filter((row) => new Date(row.until) < server.clock.now()).length;
  return { ...workplace, readRows, countLaggingRows, lastNodeId: (await readRows()).at(-1).nodeId };
};

test("a chain's recent entries are recalculated over consecutive reads", async () => {
  const { countLaggingRows } = await createCachedChain();

  server.clock.advanceTime(MINUTE_MS);
  assert.deepEqual([await countLaggingRows(), await countLaggingRows()], [1, 0]);
});

test("a chain's entries never lag by more than 10 minutes", async () => {
  const { countLaggingRows } = await createCachedChain();

  server.clock.advanceTime(11 * MINUTE_MS);
  assert.equal(await countLaggingRows(), 0);
});

test("a restaurant with changed punches is recalculated before the rest of the chain", async () => {
  const { addSpans, readRows, lastNodeId } = await createCachedChain();

  server.clock.advanceTime(MINUTE_MS);
  await addSpans([buildSpan(`${TODAY} 08:00`, `${TODAY} 10:00`)], { nodeId: lastNodeId });
  assert.equal((await readRows()).at(-1).cost, "30.00");
});

test("the recurring task recalculates a whole chain's live days", async () => {
  const { id, countLaggingRows } = await createCachedChain();
  server.clock.advanceTime(9 * MINUTE_MS);
  await runInContext(server.app.services, { orgId: id }, refreshLiveDays);

  // An entry that the task had skipped would now be too old to use, and no row would lag.
  server.clock.advanceTime(2 * MINUTE_MS);
  assert.equal(await countLaggingRows(), 1);
});
