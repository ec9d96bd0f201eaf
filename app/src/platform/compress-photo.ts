import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { Image as Compressor } from 'react-native-compressor';
import { PHOTO } from '@rental/domain';
import { sizeToSend } from './photo-size';
import { hasTransparency, onWhite } from './transparency';

/** Draws the picture anew, which turns it upright and leaves all metadata behind. */
async function redraw(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const inUse: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    inUse.push(original);
    const resized = await context.resize(sizeToSend(original)).renderAsync();
    inUse.push(resized);
    // In a JPEG, Android turns what is transparent black.
    if (Platform.OS === 'android' && (await hasTransparency(resized))) {
      const opaque = await onWhite(resized);
      return await redraw(opaque.uri).finally(() => opaque.delete());
    }
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: 1 });
  } finally {
    // Bitmaps are too large to wait for the garbage collector.
    for (const each of inUse) each.release();
  }
}

/** Makes an upright JPEG without metadata. Rejects if the device cannot decode the file. */
export async function compressPhoto(file: Blob): Promise<Blob> {
  // The compressor copies its input's GPS tags, so it must never see the original.
  const { uri, width, height } = await redraw((file as File).uri);
  const redrawn = new File(uri);
  const compressed = new File(
    await Compressor.compress(uri, {
      compressionMethod: 'manual',
      maxWidth: width,
      maxHeight: height,
      quality: PHOTO.quality,
    }),
  );
  // It hands back its input when it cannot make that smaller.
  if (compressed.name !== redrawn.name) redrawn.delete();
  return compressed;
}
