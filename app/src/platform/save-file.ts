import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files, SHARED_FOLDER } from './files';

/** What iOS calls each media type. */
const UTIS = { 'application/json': 'public.json', 'text/calendar': 'com.apple.ical.ics' };

/** Lets the person keep a text file wherever they like. */
export async function saveFile(name: string, type: keyof typeof UTIS, text: string): Promise<void> {
  const file = new File(Paths.cache, SHARED_FOLDER, name);
  file.create({ intermediates: true, overwrite: true });
  try {
    file.write(text);
    await shareAsync(file.uri, { mimeType: type, UTI: UTIS[type] });
  } finally {
    // On Android the chosen app may read it later, so there it waits for `files.releaseAll`.
    if (Platform.OS === 'ios') files.release(file);
  }
}
