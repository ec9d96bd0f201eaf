import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MB, MINUTE } from '@rental/domain';
import { unfinishedFolder } from '../src/infra/files/disk';
import { aPdf, anImage, putFile, upload } from './support/files';
import { refused, testServer } from './support/test-server';

const server = await testServer();
const newReview = async () => server.addReview((await server.addPlace()).id);
const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const statusOf = async (url) => (await fetch(url)).status;
const isStored = (key) => existsSync(join(server.services.settings.DATA_DIR, 'files', key));
const JPEG = await anImage().jpeg().toBuffer();

describe('photos', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'one with GPS tags in orientation %i is served upright and bare',
    async (orientation) => {
      const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 59/1 0/1' } };
      const sent = await anImage().withExif(gps).withMetadata({ orientation }).jpeg().toBuffer();
      expect(await sharp(sent).metadata()).toMatchObject({ orientation, exif: expect.anything() });

      const { body: photo } = await upload(await newReview(), 'Photo', sent);
      expect([photo.width, photo.height]).toEqual(orientation < 5 ? [800, 600] : [600, 800]);
      for (const url of [photo.url, photo.thumbnailUrl]) {
        const { format, exif, xmp } = await sharp(await download(url)).metadata();
        expect([format, exif, xmp]).toEqual(['jpeg', undefined, undefined]);
      }
    },
  );

  test.each([
    ['a transparent PNG', (image) => image.ensureAlpha(0).png()],
    ['a WebP', (image) => image.webp()],
    ['a progressive CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg({ progressive: true })],
  ])('%s becomes a JPEG of 1600 px under the usual key', async (_name, encode) => {
    const review = await newReview();
    const { body: photo } = await upload(
      review,
      'Photo',
      await encode(anImage(2000, 1000)).toBuffer(),
    );
    expect(await sharp(await download(photo.url)).metadata()).toMatchObject({
      format: 'jpeg',
      space: 'srgb',
      width: 1600,
      height: 800,
    });
    expect(isStored(`photos/${review.id}/${photo.id}.jpg`)).toBe(true);
  });

  const declaringHugeSize = Buffer.from(JPEG);
  declaringHugeSize.writeUInt32BE(0x7000_7000, JPEG.indexOf(Buffer.from([0xff, 0xc0])) + 5);

  test.each([
    ['a truncated JPEG', () => JPEG.subarray(0, JPEG.length / 2), 422, 'photo_damaged'],
    ['huge declared dimensions', () => declaringHugeSize, 413, 'too_many_pixels'],
    [
      'an SVG',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      415,
      'not_a_photo',
    ],
    ['an empty file', () => '', 422, 'file_empty'],
    ['over 5 MB', () => Buffer.alloc(5 * MB + 1), 413, 'photo_too_large'],
    [
      'over 5 MB with no stated length',
      () => Readable.from([JPEG, Buffer.alloc(5 * MB)]),
      413,
      'photo_too_large',
    ],
  ])('%s is refused', async (_name, bytes, status, code) => {
    expect(await upload(await newReview(), 'Photo', bytes())).toMatchObject(refused(status, code));
  });

  test('of seven uploads at once, six are kept', async () => {
    const { id, placeId, author } = await newReview();
    const slots = await Promise.all(
      Array.from({ length: 7 }, () =>
        author.call('requestPhotoUpload', { id, idempotencyKey: randomUUID() }),
      ),
    );
    const replies = await Promise.all(slots.map(({ uploadUrl }) => putFile(uploadUrl, JPEG)));
    expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
      refused(409, 'too_many_photos'),
    ]);
    expect(
      (await server.visitor.call('getPlace', { id: placeId })).reviews.items[0].photos,
    ).toHaveLength(6);

    server.advanceClock(HOUR);
    await server.runJobs();
    expect(slots.filter((slot) => isStored(`photos/${id}/${slot.id}.jpg`))).toHaveLength(6);
  });

  test('an upload URL fills one slot, once, within 15 minutes', async () => {
    const { id, author } = await newReview();
    const ask = (idempotencyKey) => author.call('requestPhotoUpload', { id, idempotencyKey });
    const [first, second] = [await ask('a'), await ask('b')];
    await Promise.all([putFile(first.uploadUrl, JPEG), putFile(first.uploadUrl, JPEG)]);
    expect(await ask('a')).toMatchObject({ id: first.id, uploaded: true });
    expect((await author.call('listMyReviews')).items[0].photos).toMatchObject([{ id: first.id }]);

    expect(await putFile(first.uploadUrl.replace(first.id, second.id), JPEG)).toMatchObject(
      refused(404, 'link_invalid'),
    );
    server.advanceClock(15 * MINUTE);
    expect(await putFile(second.uploadUrl, JPEG)).toMatchObject(refused(410, 'link_expired'));
  });

  test('a slower upload to the same URL does not replace the photo on show', async () => {
    const { id, author } = await newReview();
    const { uploadUrl } = await author.call('requestPhotoUpload', { id, idempotencyKey: 'slot' });
    const other = await anImage(50, 50).jpeg().toBuffer();
    const slow = new PassThrough();
    slow.write(other.subarray(0, 10));
    const late = putFile(uploadUrl, slow);
    const arriving = () => readdirSync(unfinishedFolder(server.services.settings.DATA_DIR));
    await expect.poll(arriving, { timeout: MINUTE }).toHaveLength(1);

    const { body: photo } = await putFile(uploadUrl, JPEG);
    const shown = await download(photo.url);
    slow.end(other.subarray(10));
    expect(await late).toMatchObject({ status: 200, body: { id: photo.id } });
    expect((await download(photo.url)).equals(shown)).toBe(true);
  });

  test('an upload URL ends with its account', async () => {
    const { id, author } = await newReview();
    const { uploadUrl } = await author.call('requestPhotoUpload', { id, idempotencyKey: 'slot' });
    await author.call('deleteMe');
    expect(await putFile(uploadUrl, JPEG)).toMatchObject(refused(404, 'not_found'));
  });

  test("reordering and removing change the place's thumbnail, and files go with their review", async () => {
    const review = await newReview();
    const { id, author } = review;
    const [a, b] = [
      (await upload(review, 'Photo', JPEG)).body,
      (await upload(review, 'Photo', JPEG)).body,
    ];
    const cover = async () =>
      (await server.visitor.call('getPlace', { id: review.placeId })).photo?.id;
    expect(await cover()).toBe(a.id);
    await author.call('orderPhotos', { id, order: [b.id] });
    expect(await cover()).toBe(b.id);
    await author.call('deletePhoto', { id, photoId: b.id });
    expect([await cover(), await statusOf(b.url)]).toEqual([a.id, 404]);
    await author.call('deleteReview', { id });
    await server.runJobs();
    expect([await cover(), isStored(`photos/${id}`), isStored(`thumbnails/${a.id}.jpg`)]).toEqual([
      undefined,
      false,
      false,
    ]);
  });

  test("a reader's link ends with the place's withdrawal", async () => {
    const review = await newReview();
    await upload(review, 'Photo', JPEG);
    const { id, photos } = await server.visitor.call('getPlace', { id: review.placeId });
    const moderator = await server.member({ role: 'moderator' });
    await moderator.call('decidePlace', { id, action: 'withdraw_place', reason: 'spam' });
    expect(await statusOf(photos[0].url)).toBe(404);
  });

  test("a reader's link ends with the review's publication, and any link after an hour", async () => {
    const review = await newReview();
    const { body: own } = await upload(review, 'Photo', JPEG);
    const [read] = (await server.visitor.call('getPlace', { id: review.placeId })).reviews.items[0]
      .photos;
    expect(await statusOf(read.url)).toBe(200);
    await decide(review, 'hide');
    expect([await statusOf(read.url), await statusOf(own.url)]).toEqual([404, 200]);
    server.advanceClock(HOUR);
    expect(await statusOf(own.url)).toBe(410);
  });
});

async function decide({ id }, action) {
  const moderator = await server.member({ role: 'moderator' });
  const { version } = await moderator.call('getReviewCase', { id });
  await moderator.call('decideReview', { id, version, action, reason: 'Because' });
}

describe('proofs', () => {
  const DOCX = 'PK\x03\x04word/document.xml %PDF-1.4';
  test.each([
    [
      'exactly 10 MB',
      () => aPdf().padEnd(10 * MB),
      { status: 200, body: { status: 'submitted', sizeBytes: 10 * MB } },
    ],
    ['12 MB', () => aPdf().padEnd(12 * MB), refused(413, 'proof_too_large')],
    ['a Word file', () => DOCX, refused(415, 'not_a_pdf')],
    ['an empty file', () => '', refused(422, 'file_empty')],
  ])('%s', async (_name, bytes, reply) => {
    expect(await upload(await newReview(), 'Proof', Buffer.from(bytes()))).toMatchObject(reply);
  });

  test('one cannot be swapped while it waits or while its badge stands', async () => {
    const review = await newReview();
    const spare = await review.author.call('requestProofUpload', {
      id: review.id,
      idempotencyKey: 'spare',
    });
    await upload(review, 'Proof', aPdf('first'));
    expect(await putFile(spare.uploadUrl, aPdf('second'))).toMatchObject(
      refused(409, 'proof_locked'),
    );
    await decide(review, 'accept_proof');
    expect(await putFile(spare.uploadUrl, aPdf('second'))).toMatchObject(
      refused(409, 'proof_locked'),
    );

    const stored = async () => text(await server.services.files.get(`proofs/${review.id}.pdf`));
    expect(await stored()).toBe(aPdf('first'));
    expect(
      (await review.author.call('editReview', { id: review.id, tenancyStart: '2021-01' })).verified,
    ).toBe(false);
    await putFile(spare.uploadUrl, aPdf('second'));
    server.advanceClock(31 * DAY);
    await server.runJobs();
    expect(await stored()).toBe(aPdf('second'));
  });

  test.each([
    ['accept_proof', 30, { verified: true, proof: { status: 'accepted' } }],
    ['reject_proof', 7, { verified: false, proof: { status: 'rejected' } }],
    [undefined, 60, { verified: false, proof: { status: 'expired' } }],
  ])('after %s the file is kept %i days', async (action, days, afterwards) => {
    const review = await newReview();
    await upload(review, 'Proof', aPdf());
    if (action) await decide(review, action);
    for (const [wait, kept] of [
      [days * DAY - MINUTE, true],
      [MINUTE, false],
    ]) {
      server.advanceClock(wait);
      await server.runJobs();
      expect(isStored(`proofs/${review.id}.pdf`)).toBe(kept);
    }
    expect((await (await server.member(review.author)).call('listMyReviews')).items).toMatchObject([
      afterwards,
    ]);
  });
});
