import { CURRENCIES } from '../amount';
import { reply } from './replies';

export const rentBand = reply
  .object({
    low: reply.number,
    high: reply.number,
    currency: reply.oneOf(CURRENCIES),
    year: reply.count,
  })
  .nullable();
