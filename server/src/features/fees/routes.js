import { ids } from '@takkyu/core/common/fields.js';
import {
  confirmationQuerySchema,
  expenseChangesSchema,
  expenseQuerySchema,
  newExpenseSchema,
  newPaymentSchema,
  paymentChangesSchema,
  splitSchema,
  waiverChangesSchema,
} from '@takkyu/core/fees/schemas.js';
import * as payments from './payments.js';
import * as service from './service.js';
import { splitExpense } from './split.js';
import { addBalanceRoutes, addMonthlyDuesRoutes } from './teamRoutes.js';
import { changeWaivers } from './waivers.js';

const idParams = ids('id');
const paymentParams = ids('id', 'userId');

export const routes = (app, context) => {
  app.get('/expenses', { schema: { querystring: expenseQuerySchema } }, ({ userId, query }) =>
    service.listExpenses(context, userId, query),
  );

  app.post('/expenses', { schema: { body: newExpenseSchema } }, async ({ userId, body }, reply) =>
    reply.code(201).send(await service.createExpense(context, userId, body)),
  );

  app.get('/expenses/:id', { schema: { params: idParams } }, ({ userId, params }) =>
    service.getExpense(context, userId, params.id),
  );

  app.patch(
    '/expenses/:id',
    { schema: { params: idParams, body: expenseChangesSchema } },
    ({ userId, params, body }) => service.updateExpense(context, userId, params.id, body),
  );

  app.delete(
    '/expenses/:id',
    { schema: { params: idParams, querystring: confirmationQuerySchema } },
    async ({ userId, params, query }, reply) => {
      await service.deleteExpense(context, userId, params.id, query);
      return reply.code(204).send();
    },
  );

  app.post(
    '/expenses/:id/payments',
    { schema: { params: idParams, body: newPaymentSchema } },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await payments.addPayment(context, userId, params.id, body.userId)),
  );

  app.put(
    '/expenses/:id/payments/:userId',
    { schema: { params: paymentParams, body: paymentChangesSchema } },
    ({ userId, params, body }) =>
      payments.updatePayment(context, userId, params.id, params.userId, body),
  );

  app.get(
    '/expenses/:id/payments/:userId/history',
    { schema: { params: paymentParams } },
    ({ userId, params }) => payments.getPaymentHistory(context, userId, params.id, params.userId),
  );

  app.post(
    '/expenses/:id/waivers',
    { schema: { params: idParams, body: waiverChangesSchema } },
    ({ userId, params, body }) => changeWaivers(context, userId, params.id, body),
  );

  app.post(
    '/expenses/:id/split',
    { schema: { params: idParams, body: splitSchema } },
    ({ userId, params, body }) => splitExpense(context, userId, params.id, body),
  );

  addBalanceRoutes(app, context);
  addMonthlyDuesRoutes(app, context);
};
