import { texts } from './texts';

export const search = texts(
  {
    title: 'Know before you rent',
    lead: 'Homes, shops and offices, as their tenants found them.',
    minRating: 'Minimum rating',
    anyRating: 'Any rating',
    atLeast: '{{score}} and up',
    sort: 'Sort',
    sorts: { newest: 'Newest', highest: 'Highest', most_reviewed: 'Most reviewed' },
    everywhere: 'Across Turkey',
    empty: 'No places yet',
    emptyBody: 'Rented here? Add the place and be the first to tell the next tenant.',
    emptyFiltered: 'Nothing matches these filters.',
    clearFilters: 'Clear filters',
    addThisPlace: 'Add this place',
  },
  {
    title: 'Kiralamadan önce öğrenin',
    lead: 'Konutları, iş yerlerini ve ofisleri eski kiracıları anlatıyor.',
    minRating: 'En düşük puan',
    anyRating: 'Tüm puanlar',
    atLeast: '{{score}} ve üzeri',
    sort: 'Sıralama',
    sorts: { newest: 'En yeni', highest: 'En yüksek puan', most_reviewed: 'En çok yorum' },
    everywhere: 'Türkiye geneli',
    empty: 'Henüz yer eklenmemiş',
    emptyBody: 'Burada kiracı mıydınız? Yeri ekleyin, sonraki kiracıya ilk siz anlatın.',
    emptyFiltered: 'Bu filtrelere uyan bir yer yok.',
    clearFilters: 'Filtreleri temizle',
    addThisPlace: 'Bu yeri ekle',
  },
);
