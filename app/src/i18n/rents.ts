import { texts } from './texts';

export const rents = texts(
  {
    today: 'about {{amount}} in today’s money',
    rentToday: 'Rent: about {{rent}} in today’s money',
    duesToday: 'Dues: about {{dues}} in today’s money',
    bothToday: 'Rent about {{rent}} and dues about {{dues}} in today’s money',
    total: 'Monthly total with dues',
    about: 'About {{amount}}',
    inTodaysMoney: 'in today’s money',
    withholding: {
      net: 'withholding tax comes on top',
      gross: 'withholding tax included',
      unknown: 'withholding tax may come on top',
    },
    adjusted:
      'Today’s money is adjusted for inflation (TÜİK, {{month}}). It is not a market price.',
    typical: 'Typical rent, in today’s money',
    typicalOf: '{{size}} rent, in today’s money',
    count_one: '1 rent',
    count_other: '{{count, number}} rents',
    method: 'The median of the last three years’ rents, from at least {{buildings}} buildings.',
    tooFew: 'Not known yet. It takes recent rents of one size from {{buildings}} buildings.',
    unknown: 'Too few {{size}} rents yet',
    budget: 'Monthly budget',
    upTo: 'Up to {{amount}}. Neighbourhoods with too few rents are left out.',
    budgetInLira: 'Enter one figure in lira, such as 30,000.',
    overBudget: 'Nothing within this budget',
    overBudgetBody: 'No neighbourhood here is known to have a typical {{size}} rent that low.',
    clearBudget: 'Show all neighbourhoods',
    rights: {
      deposit: 'Deposit rights',
      eviction: 'Eviction rights',
    },
  },
  {
    today: 'bugünün parasıyla yaklaşık {{amount}}',
    rentToday: 'Bugünün parasıyla kira yaklaşık {{rent}}',
    duesToday: 'Bugünün parasıyla aidat yaklaşık {{dues}}',
    bothToday: 'Bugünün parasıyla kira yaklaşık {{rent}}, aidat {{dues}}',
    total: 'Aidatla aylık toplam',
    about: 'Yaklaşık {{amount}}',
    inTodaysMoney: 'bugünün parasıyla',
    withholding: {
      net: 'stopaj ayrıca ödenir',
      gross: 'stopaj dâhil',
      unknown: 'ayrıca stopaj ödenebilir',
    },
    adjusted:
      'Bugünkü tutarlar enflasyona göre hesaplanır (TÜİK, {{month}}); piyasa fiyatı değildir.',
    typical: 'Bugünün parasıyla tipik kira',
    typicalOf: '{{size}} kirası, bugünün parasıyla',
    count_one: '1 kira',
    count_other: '{{count, number}} kira',
    method: 'Son üç yılda en az {{buildings}} binadan bildirilen kiraların ortancasıdır.',
    tooFew:
      'Henüz belli değil. Aynı büyüklükte, {{buildings}} ayrı binadan güncel kira bilgisi gerekiyor.',
    unknown: '{{size}} için yeterli kira bilgisi yok',
    budget: 'Aylık bütçe',
    upTo: 'En fazla {{amount}}. Kira bilgisi yetersiz olan mahalleler gösterilmez.',
    budgetInLira: '30.000 gibi, lira olarak tek bir tutar yazın.',
    overBudget: 'Bu bütçeye uyan mahalle yok',
    overBudgetBody:
      'Burada tipik {{size}} kirasının bu kadar düşük olduğunu bildiğimiz bir mahalle yok.',
    clearBudget: 'Tüm mahalleleri göster',
    rights: {
      deposit: 'Depozito hakları',
      eviction: 'Tahliye kuralları',
    },
  },
);
