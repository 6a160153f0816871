import { buildApp } from "../server/app.js";
import { databaseMediaStore } from "../server/modules/media/databaseStore.js";
import { createPool } from "../server/platform/database.js";
import { runRecurringTasks } from "../server/platform/jobs.js";
import { createAdjustableClock } from "./stand-ins/clock.js";
import { createMailbox } from "./stand-ins/mailbox.js";

export const DEV_APP_SECRET = "development-only-secret-0123456789";

const DEFAULT_CONFIG = {
  publicUrl: "http://localhost:3000",
  appSecret: DEV_APP_SECRET,
  trustProxy: false,
  logLevel: "error",
  requestsPerMinute: 1000000,
};

/** Starts the real server on a migrated database, with the mailbox and an adjustable clock handed in. */
export const startDevServer = async ({
  databaseUrl,
  host = "127.0.0.1",
  port = 0,
  mailbox = createMailbox(),
  config,
  ...overrides
}) => {
  const pool = createPool(databaseUrl, { max: 6, idleTimeoutMillis: 3000 });
  const clock = createAdjustableClock();
  const app = await buildApp({
    config: { ...DEFAULT_CONFIG, ...config },
    db: pool,
    mail: mailbox,
    sms: mailbox,
    media: databaseMediaStore,
    clock,
    ...overrides,
  });
  await app.listen({ host, port });

  return {
    app,
    pool,
    clock,
    mailbox,
    databaseUrl,
    url: `http://127.0.0.1:${app.server.address().port}`,
    runRecurringTasks: () => runRecurringTasks(app.services, (error) => Promise.reject(error)),
    stop: async () => {
      const closing = app.close();
      app.server.closeAllConnections();
      await closing;
      await pool.end();
    },
  };
};
