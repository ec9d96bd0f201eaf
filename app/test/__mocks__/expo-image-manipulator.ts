import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { cacheFile } from '../support/picker';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** What each system's JPEG encoder puts behind transparent pixels. */
const background = Platform.select({ ios: 'white', android: 'black' });

/** A native object, whose methods fail once it is released. */
function release() {
  for (const name of ['resize', 'renderAsync', 'bitmap', 'saveAsync'])
    this[name] = () => {
      throw new Error('Cannot use shared object that was already released');
    };
}

/** Like the real one it works on an upright bitmap, so nothing but pixels reaches the saved file. */
function manipulate(source) {
  let size;
  const context = {
    release,
    resize(wanted) {
      size = wanted;
      return context;
    },
    async renderAsync() {
      const input = source.bitmap?.() ?? sharp(fileURLToPath(source), { autoOrient: true });
      const { data, info } = await input
        .resize(size?.width, size?.height, { fit: 'fill' })
        .raw()
        .toBuffer({ resolveWithObject: true });
      const { width, height, channels } = info;
      const bitmap = () => sharp(data, { raw: { width, height, channels } });
      async function saveAsync({ format, compress }) {
        const encoded =
          format === SaveFormat.PNG
            ? bitmap().png()
            : bitmap()
                .flatten({ background })
                .jpeg({ quality: compress * 100 });
        return { uri: cacheFile(await encoded.toBuffer(), 'ImageManipulator'), width, height };
      }
      return { width, height, bitmap, saveAsync, release };
    },
  };
  return context;
}

export const ImageManipulator = { manipulate };
