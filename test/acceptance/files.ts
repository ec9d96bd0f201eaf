import sharp from 'sharp';
import {
  canvas,
  docx,
  file,
  inspect,
  pdf,
  photo,
  photos,
  photoWithGps,
  pixelBomb,
  truncatedJpeg,
} from '../support/picked-files';
import { BODY } from '../support/samples';
import {
  EDIT_SAVED,
  inspectServed,
  moderatorOf,
  photoWidthsOf,
  reviewsOf,
  submit,
} from './sending-steps';
import { fillReview, goToStep, pickMonth, startWriting } from './steps';

export function fileChecks(test, expect) {
  test('4. Photo limit', async ({ user, product }) => {
    const { author } = await startWriting(user, product);
    await fillReview(user);
    await user.pick('Add photos', await photos(7));
    await user.sees('107.jpg: A review can have at most 6 photos.');
    await user.pick('Add photos', [await photo()]);
    await user.sees('A review can have at most 6 photos.');
    await submit(user);
    expect(await photoWidthsOf(author)).toEqual([[101, 102, 103, 104, 105, 106]]);
  });

  test('10. Wrong file type', async ({ user, product }) => {
    const { author } = await startWriting(user, product);
    await fillReview(user);
    for (const [wrong, message] of [
      [pdf(12), 'The PDF is too large. The limit is 10 MB.'],
      [docx(), /^This file is not a PDF/],
      [file('empty.pdf', ''), 'The file is empty.'],
      [docx('renamed.pdf'), /^This file is not a PDF/],
    ]) {
      await user.pick('Attach a PDF', [wrong]);
      await user.sees(message);
    }

    await user.pick('Attach a PDF', [pdf(10, 'KİRA SÖZLEŞMESİ.PDF', '')]);
    await user.sees('PDF, 10 MB');
    await submit(user);
    expect(await reviewsOf(author)).toMatchObject([
      { body: BODY, proof: { status: 'submitted', sizeBytes: 10_485_760 } },
    ]);
  });

  test('photos are sent and served upright and without GPS, in all 8 orientations', async ({
    user,
    product,
  }) => {
    const clean = {
      format: 'jpeg',
      width: 400,
      height: 200,
      topLeft: [1, 0, 0],
      hasMetadata: false,
    };
    for (const orientations of [
      [1, 2, 3, 4],
      [5, 6, 7, 8],
    ]) {
      const originals = await Promise.all(orientations.map(photoWithGps));
      const { exif, orientation } = await sharp(originals[3].buffer).metadata();
      // 0x8825 is the tag that leads to the GPS data.
      expect([exif.includes('2588', 'hex'), orientation]).toEqual([true, orientations[3]]);

      const { author } = await startWriting(user, product);
      const uploads = await user.watchUploads();
      await fillReview(user);
      await user.pick('Add photos', originals);
      await user.seesLabel('Photo 4 of 4');
      await submit(user);

      const [review] = await reviewsOf(author);
      const seen = [...(await uploads()).map(inspect), ...review.photos.map(inspectServed)];
      expect(await Promise.all(seen)).toEqual(Array(8).fill(clean));
    }
  });

  test('any common picture is sent as a JPEG of at most 1600 px', async ({ user, product }) => {
    await startWriting(user, product);
    const uploads = await user.watchUploads();
    await fillReview(user);
    await user.pick('Add photos', [
      file('clear.png', await canvas(2000, 1000, '#0000').png().toBuffer(), 'image/png'),
      file('tall.webp', await canvas(1000, 2000).webp().toBuffer(), 'image/webp'),
      file('steps.jpg', await canvas(1601, 1601).jpeg({ progressive: true }).toBuffer()),
      file('print.jpg', await canvas(500, 400).toColourspace('cmyk').jpeg().toBuffer()),
      file('48MP.JPG', await canvas(8000, 6000).jpeg().toBuffer()),
      await photo(800, 600),
    ]);
    await user.seesLabel('Photo 6 of 6');
    await submit(user);

    const sent = await Promise.all((await uploads()).map(inspect));
    expect(sent.map(({ format, width, height }) => `${format} ${width}x${height}`)).toEqual(
      ['1600x800', '800x1600', '1600x1600', '500x400', '1600x1200', '800x600'].map(
        (size) => `jpeg ${size}`,
      ),
    );
  });

  test('each bad picture gets its own message, and the good one is kept', async ({
    user,
    product,
  }) => {
    await startWriting(user, product);
    await goToStep(user, 3);
    await user.type('Your review', BODY);
    await user.pick('Add photos', [
      docx('lease.jpg'),
      file('empty.jpg', ''),
      await truncatedJpeg(),
      await pixelBomb(),
      await photo(),
    ]);
    await user.sees(/^lease.jpg: This file is not a photo/);
    await user.sees('empty.jpg: The file is empty.');
    await user.sees('cut.jpg: The photo is damaged or incomplete.');
    await user.sees(/^huge.jpg: This picture is too big to open/);
    await user.seesLabel('Photo 1 of 1');
    await user.findsValue('Your review', BODY);
  });

  test('photos are reordered, removed and replaced in an edit, and open in the viewer', async ({
    user,
    product,
  }) => {
    const { author } = await startWriting(user, product);
    await fillReview(user);
    await user.pick('Add photos', await photos(6));
    await user.tap('Change the order');
    await user.tap('Move photo 6 earlier');
    await submit(user);
    expect(await photoWidthsOf(author)).toEqual([[101, 102, 103, 104, 106, 105]]);

    await user.tap('Edit');
    await goToStep(user, 3);
    await user.tap('Remove photo 3');
    await user.pick('Add photos', [await photo(200)]);
    await user.tap('Change the order');
    await user.tap('Move photo 6 earlier');
    await user.tap('Move photo 1 later');
    await user.tap('Submit');
    await user.sees(EDIT_SAVED);
    expect(await photoWidthsOf(author)).toEqual([[102, 101, 104, 106, 200, 105]]);

    await user.open('/');
    await user.tap(/^Örnek Sk/);
    await user.tap('Open photo 5 of 6');
    await user.sees('Photo 5 of 6');
    await user.tap('Next photo');
    await user.sees('Photo 6 of 6');
    await user.tap('Close');
    await user.seesNo('Photo 6 of 6');
  });

  test('a proof is sent later, again after a rejection, and again with a new start', async ({
    user,
    product,
  }) => {
    const { id, author } = await product.addReview((await product.addPlace()).id);
    const moderator = await moderatorOf(product);
    async function sendProofAndDecide(button, decision) {
      await user.tap(button);
      await user.sees(/^Cover id numbers and IBANs/);
      await user.pick('Choose a PDF and send it', [pdf()]);
      await user.sees('Proof waiting for a moderator');
      await user.seesNo('Choose a PDF and send it');
      const { version } = await moderator.call('getReviewCase', { id });
      await moderator.call('decideReview', { id, version, ...decision });
      await user.open('/profile');
    }

    await user.open('/profile', { as: author });
    await sendProofAndDecide('Send a proof', { action: 'reject_proof', reason: 'No dates on it' });
    await user.sees('Reason: No dates on it');
    await sendProofAndDecide('Send a new proof', { action: 'accept_proof' });
    await user.sees('Verified tenant');

    await user.tap('Edit');
    await goToStep(user, 2);
    await pickMonth(user, 'Tenancy start', 2021, 'May');
    await user.sees(/^Changing the tenancy start clears/);
    await user.tap('Next');
    await user.pick('Attach a PDF', [pdf(1)]);
    await user.sees('PDF, 1 MB');
    await user.tap('Submit');
    await user.tap('Change the start');
    await user.sees('1 review');
    expect(await reviewsOf(author)).toMatchObject([
      { verified: false, proof: { status: 'submitted' } },
    ]);
  });
}
