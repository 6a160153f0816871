import Big from "big.js";
import { roundAmount, sumDecimals } from "../../../core/common/decimal.js";
import { spreadAmount } from "../../../core/sales/spread.js";
import { createApiClient } from "../../apiClient.js";
import { HOURLY_SHARES, listItemsSold } from "../menu.js";

const sumNumbers = (values) => values.reduce((total, value) => total + value, 0);

/** Returns the sales of the hours of `date` that have begun, or null before the restaurant opens. */
const buildSalesDay = (demo, restaurantIndex, date) => {
  const hasBegun = (hour) =>
    date < demo.today || demo.getInstant(date, `${String(hour).padStart(2, "0")}:00`) <= demo.now;
  const shares = HOURLY_SHARES.map((share, hour) => (hasBegun(hour) ? share : 0));
  const dayFraction = sumNumbers(shares) / sumNumbers(HOURLY_SHARES);
  if (dayFraction === 0) return null;

  const items = listItemsSold(restaurantIndex, date).map(({ name, price, qty: fullDayQty }) => {
    const qty = Math.round(fullDayQty * dayFraction);
    return { name, qty, sales: roundAmount(new Big(price).times(qty)) };
  });
  const sales = roundAmount(sumDecimals(items.map((item) => item.sales)));
  const weights = shares.map((share) => Math.round(share * (8800 + demo.random() * 2400)));
  return { date, sales, hourly: spreadAmount(sales, weights), items };
};

/** Each restaurant's register posts its days, hours and items sold with an API key. */
export const loadStep = async (demo) => {
  await Promise.all(
    demo.restaurants.map(async ({ id: nodeId, name, manager }, index) => {
      const days = demo.dates.map((date) => buildSalesDay(demo, index, date)).filter(Boolean);
      const { token } = await manager.post("/api-keys", { nodeId, name: `${name} register` });
      const register = createApiClient(demo.server.url, token);
      for (const day of days) await register.post("/sales-days", { ...day, nodeId });
    }),
  );
};
