import { ids } from '@takkyu/core/common/fields.js';
import * as schemas from '@takkyu/core/fees/schemas.js';
import * as balances from './balances.js';
import * as monthlyDues from './monthlyDues.js';
import * as settlements from './settlements.js';

const teamParams = ids('teamId');
const duesParams = ids('teamId', 'id');

export const addBalanceRoutes = (app, context) => {
  app.get('/teams/:teamId/balances', { schema: { params: teamParams } }, ({ userId, params }) =>
    balances.getBalances(context, userId, params.teamId),
  );

  app.get(
    '/teams/:teamId/balances/:userId',
    { schema: { params: ids('teamId', 'userId') } },
    ({ userId, params }) =>
      balances.getMemberBalance(context, userId, params.teamId, params.userId),
  );

  app.put(
    '/teams/:teamId/payment-note',
    { schema: { params: teamParams, body: schemas.paymentNoteSchema } },
    ({ userId, params, body }) => balances.setPaymentNote(context, userId, params.teamId, body),
  );

  app.post(
    '/teams/:teamId/payment-reminders',
    { schema: { params: teamParams } },
    ({ userId, params }) => balances.sendPaymentReminders(context, userId, params.teamId),
  );

  app.post(
    '/teams/:teamId/settlements',
    { schema: { params: teamParams, body: schemas.settlementSchema } },
    ({ userId, params, body }) => settlements.settleLines(context, userId, params.teamId, body),
  );

  app.post(
    '/teams/:teamId/settlements/undo',
    { schema: { params: teamParams, body: schemas.settlementUndoSchema } },
    ({ userId, params, body }) => settlements.undoSettlement(context, userId, params.teamId, body),
  );
};

export const addMonthlyDuesRoutes = (app, context) => {
  app.get('/teams/:teamId/monthly-dues', { schema: { params: teamParams } }, ({ userId, params }) =>
    monthlyDues.listMonthlyDues(context, userId, params.teamId),
  );

  app.post(
    '/teams/:teamId/monthly-dues',
    { schema: { params: teamParams, body: schemas.newMonthlyDuesSchema } },
    async ({ userId, params, body }, reply) =>
      reply
        .code(201)
        .send(await monthlyDues.createMonthlyDues(context, userId, params.teamId, body)),
  );

  app.put(
    '/teams/:teamId/monthly-dues/:id',
    { schema: { params: duesParams, body: schemas.monthlyDuesSchema } },
    ({ userId, params, body }) =>
      monthlyDues.updateMonthlyDues(context, userId, params.teamId, params.id, body),
  );

  app.delete(
    '/teams/:teamId/monthly-dues/:id',
    { schema: { params: duesParams } },
    async ({ userId, params }, reply) => {
      await monthlyDues.stopMonthlyDues(context, userId, params.teamId, params.id);
      return reply.code(204).send();
    },
  );
};
