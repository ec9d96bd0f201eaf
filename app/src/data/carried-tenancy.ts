import { tabMemory } from '../platform/tab-memory';
import type { ReviewForm } from './drafts/review-form';

// What the rise check hands to a review. It says what someone pays, so it never goes in a URL.

type Carried = Partial<Pick<ReviewForm, 'tenancyStart' | 'rent' | 'currency' | 'facts'>>;

const KEY = 'carriedTenancy';
let carried: Carried | undefined;

export function carryTenancy(tenancy: Carried) {
  carried = tenancy;
  tabMemory.set(KEY, tenancy);
}

/** Fills a new review's form, once: the review after it is of another place. */
export function withCarriedTenancy(form: ReviewForm): ReviewForm {
  const tenancy: Carried = carried ?? tabMemory.get(KEY) ?? {};
  carryTenancy({});
  return { ...form, ...tenancy, facts: { ...form.facts, ...tenancy.facts } };
}
