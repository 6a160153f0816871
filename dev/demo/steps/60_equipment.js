import { addDays } from "../../../core/common/time.js";
import { APPROVAL_LIMIT, ASSETS, FAILING_ASSET, TICKETS } from "../equipment/assets.js";

const createAsset = async (demo, restaurantIndex, asset) => {
  const { id: nodeId, manager } = demo.restaurants[restaurantIndex];
  const isFailing = restaurantIndex === FAILING_ASSET.restaurantIndex && asset.name === FAILING_ASSET.name;
  const ageDays = isFailing ? FAILING_ASSET.ageDays : asset.ageDays - restaurantIndex * 70;
  const created = await manager.post("/assets", {
    nodeId,
    name: asset.name,
    serialNumber: `SN-${100000 + Math.floor(demo.random() * 900000)}`,
    installDate: addDays(demo.today, -ageDays),
    lifeYears: asset.lifeYears,
    warrantyUntil: asset.warrantyDays && addDays(demo.today, asset.warrantyDays),
    maintenanceEveryDays: asset.everyDays,
    maintenanceNotes: asset.notes,
  });
  const date = addDays(demo.today, restaurantIndex * 7 - asset.servicedDaysAgo);
  await manager.post("/service-records", {
    assetId: created.id,
    date,
    cost: asset.serviceCost,
    note: "Planned service",
  });
  return created;
};

const replayTicket = async (
  demo,
  { restaurantIndex, asset, daysAgo, status, description, estimate, cost, note, comment },
) => {
  const { manager, assets } = demo.restaurants[restaurantIndex];
  const date = addDays(demo.today, -daysAgo);
  demo.setClock(date, "09:20");
  const { id } = await manager.post("/repair-tickets", {
    assetId: assets.find(({ name }) => name === asset).id,
    description,
  });
  const path = `/repair-tickets/${id}`;

  demo.setClock(date, "11:05");
  const vendorName = "Five Boroughs Kitchen Repair";
  await manager.patch(path, {
    status: status === "open" ? "open" : "assigned",
    vendorName,
    estimate: estimate ?? cost,
  });
  if (comment) await demo.supervisor.post(`${path}/comments`, { text: comment });
  if (status === "open") return;

  demo.setClock(addDays(date, 1), "08:30");
  await manager.patch(path, { status: "inProgress" });
  demo.setClock(addDays(date, 1), "13:45");
  if (status === "resolved") await manager.patch(path, { status, cost, note });
};

/** Adds `assets` to each restaurant. */
export const loadStep = async (demo) => {
  await demo.owner.patch("/equipment-settings", { approvalLimit: APPROVAL_LIMIT });
  for (const [index, restaurant] of demo.restaurants.entries()) {
    restaurant.assets = await Promise.all(ASSETS.map((asset) => createAsset(demo, index, asset)));
  }
  for (const ticket of TICKETS) await replayTicket(demo, ticket);
};
