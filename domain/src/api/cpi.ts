import type { Endpoints } from './endpoint';
import { fields, month } from './fields';
import { pageOf, reply } from './replies';

const A_CENTURY = 1200;

export const cpiEndpoints = {
  listCpi: {
    method: 'GET',
    path: '/cpi',
    summary: "List TÜİK's consumer price index by month, oldest first",
    access: 'public',
    input: fields({ from: month }),
    output: pageOf(
      reply.object({ month: reply.text, index: reply.number, twelveMonthAverage: reply.number }),
      A_CENTURY,
    ),
  },
} as const satisfies Endpoints;
