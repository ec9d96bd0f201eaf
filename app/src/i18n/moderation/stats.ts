import { texts } from '../texts';

export const stats = texts(
  {
    show: 'What to show',
    accounts: 'New accounts',
    reviews: 'Reviews',
    emptySearches: 'Searches that found nothing',
    adTaps: 'Ad taps',
    longestWaitHours: 'Longest wait (hours)',
    byCity: 'Where searches found nothing',
    noCity: 'No city',
    anonymous: 'Counts only: no person, device or search text is kept.',
  },
  {
    show: 'Gösterilecek sayı',
    accounts: 'Yeni hesaplar',
    reviews: 'Yorumlar',
    emptySearches: 'Sonuçsuz aramalar',
    adTaps: 'Reklam tıklamaları',
    longestWaitHours: 'En uzun bekleme (saat)',
    byCity: 'İllere göre sonuçsuz aramalar',
    noCity: 'İl seçilmemiş',
    anonymous: 'Yalnızca sayılar tutulur; kişi, cihaz ya da arama metni saklanmaz.',
  },
);
