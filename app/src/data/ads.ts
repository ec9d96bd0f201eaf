import type { AdReportReason } from '@rental/domain';
import { request, type Input } from './request';

/** Sends no sign-in, so that the server cannot tell who saw or reported an ad. */
export const backendAdSource = {
  load: async (audience: Input<'listAds'>) => (await request('listAds', audience)).items,
  report: (id: string, reason: AdReportReason) => request('reportAd', { id, reason }),
};
