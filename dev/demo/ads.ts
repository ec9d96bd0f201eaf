import { addAd } from '../../server/src/features/ads/add-ad';
import type { Stage } from './stage';

const VAN =
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 72 72" width="216" height="216">
  <path d="M0 0h72v72H0z" fill="#F3DC8C"/>
  <rect x="10" y="22" width="33" height="25" rx="3" fill="#9C2F12"/>
  <path d="M45 29h9l8 9v9H45z" fill="#E8833A"/>
  <path d="M48 32h5l5 6H48z" fill="#FFF"/>
  <g fill="#1C1B19" stroke="#F3DC8C" stroke-width="2"><circle cx="21" cy="48" r="6"/><circle cx="52" cy="48" r="6"/></g>
</svg>`);

const WORDS = [
  {
    locale: 'tr',
    title: 'Örnek Nakliyat',
    text: 'Sigortalı evden eve taşıma. Bu bir örnek reklamdır.',
  },
  {
    locale: 'en',
    title: 'Sample Removals',
    text: 'Insured moves, door to door. This is a sample ad.',
  },
];

/** An invented advertiser, beside the house ads that every server starts with. */
export async function addAds({ services }: Stage) {
  for (const words of WORDS)
    await addAd(services, { ...words, link: 'https://example.com/', image: VAN });
}
