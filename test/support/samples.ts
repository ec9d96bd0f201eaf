import { randomUUID } from 'node:crypto';

export const CAFERAGA = { city: 'İstanbul', county: 'Kadıköy', neighbourhood: 'Caferağa' };

/** Exactly 60 characters. */
export const BODY = 'Sunny flat, quiet street, and an owner who made the repairs.';

export const aPlace = (fields = {}) => ({
  idempotencyKey: randomUUID(),
  type: 'home',
  addressText: 'Örnek Sk. No:12',
  ...CAFERAGA,
  lat: 40.985,
  lon: 29.026,
  ...fields,
});

export const aReview = (placeId, fields = {}) => ({
  idempotencyKey: randomUUID(),
  placeId,
  overall: 4,
  owner: 5,
  building: 3,
  location: 2,
  fees: 1,
  title: 'A fair deal',
  body: BODY,
  tenancyStart: '2022-03',
  ...fields,
});

/** Shortcuts for filling a server through its API. `member` makes a new signed-in user. */
export const seeding = (member) => ({
  addPlace: async (fields = {}) => (await member()).call('createPlace', aPlace(fields)),
  /** The review, with its new `author`'s client. */
  async addReview(placeId, fields = {}) {
    const author = await member();
    return { ...(await author.call('createReview', aReview(placeId, fields))), author };
  },
});
