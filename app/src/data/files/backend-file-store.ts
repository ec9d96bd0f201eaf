import { files } from '../../platform/files';
import type { FileStore } from '../../ports';
import { Failure } from '../failure';
import { refusalOf } from '../request';

export const backendFileStore: FileStore = {
  async put(uploadUrl, file, options) {
    const reply = await files.upload(uploadUrl, file, options).catch(() => undefined);
    if (reply && reply.status >= 400) throw refusalOf(reply.body);
    // A captive portal answers 200 too, but with a page.
    if (!reply?.body.startsWith('{')) throw new Failure('offline');
  },
};
