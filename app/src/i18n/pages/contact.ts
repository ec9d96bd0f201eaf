import { texts } from '../texts';
import type { Page } from './page';

export const contact = texts<Page>(
  {
    lead: 'How to reach the people who run this service.',
    sections: [
      {
        heading: 'About a review or a place',
        points: [
          'The quickest way is “Report” on the review. Without an account, choose “Send a notice” in the menu of the review or the place. Both go straight to the moderators.',
        ],
      },
      {
        heading: 'About your own review',
        points: ['Profile shows its status, the reason for any decision, and how to appeal.'],
      },
    ],
  },
  {
    lead: 'Bu hizmeti yürütenlere nasıl ulaşırsınız?',
    sections: [
      {
        heading: 'Bir yorum ya da yer hakkında',
        points: [
          'En hızlı yol, yorumdaki “Şikâyet et” düğmesidir. Hesabınız yoksa yorumun ya da yerin menüsünden “Hak ihlali bildir”i seçin. İkisi de doğrudan moderatörlere ulaşır.',
        ],
      },
      {
        heading: 'Kendi yorumunuz hakkında',
        points: [
          'Yorumunuzun durumunu, kararın gerekçesini ve itiraz yolunu Profil’de bulursunuz.',
        ],
      },
    ],
  },
);
