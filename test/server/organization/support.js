import { Logger, runOnce } from "graphile-worker";

/** Runs the queued mail jobs, and returns the messages that the mailbox holds for `email`. */
export const deliverQueuedMail = async ({ pool, mailbox }, email) => {
  await runOnce({
    pgPool: pool,
    noHandleSignals: true,
    logger: new Logger(() => () => {}),
    taskList: { sendMail: mailbox.send },
  });
  return mailbox.messages.filter(({ to }) => to === email);
};

export const findRoleId = async (owner, key) => (await owner.get("/roles")).data.find((role) => role.key === key).id;

/** Creates a role with `permissions`, and returns the client of a user who holds it at `nodeId`. */
export const addCustomUser = async (organization, permissions, nodeId) => {
  const role = await organization.owner.post("/roles", { name: permissions.join().slice(0, 100), permissions });
  return organization.addUser("crew", nodeId, { roleId: role.id });
};

export const countFulfilled = async (promises) =>
  (await Promise.allSettled(promises)).filter(({ status }) => status === "fulfilled").length;
