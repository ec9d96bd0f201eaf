import type { AdSource } from '../ports';
import { request } from './request';

/** Sends no sign-in, so that the server cannot tell who saw, tapped or reported an ad. */
export const backendAdSource: AdSource = {
  load: async (audience) => (await request('listAds', audience)).items,
  countTap: () => request('countAdTap', {}),
  report: (id, reason) => request('reportAd', { id, reason }),
};
