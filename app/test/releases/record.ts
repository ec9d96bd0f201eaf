// Records what this version keeps on a phone, which every later version must open. Jest runs it, for
// the doubles of the native modules.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { open } from '@op-engineering/op-sqlite';
import { keychain } from 'expo-secure-store';
import { pdf, photo } from '../../../test/support/picked-files';
import { version } from '../../package.json';
import { hideAd } from '../../src/components/results/use-ads';
import { attachPhoto, attachProof } from '../../src/data/drafts/attach';
import { newDraft, withoutPhoto } from '../../src/data/drafts/draft';
import { changeDraft } from '../../src/data/drafts/drafts';
import { formOf } from '../../src/data/drafts/review-form';
import { session } from '../../src/data/session';
import { addToShortlist } from '../../src/data/shortlist';
import { signOut } from '../../src/data/sign-out';
import { keepTicks } from '../../src/data/viewing-ticks';
import { chooseLocale } from '../../src/i18n';
import { pickDocument, pickPhotos } from '../../src/platform/pickers';
import { network } from '../support/network';
import { phoneTest } from '../support/phone';
import { picker } from '../support/picker';
import { setScene } from './scene';

async function addDrafts({ author, place, review }) {
  const draftOf = (...subject) => newDraft(author.user.id, ...subject);
  const form = formOf(review);

  const whole = draftOf(place);
  const facts = { ...form.facts, dues: '0', rooms: '2+1' };
  await changeDraft(whole, () => ({
    payload: { ...form, title: 'With files', rent: '17,5 bin', facts },
  }));
  picker.next = [await photo()];
  await attachPhoto(whole, (await pickPhotos())[0].file);
  picker.next = [pdf()];
  await attachProof(whole, (await pickDocument())[0].file);

  const address = { ...place, id: crypto.randomUUID(), addressText: 'Yeni Sk. No:4', unit: '9' };
  await changeDraft(draftOf(address), () => ({
    pin: { lat: 40.99, lon: 29.03, approximate: true },
    shows: 'building',
    corrected: true,
    payload: { ...form, title: 'At a new address', tenancyEnd: null },
  }));

  await changeDraft(draftOf(review.place, review), (edit) => ({
    ...withoutPhoto(edit, review.photos[0]),
    payload: { ...form, title: 'An edit' },
  }));
}

phoneTest(`record version ${version}`, async ({ product }) => {
  const scene = await setScene(product);
  const { names } = scene;
  network.setConnected(false);
  session.set(scene.earlierUser);
  await signOut();
  await addToShortlist('place', names.PLACE_ID);
  await addToShortlist('building', names.BUILDING_ID);
  await keepTicks('home', ['mould']);
  hideAd(names.AD_ID);
  await chooseLocale('en');
  session.set(scene.author);
  await addDrafts(scene);

  const { rows } = open().executeSync('select key, value from entries');
  const entries = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  const stored = JSON.stringify({ keychain: Object.fromEntries(keychain), entries }, null, 2);
  writeFileSync(
    join(__dirname, `${version}.json`),
    Object.entries(names).reduce(
      (text, [name, value]) => text.replaceAll(value, name),
      `${stored}\n`,
    ),
  );
});
