import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import Papa from "papaparse";
import { METRIC_NAMES } from "#core/reports/metrics.js";
import { startTestServer } from "../../support/server.js";
import { createTemperatureForm, createTwoRestaurants, getDate, NOW, TODAY } from "./support.js";

const server = await startTestServer({ now: NOW });
after(() => server.stop());

const LAST_28_DAYS = { from: getDate(-27), to: TODAY };

const readTrend = (client, metric, query) => client.get("/reports/trend", { metric, ...LAST_28_DAYS, ...query });

const readCsv = async (client, name, query) =>
  Papa.parse(await client.get(`/reports/${name}.csv`, { ...LAST_28_DAYS, ...query }), {
    header: true,
    skipEmptyLines: true,
  }).data;

/** Returns the metric's total in the report, in the trend export and in the ranking export. */
const listTotals = async (client, metric, header, query) => [
  (await readTrend(client, metric, query)).total.value,
  (await readCsv(client, "trend", { metric, ...query })).at(-1)[header],
  (await readCsv(client, "ranking", { metric, ...query })).at(-1)[header],
];

test("a new organization has no value for any metric", async () => {
  const { owner } = await server.createOrganization();
  for (const metric of METRIC_NAMES) {
    const { total, series, restaurants } = await readTrend(owner, metric);
    assert.deepEqual(new Set([total, ...series, ...restaurants].map((figure) => figure.value)), new Set([null]));
  }
});

test("an area without restaurants has no value for any metric", async () => {
  const { owner, addNode } = await server.createOrganization();
  const { id: nodeId } = await addNode({ type: "area" });
  for (const metric of METRIC_NAMES) assert.equal((await readTrend(owner, metric, { nodeId })).total.value, null);
});

test("a manager sees their own waste and the Owner everyone's, in every tile, chart and export", async () => {
  const { owner, first, second, addUser } = await createTwoRestaurants(server);
  await first.addWaste(0, await first.addItem(-1, 100), 1);
  await second.addWaste(0, await second.addItem(-1, 100), 25);

  for (const [client, expected] of [
    [await addUser("manager"), "2.00"],
    [owner, "52.00"],
  ]) {
    const { series, restaurants } = await readTrend(client, "waste");
    const figures = [
      ...(await listTotals(client, "waste", "waste")),
      series.at(-1).value,
      restaurants.reduce((total, row) => total + Number(row.value), 0).toFixed(2),
      (await client.get("/reports/waste", LAST_28_DAYS)).total,
    ];
    assert.deepEqual(new Set(figures), new Set([expected]));
  }
});

describe("sales", () => {
  test("show a gap for a missing day and a zero for a recorded zero", async () => {
    const { owner, first } = await createTwoRestaurants(server);
    await first.addSales(-2, "0");
    await first.addSales(0, "100.10");
    const { series } = await readTrend(owner, "sales", { from: getDate(-2) });
    assert.deepEqual(
      series.map((point) => point.value),
      ["0.00", null, "100.10"],
    );
  });

  test("are compared with the same weekdays, leaving today out of the change", async () => {
    const { owner, first } = await createTwoRestaurants(server);
    await first.addDailySales(-8, -7, "1000");
    await first.addSales(-1, "1100");
    await first.addSales(0, "50");
    const { total } = await readTrend(owner, "sales", { from: getDate(-1) });
    assert.deepEqual([total.value, total.previousValue, total.change], ["1150.00", "2000.00", "10.00"]);
  });

  test("show no change merely because days are missing", async () => {
    const { owner, first } = await createTwoRestaurants(server);
    await first.addDailySales(-13, -4, "1000");
    assert.equal((await readTrend(owner, "sales", { from: getDate(-6) })).total.change, "0.00");
  });

  test("of a long period are added up by workweek, cut to the period", async () => {
    const { owner, first } = await createTwoRestaurants(server);
    await first.addDailySales(-4, 0, "10");
    const { series } = await readTrend(owner, "sales", { from: getDate(-90), to: getDate(-1) });
    assert.deepEqual(
      series.slice(-2).map(({ from, to, value }) => [from, to, value]),
      [
        ["2026-12-28", "2027-01-03", "10.00"],
        ["2027-01-04", "2027-01-06", "30.00"],
      ],
    );
  });

  test("of an archived restaurant stay in the total and the ranking", async () => {
    const { owner, second } = await createTwoRestaurants(server);
    await second.addSales(-1, "500");
    await owner.post(`/nodes/${second.nodeId}/void`, { reason: "Closed" });
    const { total, restaurants } = await readTrend(owner, "sales");
    assert.deepEqual([total.value, restaurants.map((row) => row.rank)], ["500.00", [1, null]]);
  });
});

describe("labor", () => {
  const createLaborDay = async () => {
    const organization = await createTwoRestaurants(server);
    const { first, second } = organization;
    await first.addWorkedDays(await first.addEmployee("30.00"), [0], 10);
    await first.addSales(0, "1000");
    await second.addWorkedDays(await second.addEmployee("180.00"), [0], 10);
    return organization;
  };

  test("of an area divides the sums, and is the same on the dashboard and in the exports", async () => {
    const { owner, first, second, addNode } = await createLaborDay();
    await second.addSales(0, "9000");
    const { id: nodeId } = await addNode({ type: "area", name: "North" });
    for (const restaurant of [first, second]) await owner.patch(`/nodes/${restaurant.nodeId}`, { parentId: nodeId });

    const totals = await listTotals(owner, "labor", "labor %", { nodeId, from: TODAY });
    assert.deepEqual(new Set([...totals, (await owner.get("/dashboard", { nodeId })).laborPct]), new Set(["21.00"]));
  });

  test("ranks the lowest first, each restaurant beside its own target", async () => {
    const { owner, first, second } = await createLaborDay();
    await second.addSales(0, "9000");
    await owner.patch(`/nodes/${first.nodeId}`, { laborTargetPct: "25" });
    const { restaurants } = await readTrend(owner, "labor");
    assert.deepEqual(
      restaurants.map((row) => [row.rank, row.value, row.target]),
      [
        [1, "20.00", "30.00"],
        [2, "30.00", "25.00"],
      ],
    );
  });

  test("costs what the payroll pays, also after an old day was corrected", async () => {
    const { owner, first } = await createTwoRestaurants(server);
    const employee = await first.addEmployee("15.00");
    await first.addDailySales(-10, 0, "1000");
    await first.addWorkedDays(employee, [-9, -8, -7, -6, -2, -1, 0], 9);
    assert.equal((await readTrend(owner, "labor")).total.cost, "945.00");
    await first.addWorkedDays(employee, [-10], 9);

    const [{ gross }] = (await owner.get("/payroll", LAST_28_DAYS)).data;
    assert.deepEqual([(await readTrend(owner, "labor")).total.cost, gross], ["1117.50", "1117.50"]);
  });

  test("on a day without sales is left out and stated, as on the dashboard", async () => {
    const { owner } = await createLaborDay();
    const { total } = await readTrend(owner, "labor");
    assert.deepEqual(
      [total.value, total.excludedCost, (await owner.get("/dashboard")).laborPct],
      ["30.00", "1800.00", "30.00"],
    );
  });
});

describe("food cost", () => {
  test("is the same on the dashboard, in the report and in the exports, also with sales before the first stock", async () => {
    const { owner, first } = await createTwoRestaurants(server);
    await first.addSales(-20, "5000");
    await first.addSales(-2, "1850");
    const item = await first.addItem(-5, 375);
    await first.addDelivery(-3, item, { qty: 250, unitCost: "2.00" });
    await first.countItem(-1, item, 312.5);

    const totals = await listTotals(owner, "foodCost", "food cost %");
    assert.deepEqual(new Set([...totals, (await owner.get("/dashboard")).foodCostPct]), new Set(["33.78"]));
  });

  /** One week with a food cost of 30%, then one of 32%. The item is created on `firstDayOffset`. */
  const readWeeklyChange = async (firstDayOffset) => {
    const { owner, first } = await createTwoRestaurants(server);
    const item = await first.addItem(firstDayOffset, 1000);
    for (const [sundayOffset, counted] of [
      [-18, 850],
      [-4, 690],
    ]) {
      await first.addSales(sundayOffset, "1000");
      await first.countItem(sundayOffset, item, counted);
    }
    await first.addSales(-1, "700");
    return (await readTrend(owner, "foodCost", { from: getDate(-13) })).total.change;
  };

  test("takes its change over whole workweeks, so that sales since the last count do not lower it", async () => {
    assert.equal(await readWeeklyChange(-25), "2.00");
  });

  test("has no change against a week in which stock records only began", async () => {
    assert.equal(await readWeeklyChange(-20), null);
  });

  test("ranks restaurants after transfers", async () => {
    const { owner, first, second } = await createTwoRestaurants(server);
    const item = await first.addItem(-2, 100);
    await second.addWaste(-1, await second.addItem(-2, 100), 10);
    for (const restaurant of [first, second]) await restaurant.addSales(-1, "1000");
    const { id } = await owner.post("/transfers", {
      fromNodeId: first.nodeId,
      toNodeId: second.nodeId,
      lines: [{ itemId: item.id, sentQty: 50 }],
    });
    await owner.post(`/transfers/${id}/validate`, {
      nodeId: second.nodeId,
      lines: [{ itemId: item.id, receivedQty: 50 }],
    });

    const { restaurants } = await readTrend(owner, "foodCost");
    assert.deepEqual(
      restaurants.map((row) => [row.value, row.rankValue]),
      [
        ["10.00", "0.00"],
        ["-8.00", "2.00"],
      ],
    );
  });
});

test("the form score divides the sums of answers", async () => {
  const { owner, first, second } = await createTwoRestaurants(server);
  const template = await createTemperatureForm(owner);
  await first.submitForm(template, { cold: 38, hot: 140 });
  await second.submitForm(template, { cold: 50 });
  assert.deepEqual(await listTotals(owner, "formScore", "form score %"), ["66.67", "66.67", "66.67"]);
});

test("a restaurant's name stays a text cell in the ranking export", async () => {
  const { owner } = await server.createOrganization({ restaurantName: "=1+1" });
  assert.equal((await readCsv(owner, "ranking", { metric: "sales" }))[0].restaurant, "'=1+1");
});
