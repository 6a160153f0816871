import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../support/server.js";

const server = await startTestServer({ now: "2027-01-08T17:00:00Z" });
after(server.stop);

test("posting a day again replaces it", async () => {
  const { owner, restaurant } = await server.createOrganization();
  await owner.post("/sales-days", { nodeId: restaurant.id, date: "2027-01-07", sales: 1000 });
  await owner.post("/sales-days", { nodeId: restaurant.id, date: "2027-01-07", sales: "1850.5" });

  const { data } = await owner.get("/sales-days");
  assert.deepEqual(
    data.map((day) => day.sales),
    ["1850.50"],
  );
});

test("a manager cannot post another restaurant's sales", async () => {
  const { addNode, addUser } = await server.createOrganization();
  const manager = await addUser("manager");
  const body = { nodeId: (await addNode()).id, date: "2027-01-07", sales: 1000 };

  await assert.rejects(manager.post("/sales-days", body), { status: 403, code: "out_of_scope" });
});
