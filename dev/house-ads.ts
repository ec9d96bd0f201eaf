import type { Ad, AdReportReason, Locale } from '@rental/domain';

const TITLES: Record<Locale, Record<string, string>> = {
  en: { '/add': 'Tell the next tenant', '/profile': 'Earn the verified badge' },
  tr: { '/add': 'Sonraki kiracıya anlatın', '/profile': 'Doğrulanmış kiracı rozeti alın' },
};

/** An `AdSource` that needs no server. It keeps the reports that it is given. */
export function houseAds() {
  const reports: { id: string; reason: AdReportReason }[] = [];
  return {
    reports,
    load: ({ locale }: { locale: Locale }): Promise<Ad[]> =>
      Promise.resolve(
        Object.entries(TITLES[locale]).map(([link, title]) => ({
          id: link,
          title,
          text: null,
          link,
          imageUrl: null,
        })),
      ),
    countTap: () => Promise.resolve(),
    report: (id: string, reason: AdReportReason) => Promise.resolve(reports.push({ id, reason })),
  };
}
