import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { fileNamed } from './files';

export interface PictureProps {
  /** With a `url`, what it is cached under. Without, the name of one of `files`. */
  name: string;
  url?: string;
  fit?: 'cover' | 'contain';
}

/** Fills its parent, which shows through until the picture has loaded, and names it for screen readers. */
export function Picture({ name, url, fit = 'cover' }: PictureProps) {
  return (
    <Image
      source={url ? { uri: url, cacheKey: name } : { uri: fileNamed(name).uri }}
      cachePolicy={url ? 'memory-disk' : 'none'}
      recyclingKey={name}
      contentFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}

export async function clearPictureCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
