import { picker } from '../support/picker';

export const launchImageLibraryAsync = async ({ allowsMultipleSelection, selectionLimit }) =>
  picker.open(
    'ImagePicker',
    allowsMultipleSelection ? selectionLimit || Infinity : 1,
    (uri, fileName) => ({
      uri,
      fileName,
    }),
  );
