import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
// Pinned: later versions ask for a Latin-1 decoder when they load, and phones have none.
import { decode, encode } from 'fast-png';

const RGBA = 4;
const SAMPLE = { width: 32, height: 32 };

async function asPng(image: ImageRef) {
  const file = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
  const png = decode(await file.arrayBuffer());
  return { file, png, full: 2 ** png.depth - 1 };
}

/** Judges by a small copy, because reading a whole picture in JavaScript is slow. */
export async function hasTransparency(image: ImageRef): Promise<boolean> {
  const context = ImageManipulator.manipulate(image);
  const { file, png, full } = await asPng(await context.resize(SAMPLE).renderAsync());
  context.release();
  file.delete();
  return png.channels === RGBA && png.data.some((value, at) => at % RGBA === 3 && value < full);
}

/** Gives a PNG file of a transparent picture laid on white. */
export async function onWhite(image: ImageRef): Promise<File> {
  const { file, png, full } = await asPng(image);
  const { data } = png;
  for (let alpha = 3; alpha < data.length; alpha += RGBA) {
    const opacity = (data[alpha] ?? full) / full;
    for (let at = alpha - 3; at < alpha; at++) data[at] = full - (full - (data[at] ?? 0)) * opacity;
    data[alpha] = full;
  }
  file.write(encode(png, { zlib: { level: 0 } }));
  return file;
}
