import pg from 'pg';
import { raw } from 'sql-template-tag';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;
// How long after `timeoutMs` PostgreSQL may take to report that it cancelled the statement.
const CANCELLATION_MARGIN_MS = 1000;
const READ_TIMEOUT_MESSAGE = 'Query read timeout';
// JIT compilation and starting parallel workers take longer than these short queries run.
const SESSION_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0';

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

/** pg keeps a connection after `query_timeout`, and later queries wait behind the unanswered one. */
class CloseOnTimeoutClient extends pg.Client {
  query(...queryArguments) {
    const result = super.query(...queryArguments);
    // `result` is undefined for pool.query, which passes a callback and closes the connection itself.
    result?.catch((error) => error.message === READ_TIMEOUT_MESSAGE && this.end());
    return result;
  }
}

const getTimeoutOptions = (timeoutMs) => ({
  statement_timeout: timeoutMs,
  // Releases the locks of a process that stopped responding inside a transaction.
  idle_in_transaction_session_timeout: timeoutMs,
  query_timeout: timeoutMs + CANCELLATION_MARGIN_MS,
});

const createPool = (options) =>
  new pg.Pool({
    ...options,
    Client: CloseOnTimeoutClient,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    options: SESSION_OPTIONS,
  })
    .on('error', ignoreError)
    .on('connect', (client) => client.on('error', ignoreError));

/** `timeoutMs` limits each statement. Without it, as for migrations, there is no limit. */
export const openDatabase = (url, { poolSize = POOL_SIZE, timeoutMs } = {}) => {
  const options = { connectionString: url, ...(timeoutMs && getTimeoutOptions(timeoutMs)) };
  const pool = createPool({ ...options, max: poolSize, types });
  return {
    ...createQueryMethods(pool),
    pool,
    /**
     * For libraries with long-lived connections, which must not starve requests. It keeps pg's
     * default type parsers, since graphile-worker compares timestamps as Dates.
     */
    createDedicatedPool: (size) => createPool({ ...options, max: size }),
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

// SQLSTATE classes: connection exception, insufficient resources, operator intervention (which
// includes statement_timeout). 25P03 is idle_in_transaction_session_timeout.
const UNAVAILABLE_STATES = /^(08|53|57|55000|25P03)/;
const UNAVAILABLE_MESSAGES = /^(Connection terminated|timeout exceeded|Client .* not queryable)/;
const NETWORK_ERROR_CODES = /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;

export const isDatabaseUnavailable = ({ code, message, syscall }) =>
  syscall === 'connect' ||
  message === READ_TIMEOUT_MESSAGE ||
  NETWORK_ERROR_CODES.test(code) ||
  UNAVAILABLE_STATES.test(code) ||
  UNAVAILABLE_MESSAGES.test(message);
