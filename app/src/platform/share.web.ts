import type * as Phone from './share';

export const shareLink: typeof Phone.shareLink = async (title, url) => {
  // Closing the browser's share sheet rejects too.
  if (typeof navigator.share === 'function')
    await navigator.share({ title, url }).catch(() => undefined);
  else if (await copy(url)) return 'copied';
  else prompt(title, url);
  return 'offered';
};

/** A page on plain http has no clipboard, and a browser may refuse any page. */
async function copy(text: string) {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
}
