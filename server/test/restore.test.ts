import { cpSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { describe, expect, test, vi } from 'vitest';
import { brokenInvariants } from '../../dev/invariants';
import { owning } from '../../test/support/owning';
import { withStores } from '../src/cli/with-services';
import { backUp } from '../src/features/backup/back-up';
import { goLive, warningForCopy } from '../src/features/backup/go-live';
import { restore } from '../src/features/backup/restore';
import { Outage } from '../src/infra/outage';
import { readSettings } from '../src/infra/settings';
import { emptyInstallation } from './support/empty-installation';
import { anImage, upload } from './support/files';
import { scratchFolder } from './support/scratch-folder';
import { testServer } from './support/test-server';

const source = await testServer();
const place = await source.addPlace();
const reviews = {};
for (const title of ['published', 'deleted', 'left behind'])
  reviews[title] = await source.addReview(place.id, { title });
for (const title of ['scheduled', 'withdrawn', 'abandoned', 'put off', 'reworded'])
  reviews[title] = await source.addReview(place.id, { title, publishMonth: '2026-08' });
const as = (title, call, input) =>
  reviews[title].author.call(call, { id: reviews[title].id, ...input });

const photos = [];
for (const title of ['published', 'published', 'deleted'])
  photos.push((await upload(reviews[title], 'Photo', await anImage(8, 8).jpeg().toBuffer())).body);
const answers = {};
for (const fate of ['kept', 'deleted', 'withdrawn', 'left'])
  answers[fate] = await owning(source).publishedAnswer(reviews.published);
const waitingClaim = await owning(source).sentClaim({ placeId: place.id });
await source.runJobs();
const file = join(scratchFolder(), 'backup');
await backUp(source.services, file);

// One deletion meets a store that is down, and the job makes up for it.
const storeIsDown = vi.spyOn(source.services.files, 'put').mockRejectedValue(new Outage());
await as('deleted', 'deleteReview');
storeIsDown.mockRestore();
await source.runJobs();
await as('published', 'deletePhoto', { photoId: photos[1].id });
await as('withdrawn', 'deleteReview');
await as('put off', 'editReview', { publishMonth: '2027-01' });
await as('reworded', 'editReview', { title: 'Less telling' });
for (const title of ['left behind', 'abandoned']) await reviews[title].author.call('deleteMe');
await answers.deleted.owner.call('deleteAnswer', { id: answers.deleted.id });
await answers.withdrawn.owner.call('deleteClaim', { id: answers.withdrawn.claimId });
await answers.left.owner.call('deleteMe');

const SOURCE_FILES = join(source.services.settings.DATA_DIR, 'files');

/** A server on the restored backup, in the month for which the reviews were scheduled. */
async function restored(prepareFiles, options) {
  const settings = await emptyInstallation(process.env.TEST_DATABASE_URL && 'postgres');
  prepareFiles?.(join(settings.DATA_DIR, 'files'));
  const { now } = source.services;
  await withStores(readSettings(settings), (stores) => restore({ ...stores, now }, file, options));
  const server = await testServer(settings);
  const sendMail = vi.spyOn(server.services, 'sendMail').mockResolvedValue();
  server.setClock('2026-08-02');
  await server.runJobs();

  const { items } = (await server.visitor.call('getPlace', { id: place.id })).reviews;
  const told = await server.db
    .selectFrom('notifications')
    .innerJoin('reviews', (join) =>
      join.onRef('reviews.id', '=', 'subjectId').onRef('authorId', '=', 'userId'),
    )
    .select('title')
    .where('action', '=', 'hold')
    .execute();
  const titles = (rows) => rows.map(({ title }) => title).sort();
  return { ...server, sendMail, shown: titles(items), told: titles(told) };
}

function testThatDeletionsHold(server) {
  test('deleted answers and claims stay deleted, and a claim waits on only if its proof is there', async () => {
    const review = await server.visitor.call('getReview', { id: reviews.published.id });
    expect(review.answers).toMatchObject([{ id: answers.kept.id }]);
    const stored = await Readable.from(server.services.files.list('proofs')).toArray();
    const status = stored.includes(`proofs/${waitingClaim.id}.pdf`) ? 'submitted' : 'expired';
    const { items } = await (await server.member(waitingClaim.owner)).call('listMyClaims');
    expect(items).toMatchObject([{ proof: { status } }]);
  });

  test('what was deleted stays deleted', async () => {
    const left = ['left behind', 'abandoned'].map((title) => reviews[title].author.user.id);
    expect(
      await server.db.selectFrom('users').select('id').where('id', 'in', left).execute(),
    ).toEqual([]);
    expect(await Readable.from(server.services.files.list('thumbnails')).toArray()).toEqual([
      `thumbnails/${photos[0].id}.jpg`,
    ]);
    expect(await brokenInvariants(server.db)).toEqual([]);
  });
}

const besideOldFolder = await restored();
const onSurvivingStore = await restored((files) => renameSync(SOURCE_FILES, files));

describe.each([
  ['beside the old data folder', besideOldFolder],
  ['on the surviving store', onSurvivingStore],
])('after a restore %s', (_where, server) => {
  testThatDeletionsHold(server);

  test('only a scheduled review that was changed since waits for its author', () => {
    expect(server.shown).toEqual(['published', 'scheduled']);
    expect(server.told).toEqual(['put off', 'reworded']);
  });
});

describe('after a restore on a copy of the store, which may be out of date', async () => {
  const original = join(onSurvivingStore.services.settings.DATA_DIR, 'files');
  const server = await restored((files) => cpSync(original, files, { recursive: true }));
  testThatDeletionsHold(server);

  test('every scheduled review waits', () => {
    expect(server.shown).toEqual(['published']);
  });
});

describe('after a restore without the store', async () => {
  const server = await restored();

  test('no scheduled review publishes itself, and each author is told', () => {
    expect(server.shown).toEqual(['deleted', 'left behind', 'published']);
    expect(server.told).toEqual(['abandoned', 'put off', 'reworded', 'scheduled', 'withdrawn']);
  });

  test('nobody is mailed until the operator says that it is no rehearsal', async () => {
    await server.runJobs();
    expect(server.sendMail).not.toHaveBeenCalled();
    expect(await warningForCopy(server.services)).toContain('rental-reviews go-live');

    await goLive(server.services);
    await server.runJobs();
    expect(server.sendMail).toHaveBeenCalledWith(
      expect.objectContaining({ to: reviews.scheduled.author.email }),
    );
    expect(await warningForCopy(server.services)).toBeUndefined();
  });

  test('an author can publish it, or schedule it again', async () => {
    const { scheduled, 'put off': putOff } = reviews;
    const author = await server.member(scheduled.author);
    expect((await author.call('listMyReviews')).items).toMatchObject([
      { status: 'pending', publishMonth: null },
    ]);
    expect((await author.call('publishReview', { id: scheduled.id })).status).toBe('published');

    await (
      await server.member(putOff.author)
    ).call('editReview', { id: putOff.id, publishMonth: '2026-10' });
    server.setClock('2026-10-02');
    await server.runJobs();
    expect((await server.visitor.call('getPlace', { id: place.id })).reviewCount).toBe(5);
  });
});

describe('a planned move', async () => {
  const server = await restored(undefined, { move: true });

  test('asks nobody, and is live at once', async () => {
    expect(await warningForCopy(server.services)).toBeUndefined();
    expect(server.shown).toEqual(Object.keys(reviews).sort());
    expect(server.told).toEqual([]);
  });
});
