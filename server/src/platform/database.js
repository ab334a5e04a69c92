import pg from 'pg';
import { raw } from 'sql-template-tag';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;
// JIT compilation takes many times longer than these short queries take to run.
const SESSION_OPTIONS = '-c jit=off';

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
// Rows use the API's representations, so the rules in core/ accept both.
types.setTypeParser(DATE, (day) => day);
types.setTypeParser(TIMESTAMPTZ, (instant) => new Date(instant).toISOString());
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

/** SQL that formats the timestamptz `column` as the type parser does, for use inside JSON. */
export const selectIsoInstant = (column) =>
  raw(`to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

// A named statement is parsed once per connection. Texts contain no values, so the map is bounded.
const statementNames = new Map();
const toPreparedStatement = ({ text, values }) => {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
};

/** Each method takes a statement built with the `sql` tag. */
const createQueryMethods = (connection) => {
  const runQuery = (statement) => connection.query(toPreparedStatement(statement));
  return {
    queryRows: async (statement) => (await runQuery(statement)).rows,
    queryRow: async (statement) => (await runQuery(statement)).rows[0],
    /** Resolves to the row count. */
    execute: async (statement) => (await runQuery(statement)).rowCount,
  };
};

// The in-flight query rejects on its own. An unhandled "error" event would crash the process.
const ignoreError = () => {};

const createPool = (options) =>
  new pg.Pool({
    ...options,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    options: SESSION_OPTIONS,
  })
    .on('error', ignoreError)
    .on('connect', (client) => client.on('error', ignoreError));

export const openDatabase = (url) => {
  const pool = createPool({ connectionString: url, max: POOL_SIZE, types });
  return {
    ...createQueryMethods(pool),
    pool,
    /**
     * For libraries with long-lived connections, which must not starve requests. It keeps pg's
     * default type parsers, since graphile-worker compares timestamps as Dates.
     */
    createDedicatedPool: (size) => createPool({ connectionString: url, max: size }),
    runTransaction: async (callback) => {
      const client = await pool.connect();
      try {
        await client.query('BEGIN');
        const result = await callback(createQueryMethods(client));
        await client.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Releasing with an error destroys a connection that failed to roll back.
        await client.query('ROLLBACK').then(() => client.release(), client.release);
        throw error;
      }
    },
    close: () => pool.end(),
  };
};

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_STATES = /^(08|53|57P|55000)/;
const UNAVAILABLE_MESSAGES = /^(Connection terminated|timeout exceeded|Client .* not queryable)/;
const NETWORK_ERROR_CODES = /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;

export const isDatabaseUnavailable = ({ code, message, syscall }) =>
  syscall === 'connect' ||
  NETWORK_ERROR_CODES.test(code) ||
  UNAVAILABLE_STATES.test(code) ||
  UNAVAILABLE_MESSAGES.test(message);
