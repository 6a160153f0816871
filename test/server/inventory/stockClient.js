import { after, beforeEach } from "node:test";
import { resolveLocalTime } from "#core/common/time.js";
import { startTestServer } from "../../support/server.js";

/** A Friday. */
export const TODAY = "2027-01-08";

export const getInstant = (time, date = TODAY) => resolveLocalTime(date, time, "America/New_York").toISOString();

/** Shorthands for the inventory routes, as the API client `client` at restaurant `nodeId`. */
export const createStockClient = (client, nodeId) => {
  const placeOrder = (item, qty, values) =>
    client.post("/orders", { nodeId, lines: [{ itemId: item.id, qty }], submit: true, ...values });
  const startCount = (item, counted, at) =>
    client.post("/counts", { nodeId, lines: [{ itemId: item.id, counted, at }] });
  const readItem = (item) => client.get(`/items/${item.id}`);
  return {
    ...client,
    nodeId,
    placeOrder,
    startCount,
    readItem,
    readOnHand: async (item) => Number((await readItem(item)).onHand),
    listItems: async () => (await client.get("/items", { nodeId })).data,
    /** By default, 10 on hand at 2.00 since 06:00 today. */
    createItem: (values) =>
      client.post("/items", {
        nodeId,
        name: "Tomatoes",
        unit: "lb",
        unitCost: 2,
        onHand: 10,
        at: getInstant("06:00"),
        ...values,
      }),
    submitCount: async (item, counted, at) => client.post(`/counts/${(await startCount(item, counted, at)).id}/submit`),
    logWaste: (item, qty, at, reason = "dropped") =>
      client.post("/waste-entries", { nodeId, itemId: item.id, qty, reason, at }),
    receiveItem: (item, qty, unitCost, at) =>
      client.post("/deliveries", { nodeId, at, lines: [{ itemId: item.id, qty, unitCost }] }),
    sendTransfer: (item, sentQty, toNodeId) =>
      client.post("/transfers", { fromNodeId: nodeId, toNodeId, lines: [{ itemId: item.id, sentQty }] }),
    validateTransfer: ({ id, lines }, receivedQty) =>
      client.post(`/transfers/${id}/validate`, { nodeId, lines: [{ itemId: lines[0].itemId, receivedQty }] }),
    postSales: (sales, date = TODAY, values = {}) => client.post("/sales-days", { nodeId, date, sales, ...values }),
    voidRecord: (collection, { id }, values) =>
      client.post(`/${collection}/${id}/void`, { reason: "Mistake", ...values }),
    readReport: (name, query) => client.get(`/reports/${name}`, { nodeId, from: "2026-11-15", to: TODAY, ...query }),
  };
};

/** Starts a server for one test file. Each test begins at 12:00 on TODAY. */
export const startStockServer = async () => {
  const server = await startTestServer();
  after(server.stop);
  beforeEach(() => server.clock.setTime(getInstant("12:00")));

  /** Creates an organization and returns its Owner's stock client for the first restaurant. */
  const createRestaurant = async () => {
    const { owner, restaurant, rootId, addNode, addUser } = await server.createOrganization();
    const addStaff = async (roleKey, nodeId = restaurant.id) =>
      createStockClient(await addUser(roleKey, nodeId), nodeId);
    return {
      ...createStockClient(owner, restaurant.id),
      rootId,
      addStaff,
      /** Adds a restaurant and returns the stock client of its manager. */
      addRestaurant: async (values) => addStaff("manager", (await addNode(values)).id),
    };
  };
  return { server, createRestaurant };
};
