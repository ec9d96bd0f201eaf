import { PHOTO } from '@rental/domain';
import type * as Phone from './compress-photo';
import { sizeToSend } from './photo-size';

export const compressPhoto: typeof Phone.compressPhoto = async (file) => {
  const upright = await createImageBitmap(file);
  const { width, height } = sizeToSend(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser gave no canvas');
  // What is transparent would turn black in a JPEG.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO.quality });
};
