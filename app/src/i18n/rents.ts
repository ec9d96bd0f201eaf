import { texts } from './texts';

export const rents = texts(
  {
    today: 'about {{amount}} in today’s money',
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
      deposit: 'Your rights on a deposit',
      eviction: 'Your rights if asked to leave',
      rise: 'Your rights on a rise',
    },
  },
  {
    today: 'bugünün parasıyla yaklaşık {{amount}}',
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
      deposit: 'Depozitoda haklarınız',
      eviction: 'Tahliyede haklarınız',
      rise: 'Zamda haklarınız',
    },
  },
);
