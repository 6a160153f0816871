import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: "2027-01-08T17:00:00Z" });
after(server.stop);
const { owner, addNode, addUser } = await server.createOrganization();

const FRIES = { name: "Fries", qty: "2.0000", sales: "7.00" };

const buildHourly = (amountsByHour) => Object.assign(Array(24).fill("0.00"), amountsByHour);

const createRestaurant = async () => {
  const { id: nodeId } = await addNode();
  const postDay = (values) => owner.post("/sales-days", { nodeId, date: "2027-01-07", sales: 100, ...values });
  return { nodeId, postDay };
};

test("posting a day again replaces it", async () => {
  const { nodeId, postDay } = await createRestaurant();
  await postDay({ sales: 1000 });
  await postDay({ sales: "1850.5" });

  const { data } = await owner.get("/sales-days", { nodeId });
  assert.deepEqual(
    data.map((day) => day.sales),
    ["1850.50"],
  );
});

test("a first day total is spread evenly over the opening hours", async () => {
  const { postDay } = await createRestaurant();
  const day = await postDay({ sales: 1200 });

  assert.equal(day.estimated, true);
  assert.deepEqual(day.hourly, buildHourly().fill("100.00", 10, 22));
});

test("a day total follows the recorded hours of the same weekday", async () => {
  const { postDay } = await createRestaurant();
  await postDay({ date: "2026-12-31", hourly: buildHourly({ 12: 75, 19: 25 }) });
  await postDay({ date: "2027-01-02", hourly: buildHourly({ 9: 100 }) });

  assert.deepEqual((await postDay({ sales: 400 })).hourly, buildHourly({ 12: "300.00", 19: "100.00" }));
});

test("hours that do not add up to the total are refused", async () => {
  const { postDay } = await createRestaurant();
  const errors = { sales: { code: "hourly_sum_differs", sum: "99.99" } };
  await assert.rejects(postDay({ hourly: buildHourly({ 12: "99.99" }) }), { status: 422, errors });
});

test("a future date is refused", async () => {
  const { postDay } = await createRestaurant();
  await assert.rejects(postDay({ date: "2027-01-09" }), { errors: { date: { code: "in_future" } } });
});

test("items sold that differ only in case or accents are added up", async () => {
  const { postDay } = await createRestaurant();
  const { id } = await postDay({
    items: [
      { name: "Café", qty: 1, sales: 3 },
      { name: "CAFE", qty: 2, sales: 6 },
    ],
  });

  assert.deepEqual((await owner.get(`/sales-days/${id}`)).items, [{ name: "Café", qty: "3.0000", sales: "9.00" }]);
});

test("correcting a total keeps the day's items sold", async () => {
  const { postDay } = await createRestaurant();
  await postDay({ items: [FRIES] });
  const { id } = await postDay({ sales: 110 });

  assert.deepEqual((await owner.get(`/sales-days/${id}`)).items, [FRIES]);
});

test("simultaneous posts of one day leave one set of items", async () => {
  const { postDay } = await createRestaurant();
  const [{ id }] = await Promise.all(Array.from({ length: 4 }, () => postDay({ items: [FRIES] })));

  assert.deepEqual((await owner.get(`/sales-days/${id}`)).items, [FRIES]);
});

test("patching the items keeps recorded hours", async () => {
  const { postDay } = await createRestaurant();
  const { id, hourly } = await postDay({ hourly: buildHourly({ 3: 100 }) });
  const day = await owner.patch(`/sales-days/${id}`, { items: [FRIES] });

  assert.deepEqual([day.hourly, day.estimated], [hourly, false]);
});

test("an item that is removed by hand stays in the audit trail", async () => {
  const { postDay } = await createRestaurant();
  const { id } = await postDay({ items: [FRIES] });
  await owner.patch(`/sales-days/${id}`, { items: [] });
  const { rows } = await server.pool.query(
    "SELECT before FROM audit_entries WHERE record_id = $1 AND action = 'update'",
    [id],
  );

  assert.deepEqual(rows[0].before.items, [FRIES]);
});

test("a day entered after a void has none of the voided items", async () => {
  const { postDay } = await createRestaurant();
  const voided = await postDay({ items: [FRIES] });
  await owner.post(`/sales-days/${voided.id}/void`, { reason: "Wrong restaurant" });
  const { id } = await postDay();

  assert.deepEqual((await owner.get(`/sales-days/${id}`)).items, []);
});

test("a manager cannot post another restaurant's sales", async () => {
  const manager = await addUser("manager");
  const body = { nodeId: (await addNode()).id, date: "2027-01-07", sales: 1000 };

  await assert.rejects(manager.post("/sales-days", body), { status: 403, code: "out_of_scope" });
});
