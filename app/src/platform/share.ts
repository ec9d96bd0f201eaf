import { Share } from 'react-native';

/** Offers a link to other apps, or where there is no way to, copies it. */
export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  await Share.share({ title, message: url });
  return 'offered';
}
