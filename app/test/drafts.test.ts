import { currentMonth, publishMonths } from '@rental/domain';
import { localFileStore } from '../../dev/file-store';
import { photoWidthsOf, PUBLISHED, reviewsOf, submit } from '../../test/acceptance/sending-steps';
import { enterCode, fillReview, FIRST_STEP, startWriting } from '../../test/acceptance/steps';
import { photos } from '../../test/support/picked-files';
import { aReview, BODY } from '../../test/support/samples';
import { newDraft } from '../src/data/drafts/draft';
import { changeDraft, discardAllDrafts } from '../src/data/drafts/drafts';
import { store } from '../src/platform/store';
import { leftOnPhone } from './support/device';
import { network, noConnection } from './support/network';
import { phoneTest } from './support/phone';

async function writeWithPhotos(user, count) {
  await fillReview(user);
  await user.pick('Add photos', await photos(count));
  await user.findsEnabled(`Remove photo ${count}`);
}

/** Submits, and loses the reply to the first request with this method. */
async function submitLosingReply(user, lostMethod) {
  const lost = new Promise((resolve) => {
    network.intercept = async ({ method }, send) => {
      const reply = await send();
      if (method !== lostMethod) return reply;
      network.reset();
      resolve();
      throw noConnection();
    };
  });
  await user.tap('Submit');
  await lost;
}

afterEach(() => jest.isMockFunction(store.set) && store.set.mockRestore());

phoneTest('each photo shows its progress, and has its own Retry', async ({ user, product }) => {
  const fileStore = localFileStore({ duration: 400, failing: [1, 3] });
  const place = await product.addPlace();
  await user.open(`/places/${place.id}/review`, {
    as: await product.member(),
    ports: { fileStore },
  });
  await writeWithPhotos(user, 3);
  network.intercept = async ({ url }, send) => {
    if (url.endsWith('/photos')) await user.seesLabel(/^Sending: Photo \d of 3$/);
    return send();
  };
  await user.tap('Submit');
  await user.findsEnabled('Retry photo 3');
  expect(fileStore.stored.size).toBe(1);

  network.reset();
  await user.tap('Retry photo 3');
  await user.seesNo('Retry photo 3');
  await user.findsEnabled('Retry photo 1');
  expect(fileStore.stored.size).toBe(2);
  await user.tap('Retry photo 1');
  await user.sees(PUBLISHED);
  expect(fileStore.stored.size).toBe(3);
  expect(await leftOnPhone()).toEqual([]);
});

phoneTest(
  'what is changed or removed after a lost reply does not stay public',
  async ({ user, product }) => {
    const { author } = await startWriting(user, product);
    await writeWithPhotos(user, 2);
    await submitLosingReply(user, 'POST');
    await user.type('Title', 'Second thoughts');
    await submitLosingReply(user, 'PUT');
    await user.tap('Remove photo 1');
    expect(await reviewsOf(author)).toMatchObject([{ title: 'Second thoughts', photos: [{}, {}] }]);
    await submit(user);
    expect(await photoWidthsOf(author)).toEqual([[102]]);
  },
);

phoneTest(
  'a late retry does not bring a deleted review back unasked',
  async ({ user, product }) => {
    const { author } = await startWriting(user, product);
    await writeWithPhotos(user, 1);
    await submitLosingReply(user, 'POST');
    await author.call('deleteReview', { id: (await reviewsOf(author))[0].id });
    await user.tap('Submit');
    await user.sees('Post it as a new review?');
    expect(await reviewsOf(author)).toEqual([]);
    await user.tap('Post as new');
    await user.sees(PUBLISHED);
    expect(await photoWidthsOf(author)).toEqual([[101]]);
  },
);

phoneTest(
  'a full device and a forced sign-out together lose no text',
  async ({ user, product }) => {
    const { author } = await startWriting(user, product);
    jest.spyOn(store, 'set').mockRejectedValue(new Error('database or disk is full'));
    await fillReview(user);
    await user.sees(/^This device could not save your draft/);
    await author.call('signOut');
    await user.tap('Submit');
    await enterCode(user, product, author.email);
    await user.findsValue('Your review', BODY);
    await submit(user);
  },
);

phoneTest(
  'an offline draft does not publish a waiting review unasked',
  async ({ user, product }) => {
    const place = await product.addPlace();
    const publishMonth = publishMonths(new Date()).to;
    const author = await product.member();
    await user.open(`/places/${place.id}`, { as: author });
    await user.tap('Write review');
    await user.sees(FIRST_STEP);
    await author.call('createReview', aReview(place.id, { publishMonth, title: 'For later' }));
    await user.goOffline();
    await fillReview(user);
    await user.goOnline();
    await user.tap('Submit');
    await user.tap('Replace it');
    await user.sees('Publish it now?');
    await user.tap('Cancel');
    await user.sees(/^Your review will be published in/);
    expect(await reviewsOf(author)).toMatchObject([
      { status: 'pending', publishMonth, title: 'A fair deal' },
    ]);
  },
);

phoneTest("discarding an account's drafts takes their files too", async ({ user, product }) => {
  const { author } = await startWriting(user, product);
  await writeWithPhotos(user, 1);
  await user.open('/');
  expect(await leftOnPhone()).toHaveLength(2);
  await discardAllDrafts(author.user.id);
  expect(await leftOnPhone()).toEqual([]);
});

phoneTest(
  'an edit of a scheduled review is sent after its month has come',
  async ({ user, product }) => {
    const place = await product.addPlace();
    const { author } = await product.addReview(place.id);
    const [published] = await reviewsOf(author);
    const asItWaited = { ...published, status: 'pending', publishMonth: currentMonth(new Date()) };
    await changeDraft(newDraft(author.user.id, place, asItWaited), ({ payload }) => ({
      payload: { ...payload, title: 'Changed last month' },
    }));
    await user.open('/profile', { as: author });
    await user.tap('Send');
    await user.sees('Your changes are saved.');
    expect(await reviewsOf(author)).toMatchObject([{ title: 'Changed last month' }]);
  },
);
