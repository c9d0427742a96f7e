import { z } from 'zod';
import { definePublicRoute } from './route.js';

export const healthRoute = definePublicRoute({
  method: 'get',
  path: '/health',
  operationId: 'getHealth',
  summary: 'Check that the server and its database answer',
  response: { status: 200, description: 'Healthy', schema: z.object({ status: z.literal('ok') }) },
  async handle(_input, { database }) {
    await database.execute('select 1');
    return { status: 'ok' as const };
  },
});
