import closeWithGrace from "close-with-grace";
import { buildApp } from "./app.js";
import { databaseMediaStore } from "./modules/media/databaseStore.js";
import { readConfig } from "./platform/config.js";
import { createPool } from "./platform/database.js";
import { logFailure } from "./platform/errorHandler.js";
import { startJobWorker } from "./platform/jobs.js";
import { createSmtpSender } from "./platform/mail.js";
import { migrateDatabase } from "./platform/migrate.js";

const SHUTDOWN_TIMEOUT_MS = 20000;
const IDLE_CHECK_INTERVAL_MS = 100;

const startServer = async () => {
  const config = readConfig(process.env);
  const db = createPool(config.databaseUrl);
  await migrateDatabase(db);
  const app = await buildApp({ config, db, mail: createSmtpSender(config), media: databaseMediaStore });
  const worker = await startJobWorker(app);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
    if (err) logFailure(app.log, err, "process");
    // A keep-alive connection that was busy when closing began would otherwise stay open after its response.
    setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await Promise.all([app.close(), worker.stop()]);
    // A job can have published a change after the app had closed.
    await app.services.changePublisher.stop();
    await db.end();
  });
  await app.listen({ host: config.host, port: config.port });
};

startServer().catch((error) => {
  console.error(`Trivet could not start. ${error.message || error.code}`);
  process.exit(1);
});
