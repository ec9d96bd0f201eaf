import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

/** Writes a file to the app's cache folder, as pickers and encoders do, and gives its URI. */
export function cacheFile(bytes, folder = '') {
  const file = new File(Paths.cache, folder, randomUUID());
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

/** The person in front of a system picker, who chooses `next`: files as `{name, buffer}`. */
export const picker = {
  next: [],
  open(folder, limit, assetOf) {
    const chosen = picker.next.splice(0).slice(0, limit);
    const assets = chosen.map(({ name, buffer }) => assetOf(cacheFile(buffer, folder), name));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};
