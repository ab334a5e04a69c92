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

const idParams = ids('id');
const entryParams = ids('id', 'entryId');

const CSV_FILES = {
  'statement.csv': service.listStatementCsvRows,
  'books/statement.csv': service.listStatementCsvRows,
  'books/payments.csv': service.listPaymentCsvRows,
};

export const routes = (app, context) => {
  app.get(
    '/teams/:id/books',
    { schema: { params: idParams, querystring: booksQuerySchema } },
    ({ userId, params, query }) => service.getBooks(context, userId, params.id, query),
  );

  app.get(
    '/teams/:id/statement',
    { schema: { params: idParams, querystring: periodSchema } },
    ({ userId, params, query }) => service.getStatementTotals(context, userId, params.id, query),
  );

  app.post(
    '/teams/:id/cashbook',
    { schema: { params: idParams, body: signedEntrySchema } },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await entries.createSignedEntry(context, userId, params.id, body)),
  );

  for (const [path, listRows] of Object.entries(CSV_FILES)) {
    app.get(
      `/teams/:id/${path}`,
      { schema: { params: idParams, querystring: csvQuerySchema } },
      async ({ userId, params, query }, reply) =>
        replyWithCsv(reply, basename(path), await listRows(context, userId, params.id, query)),
    );
  }

  app.put(
    '/teams/:id/books/settings',
    { schema: { params: idParams, body: booksSettingsSchema } },
    ({ userId, params, body }) => service.updateSettings(context, userId, params.id, body),
  );

  app.post(
    '/teams/:id/books/entries',
    { schema: { params: idParams, body: entrySchema } },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await entries.createEntry(context, userId, params.id, body)),
  );

  app.put(
    '/teams/:id/books/entries/:entryId',
    { schema: { params: entryParams, body: entrySchema } },
    ({ userId, params, body }) =>
      entries.updateEntry(context, userId, params.id, params.entryId, body),
  );

  app.delete(
    '/teams/:id/books/entries/:entryId',
    { schema: { params: entryParams } },
    async ({ userId, params }, reply) => {
      await entries.deleteEntry(context, userId, params.id, params.entryId);
      return reply.code(204).send();
    },
  );
};
