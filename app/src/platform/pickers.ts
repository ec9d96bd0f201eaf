import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** `file` is the app's own copy. The name is for messages, and never leaves the device. */
export interface Picked {
  name?: string | null;
  file: Blob;
}

/** The system's picker, which needs no permission. It sets no limit, so that the app can explain its own. */
export async function pickPhotos(): Promise<Picked[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
  });
  return assets?.map(({ uri, fileName }) => ({ name: fileName, file: new File(uri) })) ?? [];
}

/** Offers every file, because some apps report no media type for a PDF. */
export async function pickDocument(): Promise<Picked[]> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return assets?.map(({ uri, name }) => ({ name, file: new File(uri) })) ?? [];
}
