import type * as Phone from './share';

/** A page on plain http has no clipboard, and a browser may refuse any page. */
async function copy(text: string, title = '') {
  try {
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch {
    prompt(title, text);
    return 'offered';
  }
}

async function share(data: ShareData, text: string) {
  if (typeof navigator.share !== 'function') return copy(text, data.title);
  // Closing the browser's share sheet rejects too.
  await navigator.share(data).catch(() => undefined);
  return 'offered';
}

export const shareLink: typeof Phone.shareLink = (title, url) => share({ title, url }, url);
export const shareText: typeof Phone.shareText = (text) => share({ text }, text);
export const copyText: typeof Phone.copyText = copy;

export const clipboardText: typeof Phone.clipboardText = async () => {
  try {
    return await navigator.clipboard.readText();
  } catch {
    return '';
  }
};
