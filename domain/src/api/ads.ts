import type { InferType } from 'yup';
import { LOCALES } from '../account';
import { AD_REPORT_REASONS } from '../ads';
import { LONGEST_LIST } from '../limits';
import { requestsPerDay, type Endpoints } from './endpoint';
import { byId, choice, fields, nothing, uuid } from './fields';
import { districtName } from './places';
import { pageOf, reply } from './replies';

const ad = reply.object({
  id: reply.id,
  title: reply.text,
  text: reply.text.nullable(),
  /** An https URL, or in the product's own ads the path of one of its screens. */
  link: reply.text,
  imageUrl: reply.text.nullable(),
});
export type Ad = InferType<typeof ad>;

export const adEndpoints = {
  listAds: {
    method: 'GET',
    path: '/ads',
    summary: "List the running ads in a language (Turkish unless given), the city's own first",
    access: 'public',
    input: fields({ city: districtName, locale: choice(LOCALES) }),
    output: pageOf(ad, LONGEST_LIST),
  },
  getAdImage: {
    method: 'GET',
    path: '/ads/{id}/image',
    summary: "Fetch an ad's image",
    access: 'public',
    input: byId,
    produces: 'image/jpeg',
    errors: ['not_found'],
  },
  countAdTap: {
    method: 'POST',
    path: '/ads/taps',
    summary: "Add one to the day's count of taps on ads",
    access: 'public',
    limit: requestsPerDay(1000),
    input: nothing,
  },
  reportAd: {
    method: 'POST',
    path: '/ads/{id}/reports',
    summary: 'Report an ad. Only a count for each reason is kept',
    access: 'public',
    limit: requestsPerDay(200),
    input: fields({ id: uuid, reason: choice(AD_REPORT_REASONS).required() }),
    errors: ['not_found'],
  },
} as const satisfies Endpoints;
