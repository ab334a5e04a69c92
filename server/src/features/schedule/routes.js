import { ids } from '@takkyu/core/common/fields.js';
import {
  answerSchema,
  calendarChangesSchema,
  cancellationSchema,
  eventChangesSchema,
  eventRangeSchema,
  eventWriteQuerySchema,
  newEventSchema,
  newVisitorSchema,
  replyRequestSchema,
} from '@takkyu/core/schedule/schemas.js';
import * as attendance from './attendance.js';
import * as calendars from './calendars.js';
import { requestReplies } from './replyRequests.js';
import * as service from './service.js';
import * as visitors from './visitors.js';

const idParams = ids('id');
const personParams = ids('id', 'userId');

export const routes = (app, context) => {
  app.get('/calendars', ({ userId }) => calendars.listCalendars(context, userId));

  app.patch(
    '/calendars/:id',
    { schema: { params: idParams, body: calendarChangesSchema } },
    ({ userId, params, body }) => calendars.updateCalendar(context, userId, params.id, body),
  );

  app.get('/events', { schema: { querystring: eventRangeSchema } }, ({ userId, query }, reply) => {
    reply.type('application/json; charset=utf-8');
    return service.listEventsAsJson(context, userId, query);
  });

  app.post('/events', { schema: { body: newEventSchema } }, async ({ userId, body }, reply) =>
    reply.code(201).send(await service.createEvent(context, userId, body)),
  );

  app.get('/events/:id', { schema: { params: idParams } }, ({ userId, params }) =>
    service.getEvent(context, userId, params.id),
  );

  app.patch(
    '/events/:id',
    {
      schema: { params: idParams, querystring: eventWriteQuerySchema, body: eventChangesSchema },
    },
    ({ userId, params, body, query }) =>
      service.updateEvent(context, userId, params.id, body, query),
  );

  app.delete(
    '/events/:id',
    { schema: { params: idParams, querystring: eventWriteQuerySchema } },
    async ({ userId, params, query }, reply) => {
      await service.deleteEvent(context, userId, params.id, query);
      return reply.code(204).send();
    },
  );

  app.put(
    '/events/:id/attendance/:userId',
    { schema: { params: personParams, body: answerSchema } },
    ({ userId, params, body }) =>
      attendance.setAnswer(context, userId, params.id, params.userId, body),
  );

  app.put(
    '/events/:id/cancellation',
    { schema: { params: idParams, body: cancellationSchema } },
    ({ userId, params, body }) => service.setCancellation(context, userId, params.id, body),
  );

  app.delete('/events/:id/cancellation', { schema: { params: idParams } }, ({ userId, params }) =>
    service.setCancellation(context, userId, params.id, null),
  );

  app.post(
    '/events/:id/reply-requests',
    { schema: { params: idParams, body: replyRequestSchema } },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await requestReplies(context, userId, params.id, body)),
  );

  app.post(
    '/events/:id/visitors',
    { schema: { params: idParams, body: newVisitorSchema } },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await visitors.addVisitor(context, userId, params.id, body)),
  );

  app.delete(
    '/events/:id/visitors/:userId',
    { schema: { params: personParams } },
    ({ userId, params }) => visitors.removeVisitor(context, userId, params.id, params.userId),
  );
};
