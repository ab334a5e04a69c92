import { ids } from '@takkyu/core/common/fields.js';
import { confirmationQuerySchema } from '@takkyu/core/fees/schemas.js';
import {
  answerSchema,
  calendarChangesSchema,
  eventChangesSchema,
  eventRangeSchema,
  newEventSchema,
} from '@takkyu/core/schedule/schemas.js';
import * as attendance from './attendance.js';
import * as calendars from './calendars.js';
import * as service from './service.js';

const idParams = ids('id');
const answerParams = ids('id', 'userId');

export const routes = (app, context) => {
  app.get('/calendars', ({ userId }) => calendars.listCalendars(context, userId));

  app.patch(
    '/calendars/:id',
    { schema: { params: idParams, body: calendarChangesSchema } },
    ({ userId, params, body }) => calendars.updateCalendar(context, userId, params.id, body),
  );

  app.get('/events', { schema: { querystring: eventRangeSchema } }, ({ userId, query }) =>
    service.listEvents(context, userId, query),
  );

  app.post('/events', { schema: { body: newEventSchema } }, async ({ userId, body }, reply) =>
    reply.code(201).send(await service.createEvent(context, userId, body)),
  );

  app.get('/events/:id', { schema: { params: idParams } }, ({ userId, params }) =>
    service.getEvent(context, userId, params.id),
  );

  app.patch(
    '/events/:id',
    {
      schema: { params: idParams, querystring: confirmationQuerySchema, body: eventChangesSchema },
    },
    ({ userId, params, body, query }) =>
      service.updateEvent(context, userId, params.id, body, query),
  );

  app.delete(
    '/events/:id',
    { schema: { params: idParams, querystring: confirmationQuerySchema } },
    async ({ userId, params, query }, reply) => {
      await service.deleteEvent(context, userId, params.id, query);
      return reply.code(204).send();
    },
  );

  app.put(
    '/events/:id/attendance/:userId',
    { schema: { params: answerParams, body: answerSchema } },
    ({ userId, params, body }) =>
      attendance.setAnswer(context, userId, params.id, params.userId, body),
  );
};
