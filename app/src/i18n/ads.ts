import { texts } from './texts';

export const ads = texts(
  {
    label: 'Ad',
    report: 'Report this ad',
    reasons: {
      misleading: 'Misleading or a scam',
      inappropriate: 'Inappropriate',
      irrelevant: 'Not relevant',
    },
    reported: 'Thank you. You will not see this ad again.',
  },
  {
    label: 'Reklam',
    report: 'Bu reklamı bildir',
    reasons: {
      misleading: 'Yanıltıcı ya da dolandırıcılık',
      inappropriate: 'Uygunsuz',
      irrelevant: 'Alakasız',
    },
    reported: 'Teşekkürler. Bu reklamı bir daha görmeyeceksiniz.',
  },
);
