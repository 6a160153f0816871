import pg from "pg";
import sql from "sql-template-tag";
import { hasPermission, PERMISSIONS } from "#core/organization/permissions.js";
import { hashText } from "./credentials.js";
import { createQueryRunner } from "./database.js";
import { createEffects } from "./effects.js";
import { createProblem } from "./problems.js";
import { createScope, loadTree } from "./scope.js";

// JIT compilation costs more than it saves on statements of this size.
const BEGIN_STATEMENT = "BEGIN; SET LOCAL ROLE pg_database_owner; SET LOCAL jit = off";

const beginTransaction = async (client, { token, orgId }, now) => {
  if (!token) {
    await client.query(BEGIN_STATEMENT);
    return orgId ? { kind: "system", permissions: PERMISSIONS } : { kind: "anonymous", permissions: [] };
  }
  const literals = [hashText(token), now.toISOString()].map(pg.escapeLiteral);
  const results = await client.query(`${BEGIN_STATEMENT}; SELECT authenticate_token(${literals.join()}) AS caller`);
  const { caller } = results.at(-1).rows[0];
  if (!caller) throw createProblem("not_signed_in");
  return caller;
};

const createContext = ({ services, db, caller, now, effects }) => {
  const context = {
    services,
    db,
    caller,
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
    bindOrganization: (orgId) => db.execute(sql`SELECT set_config('trivet.org_id', ${orgId}, true)`),
    /** Queues `{ to, subject, text, replyTo, attachments }`. It is sent, with retries, if the transaction commits. */
    enqueueMail: (message) => db.execute(sql`SELECT enqueue_job('sendMail', ${JSON.stringify(message)})`),
  };
  return Object.assign(context, effects.methods);
};

/**
 * Runs `action(context)` in one transaction under row-level security and returns its result.
 * `identity` is `{ token }` for a bearer, `{ orgId }` for background work, or `{}` for a public request.
 */
export const runInContext = async (services, identity, action) => {
  const client = await services.pool.connect();
  const effects = createEffects();
  let result;
  try {
    const now = services.clock.now();
    const caller = await beginTransaction(client, identity, now);
    const context = createContext({ services, db: createQueryRunner(client), caller, now, effects });
    if (identity.orgId) await context.bindOrganization(identity.orgId);
    if (identity.orgId || caller.orgId) await context.loadScope(caller.treeVersion);
    result = await action(context);
    await client.query(effects.buildCommitStatement(context));
    client.release();
  } catch (error) {
    await client.query("ROLLBACK").then(
      () => client.release(),
      (rollbackError) => client.release(rollbackError),
    );
    throw error;
  }
  for (const callback of effects.commitCallbacks) await callback();
  return result;
};
