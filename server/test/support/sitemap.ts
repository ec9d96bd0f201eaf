async function entriesAt(url, path) {
  const reply = await fetch(url + path);
  if (!reply.ok) throw new Error(`${path} answered ${reply.status}`);
  const found = (await reply.text()).matchAll(/<loc>(.*?)<\/loc>(?:<lastmod>(.*?)<)?/g);
  return [...found].map(([, loc, lastmod]) => ({ path: new URL(loc).pathname, lastmod }));
}

/** Every page that a server's sitemap lists, with the file that it is in. */
export async function readSitemap(url) {
  const pages = [];
  for (const { path: file } of await entriesAt(url, '/sitemap.xml'))
    for (const entry of await entriesAt(url, file)) pages.push({ file, ...entry });
  return pages;
}
