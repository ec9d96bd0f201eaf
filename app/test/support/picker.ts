import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { File, Paths } from 'expo-file-system';

/** Writes a file to the app's cache folder, as pickers and encoders do, and gives its URI. */
export function cacheFile(bytes) {
  Paths.cache.create({ idempotent: true });
  const file = new File(Paths.cache, randomUUID());
  writeFileSync(file.path, bytes);
  return file.uri;
}

/** The person in front of a system picker, who chooses `next`: files as `{name, buffer}`. */
export const picker = {
  next: [],
  open(limit, assetOf) {
    const chosen = picker.next.splice(0).slice(0, limit);
    const assets = chosen.map(({ name, buffer }) => assetOf(cacheFile(buffer), name));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  },
};
