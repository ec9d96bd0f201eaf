import { picker } from '../support/picker';

export const getDocumentAsync = async ({ multiple }) =>
  picker.open(multiple ? Infinity : 1, (uri, name) => ({ uri, name }));
