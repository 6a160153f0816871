import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { DEV_APP_SECRET } from "../../dev/server.js";
import { waitUntil } from "./waitUntil.js";

const PRODUCTION_ENTRY = fileURLToPath(new URL("../../server/main.js", import.meta.url));

/** Runs the production entry in a child process on the loopback interface. `smtp` is a startSmtpServer result. */
export const startServerProcess = async ({
  databaseUrl,
  smtp,
  port = 0,
  entry = PRODUCTION_ENTRY,
  nodeArguments = [],
  settings = {},
}) => {
  const child = spawn(process.execPath, [...nodeArguments, entry], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtp.url,
      MAIL_FROM: "Trivet <trivet@example.com>",
      PUBLIC_URL: "http://127.0.0.1",
      APP_SECRET: DEV_APP_SECRET,
      HOST: "127.0.0.1",
      PORT: String(port),
      ...settings,
    },
  });
  const exited = once(child, "exit");
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));

  const url = await waitUntil(
    () => {
      if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}: ${output}`);
      return /listening at (http:[^"\s]+)/.exec(output)?.[1];
    },
    { timeoutMs: 60000 },
  );
  return {
    url,
    pid: child.pid,
    mailbox: smtp.mailbox,
    readOutput: () => output,
    /** Sends `signal` and resolves to the exit code. */
    stop: async ({ signal = "SIGTERM" } = {}) => {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};
