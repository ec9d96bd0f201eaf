import type { RightsTopic } from '../../routes';
import { texts } from '../texts';

/** The day on which the statutes were last read for this page. */
export const RIGHTS_AS_OF = '2027-01-02';

interface Rights {
  lead: string;
  asOf: (date: string) => string;
  others: string;
  topics: Record<RightsTopic, { heading: string; points: [fact: string, source: string][] }>;
}

export const rights = texts<Rights>(
  {
    lead: 'What the law says for tenants, in short.',
    asOf: (date) =>
      `As the statutes stood on ${date}; court rulings are not covered. TBK is the Turkish Code of Obligations (law 6098). This is information, not legal advice.`,
    others: 'Your other rights',
    topics: {
      rise: {
        heading: 'Rent rises',
        points: [
          [
            'A yearly rise cannot pass the change in the 12-month average of consumer prices.',
            'TBK 344',
          ],
          [
            'After every five years a judge may set the rent anew, whatever that ceiling. Rent in a foreign currency cannot rise in the first five.',
            'TBK 344',
          ],
        ],
      },
      deposit: {
        heading: 'The deposit',
        points: [
          ['It is three months’ rent at most, and belongs in a blocked bank account.', 'TBK 342'],
          [
            'Once the lease ends, the owner has three months to tell the bank of a lawsuit or debt proceedings. Otherwise the bank pays it back when you ask.',
            'TBK 342',
          ],
        ],
      },
      eviction: {
        heading: 'Being asked to leave',
        points: [
          [
            'The end of the term does not end the lease: it renews each year, unless you give 15 days’ notice. Only after ten years of extension can the owner end it without cause, with three months’ notice.',
            'TBK 347',
          ],
          [
            'An owner who needs the place for themselves or close family, or for major rebuilding, must go to court. A buyer must write to you within a month of buying, and can sue after six.',
            'TBK 350, 351',
          ],
          [
            'After such an eviction the place cannot be let to others for three years without good cause. If it is, you are owed at least a year’s rent.',
            'TBK 355',
          ],
          [
            'A promise to leave counts only if it is written, names a date, and was given after you got the keys. The owner must act on it within a month of that date.',
            'TBK 352',
          ],
        ],
      },
      repairs: {
        heading: 'Repairs',
        points: [
          [
            'Keeping the place fit for use is the owner’s job. Everyday cleaning and upkeep are yours.',
            'TBK 301, 317',
          ],
        ],
      },
      dues: {
        heading: 'Dues',
        points: [
          [
            'It is the owner who owes the building its dues. You can be made to pay them too, up to your rent, and then take that much off the rent.',
            'Condominium Law (634), 20 and 22',
          ],
        ],
      },
      disputes: {
        heading: 'Disputes',
        points: [
          [
            'Since 1 September 2023, a rent dispute goes to a mediator before it can go to court.',
            'Mediation Law (6325), 18/B',
          ],
        ],
      },
      payments: {
        heading: 'The agent, and paying',
        points: [
          [
            'An agent’s commission is a month’s rent plus VAT at most. Pay the rent through a bank or the post office, as is required.',
            'From secondary sources; not checked against the regulations',
          ],
        ],
      },
    },
  },
  {
    lead: 'Kanun kiracı için ne diyor? Kısaca.',
    asOf: (date) =>
      `Kanunların ${date} tarihindeki hâline göre yazılmıştır; yargı kararlarını kapsamaz. TBK, 6098 sayılı Türk Borçlar Kanunu’dur. Bilgi amaçlıdır, hukuki danışmanlık değildir.`,
    others: 'Diğer haklarınız',
    topics: {
      rise: {
        heading: 'Kira artışı',
        points: [
          ['Yıllık artış, TÜFE’nin 12 aylık ortalamasındaki değişimi geçemez.', 'TBK 344'],
          [
            'Her beş yılın sonunda hâkim, bu sınıra bağlı kalmadan kirayı yeniden belirleyebilir. Dövizle kira ilk beş yıl artırılamaz.',
            'TBK 344',
          ],
        ],
      },
      deposit: {
        heading: 'Depozito',
        points: [
          ['En fazla üç aylık kira kadardır ve bloke bir banka hesabına yatırılır.', 'TBK 342'],
          [
            'Mülk sahibi, sözleşme bittikten sonra üç ay içinde dava ya da icra takibi başlattığını bankaya bildirmezse banka, isteğiniz üzerine depozitoyu size öder.',
            'TBK 342',
          ],
        ],
      },
      eviction: {
        heading: 'Çıkmanız istenirse',
        points: [
          [
            'Sürenin dolması sözleşmeyi bitirmez: siz 15 gün önceden bildirmedikçe her yıl uzar. Mülk sahibi gerekçesiz olarak ancak on uzama yılından sonra, üç ay önceden bildirerek sözleşmeyi bitirebilir.',
            'TBK 347',
          ],
          [
            'Kendisinin ya da yakınlarının ihtiyacı veya esaslı tadilat için tahliye isteyen mülk sahibi dava açmalıdır. Yeni malik, satın aldıktan sonra bir ay içinde size yazılı bildirim yapmalıdır; davayı altı ay sonra açabilir.',
            'TBK 350, 351',
          ],
          [
            'Bu yolla boşaltılan yer, haklı bir sebep olmadan üç yıl başkasına kiralanamaz. Kiralanırsa en az bir yıllık kira kadar tazminat hakkınız doğar.',
            'TBK 355',
          ],
          [
            'Tahliye taahhüdü ancak yazılı, tarihli ve yer teslim edildikten sonra verilmişse geçerlidir. Mülk sahibi, taahhüt edilen tarihten sonra bir ay içinde harekete geçmelidir.',
            'TBK 352',
          ],
        ],
      },
      repairs: {
        heading: 'Tamirat',
        points: [
          [
            'Kiralanan yeri kullanıma elverişli tutmak mülk sahibinin görevidir. Olağan temizlik ve bakım giderleri size aittir.',
            'TBK 301, 317',
          ],
        ],
      },
      dues: {
        heading: 'Aidat',
        points: [
          [
            'Yönetime karşı aidat borçlusu mülk sahibidir. Siz de kiranız kadar bu borçtan sorumlu tutulabilirsiniz; bu şekilde ödediğinizi kiradan düşersiniz.',
            '634 sayılı Kat Mülkiyeti Kanunu 20, 22',
          ],
        ],
      },
      disputes: {
        heading: 'Anlaşmazlık',
        points: [
          [
            '1 Eylül 2023’ten beri kira davası açmadan önce arabulucuya başvurmak gerekir.',
            '6325 sayılı Arabuluculuk Kanunu 18/B',
          ],
        ],
      },
      payments: {
        heading: 'Emlakçı ve ödeme',
        points: [
          [
            'Emlakçı komisyonu en fazla bir aylık kira ve KDV’si kadardır. Kira, banka ya da PTT üzerinden ödenmelidir.',
            'İkincil kaynaklardan; mevzuat metniyle karşılaştırılmadı',
          ],
        ],
      },
    },
  },
);
