import { waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { photoWidthsOf, reviewsOf } from '../../test/acceptance/sending-steps';
import { pdf, photos } from '../../test/support/picked-files';
import { aReview, BODY } from '../../test/support/samples';
import { attachPhoto, attachProof } from '../src/data/drafts/attach';
import { newDraft } from '../src/data/drafts/draft';
import { changeDraft } from '../src/data/drafts/drafts';
import { beingSent } from '../src/data/drafts/send-draft';
import { leftOnPhone } from './support/device';
import { network, noConnection } from './support/network';
import { phoneTest } from './support/phone';
import { cacheFile } from './support/picker';

const STEPS = [
  'POST reviews',
  'POST reviews/photos',
  'PUT uploads/photos',
  'POST reviews/photos',
  'PUT uploads/photos',
  'POST reviews/proof',
  'PUT uploads/proofs',
  'PATCH reviews/photos',
];

// The timeouts of a killed app's requests must not keep Jest waiting.
const { setTimeout: startTimer } = globalThis;
globalThis.setTimeout = (callback, delay, ...rest) => {
  const timer = startTimer(callback, delay, ...rest);
  return delay >= 10_000 ? timer.unref() : timer;
};

async function writeDraft(author, place) {
  const draft = newDraft(author.user.id, place);
  const { idempotencyKey, placeId, ...content } = aReview(place.id);
  await changeDraft(draft, ({ payload }) => ({ payload: { ...payload, ...content } }));
  const [first, second] = await photos(2);
  for (const [attach, { buffer }] of [
    [attachPhoto, first],
    [attachPhoto, second],
    [attachProof, pdf(0.25)],
  ]) {
    const picked = new File(cacheFile(buffer));
    await attach(draft, picked);
    picked.delete();
  }
}

/** From one step on, every request ends in `fail`. Resolves with that step's name. */
const interruptAt = (step, { arrives, fail }) =>
  new Promise((resolve) => {
    let writes = 0;
    network.intercept = async ({ method, url }, send) => {
      if (writes > step) return fail();
      if (method === 'GET' || writes++ < step) return send();
      if (arrives) await (await send()).text();
      resolve(`${method} ${new URL(url).pathname.replace(/\/api\/v1\/|\/[\w-]{36}/g, '')}`);
      return fail();
    };
  });

for (const restarts of [false, true]) {
  for (const arrives of [false, true]) {
    const name = `${restarts ? 'the app is killed' : 'the connection is cut'} at each step, ${arrives ? 'with the reply lost' : 'before the request leaves'}`;
    // A killed app runs none of its error handling.
    const fail = () => (restarts ? new Promise(() => {}) : Promise.reject(noConnection()));

    phoneTest(name, async ({ user, product }) => {
      const place = await product.addPlace();
      for (const [step, request] of STEPS.entries()) {
        const author = await product.member();
        await writeDraft(author, place);
        await user.open('/profile', { as: author });
        await user.sees('You have not written a review yet');
        const interrupted = interruptAt(step, { arrives, fail });
        await user.tap('Send');
        expect(await interrupted).toBe(request);

        if (!restarts) await waitFor(() => expect(beingSent.size).toBe(0));
        network.reset();
        if (restarts) await user.open('/profile');
        await user.tap('Send');
        await user.seesNo('Drafts');

        expect(await reviewsOf(author)).toMatchObject([
          { body: BODY, proof: { status: 'submitted' } },
        ]);
        expect(await photoWidthsOf(author)).toEqual([[101, 102]]);
        expect(await leftOnPhone()).toEqual([]);
      }
    });
  }
}
