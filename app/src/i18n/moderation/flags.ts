import { texts } from '../texts';

export const flags = texts(
  {
    names: {
      same_text: 'Copied text',
      burst: 'Burst of new accounts',
      crowded_unit: 'Overlapping tenancies',
      many_homes: 'Many homes at once',
      reporter: 'Also a reporter',
    },
    saw: {
      same_text: 'At least {{number}} reviews by different people have almost the same text.',
      burst:
        '{{number}} reviews from new accounts pushed this building’s scores the same way within days.',
      crowded_unit: '{{number}} people say that they rented this unit at the same time.',
      many_homes: 'The author says that they rented {{number}} homes at the same time.',
      reporter: 'The author has also reported another review of this place.',
    },
    ring: '{{number}} reviews flagged together',
    ringHint: 'A flag is no proof. Read them, and untick any that may be honest.',
    hidden: 'Hidden after their reports',
    suspend: 'Suspend its author',
    restore: 'Publish it again',
    alsoReviewed: 'Also reviewed this place: {{stars}} of 5',
  },
  {
    names: {
      same_text: 'Kopya metin',
      burst: 'Yeni hesap akını',
      crowded_unit: 'Çakışan kiracılıklar',
      many_homes: 'Aynı anda birçok ev',
      reporter: 'Aynı zamanda şikâyetçi',
    },
    saw: {
      same_text: 'Farklı kişilerin yazdığı en az {{number}} yorumun metni neredeyse aynı.',
      burst:
        'Yeni hesaplardan gelen {{number}} yorum, birkaç gün içinde bu binanın puanlarını aynı yöne çekti.',
      crowded_unit: '{{number}} kişi burada aynı dönemde kiracı olduğunu söylüyor.',
      many_homes: 'Yazar aynı dönemde {{number}} ayrı evde kiracı olduğunu söylüyor.',
      reporter: 'Yazar, bu yerin başka bir yorumunu da şikâyet etti.',
    },
    ring: 'Birlikte işaretlenen {{number}} yorum',
    ringHint: 'İşaret kanıt değildir. Yorumları okuyun, gerçek olabileceklerin seçimini kaldırın.',
    hidden: 'Şikâyetleriyle gizlenen yorumlar',
    suspend: 'Yazarı askıya alınsın',
    restore: 'Yeniden yayımlansın',
    alsoReviewed: 'Bu yere kendisi de yorum yazdı: 5 üzerinden {{stars}}',
  },
);
