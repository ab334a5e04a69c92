import pg from 'pg';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 5000;

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const types = new pg.TypeOverrides();
// Rows come out spelled as the API spells them, so the rules in core/ read either.
types.setTypeParser(DATE, (day) => day);
types.setTypeParser(TIMESTAMPTZ, (instant) => new Date(instant).toISOString());
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);

// A named statement is parsed once a connection. Texts hold no values, so they are few.
const statementNames = new Map();
const prepared = ({ text, values }) => {
  if (!statementNames.has(text)) statementNames.set(text, `s${statementNames.size}`);
  return { name: statementNames.get(text), text, values };
};

/** Each method takes a statement made with the `sql` tag. */
const statementsOn = (connection) => ({
  rows: async (statement) => (await connection.query(prepared(statement))).rows,
  row: async (statement) => (await connection.query(prepared(statement))).rows[0],
  /** Resolves to the number of rows changed. */
  run: async (statement) => (await connection.query(prepared(statement))).rowCount,
});

// The statement under way rejects by itself. An unheard "error" event would end the process.
const survive = () => {};

const createPool = (connectionString, max) =>
  new pg.Pool({ connectionString, max, types, connectionTimeoutMillis: CONNECT_TIMEOUT_MS })
    .on('error', survive)
    .on('connect', (client) => client.on('error', survive));

export const openDatabase = (url) => {
  const pool = createPool(url, POOL_SIZE);
  return {
    ...statementsOn(pool),
    pool,
    /** For a library that holds connections for long, which requests must not wait behind. */
    openSidePool: (size) => createPool(url, size),
    transaction: async (work) => {
      const client = await pool.connect();
      try {
        await client.query('BEGIN');
        const result = await work(statementsOn(client));
        await client.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Releasing with an error discards a connection that could not roll back.
        await client.query('ROLLBACK').then(() => client.release(), client.release);
        throw error;
      }
    },
    close: () => pool.end(),
  };
};

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const AWAY_STATES = /^(08|53|57P|55000)/;
const AWAY_MESSAGES = /^(Connection terminated|timeout exceeded|Client .* not queryable)/;
const AWAY_SYSTEM_CODES = /^E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)/;

export const isDatabaseAway = ({ code, message, syscall }) =>
  syscall === 'connect' ||
  AWAY_SYSTEM_CODES.test(code) ||
  AWAY_STATES.test(code) ||
  AWAY_MESSAGES.test(message);
