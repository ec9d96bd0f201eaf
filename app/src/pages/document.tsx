import { renderToStaticMarkup } from 'react-dom/server';
import { StyleSheet } from 'react-native';
import { earlyScript, SHARE_PICTURE, sharePicturePath, type PageRequest } from '@rental/domain';
import { i18n } from '../i18n';
import { chunkOf } from '../navigation/screens';
import type { ServedPage } from '../platform/served-page';
import type { AboutPage } from './public-pages';

/** From the build: the empty page, and the files of each chunk. */
declare const WEB_BUILD: { shell: string; scripts: Record<string, string[] | undefined> };

const OPEN_GRAPH_LOCALES = { tr: 'tr_TR', en: 'en_GB' };

/** Nothing in it can end its element, or open a comment there. */
const inertJson = (value: unknown) => ({
  __html: JSON.stringify(value).replaceAll('<', '\\u003c'),
});

function scriptsBeyondShell(...chunks: (string | undefined)[]) {
  const files = chunks.flatMap((name = '') => WEB_BUILD.scripts[name] ?? []);
  return [...new Set(files)].filter((file) => !WEB_BUILD.shell.includes(file));
}

interface Props {
  request: PageRequest;
  title: string;
  /** Absent for a page that does not exist, which the app then draws afresh. */
  found?: { about: AboutPage; served: ServedPage };
}

function Description({ request: { origin, locale }, title, about }: Props & { about: AboutPage }) {
  const path = about.sameAs ?? about.path;
  const canonical = origin + path;
  const preview = {
    type: 'website',
    site_name: i18n.t('common.appName'),
    locale: OPEN_GRAPH_LOCALES[locale],
    url: canonical,
    title,
    description: about.description,
    image: origin + sharePicturePath(path, locale),
    'image:width': String(SHARE_PICTURE.width),
    'image:height': String(SHARE_PICTURE.height),
  };
  return (
    <>
      <meta name="description" content={about.description} />
      <link rel="canonical" href={canonical} />
      {Object.entries(preview).map(([name, content]) => (
        <meta key={name} property={`og:${name}`} content={content} />
      ))}
      <meta name="twitter:card" content="summary_large_image" />
      {about.structured?.map((data, index) => (
        <script
          key={index}
          type="application/ld+json"
          dangerouslySetInnerHTML={inertJson({ '@context': 'https://schema.org', ...data })}
        />
      ))}
    </>
  );
}

function Head(props: Props) {
  const { request, title, found } = props;
  const sheet = (
    StyleSheet as unknown as { getSheet: () => { id: string; textContent: string } }
  ).getSheet();
  const chunk = found && chunkOf(found.served.screen);
  return (
    <>
      <title>{title}</title>
      <script
        data-view={`${request.locale}-${request.layout}`}
        data-language={request.deviceLocale}
        dangerouslySetInnerHTML={{ __html: earlyScript() }}
      />
      {found && <Description {...props} about={found.about} />}
      {scriptsBeyondShell(request.locale, chunk?.name).map((file) => (
        <link key={file} rel="modulepreload" href={file} />
      ))}
      <style id={sheet.id} dangerouslySetInnerHTML={{ __html: sheet.textContent }} />
    </>
  );
}

/** Fills the shell in one pass, so that nothing that was put in is ever searched. */
export function documentOf({ body, ...props }: Props & { body: string }): string {
  const { request, found } = props;
  const data = found && (
    <script
      id="served-page"
      type="application/json"
      dangerouslySetInnerHTML={inertJson(found.served)}
    />
  );
  const parts: Record<string, string> = {
    html: `<html lang="${request.locale}">`,
    title: renderToStaticMarkup(<Head {...props} />),
    noscript: '',
    div: `<div id="root">${body}</div>${renderToStaticMarkup(data)}`,
  };
  return WEB_BUILD.shell.replace(
    /<(html) .*?>|<(title|noscript|div)\b.*?<\/\2>/g,
    (_element, opening?: string, whole?: string) => parts[opening ?? whole ?? ''] ?? '',
  );
}
