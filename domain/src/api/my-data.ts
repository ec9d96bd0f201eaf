import type { Endpoints } from './endpoint';
import { nothing } from './fields';
import { reply } from './replies';

export const myDataEndpoints = {
  exportMyData: {
    method: 'GET',
    path: '/me/export',
    summary: 'Download everything that is stored about me',
    access: 'user',
    input: nothing,
    output: reply.object({ exportedAt: reply.timestamp }).meta({ additionalProperties: true }),
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account: signed out and renamed at once, purged after 24 hours',
    access: 'user',
    input: nothing,
  },
} as const satisfies Endpoints;
