import type { Endpoints } from './endpoint';
import { nothing } from './fields';
import { reply } from './replies';

export const systemEndpoints = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Answer 200 when ready to serve',
    access: 'public',
    input: nothing,
    output: reply.object({ status: reply.oneOf(['ok']) }),
  },
  getConfig: {
    method: 'GET',
    path: '/config',
    summary: 'Read the settings that the app needs',
    access: 'public',
    input: nothing,
    output: reply.object({
      appleSignIn: reply.flag,
      mapStyleUrl: reply.text.nullable(),
      mapDarkStyleUrl: reply.text.nullable(),
      contactEmail: reply.text.nullable(),
      operatorName: reply.text.nullable(),
      operatorAddress: reply.text.nullable(),
    }),
  },
} as const satisfies Endpoints;
