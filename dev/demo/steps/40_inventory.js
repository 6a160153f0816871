import { addDays, countDaysBetween, getWeekday } from "../../../core/common/time.js";
import { calculateActualUse } from "../inventory/kitchen.js";
import { createSite, logWaste, placeOrders, receiveOrders, submitCount, transferStock } from "../inventory/routines.js";

const SUNDAY = 0;

const TRANSFERS_BY_DAYS_AGO = {
  33: { from: 0, to: 2, name: "Frozen fries", sentQty: 30, receivedQty: 30 },
  18: { from: 0, to: 1, name: "Beef patty", sentQty: 80, receivedQty: 74, note: "For the street fair" },
  9: { from: 2, to: 0, name: "Brioche bun", sentQty: 48, receivedQty: 48 },
  1: { from: 1, to: 0, name: "Cheddar slices", sentQty: 80, note: "To get you through the week" },
};

// On a Sunday, last night's count stands in for tonight's, so that the live food cost covers its whole period.
const isCountDate = (date, today) =>
  getWeekday(date) === SUNDAY || (getWeekday(today) === SUNDAY && addDays(date, 1) === today);

/** Eight weeks of deliveries, waste, transfers and weekly counts, up to last night. */
export const loadStep = async (demo) => {
  demo.setClock(demo.dates[0], "07:00");
  const sites = await Promise.all(demo.restaurants.map((restaurant, index) => createSite(demo, restaurant, index)));

  for (const date of demo.dates.slice(0, -1)) {
    const runAt = (time, runRoutine) => {
      demo.setClock(date, time);
      return Promise.all(sites.map(runRoutine));
    };
    await runAt("08:00", (site) => receiveOrders(demo, site, date));
    await runAt("14:40", (site) => logWaste(demo, site, date));
    const transfer = TRANSFERS_BY_DAYS_AGO[countDaysBetween(date, demo.today)];
    if (transfer) await transferStock(sites, transfer);
    await runAt("15:30", (site) => placeOrders(site, date));
    for (const { index, items } of sites) {
      for (const item of items) item.actualQty -= calculateActualUse(demo, index, date, item);
    }
    if (isCountDate(date, demo.today)) await runAt("22:30", submitCount);
  }
};
