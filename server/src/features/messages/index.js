import { newMessageSchema } from '@takkyu/core/messages/schemas.js';
import { mailReport } from './reports.js';
import { routes } from './routes.js';
import { sendMessage } from './service.js';

export const messages = {
  routes,
  tasks: { mailReport },
  socketHandlers: { 'message:send': { schema: newMessageSchema, handle: sendMessage } },
};
