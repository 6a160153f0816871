import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { startTestServer } from "../../support/server.js";
import { addCustomUser } from "../organization/support.js";
import { createTemperatureForm, createTwoRestaurants, getInstant, NOW } from "./support.js";

const server = await startTestServer({ now: NOW });
after(() => server.stop());

const listInsights = async (client, kind, query) =>
  (await client.get("/insights", query)).data.filter((insight) => insight.kind === kind);

const listAmounts = async (client, kind, query) =>
  (await listInsights(client, kind, query)).map((insight) => insight.amount);

/** Asserts that the check had enough data and found nothing. */
const assertNothingFound = async (client, kind) => {
  const { checks } = await client.get("/insights");
  assert.deepEqual(
    checks.find((check) => check.kind === kind),
    { kind, hasData: true, count: 0 },
  );
};

test("with no data there are no insights, and all eight checks say so", async () => {
  const { data, checks } = await (await server.createOrganization()).owner.get("/insights");
  assert.deepEqual(data, []);
  assert.deepEqual(
    checks.map((check) => check.hasData),
    Array(8).fill(false),
  );
});

describe("unexplained loss", () => {
  const sellBurgers = (restaurant, qty) => restaurant.addSales(-2, "8000", [{ name: "Burger", qty, sales: "8000" }]);

  /** Of 1,000 patties, recipes account for 800. */
  const createCountedPatties = async (counted) => {
    const organization = await createTwoRestaurants(server);
    const { owner, first, rootId } = organization;
    const item = await first.addItem(-3, 1000);
    const line = { catalogEntryId: item.catalogEntryId, qty: 1, unit: "each" };
    const recipe = await owner.post("/recipes", { nodeId: rootId, name: "Burger", lines: [line] });
    await sellBurgers(first, 800);
    return { ...organization, item, recipe, line, count: await first.countItem(-2, item, counted) };
  };

  test("is reported with the amount of the inventory report", async () => {
    const { owner } = await createCountedPatties(190);
    const [{ amount, params, from, to }] = await listInsights(owner, "unexplainedLoss");
    const report = await owner.get("/reports/unexplained-loss", { from, to });
    assert.deepEqual([params.missingQty, amount, report.total], ["10.0000", "20.00", "-20.00"]);
  });

  test("is not reported when sales explain the count", async () => {
    await assertNothingFound((await createCountedPatties(200)).owner, "unexplainedLoss");
  });

  test("shows the new name of an item that was renamed at another restaurant", async () => {
    const { owner, second } = await createCountedPatties(190);
    const sisterItem = await second.addItem(-3, 1000);
    await listInsights(owner, "unexplainedLoss");
    await owner.patch(`/items/${sisterItem.id}`, { name: "Angus patty" });
    assert.equal((await listInsights(owner, "unexplainedLoss"))[0].params.name, "Angus patty");
  });

  const CORRECTIONS = {
    "the items sold are corrected": ({ first }) => sellBurgers(first, 810),
    "the recipe is corrected": ({ owner, recipe, line }) =>
      owner.patch(`/recipes/${recipe.id}`, { lines: [{ ...line, qty: "1.0125" }] }),
    "the count is voided": ({ owner, count }) => owner.post(`/counts/${count.id}/void`, { reason: "Miscounted" }),
    "earlier waste syncs late": ({ owner, item, count }) =>
      owner.post("/waste-entries", {
        nodeId: item.nodeId,
        itemId: item.id,
        qty: 10,
        reason: "dropped",
        at: new Date(Date.parse(count.submittedAt) - 60000),
      }),
    "the item is voided": ({ owner, item }) => owner.post(`/items/${item.id}/void`, { reason: "Duplicate" }),
  };
  for (const [description, applyCorrection] of Object.entries(CORRECTIONS)) {
    test(`disappears at once when ${description}`, async () => {
      const fixture = await createCountedPatties(190);
      assert.deepEqual(await listAmounts(fixture.owner, "unexplainedLoss"), ["20.00"]);
      await applyCorrection(fixture);
      assert.deepEqual(await listAmounts(fixture.owner, "unexplainedLoss"), []);
    });
  }
});

describe("faster use than at sister restaurants", () => {
  /** The second restaurant uses 100 a day on sales of 1,000. The first sells twice as much. */
  const createSisters = async (firstDailyUse) => {
    const organization = await createTwoRestaurants(server);
    for (const [restaurant, sales, dailyUse] of [
      [organization.first, "2000", firstDailyUse],
      [organization.second, "1000", 100],
    ]) {
      const item = await restaurant.addItem(-3, 1000);
      await restaurant.addDailySales(-2, -1, sales);
      await restaurant.countItem(-2, item, 1000 - dailyUse);
      await restaurant.countItem(-1, item, 1000 - 2 * dailyUse);
    }
    return organization;
  };

  test("is reported, also when only that restaurant is selected", async () => {
    const { owner, first } = await createSisters(300);
    const [{ amount, params }] = await listInsights(owner, "fasterUse", { nodeId: first.nodeId });
    assert.deepEqual([params.excessPct, amount], ["50.00", "200.00"]);
  });

  test("is not reported when use is in proportion to sales", async () => {
    await assertNothingFound((await createSisters(200)).owner, "fasterUse");
  });

  test("never compares with a restaurant outside the caller's scope", async () => {
    const { addUser } = await createSisters(300);
    await server.runRecurringTasks();
    assert.deepEqual(await listInsights(await addUser("manager"), "fasterUse"), []);
  });
});

describe("hours above need", () => {
  /** Two Tuesdays of 10 hours at 15.00. */
  const createTuesdays = async (sales) => {
    const { owner, first } = await createTwoRestaurants(server);
    await first.addWorkedDays(await first.addEmployee("15.00"), [-9, -2], 10);
    for (const dayOffset of [-9, -2]) await first.addSales(dayOffset, sales);
    return owner;
  };

  test("are reported with their weekday and cost", async () => {
    const [{ amount, params }] = await listInsights(await createTuesdays("360"), "overstaffing");
    assert.deepEqual([params.excessHours, params.weekdays[0].weekday, amount], ["8.00", 2, "120.00"]);
  });

  test("are not reported within 10% of the need", async () => {
    await assertNothingFound(await createTuesdays("570"), "overstaffing");
  });
});

describe("overtime about to happen", () => {
  /** 36 hours at 20.00 from Monday to Thursday at the first restaurant. */
  const createLongWeek = async () => {
    const organization = await createTwoRestaurants(server);
    const employee = await organization.first.addEmployee("20.00", { otherNodeIds: [organization.second.nodeId] });
    await organization.first.addWorkedDays(employee, [-3, -2, -1, 0], 9);
    return { ...organization, employee };
  };

  test("is reported with its premium", async () => {
    const { owner, first, employee } = await createLongWeek();
    await first.addShift(employee, 1, 9);
    const [{ amount, params }] = await listInsights(owner, "overtime");
    assert.deepEqual([params.employees, amount], [[{ name: "Ana Ruiz", hours: "5.00" }], "50.00"]);
  });

  test("is not reported at exactly 40 hours, nor for next week's shifts", async () => {
    const { owner, first, employee } = await createLongWeek();
    await first.addShift(employee, 1, 4);
    await first.addShift(employee, 4, 9);
    await assertNothingFound(owner, "overtime");
  });

  test("is reported only to the restaurant whose shift causes it", async () => {
    const { second, employee, addUser } = await createLongWeek();
    await second.addShift(employee, 1, 9);
    assert.equal(
      (await listInsights(await addUser("manager", second.nodeId), "overtime"))[0].params.overtimeHours,
      "5.00",
    );
    assert.deepEqual(await listInsights(await addUser("manager"), "overtime"), []);
  });

  test("counts a shift that is being worked now once", async (context) => {
    const { owner, first, addUser } = await createTwoRestaurants(server);
    const crew = await addUser("crew");
    const employee = await first.addEmployee("20.00", { userId: crew.user.id });
    await first.addWorkedDays(employee, [-3, -2, -1], 9);
    await first.addShift(employee, 0, 15);
    context.after(() => server.clock.setTime(NOW));
    server.clock.setTime(getInstant(0, "08:00"));
    await crew.post("/punches", { nodeId: first.nodeId, type: "in" });
    server.clock.setTime(NOW);
    assert.equal((await listInsights(owner, "overtime"))[0].params.overtimeHours, "2.00");
  });

  test("follows a restaurant's daily rule", async () => {
    const { owner, first } = await createTwoRestaurants(server);
    await owner.patch(`/nodes/${first.nodeId}`, { dailyOvertime: true });
    await first.addShift(await first.addEmployee("20.00"), 1, 10);
    assert.equal((await listInsights(owner, "overtime"))[0].params.overtimeHours, "2.00");
  });

  test("names nobody to a role that only sees reports", async () => {
    const organization = await createLongWeek();
    await organization.first.addShift(organization.employee, 1, 9);
    const [{ params }] = await listInsights(await addCustomUser(organization, ["reports.view"]), "overtime");
    assert.deepEqual(params.employees, [{ name: null, hours: "5.00" }]);
  });
});

describe("a supplier's price rise", () => {
  const receiveTwice = async (restaurant, secondCost) => {
    const item = await restaurant.addItem(-10, 0);
    await restaurant.addDelivery(-9, item, { qty: 100, unitCost: "2.00" });
    await restaurant.addDelivery(-2, item, { qty: 100, unitCost: secondCost });
  };

  test("is reported once for all the restaurants that pay it", async () => {
    const { owner, first, second, addUser } = await createTwoRestaurants(server);
    await receiveTwice(first, "2.30");
    await receiveTwice(second, "2.50");
    assert.deepEqual(await listAmounts(owner, "priceRise"), ["80.00"]);
    assert.deepEqual(await listAmounts(await addUser("manager"), "priceRise"), ["30.00"]);
  });

  test("is not reported at a steady price", async () => {
    const { owner, first } = await createTwoRestaurants(server);
    await receiveTwice(first, "2.00");
    await assertNothingFound(owner, "priceRise");
  });
});

describe("rising waste", () => {
  const createDoubledWaste = async (recentSales) => {
    const { owner, first } = await createTwoRestaurants(server);
    const item = await first.addItem(-25, 500);
    await first.addWaste(-20, item, 20);
    await first.addSales(-20, "1000");
    await first.addWaste(-3, item, 40);
    await first.addSales(-3, recentSales);
    return owner;
  };

  test("is reported with the increase", async () => {
    assert.deepEqual(await listAmounts(await createDoubledWaste("1000"), "risingWaste"), ["40.00"]);
  });

  test("is not reported when sales rose as much", async () => {
    await assertNothingFound(await createDoubledWaste("2000"), "risingWaste");
  });
});

describe("a repeated failed check", () => {
  const submitChecks = async (answerSets) => {
    const organization = await createTwoRestaurants(server);
    const template = await createTemperatureForm(organization.owner);
    const results = [];
    for (const answers of answerSets) results.push(await organization.first.submitForm(template, answers));
    return { ...organization, results };
  };

  test("is reported with no invented amount", async () => {
    const { owner } = await submitChecks([{ cold: 45 }, { cold: 46 }, { cold: 47 }]);
    const [{ amount, params }] = await listInsights(owner, "failedChecks");
    assert.deepEqual([params.label, params.failedCount, amount], ["Cold hold", 3, null]);
  });

  test("takes the waste that was logged because of it as its amount", async () => {
    const { owner, first, results } = await submitChecks([{ cold: 45 }, { cold: 46 }, { cold: 47 }]);
    const waste = await first.addWaste(0, await first.addItem(-1, 100), 30);
    await owner.post(`/form-assignments/${results[0].id}/waste-links`, { fieldKey: "cold", wasteEntryId: waste.id });
    assert.deepEqual(await listAmounts(owner, "failedChecks"), ["60.00"]);
  });

  test("is not reported for failures spread over different fields", async () => {
    await assertNothingFound((await submitChecks([{ cold: 45 }, { cold: 46 }, { hot: 100 }])).owner, "failedChecks");
  });
});

describe("an asset that keeps breaking", () => {
  const addRepairs = async ({ owner, restaurant }, name, costs) => {
    const asset = await owner.post("/assets", { nodeId: restaurant.id, name });
    for (const cost of costs) {
      const { id } = await owner.post("/repair-tickets", { assetId: asset.id, description: "No heat" });
      await owner.patch(`/repair-tickets/${id}`, { status: "assigned", assigneeId: owner.user.id });
      await owner.patch(`/repair-tickets/${id}`, { status: "inProgress" });
      await owner.patch(`/repair-tickets/${id}`, { status: "resolved", cost });
    }
  };

  test("is reported with the cost of its repairs, ranked by money and not by count", async () => {
    const organization = await server.createOrganization();
    await addRepairs(organization, "Toaster", ["5", "5", "5", "5"]);
    await addRepairs(organization, "Fryer", ["100", "150.50", "200"]);
    assert.deepEqual(await listAmounts(organization.owner, "repeatedRepairs"), ["450.50", "20.00"]);
  });

  test("is not reported after two repairs", async () => {
    const organization = await server.createOrganization();
    await addRepairs(organization, "Fryer", ["100", "900"]);
    await assertNothingFound(organization.owner, "repeatedRepairs");
  });
});
