import {
  attendanceCsvQuerySchema,
  attendanceTableQuerySchema,
} from '@takkyu/core/attendanceTable/schemas.js';
import { ids } from '@takkyu/core/common/fields.js';
import { replyWithCsv } from '../../platform/csv.js';
import { getAttendance, listCsvRows } from './service.js';

const options = { schema: { params: ids('id'), querystring: attendanceTableQuerySchema } };
const csvOptions = { schema: { params: ids('id'), querystring: attendanceCsvQuerySchema } };

export const routes = (app, context) => {
  app.get('/teams/:id/attendance', options, ({ userId, params, query }) =>
    getAttendance(context, userId, params.id, query),
  );

  app.get('/teams/:id/attendance.csv', csvOptions, async ({ userId, params, query }, reply) =>
    replyWithCsv(reply, 'attendance.csv', await listCsvRows(context, userId, params.id, query)),
  );
};
