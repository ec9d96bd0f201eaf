import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Lets the person keep a JSON file wherever they like. */
export async function saveJson(name: string, json: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
