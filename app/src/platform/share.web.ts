import type * as Phone from './share';

export const shareLink: typeof Phone.shareLink = async (title, url) => {
  if (typeof navigator.share !== 'function')
    return navigator.clipboard.writeText(url).then(() => 'copied');
  // Closing the browser's share sheet rejects too.
  await navigator.share({ title, url }).catch(() => undefined);
  return 'offered';
};
