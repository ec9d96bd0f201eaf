import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { cacheFile } from '../support/picker';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** Like the real one it works on an upright bitmap, so nothing but pixels reaches the saved file. */
function manipulate(uri) {
  let size;
  const context = {
    release() {},
    resize(wanted) {
      size = wanted;
      return context;
    },
    async renderAsync() {
      const { data, info } = await sharp(fileURLToPath(uri), { autoOrient: true })
        .resize(size?.width, size?.height, { fit: 'fill' })
        .raw()
        .toBuffer({ resolveWithObject: true });
      const { width, height, channels } = info;
      async function saveAsync({ format, compress }) {
        const bitmap = sharp(data, { raw: { width, height, channels } });
        const bytes = await bitmap.toFormat(format, { quality: compress * 100 }).toBuffer();
        return { uri: cacheFile(bytes), width, height };
      }
      return { width, height, saveAsync, release() {} };
    },
  };
  return context;
}

export const ImageManipulator = { manipulate };
