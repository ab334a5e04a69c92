import { basename } from 'node:path';
import {
  booksQuerySchema,
  booksSettingsSchema,
  csvQuerySchema,
  entrySchema,
  periodSchema,
  signedEntrySchema,
} from '@takkyu/core/books/schemas.js';
import { ids } from '@takkyu/core/common/fields.js';
import { replyWithCsv } from '../../platform/csv.js';
import * as entries from './entries.js';
import * as service from './service.js';

const teamParams = ids('teamId');
const entryParams = ids('teamId', 'id');

const CSV_FILES = {
  'statement.csv': service.listStatementCsvRows,
  'books/statement.csv': service.listStatementCsvRows,
  'books/payments.csv': service.listPaymentCsvRows,
};

export const routes = (app, context) => {
  app.get(
    '/teams/:teamId/books',
    { schema: { params: teamParams, querystring: booksQuerySchema } },
    ({ userId, params, query }) => service.getBooks(context, userId, params.teamId, query),
  );

  app.get(
    '/teams/:teamId/statement',
    { schema: { params: teamParams, querystring: periodSchema } },
    ({ userId, params, query }) =>
      service.getStatementTotals(context, userId, params.teamId, query),
  );

  app.post(
    '/teams/:teamId/cashbook',
    { schema: { params: teamParams, body: signedEntrySchema } },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await entries.createSignedEntry(context, userId, params.teamId, body)),
  );

  for (const [path, listRows] of Object.entries(CSV_FILES)) {
    app.get(
      `/teams/:teamId/${path}`,
      { schema: { params: teamParams, querystring: csvQuerySchema } },
      async ({ userId, params, query }, reply) =>
        replyWithCsv(reply, basename(path), await listRows(context, userId, params.teamId, query)),
    );
  }

  app.put(
    '/teams/:teamId/books/settings',
    { schema: { params: teamParams, body: booksSettingsSchema } },
    ({ userId, params, body }) => service.updateSettings(context, userId, params.teamId, body),
  );

  app.post(
    '/teams/:teamId/books/entries',
    { schema: { params: teamParams, body: entrySchema } },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await entries.createEntry(context, userId, params.teamId, body)),
  );

  app.put(
    '/teams/:teamId/books/entries/:id',
    { schema: { params: entryParams, body: entrySchema } },
    ({ userId, params, body }) =>
      entries.updateEntry(context, userId, params.teamId, params.id, body),
  );

  app.delete(
    '/teams/:teamId/books/entries/:id',
    { schema: { params: entryParams } },
    async ({ userId, params }, reply) => {
      await entries.deleteEntry(context, userId, params.teamId, params.id);
      return reply.code(204).send();
    },
  );
};
