// `npm run dev`: the real server on PostgreSQL with the demo organization, and the Expo dev server.
import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { networkInterfaces } from "node:os";
import pg from "pg";
import QRCode from "qrcode";
import { createPool } from "../server/platform/database.js";
import { startJobWorker } from "../server/platform/jobs.js";
import { migrateDatabase } from "../server/platform/migrate.js";
import { DEV_DATABASE_URL, hasDatabase, withAdminClient } from "./databases.js";
import { loadDemo } from "./demo/loadDemo.js";
import { DEMO_PIN } from "./demo/people/staff.js";
import { DEMO_LOGINS } from "./demo/settings.js";
import { startDevServer } from "./server.js";
import { createMailbox } from "./stand-ins/mailbox.js";
import { serveMailboxPage } from "./stand-ins/mailboxPage.js";

const API_PORT = Number(process.env.PORT ?? 3000);
const MAILBOX_PORT = API_PORT + 1;
const APP_PORT = Number(process.env.APP_PORT ?? 8081);

const prepareDatabase = async () => {
  const name = new URL(DEV_DATABASE_URL).pathname.slice(1);
  await withAdminClient(async (client) => {
    if (!(await hasDatabase(client, name))) await client.query(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  });
  const pool = createPool(DEV_DATABASE_URL);
  await migrateDatabase(pool);
  const { rowCount } = await pool.query("SELECT FROM users WHERE email = $1", [DEMO_LOGINS.owner]);
  await pool.end();
  if (rowCount > 0) return;
  console.log("Loading the demo organization. This happens once.");
  await loadDemo(DEV_DATABASE_URL);
};

const printAddresses = async () => {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
  const phoneUrl = `exp://${lanAddress ?? "127.0.0.1"}:${APP_PORT}`;
  console.log(`
${await QRCode.toString(phoneUrl, { type: "terminal", small: true })}
Trivet is running. Ctrl-C stops it.
  Browser   http://localhost:${APP_PORT}
  Phone     ${phoneUrl} (scan the code above with Expo Go)
  API       http://localhost:${API_PORT}
  Mailbox   http://localhost:${MAILBOX_PORT} (sign-in codes also print here)

Test logins, or use any new email to start an empty organization:
${Object.entries(DEMO_LOGINS)
  .map(([role, email]) => `  ${role.padEnd(11)} ${email}`)
  .join("\n")}
Every demo employee's kiosk PIN is ${DEMO_PIN}.
`);
};

const startExpo = () =>
  spawn(process.execPath, [createRequire(import.meta.url).resolve("expo/bin/cli"), "start", "--port", APP_PORT], {
    cwd: fileURLToPath(new URL(".", import.meta.url)),
    stdio: ["ignore", "inherit", "inherit"],
    // The Expo CLI then needs no network access and no account.
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_PUBLIC_API_PORT: API_PORT,
    },
  });

const startDevelopment = async () => {
  await prepareDatabase();
  const mailbox = createMailbox(({ to, subject, text }) => console.log(`Mail to ${to}: ${subject ?? text}`));
  const config = { publicUrl: `http://localhost:${APP_PORT}` };
  const server = await startDevServer({
    databaseUrl: DEV_DATABASE_URL,
    host: "0.0.0.0",
    port: API_PORT,
    mailbox,
    config,
  });
  await startJobWorker(server.app);
  serveMailboxPage(mailbox, MAILBOX_PORT);

  const expo = startExpo();
  expo.once("exit", (code) => process.exit(code ?? 0));
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => expo.kill(signal));
  await printAddresses();
};

startDevelopment().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
