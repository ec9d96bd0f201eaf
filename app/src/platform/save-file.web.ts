import { MINUTE } from '@rental/domain';
import type * as Phone from './save-file';

export const saveFile: typeof Phone.saveFile = (name, type, text) => {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  return Promise.resolve();
};
