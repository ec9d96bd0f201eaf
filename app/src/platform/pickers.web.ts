import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import type * as Phone from './pickers';

async function pick(options: DocumentPickerOptions) {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).flatMap(({ uri, name, file }) => {
    URL.revokeObjectURL(uri);
    return file ? [{ name, file }] : [];
  });
}

// Not expo-image-picker, which on the web drops a whole selection for one file of an unknown type.
export const pickPhotos: typeof Phone.pickPhotos = () => pick({ type: 'image/*', multiple: true });

export const pickDocument: typeof Phone.pickDocument = () =>
  pick({ type: ['application/pdf', '.pdf'] });
