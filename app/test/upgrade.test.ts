import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { open } from '@op-engineering/op-sqlite';
import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { keychain } from 'expo-secure-store';
import { reviewsOf, submit } from '../../test/acceptance/sending-steps';
import { goToStep } from '../../test/acceptance/steps';
import { pdf, photo } from '../../test/support/picked-files';
import { aPlace } from '../../test/support/samples';
import { setScene } from './releases/scene';
import { leftOnPhone } from './support/device';
import { phoneTest } from './support/phone';

const RELEASES = join(__dirname, 'releases');

/** Without the app's own code, which would follow any change to where things are kept. */
async function putOnPhone(recording, names) {
  const text = Object.entries(names).reduce(
    (filled, [name, value]) => filled.replaceAll(name, value),
    readFileSync(join(RELEASES, recording), 'utf8'),
  );
  const stored = JSON.parse(text);
  for (const [key, value] of Object.entries(stored.keychain)) keychain.set(key, value);
  const db = open();
  db.executeSync('create table if not exists entries (key text primary key, value text not null)');
  for (const [key, value] of Object.entries(stored.entries))
    db.executeSync('insert into entries values (?, ?)', [key, JSON.stringify(value)]);
  for (const [name, extension] of text.matchAll(/drafts\/[^"]+\.(jpg|pdf)/g)) {
    const path = join(Paths.document.path, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, (extension === 'pdf' ? pdf() : await photo()).buffer);
  }
}

const WITH_FILES = { rent: 17_500, photos: [{ width: 800 }], proof: { status: 'submitted' } };

// That version added a place, unlisted, before its review was written.
phoneTest('a draft of version 0.1.0 opens and is sent whole', async ({ user, product }) => {
  const author = await product.member();
  const place = await author.call('createPlace', aPlace({ concealed: true }));
  await putOnPhone('0.1.0.json', { ACCOUNT_ID: author.user.id, PLACE_ID: place.id });

  await user.open('/profile', { as: author });
  await user.tap('Edit draft');
  await goToStep(user, 3);
  await user.findsValue('Title', 'Güneş alan, sakin bir daire');
  await submit(user);
  expect(await reviewsOf(author)).toMatchObject([
    { ...WITH_FILES, facts: { dues: { amount: 750 } } },
  ]);
  expect(await leftOnPhone()).toEqual([]);
});

for (const recording of readdirSync(RELEASES).filter((name) => /(?<!^0\.1\.0)\.json$/.test(name)))
  phoneTest(`all that a phone kept in ${recording} is used`, async ({ user, product }) => {
    const { names, author, earlierUser } = await setScene(product);
    await putOnPhone(recording, names);

    await user.open('/profile');
    for (let left = 2; left >= 0; left--) {
      await user.tap('Send');
      await waitFor(() => expect(screen.queryAllByText('Send').length).toBe(left));
    }
    await waitFor(async () => expect(await leftOnPhone()).toEqual([]));
    const sent = Object.fromEntries((await reviewsOf(author)).map((each) => [each.title, each]));
    expect(sent).toMatchObject({
      'With files': { ...WITH_FILES, facts: { dues: { amount: 0 }, rooms: '2+1' } },
      'At a new address': { place: { addressText: 'Yeni Sk. No:4', unit: null } },
      'An edit': { id: names.REVIEW_ID, photos: [] },
    });

    expect((await author.call('listSavedPlaces')).items).toMatchObject([{ id: names.PLACE_ID }]);
    expect((await author.call('listSavedBuildings')).items).toMatchObject([
      { id: names.BUILDING_ID },
    ]);
    expect((await earlierUser.send('getMe')).status).toBe(401);
    await user.open('/checklist');
    await user.sees(/^1 \/ \d+$/);
  });
