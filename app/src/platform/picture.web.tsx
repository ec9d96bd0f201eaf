import { useCallback, useEffect, useState } from 'react';
import { files } from './files';
import type * as Phone from './picture';
import { useIsHydrated } from './use-is-hydrated';

const FOLDER = 'pictures';

/** One photo is often on a screen twice, and is then fetched once. */
const downloads = new Map<string, Promise<Blob>>();

async function download(name: string, url: string) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`The picture's link answered ${response.status}`);
  const picture = await response.blob();
  // Not if the cache was cleared meanwhile. A full device still shows it.
  if (downloads.has(url)) files.keep(`${FOLDER}/${name}`, picture).catch(() => undefined);
  return picture;
}

async function load(name: string, url?: string) {
  const kept = await files.open(url ? `${FOLDER}/${name}` : name).catch(() => undefined);
  if (kept || !url) return kept;
  const running = downloads.get(url) ?? download(name, url).finally(() => downloads.delete(url));
  downloads.set(url, running);
  return running;
}

export const Picture: typeof Phone.Picture = ({ name, url, fit = 'cover' }) => {
  const [loaded, setLoaded] = useState<{ name: string; picture?: Blob }>();
  // A served page shows it by its link, until the device's own copy takes over.
  const [served] = useState(useIsHydrated() ? undefined : { name, url });
  const link = served?.name === name ? served.url : undefined;
  const picture = loaded?.name === name ? loaded.picture : undefined;

  useEffect(() => {
    if (picture) return;
    let wanted = true;
    load(name, url).then(
      (found) => wanted && setLoaded({ name, picture: found }),
      // The next reply brings a new link, and so another try.
      () => undefined,
    );
    return () => void (wanted = false);
  }, [name, url, picture]);

  const show = useCallback(
    (image: HTMLImageElement | null) => {
      if (!image || !picture) return;
      const address = URL.createObjectURL(picture);
      image.src = address;
      return () => URL.revokeObjectURL(address);
    },
    [picture],
  );

  return (
    <img
      ref={show}
      alt=""
      src={link}
      hidden={!picture && !link}
      loading={link ? 'lazy' : undefined}
      decoding="async"
      style={{ position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: fit }}
    />
  );
};

export const clearPictureCache: typeof Phone.clearPictureCache = () => {
  downloads.clear();
  return files.removeFolder(FOLDER);
};
