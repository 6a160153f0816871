import { memoize } from "#core/common/memoize.js";

const MAX_PREPARED_STATEMENTS = 1500;

// JIT compilation costs more than it saves on statements of this size.
const BEGIN_STATEMENT = "BEGIN; SET LOCAL ROLE pg_database_owner; SET LOCAL jit = off";

const preparedConfigsByText = new Map();

// pg copies a query config's own properties on every call, which is slow. It reads inherited ones in place.
const createQueryConfig = (settings) => Object.create({ rowMode: "array", ...settings });

const getPreparedConfig = (text, types) => {
  const { size } = preparedConfigsByText;
  if (size < MAX_PREPARED_STATEMENTS && !preparedConfigsByText.has(text)) {
    preparedConfigsByText.set(text, createQueryConfig({ name: `trivet_${size}`, text, types }));
  }
  return preparedConfigsByText.get(text);
};

const convertToCamelCase = (name) => name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());

// An object literal is built several times faster than an object with computed keys. The names come from our own SQL.
const getRowMapper = memoize((columnNames) => {
  const keys = columnNames.split("\0").map((name) => JSON.stringify(convertToCamelCase(name)));
  return new Function("values", `return { ${keys.map((key, index) => `${key}: values[${index}]`).join()} };`);
});

const mapRows = ({ fields, rows }) => rows.map(getRowMapper(fields.map((field) => field.name).join("\0")));

/**
 * Begins a transaction under row-level security on a pipelined pg `client`. Statements run in call order.
 * `db` runs `sql` tagged statements and returns column names in camelCase.
 * Pass `{ prepare: false }` for a statement whose best plan depends on its parameter values, and pg's `types` to
 * parse columns as their rows arrive. A prepared statement keeps the `types` of its first call.
 */
export const beginTransaction = (client) => {
  const deferredResults = [];
  let firstError;
  let isEnded = false;

  // The first failure aborts the transaction, so it is the cause of every later one.
  const throwFirstError = (error) => {
    firstError ??= error;
    throw firstError;
  };

  const runStatement = ({ text, values }, { prepare = true, types } = {}) => {
    // The other branches of a rejected Promise.all can still be running when another request has the connection.
    if (isEnded) throw new Error("A statement was issued after its transaction ended");
    if (firstError) throw firstError;
    const config = (prepare && getPreparedConfig(text, types)) || createQueryConfig({ text, types });
    return client.query(config, values).catch(throwFirstError);
  };

  const deferResult = (result) => deferredResults.push(result.catch((error) => (firstError ??= error)));

  deferResult(client.query(BEGIN_STATEMENT));
  return {
    db: {
      queryRows: async (statement, options) => mapRows(await runStatement(statement, options)),
      /** Returns the first row, or undefined. */
      queryRow: async (statement, options) => mapRows(await runStatement(statement, options))[0],
      /** Returns the affected row count. */
      execute: async (statement, options) => (await runStatement(statement, options)).rowCount,
      /** Sends a statement whose result is not needed. Its error is thrown by the next awaited one, or by the commit. */
      executeDeferred: (statement) => void deferResult(runStatement(statement)),
    },
    commit: async () => {
      isEnded = true;
      deferResult(client.query("COMMIT"));
      await Promise.all(deferredResults);
      // COMMIT rolls an aborted transaction back and reports no error.
      if (firstError) throw firstError;
    },
    rollBack: () => {
      isEnded = true;
      return client.query("ROLLBACK");
    },
    /** Waits for the deferred statements, and returns the error of the first that failed, or undefined. */
    findDeferredError: async () => (await Promise.all(deferredResults)).find((result) => result instanceof Error),
  };
};
