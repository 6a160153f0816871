import pg from "pg";

const MAX_PREPARED_STATEMENTS = 1500;
const DATE_ARRAY_OID = 1182;
const NUMERIC_ARRAY_OID = 1231;
const TEXT_ARRAY_OID = 1009;

// By default pg parses dates in the process time zone and numeric arrays as floats. Both stay strings here.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(DATE_ARRAY_OID, pg.types.getTypeParser(TEXT_ARRAY_OID));
types.setTypeParser(NUMERIC_ARRAY_OID, pg.types.getTypeParser(TEXT_ARRAY_OID));

const ignoreError = () => {};

export const createPool = (connectionString, options = {}) => {
  const pool = new pg.Pool({
    connectionString,
    types,
    max: 10,
    connectionTimeoutMillis: 10000,
    // Prepared statements live as long as their connection.
    idleTimeoutMillis: 10 * 60 * 1000,
    keepAlive: true,
    ...options,
  });
  // A lost connection rejects its pending query and leaves the pool. Without listeners it would end the process.
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));
  return pool;
};

const statementNames = new Map();

const getStatementName = (text) => {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `trivet_${statementNames.size}`);
  }
  return statementNames.get(text);
};

const camelCaseNames = new Map();

const convertToCamelCase = (name) => {
  if (!camelCaseNames.has(name))
    camelCaseNames.set(
      name,
      name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()),
    );
  return camelCaseNames.get(name);
};

const mapRows = ({ fields, rows }) => {
  const keys = fields.map((field) => convertToCamelCase(field.name));
  // V8 turns an object into a slow dictionary when it gains many computed keys. Copies of one template stay fast.
  const template = Object.fromEntries(keys.map((key) => [key, null]));
  return rows.map((values) => {
    const record = { ...template };
    for (let index = 0; index < keys.length; index += 1) record[keys[index]] = values[index];
    return record;
  });
};

/**
 * Runs `sql` tagged statements on a pg client or pool. Column names are returned in camelCase.
 * Pass `{ prepare: false }` for a statement whose best plan depends on its parameter values.
 */
export const createQueryRunner = (client) => {
  const runStatement = ({ text, values }, { prepare = true } = {}) =>
    client.query({ name: prepare ? getStatementName(text) : undefined, text, values, rowMode: "array" });
  return {
    queryRows: async (statement, options) => mapRows(await runStatement(statement, options)),
    /** Returns the first row, or undefined. */
    queryRow: async (statement, options) => mapRows(await runStatement(statement, options))[0],
    /** Returns the affected row count. */
    execute: async (statement, options) => (await runStatement(statement, options)).rowCount,
  };
};
