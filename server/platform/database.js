import pg from "pg";
import parseTimestamp from "postgres-date";

const DATE_ARRAY_OID = 1182;
const NUMERIC_ARRAY_OID = 1231;
const TEXT_ARRAY_OID = 1009;

// By default pg parses dates in the process time zone and numeric arrays as floats. Both stay strings here.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(DATE_ARRAY_OID, pg.types.getTypeParser(TEXT_ARRAY_OID));
types.setTypeParser(NUMERIC_ARRAY_OID, pg.types.getTypeParser(TEXT_ARRAY_OID));

// pg bundles an older and slower version of this parser.
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseTimestamp);

// A timestamp without a zone comes from formatInstant: "2027-01-08 09:30:00.5" becomes "2027-01-08T09:30:00.500Z".
types.setTypeParser(
  pg.types.builtins.TIMESTAMP,
  (text) => `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, 23).padEnd(3, "0")}Z`,
);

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
    // A statement is sent without waiting for the results of earlier ones. They still run in order.
    pipeline: true,
    ...options,
  });
  // A lost connection rejects its pending query and leaves the pool. Without listeners it would end the process.
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));
  return pool;
};
