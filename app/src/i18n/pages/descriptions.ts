import { texts } from '../texts';

/** What a search result and a chat's preview say under a page's title. */
export const descriptions = texts(
  {
    home: 'Before you sign a lease in Turkey, read what past tenants say about the owner, the damp, the dues and the deposit. Homes, shops and offices.',
    district: (name: string) =>
      `What past tenants say about homes, shops and offices in ${name}: owners, buildings, rents and dues.`,
    ranking: (name: string) =>
      `The neighbourhoods of ${name}, ranked by their tenants’ scores, with typical rents.`,
    rights:
      'What Turkish law gives a tenant, in short: rent rises, the deposit, eviction, repairs and dues, each with its source.',
    checklist: 'What to ask and what to look at when you view a home or a shop to rent.',
  },
  {
    home: 'Kira sözleşmesini imzalamadan önce mülk sahibini, rutubeti, aidatı ve depozitoyu eski kiracılardan dinleyin. Konut, iş yeri ve ofis yorumları.',
    district: (name) =>
      `${name} için konut, iş yeri ve ofis yorumları: mülk sahiplerini, binaları, kiraları ve aidatları eski kiracılar anlatıyor.`,
    ranking: (name) =>
      `${name} mahalleleri, kiracıların verdiği puana göre sıralı; tipik kiralarıyla birlikte.`,
    rights:
      'Kiracı hakları kısaca: kira artışı, depozito, tahliye, tamirat ve aidat. Her biri dayanağıyla birlikte.',
    checklist: 'Kiralık ev ya da dükkân gezerken sorulacak sorular ve bakılacak yerler.',
  },
);
