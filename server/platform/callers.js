import { LRUCache } from "lru-cache";
import sql from "sql-template-tag";
import { PERMISSIONS } from "#core/organization/permissions.js";
import { hashText } from "./credentials.js";
import { createProblem } from "./problems.js";

const SYSTEM_CALLER = { kind: "system", permissions: PERMISSIONS };
const ANONYMOUS_CALLER = { kind: "anonymous", permissions: [] };

/** The SQLSTATE with which confirm_caller aborts a transaction. */
export const CALLER_NOT_CONFIRMED = "TV001";

const callerJsonByTokenHash = new LRUCache({ max: 10000 });

/** Returns the id under which the caller's audit entries and idempotency keys are stored. */
export const getActorId = (caller) => caller.userId ?? caller.credentialId;

const authenticateToken = async (db, { tokenHash, idempotencyKey, now }) => {
  const { callerJson, storedRequest } = await db.queryRow(sql`
    SELECT caller::text AS caller_json,
      lock_idempotency_key(coalesce(caller ->> 'userId', caller ->> 'credentialId')::uuid, ${idempotencyKey})
        AS stored_request
    FROM authenticate_token(${tokenHash}, ${now}) AS caller`);
  if (!callerJson) {
    callerJsonByTokenHash.delete(tokenHash);
    throw createProblem("not_signed_in");
  }
  callerJsonByTokenHash.set(tokenHash, callerJson);
  return { caller: JSON.parse(callerJson), storedRequest };
};

/**
 * Returns `{ caller, storedRequest }`. The latter is the caller's earlier request with `idempotencyKey`, or null.
 * With `useCache`, a known token's caller is returned at once and checked by the transaction's first statement. If
 * that fails with CALLER_NOT_CONFIRMED, PostgreSQL runs none of the later ones.
 */
export const identifyCaller = async (db, { token, orgId, idempotencyKey }, { now, useCache }) => {
  if (!token) return { caller: { ...(orgId ? SYSTEM_CALLER : ANONYMOUS_CALLER) }, storedRequest: null };
  const tokenHash = hashText(token);
  const callerJson = useCache && callerJsonByTokenHash.get(tokenHash);
  if (!callerJson) return authenticateToken(db, { tokenHash, idempotencyKey, now });

  const caller = JSON.parse(callerJson);
  db.executeDeferred(
    sql`SELECT confirm_caller(${tokenHash}, ${now}, ${callerJson}, ${getActorId(caller)}, ${idempotencyKey})`,
  );
  return { caller, storedRequest: null };
};
