import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { open } from '@op-engineering/op-sqlite';
import { Paths } from 'expo-file-system';
import { reviewsOf, submit } from '../../test/acceptance/sending-steps';
import { goToStep } from '../../test/acceptance/steps';
import { pdf, photo } from '../../test/support/picked-files';
import { aPlace } from '../../test/support/samples';
import { leftOnPhone } from './support/device';
import { phoneTest } from './support/phone';

// A release that changes what a draft holds adds a file here. The older ones are never edited.
const STORED = join(__dirname, 'stored-drafts');

/** Without the app's own code, which would follow any change to where drafts are kept. */
async function putOnPhone(draft) {
  const key = `drafts/${draft.accountId}/${draft.place.id}`;
  const db = open();
  db.executeSync('create table if not exists entries (key text primary key, value text not null)');
  db.executeSync('insert into entries values (?, ?)', [key, JSON.stringify(draft)]);
  for (const [{ name }, { buffer }] of [
    [draft.photos[0], await photo()],
    [draft.proof, pdf()],
  ]) {
    const path = join(Paths.document.path, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, buffer);
  }
}

const CASES = readdirSync(STORED).flatMap((release) => [
  { release, concealed: false },
  { release, concealed: true },
]);

for (const { release, concealed } of CASES) {
  const name = `a draft stored as ${release} for ${concealed ? 'an unlisted' : 'a listed'} place`;
  phoneTest(`${name} opens and is sent whole`, async ({ user, product }) => {
    const author = await product.member();
    const place = await author.call('createPlace', aPlace({ concealed }));
    const draft = JSON.parse(
      readFileSync(join(STORED, release), 'utf8')
        .replaceAll('ACCOUNT_ID', author.user.id)
        .replaceAll('PLACE_ID', place.id),
    );
    await putOnPhone(draft);

    await user.open('/profile', { as: author });
    await user.tap('Edit draft');
    await goToStep(user, 3);
    await user.findsValue('Title', draft.payload.title);
    await submit(user);
    expect(await reviewsOf(author)).toMatchObject([
      {
        body: draft.payload.body,
        rent: 17_500,
        facts: { dues: { amount: 750 } },
        photos: [{ width: 800 }],
        proof: { status: 'submitted' },
      },
    ]);
    expect(await leftOnPhone()).toEqual([]);
  });
}
