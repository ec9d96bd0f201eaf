import { picker } from '../support/picker';

export const getDocumentAsync = async ({ multiple }) =>
  picker.open('DocumentPicker', multiple ? Infinity : 1, (uri, name) => ({ uri, name }));
