import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files, SHARED_FOLDER } from './files';

/** Lets the person keep a JSON file wherever they like. */
export async function saveJson(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, SHARED_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  try {
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  } finally {
    // On Android the chosen app may read it later, so there it waits for `files.releaseAll`.
    if (Platform.OS === 'ios') files.release(file);
  }
}
