import { texts } from './texts';

export const rents = texts(
  {
    today: 'about {{amount}} in today’s money',
    adjusted:
      'Today’s money is adjusted for inflation (TÜİK, {{month}}). It is not a market price.',
  },
  {
    today: 'bugünün parasıyla yaklaşık {{amount}}',
    adjusted:
      'Bugünkü tutarlar enflasyona göre hesaplanır (TÜİK, {{month}}); piyasa fiyatı değildir.',
  },
);
