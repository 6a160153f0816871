import { Logger, run } from "graphile-worker";
import { runInContext } from "./context.js";
import { logFailure } from "./errorHandler.js";
import { importModuleFiles } from "./modules.js";

/**
 * Runs every function in the `recurringTasks` array of each module's jobs.js, once per organization.
 * A task receives a system context and must be idempotent. One failure does not stop the others.
 */
export const runRecurringTasks = async (services, onError) => {
  const tasks = (await importModuleFiles("jobs.js")).flatMap((module) => module.recurringTasks);
  const now = services.clock.now();
  await services.pool.query("DELETE FROM attempt_counters WHERE expires_at < $1", [now]);
  await services.pool.query("DELETE FROM sign_in_codes WHERE expires_at < $1", [now]);
  const { rows: organizations } = await services.pool.query("SELECT id FROM organizations");
  for (const { id } of organizations) {
    for (const task of tasks) await runInContext(services, { orgId: id }, task).catch(onError);
  }
};

/** Starts the job worker of this process. graphile-worker runs each job and cron tick in one process only. */
export const startJobWorker = ({ services, log }) =>
  run({
    pgPool: services.pool,
    concurrency: 2,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => level === "error" && log.error(message)),
    crontab: "*/5 * * * * runRecurringTasks ?max=1&jobKey=recurring",
    taskList: {
      sendMail: (message) => services.mail.send(message),
      runRecurringTasks: () => runRecurringTasks(services, (error) => logFailure(log, error, "recurring task")),
    },
  });
