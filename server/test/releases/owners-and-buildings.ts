import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { owning } from '../../../test/support/owning';
import { addRing } from '../../../test/support/ring';
import { aPlace, aReview, CAFERAGA, seeding } from '../../../test/support/samples';
import { importCpi } from '../../src/features/cpi/import-cpi';
import { cpiDownload, laterMonths } from '../support/cpi-download';

/** Adds claims and answers in each state, corrected buildings, a ring, prices and daily counts. */
export async function addOwnersAndBuildings({ services, visitor, moderator, member, person }) {
  const { addPlace, addReview } = seeding(member);
  const places = [];
  for (const block of ['A', 'B', 'C', 'D'])
    places.push(await addPlace({ addressText: `Vadi Sitesi ${block} Blok`, unit: '3', lat: 41 }));
  const [flat, renamed, joined, moved] = places;

  const follower = await person('follower');
  await follower.call('saveBuilding', { id: joined.buildingId });
  for (const addressText of ['Umut Sk. No:2', null])
    await follower.call('saveAddress', { addressText, ...CAFERAGA });

  async function correct(kind, name, id, input) {
    const { version } = await moderator.call(`get${kind}Case`, { id });
    await moderator.call(name, { id, version, ...input });
  }
  await correct('Building', 'renameBuilding', renamed.buildingId, { name: 'Köşe Blok' });
  await correct('Building', 'joinBuildings', joined.buildingId, { into: renamed.buildingId });
  await correct('Place', 'movePlace', moved.id, { buildingId: flat.buildingId });

  const reviews = [];
  for (const year of [2016, 2019, 2022, 2025]) {
    const tenancy = { tenancyStart: `${year}-01`, tenancyEnd: `${year + 1}-02` };
    const facts = { rooms: '2+1', dues: { amount: 0, currency: 'TRY' }, liftTrouble: 'yes' };
    reviews.push(await addReview(flat.id, { ...tenancy, facts, rent: 30_000, currency: 'TRY' }));
  }

  const { decide, sentClaim, acceptedClaim, waitingAnswer, publishedAnswer } = owning({ member });
  const [owner, manager] = [await person('owner'), await person('manager')];
  await owner.call('setNotificationSettings', { muted: [], mail: false });
  await acceptedClaim({ placeId: flat.id, ownedSince: 2019 }, owner);
  await acceptedClaim({ buildingId: renamed.buildingId }, manager);
  await sentClaim({ placeId: renamed.id }, owner);
  await decide('Claim', await sentClaim({ placeId: joined.id }, owner), 'reject_claim');
  await decide('Claim', await acceptedClaim({ placeId: moved.id }, owner), 'revoke_claim');
  await waitingAnswer(reviews[0], owner);
  await decide('Answer', await waitingAnswer(reviews[1], owner), 'reject_answer');
  await publishedAnswer(reviews[2], owner);
  const { id } = await publishedAnswer(reviews[3], owner);
  await follower.call('reportAnswer', { id, reason: 'abusive' });
  await correct('Review', 'askForCorrection', reviews[0].id, { reason: 'personal_data' });
  await moderator.call('keepCaseOpen', { subjectId: reviews[0].id });

  const place = aPlace({ addressText: 'Yarın Sk. No:8', unit: '2' });
  await follower.call('createReview', aReview(undefined, { place, publishMonth: '2028-01' }));
  await addRing({ addPlace, addReview });

  const download = join(services.settings.DATA_DIR, 'cpi.csv');
  writeFileSync(download, cpiDownload(laterMonths(2, 2)));
  await importCpi(services.db, download);
  await visitor.call('searchPlaces', { q: 'Olmayan Sk. No:1', city: 'İzmir' });
  await visitor.call('countAdTap');
  await services.counters.save();
}
