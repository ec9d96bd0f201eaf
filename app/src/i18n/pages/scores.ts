import { texts } from '../texts';
import type { Page } from './page';

export const scores = texts<Page>(
  {
    lead: 'Plain averages of what tenants said. Nobody can pay to change one.',
    sections: [
      {
        heading: 'A place’s scores',
        points: [
          'Each tenant gives 1 to 5 stars for overall, owner, building, location and fees. Overall is a rating of its own, not a mix of the other four.',
          'A score is the mean of the published reviews, rounded to one decimal: 4.25 shows as 4.3. Every review weighs the same.',
          'Scheduled, hidden, removed and appealed reviews count nowhere. A place without a published review shows “New”.',
        ],
      },
      {
        heading: 'Verified tenants',
        points: [
          'The badge means that a moderator saw a document which matches the address and period. It does not vouch for what the review says. Other reviews are not checked before they appear.',
        ],
      },
      {
        heading: 'The order of results',
        points: [
          '“Newest” goes by a place’s latest review. “Highest” goes by overall score, then by number of reviews, with unrated places last.',
          'Helpful votes can order a place’s reviews, and never change a score. Ads are labelled and change no order.',
        ],
      },
      {
        heading: 'Buildings, districts and rents',
        points: [
          'A building’s score combines the units at one address. It leaves each unit’s own scores as they are.',
          'A district’s score is marked as early while it rests on fewer than three reviews.',
          'Rents are what tenants say they last paid, not asking prices. A typical rent is the median of the last three years’ lira rents for one size of place, in today’s money. It needs five buildings.',
        ],
      },
    ],
  },
  {
    lead: 'Kiracıların verdiği puanların düz ortalaması. Kimse para ödeyerek puan değiştiremez.',
    sections: [
      {
        heading: 'Bir yerin puanları',
        points: [
          'Her kiracı genel, mülk sahibi, bina, konum ve ücretler için 1–5 yıldız verir. Genel puan ayrıca verilir; diğer dördünün ortalaması değildir.',
          'Puan, yayındaki yorumların ortalamasıdır ve tek ondalığa yuvarlanır: 4,25 ekranda 4,3 görünür. Her yorumun ağırlığı aynıdır.',
          'Planlanan, gizlenen, kaldırılan ve itirazı süren yorumlar hiçbir hesaba katılmaz. Yayında yorumu olmayan yerde “Yeni” yazar.',
        ],
      },
      {
        heading: 'Doğrulanmış kiracılar',
        points: [
          'Rozet, bir moderatörün adresle ve dönemle eşleşen bir belge gördüğünü belirtir. Yorumda anlatılanların doğruluğunu garanti etmez. Diğer yorumlar yayımlanmadan önce denetlenmez.',
        ],
      },
      {
        heading: 'Sonuçların sırası',
        points: [
          '“En yeni”, yerin son yorumuna göre sıralar. “En yüksek” önce genel puana, sonra yorum sayısına bakar; puanı olmayanlar sona kalır.',
          'Faydalı oyları bir yerin yorumlarını sıralayabilir, puanı ise etkilemez. Reklamlar etiketlidir ve sıralamayı değiştirmez.',
        ],
      },
      {
        heading: 'Binalar, bölgeler ve kiralar',
        points: [
          'Bina puanı aynı adresteki bağımsız bölümleri birleştirir. Her bölümün kendi puanı olduğu gibi kalır.',
          'Üçten az yoruma dayanan bölge puanı, erken sonuç olarak işaretlenir.',
          'Kiralar ilan fiyatı değil, kiracıların son ödediğini belirttiği tutarlardır. Tipik kira, aynı büyüklükteki yerlerde son üç yılda lira olarak ödenen kiraların bugünün parasıyla ortancasıdır. En az beş binadan bilgi gerekir.',
        ],
      },
    ],
  },
);
