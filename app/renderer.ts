// The entry that the server runs in a thread, one page at a time: the app's stores are singletons.
import type { PageRequest } from '@rental/domain';
import './src/i18n/every-language';
import { renderPage } from './src/pages/render-page';

/** The thread has no network. The server answers each of its reads itself. */
const fetchThrough = (api: MessagePort, origin: string) => (url: RequestInfo | URL) =>
  new Promise<Response>((resolve) => {
    const { port1, port2: reply } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<{ status: number; body: string }>) => {
      port1.close();
      resolve(new Response(data.body, data));
    };
    api.postMessage({ url: (url as string).slice(origin.length), reply }, [reply]);
  });

export default function render({ page, api }: { page: PageRequest; api: MessagePort }) {
  globalThis.fetch = fetchThrough(api, page.origin);
  return renderPage(page);
}
