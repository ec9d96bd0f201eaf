import { requestsPerDay, type Endpoints } from './endpoint';
import { nothing } from './fields';

export const myDataEndpoints = {
  exportMyData: {
    method: 'GET',
    path: '/me/export',
    summary: 'Download everything that is stored about me',
    access: 'user',
    limit: requestsPerDay(10),
    input: nothing,
    produces: 'application/json',
  },
  deleteMe: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account: signed out and renamed at once, purged after 24 hours',
    access: 'user',
    limit: requestsPerDay(100),
    input: nothing,
  },
} as const satisfies Endpoints;
