import { readdirSync } from "node:fs";

const SCREENS_DIRECTORY = new URL("../../src/screens/(signed-in)/(tabs)/", import.meta.url);

/** The screens that show one record, with `{collection}` in place of its id. */
const RECORD_PATHS = {
  "/calendar/[id]": "/calendar/{calendar-entries}",
  "/equipment/assets/[id]": "/equipment/assets/{assets}",
  "/equipment/tickets/[id]": "/equipment/tickets/{repair-tickets}",
  "/files/folder": "/files/folder?folder=Sample",
  "/forms/fill": "/forms/fill?id={form-assignments}",
  "/forms/results/[id]": "/forms/results/{form-assignments}",
  "/forms/templates/[id]": "/forms/templates/{form-templates}",
  "/inventory/counts/[id]": "/inventory/counts/{counts}",
  "/inventory/items/[id]": "/inventory/items/{items}",
  "/inventory/orders/[id]": "/inventory/orders/{orders}",
  "/inventory/transfers/[id]": "/inventory/transfers/{transfers}",
  "/inventory/waste-entries/[id]": "/inventory/waste-entries/{waste-entries}",
  "/messages/[id]": "/messages/{channels}",
  "/messages/details": "/messages/details?channelId={channels}",
  "/people/employee": "/people/employee?id={employees}",
  "/recipes/[id]": "/recipes/{recipes}",
  "/sales/[id]": "/sales/{sales-days}",
};

/** Lists a path for every signed-in screen file. `ids` comes from sampleRecords.js. */
export const listScreenPaths = (ids) =>
  readdirSync(SCREENS_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith(".jsx") && !file.endsWith("_layout.jsx"))
    .map((file) => `/${file.replace(/(\/?index)?\.jsx$/, "")}`)
    .sort()
    .map((route) => {
      if (route.includes("[") && !RECORD_PATHS[route]) throw new Error(`Add ${route} to RECORD_PATHS`);
      return (RECORD_PATHS[route] ?? route).replace(/\{(.+)\}/, (_match, collection) => ids[collection]);
    });
