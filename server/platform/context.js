import sql from "sql-template-tag";
import { hasPermission } from "#core/organization/permissions.js";
import { CALLER_NOT_CONFIRMED, identifyCaller } from "./callers.js";
import { createEffects } from "./effects.js";
import { createProblem } from "./problems.js";
import { createScope, loadTree } from "./scope.js";
import { beginTransaction } from "./transaction.js";

const createContext = ({ services, db, caller, storedRequest, now, effects }) => {
  const context = {
    services,
    db,
    caller,
    storedRequest,
    now,
    hasPermission: (permission) => hasPermission(caller.permissions, permission),
    requirePermission: (permission) => {
      if (!context.hasPermission(permission)) throw createProblem("permission_denied", { permission });
    },
    /** Sets `organization`, `tree` (every node, unscoped) and `scope`. Call it again after changing a node. */
    loadScope: async (treeVersion) => {
      context.tree = await loadTree(db, treeVersion);
      context.organization = context.tree.organization;
      context.scope = createScope(context.tree, caller.nodeId ?? context.tree.nodes[0].id);
    },
    /** Binds row-level security to `orgId`, for a caller whose organization is found during the request. */
    bindOrganization: (orgId) => db.executeDeferred(sql`SELECT set_config('trivet.org_id', ${orgId}, true)`),
    /** Queues `{ to, subject, text, replyTo, attachments }`. It is sent, with retries, if the transaction commits. */
    enqueueMail: (message) => db.execute(sql`SELECT enqueue_job('sendMail', ${JSON.stringify(message)})`),
  };
  return Object.assign(context, effects.methods);
};

/**
 * Runs `action(context)` in one transaction under row-level security and returns its result.
 * `identity` is `{ token, idempotencyKey }` for a bearer, `{ orgId }` for background work, or `{}` for a public request.
 * When a cached caller proves outdated, `action` runs again. Its first run has then read and written nothing.
 * The async function `convertResult` runs while the commit is awaited, and its value replaces the result.
 */
export const runInContext = async (services, identity, action, { useCache = true, convertResult } = {}) => {
  const client = await services.pool.connect();
  const effects = createEffects();
  const { db, commit, rollBack, findDeferredError } = beginTransaction(client);
  let context;
  let result;
  try {
    const now = services.clock.now();
    const { caller, storedRequest } = await identifyCaller(db, identity, { now, useCache });
    context = createContext({ services, db, caller, storedRequest, now, effects });
    if (identity.orgId) context.bindOrganization(identity.orgId);
    if (identity.orgId || caller.orgId) await context.loadScope(caller.treeVersion);
    result = await action(context);
    effects.writeEffects(context);
    [, result] = await Promise.all([commit(), convertResult ? convertResult(result) : result]);
    client.release();
  } catch (error) {
    await rollBack().then(
      () => client.release(),
      (rollbackError) => client.release(rollbackError),
    );
    // A refusal by the action counts only if the statements before it succeeded, the caller's confirmation among them.
    const cause = (await findDeferredError()) ?? error;
    if (cause.code !== CALLER_NOT_CONFIRMED) throw cause;
    return runInContext(services, identity, action, { useCache: false, convertResult });
  }
  await effects.runCommitEffects(context);
  return result;
};
