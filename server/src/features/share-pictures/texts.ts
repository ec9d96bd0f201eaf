import type { Locale } from '@rental/domain';

const en = {
  appName: 'Rental Reviews',
  ratings: { overall: 'Overall', owner: 'Owner', building: 'Building', location: 'Location' },
  types: { home: 'Homes', business: 'Businesses', office: 'Offices' },
  reviews: (count: number): string =>
    ['No reviews yet', '1 tenant review'][count] ?? `${count.toLocaleString('en')} tenant reviews`,
  writeFirst: 'Did you rent here? Write the first review.',
  ranking: 'Neighbourhoods, ranked by their tenants',
  /** By the first part of the page's path. */
  pages: {
    home: {
      title: 'Homes, shops, offices: hear from past tenants.',
      note: 'The owner, the damp, the dues: know before you sign.',
    },
    'rent-rise': {
      title: 'How far may your rent go up this year?',
      note: 'Work out the legal ceiling, without signing in.',
    },
    rights: {
      title: 'Know your rights as a tenant',
      note: 'Rises, deposit, eviction, repairs and dues',
    },
    checklist: {
      title: 'Viewing checklist',
      note: 'What to look at and ask before you rent',
    },
    about: {
      title: 'How Rental Reviews works',
      note: 'Rules, privacy, scores and contact',
    },
  },
};

const tr: typeof en = {
  appName: 'Kiracı Yorumları',
  ratings: { overall: 'Genel', owner: 'Mülk sahibi', building: 'Bina', location: 'Konum' },
  types: { home: 'Konutlar', business: 'İş yerleri', office: 'Ofisler' },
  reviews: (count) => (count ? `${count.toLocaleString('tr')} kiracı yorumu` : 'Henüz yorum yok'),
  writeFirst: 'Burada kiracı mıydınız? İlk yorumu siz yazın.',
  ranking: 'Kiracı puanlarına göre mahalleler',
  pages: {
    home: {
      title: 'Evi, dükkânı, ofisi eski kiracısından dinleyin.',
      note: 'Mülk sahibi, rutubet, aidat: imzalamadan önce öğrenin.',
    },
    'rent-rise': {
      title: 'Kiranız bu yıl en fazla ne kadar artabilir?',
      note: 'Yasal sınırı üye olmadan hesaplayın.',
    },
    rights: {
      title: 'Kiracı olarak haklarınızı bilin',
      note: 'Zam, depozito, tahliye, tamirat ve aidat',
    },
    checklist: {
      title: 'Gezerken kontrol listesi',
      note: 'Kiralamadan önce neye bakmalı, ne sormalı?',
    },
    about: {
      title: 'Kiracı Yorumları nasıl işler?',
      note: 'Kurallar, gizlilik, puanlar ve iletişim',
    },
  },
};

export const TEXTS = { en, tr } satisfies Record<Locale, object>;
export type Texts = typeof en;
