import { getFiscalYear, getFiscalYearRange } from '@takkyu/core/books/fiscalYears.js';
import { buildStatement } from '@takkyu/core/books/statement.js';
import { day, id, record, required } from '@takkyu/core/common/fields.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { decodeCursor, toPage } from '../../platform/pagination.js';
import { getToday } from '../../platform/timeZone.js';
import { requireRole, runTeamWrite } from '../teams/access.js';
import { buildPaymentRows, buildStatementRows } from './csvRows.js';
import * as queries from './queries.js';

const sortKeySchema = record({ date: required(day()), id: required(id()) });

/** `year` is null for an explicit range. */
const resolveRange = (query, { fiscalStartMonth }, today) => {
  if (query.from) return { year: null, from: query.from, to: query.to };
  const year = query.year ?? getFiscalYear(today, fiscalStartMonth);
  return { year, ...getFiscalYearRange(year, fiscalStartMonth) };
};

/** Checks the caller's role, and resolves to the team's `settings` and the requested `period`. */
const resolveScope = async (context, userId, teamId, query) => {
  await requireRole(context.db, userId, teamId, handlesFees);
  const settings = await queries.findSettings(context.db, teamId);
  const range = resolveRange(query, settings, getToday(context));
  return { settings, range, period: { ...range, teamId, timeZone: context.settings.TIME_ZONE } };
};

const loadStatement = async (context, { settings, range, period }) => {
  const [totals, arrears] = await Promise.all([
    queries.listMonthlyTotals(context.db, period),
    queries.sumArrears(context.db, period, getToday(context)),
  ]);
  return buildStatement({ range, openingBalance: settings.openingBalance ?? 0, totals, arrears });
};

/** Only the first page has a `statement`. */
export const getBooks = async (context, userId, teamId, query) => {
  const sortKey = decodeCursor(query.cursor, sortKeySchema);
  const scope = await resolveScope(context, userId, teamId, query);
  const [statement, rows] = await Promise.all([
    sortKey ? null : loadStatement(context, scope),
    queries.listLedgerPage(context.db, scope.period, { limit: query.limit, sortKey }),
  ]);
  return { settings: scope.settings, statement, ...toPage(rows, query.limit, sortKeySchema) };
};

export const getStatementTotals = async (context, userId, teamId, query) => {
  const scope = await resolveScope(context, userId, teamId, query);
  const { from, to, opening, income, spending, closing } = await loadStatement(context, scope);
  return { from, to, opening, income: income.total, spending: spending.total, closing };
};

export const listStatementCsvRows = async (context, userId, teamId, query) => {
  const scope = await resolveScope(context, userId, teamId, query);
  const [statement, ledger] = await Promise.all([
    loadStatement(context, scope),
    queries.listLedger(context.db, scope.period),
  ]);
  const { teamName } = scope.settings;
  return buildStatementRows({ teamName, statement, ledger }, query.language);
};

export const listPaymentCsvRows = async (context, userId, teamId, query) => {
  const { period } = await resolveScope(context, userId, teamId, query);
  return buildPaymentRows(await queries.listPaymentLines(context.db, period), query.language);
};

export const updateSettings = async ({ db, live }, userId, teamId, settings) => {
  await runTeamWrite(db, userId, teamId, handlesFees, (tx) =>
    queries.updateSettings(tx, teamId, settings),
  );
  live.notifyTeam(teamId, 'books', teamId);
  return settings;
};
