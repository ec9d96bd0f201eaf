import { CURRENCIES } from '../amount';
import { FACT_NAMES } from '../facts';
import { reply } from './replies';

export const factName = reply.oneOf(FACT_NAMES);

export const factCounts = reply.list(
  reply.object({ fact: factName, answer: reply.text, count: reply.count, total: reply.count }),
  FACT_NAMES.length,
);

export const datedAmount = reply.object({
  amount: reply.number,
  currency: reply.oneOf(CURRENCIES),
  year: reply.count,
});
