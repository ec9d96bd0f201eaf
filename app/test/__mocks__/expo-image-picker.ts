import { picker } from '../support/picker';

export const launchImageLibraryAsync = async ({ allowsMultipleSelection, selectionLimit }) =>
  picker.open(allowsMultipleSelection ? selectionLimit || Infinity : 1, (uri, fileName) => ({
    uri,
    fileName,
  }));
