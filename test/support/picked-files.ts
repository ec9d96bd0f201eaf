import sharp from 'sharp';

// Files as a picker gives them, made afresh so that no binary sample has to be kept.

const MB = 1_048_576;
const GPS = { GPSLatitudeRef: 'N', GPSLatitude: '40/1 59/1 6/1' };

export const file = (name, content, mimeType = '') => ({
  name,
  mimeType,
  buffer: Buffer.from(content),
});

export const canvas = (width, height, background = 'teal') =>
  sharp({ create: { width, height, background, channels: 4 } });

export const photo = async (width = 800, height = 600) =>
  file(`${width}.jpg`, await canvas(width, height).jpeg().toBuffer(), 'image/jpeg');

/** Photos that can be told apart on the server by their widths: 101, 102 and so on. */
export const photos = (count) =>
  Promise.all(Array.from({ length: count }, (_, index) => photo(101 + index, 80)));

export const pdf = (megabytes = 2, name = 'lease.pdf', mimeType = 'application/pdf') =>
  file(name, Buffer.alloc(megabytes * MB, ' ').fill('%PDF-1.7\n', 0, 9), mimeType);

export const docx = (name = 'lease.docx') => file(name, 'PK\x03\x04[Content_Types].xml');

/** The corner in which each EXIF orientation stores what is shown at the top left. */
const STORED_CORNERS =
  'northwest northeast southeast southwest northwest southwest southeast northeast';

/** Carries a position. Shown upright it is 400 × 200, and blue but for a red top left quarter. */
export async function photoWithGps(orientation) {
  const [width, height] = orientation <= 4 ? [400, 200] : [200, 400];
  const input = await canvas(width / 2, height / 2, 'red')
    .png()
    .toBuffer();
  const jpeg = await canvas(width, height, 'blue')
    .composite([{ input, gravity: STORED_CORNERS.split(' ')[orientation - 1] }])
    .withMetadata({ orientation })
    .withExifMerge({ IFD0: { Make: 'TellTale' }, IFD3: GPS })
    .jpeg()
    .toBuffer();
  return file(`IMG_${orientation}.JPG`, jpeg, 'image/jpeg');
}

/** What a photo's bytes give away. `topLeft` is that corner's colour, each channel as 0 or 1. */
export async function inspect(bytes) {
  const { format, width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
  const pixels = await sharp(bytes).raw().toBuffer();
  const topLeft = [...pixels.subarray(0, 3)].map((value) => Math.round(value / 255));
  const hasMetadata = Boolean(exif ?? xmp ?? iptc) || bytes.includes('TellTale');
  return { format, width, height, topLeft, hasMetadata };
}

export async function truncatedJpeg() {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const whole = await sharp({ create: { width: 400, height: 300, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  return file('cut.jpg', whole.subarray(0, whole.length / 2), 'image/jpeg');
}

/** A few hundred bytes that claim to be 60,000 pixels square. */
export async function pixelBomb() {
  const { buffer } = await photo(8, 8);
  const sizeAt = buffer.indexOf('ffc0', 'hex') + 5;
  buffer.writeUInt16BE(60_000, sizeAt);
  buffer.writeUInt16BE(60_000, sizeAt + 2);
  return file('huge.jpg', buffer, 'image/jpeg');
}

/** HEIC's container without a picture that could be decoded: sharp cannot encode a real one. */
export async function heicContainer() {
  const avif = (await canvas(64, 64).removeAlpha().avif().toBuffer()).toString('latin1');
  const relabelled = avif.replaceAll('avif', 'heic').replaceAll('av01', 'hvc1');
  return file('IMG_1.HEIC', Buffer.from(relabelled, 'latin1'));
}
