// A `site` is a demo restaurant with its `index`, `supplierIds` and `items`. Each item tracks its `actualQty`.
import { randomUUID } from "node:crypto";
import { addDays, countDaysBetween, getWeekday, listDates } from "../../../core/common/time.js";
import { findNextDeliveryDate } from "../../../core/inventory/ordering.js";
import { CATALOG, SUPPLIERS, TYPICAL_WASTE } from "./catalog.js";
import { calculatePlannedUse, getSupplierPrice, getWasteFactor } from "./kitchen.js";

const PAR_DAY_COUNT = 2;

const findItem = (site, name) => site.items.find((item) => item.name === name);

/** Returns the planned use from `date` up to the supplier's first delivery after `deliveryDate`. */
const sumUseUntilRestock = (restaurantIndex, entry, date, deliveryDate) => {
  const lastDate = addDays(findNextDeliveryDate(deliveryDate, SUPPLIERS[entry.supplierKey]), -1);
  return listDates(date, lastDate).reduce((total, day) => total + calculatePlannedUse(restaurantIndex, day, entry), 0);
};

export const createSite = async (demo, { id: nodeId, manager }, index) => {
  const [date] = demo.dates;
  const site = { nodeId, manager, index, supplierIds: {}, items: [], openOrders: [] };
  for (const [key, supplier] of Object.entries(SUPPLIERS)) {
    site.supplierIds[key] = (await manager.post("/suppliers", { ...supplier, nodeId })).id;
  }
  for (const [entryIndex, entry] of CATALOG.entries()) {
    const parLevel = Math.ceil(Number((calculatePlannedUse(index, date, entry) * PAR_DAY_COUNT).toPrecision(1)));
    const onHand = Math.ceil(parLevel + sumUseUntilRestock(index, entry, date, date));
    const setup = { supplierId: site.supplierIds[entry.supplierKey], productCode: String(40210 + entryIndex * 37) };
    const { id } = await manager.post("/items", { ...entry, ...setup, nodeId, parLevel, onHand });
    site.items.push({ ...entry, id, parLevel, actualQty: onHand });
  }
  await manager.post("/items/shelf-order", { nodeId, itemIds: site.items.map((item) => item.id) });
  return site;
};

/** Orders from each supplier that delivers on the day after `date`. */
export const placeOrders = async (site, date) => {
  const deliveryDate = addDays(date, 1);
  for (const [key, supplierId] of Object.entries(site.supplierIds)) {
    if (!SUPPLIERS[key].deliveryWeekdays.includes(getWeekday(deliveryDate))) continue;
    const lines = site.items
      .filter((item) => item.supplierKey === key)
      .map((item) => {
        const { id, parLevel, actualQty, packSize = 1 } = item;
        const neededQty = parLevel + sumUseUntilRestock(site.index, item, date, deliveryDate) - actualQty;
        return { itemId: id, qty: Math.ceil(neededQty / packSize) * packSize };
      })
      .filter((line) => line.qty > 0);
    if (lines.length === 0) continue;
    site.openOrders.push(await site.manager.post("/orders", { nodeId: site.nodeId, supplierId, lines, submit: true }));
  }
};

export const receiveOrders = async (demo, site, date) => {
  for (const order of site.openOrders.splice(0)) {
    const lines = order.lines.map(({ itemId, name, qty }) => {
      const item = findItem(site, name);
      item.actualQty += Number(qty);
      return { itemId, qty, unitCost: getSupplierPrice(demo, date, item) };
    });
    await site.manager.post(`/orders/${order.id}/receive`, { lines });
  }
};

export const logWaste = async ({ random, today }, site, date) => {
  const [name, reason, typicalQty] = TYPICAL_WASTE[Math.floor(random() * TYPICAL_WASTE.length)];
  const item = findItem(site, name);
  const qty = Math.ceil(typicalQty * (0.7 + random()) * getWasteFactor(site.index, countDaysBetween(date, today)));
  item.actualQty -= qty;
  await site.manager.post("/waste-entries", { nodeId: site.nodeId, itemId: item.id, qty, reason });
};

export const submitCount = (site) => {
  const lines = site.items.map(({ id, unit, actualQty }) => ({
    itemId: id,
    counted: Math.max(actualQty, 0).toFixed(unit === "each" ? 0 : 1),
  }));
  return site.manager.post("/counts/sync", { id: randomUUID(), nodeId: site.nodeId, lines, submit: true });
};

/** Sends a transfer and, when it has a `receivedQty`, validates it. */
export const transferStock = async (sites, { from, to, name, sentQty, receivedQty, note }) => {
  const [sender, receiver] = [sites[from], sites[to]];
  const item = findItem(sender, name);
  item.actualQty -= sentQty;
  const { id } = await sender.manager.post("/transfers", {
    fromNodeId: sender.nodeId,
    toNodeId: receiver.nodeId,
    note,
    lines: [{ itemId: item.id, sentQty }],
  });
  if (receivedQty === undefined) return;
  findItem(receiver, name).actualQty += receivedQty;
  await receiver.manager.post(`/transfers/${id}/validate`, {
    nodeId: receiver.nodeId,
    lines: [{ itemId: item.id, receivedQty }],
  });
};
