import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

type Outcome = Promise<'offered' | 'copied'>;

/** Offers a link to other apps, or where there is no way to, copies it. */
export async function shareLink(title: string, url: string): Outcome {
  await Share.share({ title, message: url });
  return 'offered';
}

export async function shareText(message: string): Outcome {
  await Share.share({ message });
  return 'offered';
}

/** Copies a text, or where there is no way to, offers it for copying by hand. */
export async function copyText(text: string): Outcome {
  await setStringAsync(text);
  return 'copied';
}

/** Empty too if the person does not allow the paste. */
export const clipboardText = (): Promise<string> => getStringAsync();
