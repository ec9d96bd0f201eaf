import { MINUTE } from '@rental/domain';
import type * as Phone from './save-json';

export const saveJson: typeof Phone.saveJson = (name, json) => {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  return Promise.resolve();
};
