import { DAY } from '@rental/domain';
import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { AppState } from 'react-native';
import { OFFLINE } from '../../test/acceptance/sending-steps';
import { BODY } from '../../test/support/samples';
import { store } from '../src/platform/store';
import { network } from './support/network';
import { phoneTest } from './support/phone';

const { now } = Date;
const daysLater = (days) => void (Date.now = () => now() + days * DAY);
afterEach(() => void (Date.now = now));

const allStored = async () => JSON.stringify(await store.list(''));

async function readPlace(user, product) {
  const place = await product.addPlace();
  const review = await product.addReview(place.id);
  const path = `/places/${place.id}`;
  await user.open(path);
  await user.sees(BODY);
  return { path, review };
}

phoneTest('a read that gets no answer falls back to the device', async ({ user, product }) => {
  const { path } = await readPlace(user, product);
  network.intercept = ({ signal }) =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(signal.reason)),
    );
  await user.open(path);
  await user.sees(BODY);
  await user.sees(OFFLINE);
});

phoneTest("the device's copy lasts seven days", async ({ user, product }) => {
  const { path } = await readPlace(user, product);
  await user.goOffline();
  daysLater(6.9);
  await user.open(path);
  await user.sees(BODY);
  daysLater(7.1);
  await user.open(path);
  await user.sees(/^No connection to the server/);
  await waitFor(async () => expect(await allStored()).not.toContain(BODY));
});

phoneTest('a place that the server calls gone leaves the device', async ({ user, product }) => {
  const { path } = await readPlace(user, product);
  await waitFor(async () => expect(await allStored()).toContain(BODY));
  network.intercept = async () => Response.json({ code: 'not_found' }, { status: 404 });
  await user.open(path);
  await user.sees('Page not found');
  await waitFor(async () => expect(await allStored()).not.toContain(BODY));
});

phoneTest(
  'signing out takes private replies and pictures off the device',
  async ({ user, product }) => {
    const { author } = await product.addReview((await product.addPlace()).id);
    await user.open('/profile', { as: author });
    await user.sees('A fair deal');
    expect(await allStored()).toContain('2022-03');
    Image.clearDiskCache.mockClear();
    await user.tap('Sign out');
    await waitFor(async () => expect(await allStored()).not.toContain('2022-03'));
    expect(Image.clearDiskCache).toHaveBeenCalled();
  },
);

phoneTest('coming back to the app renews what it shows', async ({ user, product }) => {
  const { review } = await readPlace(user, product);
  await review.author.call('editReview', { id: review.id, title: 'Changed meanwhile' });
  for (const state of ['background', 'active'])
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener(state);
  await user.sees('Changed meanwhile');
});
