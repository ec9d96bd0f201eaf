import type { Ad } from './api/ads';

export const AD_REPORT_REASONS = ['misleading', 'inappropriate', 'irrelevant'] as const;
export type AdReportReason = (typeof AD_REPORT_REASONS)[number];

const RESULTS_PER_AD = 8;

/** The ad that follows a list's result at `index`, if any does. The ads take turns. */
export function adAfter(index: number, ads: Ad[]): Ad | undefined {
  const slot = (index + 1) / RESULTS_PER_AD;
  return Number.isInteger(slot) ? ads[(slot - 1) % ads.length] : undefined;
}
