import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { LIMITS } from "#core/common/limits.js";
import { startTestServer } from "../../support/server.js";
import { openSocket } from "../../support/socket.js";
import { countFulfilled } from "./support.js";

const server = await startTestServer({ now: "2027-01-06T15:00:00Z" });
after(() => server.stop());

const expectParentError = (code) => ({ status: 422, errors: { parentId: { code } } });

/** An organization whose restaurant is in the area `north`, beside the empty area `south`. */
const createTwoAreas = async () => {
  const organization = await server.createOrganization();
  const { owner, restaurant, addNode } = organization;
  const north = await addNode({ type: "area", name: "North", laborTargetPct: "25" });
  const south = await addNode({ type: "area", name: "South", timezone: "America/Chicago" });
  const moveNode = (node, parent) => owner.patch(`/nodes/${node.id}`, { parentId: parent.id });
  const archiveNode = (node) => owner.post(`/nodes/${node.id}/void`, { reason: "Closed" });
  return { ...organization, north, south, moveNode, archiveNode, restaurant: await moveNode(restaurant, north) };
};

describe("settings", () => {
  test("are inherited until set, and again after being set to null", async () => {
    const { owner, restaurant } = await createTwoAreas();
    const setTarget = async (laborTargetPct) =>
      (await owner.patch(`/nodes/${restaurant.id}`, { laborTargetPct })).laborTargetPct;
    assert.deepEqual(
      [restaurant.laborTargetPct, await setTarget(28), await setTarget(null)],
      ["25.00", "28.00", "25.00"],
    );
  });

  test("of the organization rename the root and reach the restaurants", async () => {
    const { owner } = await server.createOrganization();
    await owner.patch("/organization", { name: "Renamed", timezone: "Europe/Madrid", currency: "EUR" });
    const { organization, scope } = await owner.get("/auth/session");
    assert.deepEqual(
      [organization.currency, scope.nodes[0].name, scope.nodes[1].timezone],
      ["EUR", "Renamed", "Europe/Madrid"],
    );
  });

  test("of the organization cannot be changed from below the root", async () => {
    const restaurantOwner = await (await server.createOrganization()).addUser("owner");
    await assert.rejects(restaurantOwner.patch("/organization", { currency: "EUR" }), { status: 403 });
  });
});

describe("moving", () => {
  test("previews who gains and who loses access", async () => {
    const { owner, restaurant, north, south, addUser } = await createTwoAreas();
    await addUser("supervisor", north.id, { displayName: "North supervisor" });
    await addUser("supervisor", south.id, { displayName: "South supervisor" });
    await addUser("crew");
    const { gaining, losing } = await owner.get(`/nodes/${restaurant.id}/move-preview`, { parentId: south.id });
    const listNames = (users) => users.map((user) => user.displayName);
    assert.deepEqual([listNames(gaining), listNames(losing)], [["South supervisor"], ["North supervisor"]]);
  });

  test("applies to the next request", async () => {
    const { restaurant, north, south, addUser, moveNode } = await createTwoAreas();
    const [northSupervisor, southSupervisor] = [
      await addUser("supervisor", north.id),
      await addUser("supervisor", south.id),
    ];
    await moveNode(restaurant, south);
    await assert.rejects(northSupervisor.get(`/nodes/${restaurant.id}`), { status: 403 });
    assert.equal((await southSupervisor.get(`/nodes/${restaurant.id}`)).parentId, south.id);
  });

  test("applies to open sockets", async () => {
    const { owner, restaurant, north, south, addUser, moveNode } = await createTwoAreas();
    const socket = await openSocket(server.url, (await addUser("supervisor", north.id)).token);
    await moveNode(restaurant, south);
    await owner.post("/sales-days", { nodeId: restaurant.id, date: "2027-01-05", sales: "100" });
    // Events arrive in commit order, so the sales event would precede this one.
    await owner.post("/roles", { name: "Marker", permissions: [] });
    await socket.waitForFrame(({ topic }) => topic === "role");
    assert.ok(socket.frames.every(({ topic }) => topic !== "salesDay"));
  });

  test("keeps the restaurant's time zone", async () => {
    const { restaurant, south, moveNode } = await createTwoAreas();
    assert.equal((await moveNode(restaurant, south)).timezone, "America/New_York");
  });

  test("below itself, a descendant or a restaurant is refused", async () => {
    const { restaurant, north, south, moveNode } = await createTwoAreas();
    await moveNode(south, north);
    await assert.rejects(moveNode(north, north), expectParentError("parent_is_descendant"));
    await assert.rejects(moveNode(north, south), expectParentError("parent_is_descendant"));
    await assert.rejects(moveNode(south, restaurant), expectParentError("parent_is_restaurant"));
  });

  test("two areas below each other at once makes no cycle", async () => {
    const { owner, north, south, moveNode } = await createTwoAreas();
    assert.equal(await countFulfilled([moveNode(north, south), moveNode(south, north)]), 1);
    assert.equal((await owner.get("/nodes")).data.length, 4);
  });

  test("the root is refused", async () => {
    const { rootId, north, moveNode } = await createTwoAreas();
    await assert.rejects(moveNode({ id: rootId }, north), { code: "root_node_fixed" });
  });
});

test("the depth limit holds for a new node and for the bottom of a moved subtree", async () => {
  const { north, south, addNode, moveNode } = await createTwoAreas();
  const areas = [south];
  while (areas.at(-1).path.length < LIMITS.treeDepth)
    areas.push(await addNode({ type: "area", parentId: areas.at(-1).id }));
  await assert.rejects(addNode({ parentId: areas.at(-1).id }), expectParentError("tree_too_deep"));
  await assert.rejects(moveNode(north, areas.at(-2)), expectParentError("tree_too_deep"));
  assert.equal((await moveNode(north, areas.at(-3))).path.length, LIMITS.treeDepth - 1);
});

test("pages of nodes add up to the whole list", async () => {
  const { owner } = await createTwoAreas();
  const first = await owner.get("/nodes", { limit: 3 });
  const second = await owner.get("/nodes", { limit: 3, after: first.next });
  assert.deepEqual({ data: [...first.data, ...second.data], next: second.next }, await owner.get("/nodes"));
});

describe("archiving", () => {
  test("is refused while the node has children", async () => {
    const { north, archiveNode } = await createTwoAreas();
    await assert.rejects(archiveNode(north), { code: "node_has_children", count: 1 });
  });

  test("is refused while users are assigned to the node", async () => {
    const { restaurant, addUser, archiveNode } = await createTwoAreas();
    await addUser("crew");
    await assert.rejects(archiveNode(restaurant), { code: "node_has_users", count: 1 });
  });

  test("is refused at both ends of a pending transfer", async () => {
    const { owner, restaurant, addNode, archiveNode } = await createTwoAreas();
    const destination = await addNode();
    const item = await owner.post("/items", {
      nodeId: restaurant.id,
      name: "Buns",
      unit: "each",
      unitCost: 2,
      parLevel: 0,
      onHand: 7,
      storageArea: "Dry",
    });
    await owner.post("/transfers", {
      fromNodeId: restaurant.id,
      toNodeId: destination.id,
      lines: [{ itemId: item.id, sentQty: 5 }],
    });
    for (const node of [restaurant, destination])
      await assert.rejects(archiveNode(node), { code: "node_has_transfers" });
  });

  test("keeps the restaurant's history readable and refuses new records", async () => {
    const { owner, restaurant, archiveNode } = await createTwoAreas();
    const salesDay = { nodeId: restaurant.id, date: "2027-01-05", sales: "100" };
    await owner.post("/sales-days", salesDay);
    await archiveNode(restaurant);
    assert.equal((await owner.get("/sales-days")).data[0].sales, "100.00");
    await assert.rejects(owner.post("/sales-days", salesDay), { code: "restaurant_required" });
  });

  test("stops the restaurant's devices", async () => {
    const { owner, restaurant, archiveNode } = await createTwoAreas();
    const { pairCode } = await owner.post("/display-devices", { nodeId: restaurant.id });
    const { token } = await server.createClient().post("/display/pair", { code: pairCode });
    await archiveNode(restaurant);
    await assert.rejects(server.createClient(token).get("/display/feed"), { status: 401 });
  });

  test("is undone by restoring, parent first", async () => {
    const { owner, restaurant, north, archiveNode } = await createTwoAreas();
    const restoreNode = (node) => owner.post(`/nodes/${node.id}/restore`);
    await archiveNode(restaurant);
    await archiveNode(north);
    await assert.rejects(restoreNode(restaurant), expectParentError("node_archived"));
    await restoreNode(north);
    assert.equal((await restoreNode(restaurant)).voidedAt, null);
  });
});
