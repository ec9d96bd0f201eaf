import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { cacheFile } from '../support/picker';

/** With the real one's habits: it keeps the metadata, enlarges, and may hand back its input. */
export const Image = {
  async compress(uri, { maxWidth = 1280, maxHeight = 1280, quality = 0.8 }) {
    const input = readFileSync(fileURLToPath(uri));
    const { exif } = await sharp(input).metadata();
    const output = await (exif ? sharp(input).keepExif() : sharp(input))
      .resize(maxWidth, maxHeight, { fit: 'inside' })
      .jpeg({ quality: quality * 100 })
      .toBuffer();
    return output.length < input.length ? cacheFile(output) : uri;
  },
};
