import { ids } from '@takkyu/core/common/fields.js';
import * as schemas from '@takkyu/core/fees/schemas.js';
import * as balances from './balances.js';
import * as monthlyDues from './monthlyDues.js';
import * as settlements from './settlements.js';

const idParams = ids('id');
const duesParams = ids('id', 'duesId');

export const addBalanceRoutes = (app, context) => {
  app.get('/teams/:id/balances', { schema: { params: idParams } }, ({ userId, params }) =>
    balances.getBalances(context, userId, params.id),
  );

  app.get(
    '/teams/:id/balances/:userId',
    { schema: { params: ids('id', 'userId') } },
    ({ userId, params }) => balances.getMemberBalance(context, userId, params.id, params.userId),
  );

  app.put(
    '/teams/:id/payment-note',
    { schema: { params: idParams, body: schemas.paymentNoteSchema } },
    ({ userId, params, body }) => balances.setPaymentNote(context, userId, params.id, body),
  );

  app.post('/teams/:id/payment-reminders', { schema: { params: idParams } }, ({ userId, params }) =>
    balances.sendPaymentReminders(context, userId, params.id),
  );

  app.post(
    '/teams/:id/settlements',
    { schema: { params: idParams, body: schemas.settlementSchema } },
    ({ userId, params, body }) => settlements.settleLines(context, userId, params.id, body),
  );

  app.post(
    '/teams/:id/settlements/undo',
    { schema: { params: idParams, body: schemas.settlementUndoSchema } },
    ({ userId, params, body }) => settlements.undoSettlement(context, userId, params.id, body),
  );
};

export const addMonthlyDuesRoutes = (app, context) => {
  app.get('/teams/:id/monthly-dues', { schema: { params: idParams } }, ({ userId, params }) =>
    monthlyDues.listMonthlyDues(context, userId, params.id),
  );

  app.post(
    '/teams/:id/monthly-dues',
    { schema: { params: idParams, body: schemas.newMonthlyDuesSchema } },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await monthlyDues.createMonthlyDues(context, userId, params.id, body)),
  );

  app.put(
    '/teams/:id/monthly-dues/:duesId',
    { schema: { params: duesParams, body: schemas.monthlyDuesSchema } },
    ({ userId, params, body }) =>
      monthlyDues.updateMonthlyDues(context, userId, params.id, params.duesId, body),
  );

  app.delete(
    '/teams/:id/monthly-dues/:duesId',
    { schema: { params: duesParams } },
    async ({ userId, params }, reply) => {
      await monthlyDues.stopMonthlyDues(context, userId, params.id, params.duesId);
      return reply.code(204).send();
    },
  );
};
