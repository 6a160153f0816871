import { readdirSync } from "node:fs";
import { createRandom } from "../../core/common/random.js";
import { addDays, getBusinessDate, listDates, resolveLocalTime } from "../../core/common/time.js";
import { startDevServer } from "../server.js";
import { DEMO_TIMEZONE } from "./settings.js";

const HISTORY_DAY_COUNT = 56;
const STEPS_DIRECTORY = new URL("./steps/", import.meta.url);

/**
 * Loads the demo organization through the API, one file of steps/ at a time, in name order.
 * Each exports `loadStep(demo)` and may add what later steps need to `demo`.
 */
export const loadDemo = async (databaseUrl) => {
  const server = await startDevServer({ databaseUrl });
  const now = new Date();
  const today = getBusinessDate(now, { timezone: DEMO_TIMEZONE });
  const getInstant = (date, time) => resolveLocalTime(date, time, DEMO_TIMEZONE);
  const demo = {
    server,
    now,
    today,
    timezone: DEMO_TIMEZONE,
    dates: listDates(addDays(today, -HISTORY_DAY_COUNT), today),
    getInstant,
    /** Sets the server's clock to a local date and time, so that records are created as of then. Never past now. */
    setClock: (date, time) => server.clock.setTime(Math.min(getInstant(date, time), now)),
  };
  try {
    for (const file of readdirSync(STEPS_DIRECTORY).sort()) {
      const { loadStep } = await import(new URL(file, STEPS_DIRECTORY));
      demo.random = createRandom(Number.parseInt(file, 10));
      server.clock.setTime(null);
      await loadStep(demo);
    }
    // The history's invitations and orders are not mailed.
    await server.pool.query("SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs");
    await server.pool.query("ANALYZE");
  } finally {
    await server.stop();
  }
};
