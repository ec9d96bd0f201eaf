import { texts } from './texts';

export const info = texts(
  {
    title: 'About',
    pages: {
      rules: 'Community rules',
      privacy: 'Privacy',
      scores: 'How scores work',
      contact: 'Contact',
      licences: 'Data licences',
    },
    consent:
      'By signing in you accept the community rules. Abuse and other people’s personal data are not tolerated.',
    writeToUs: 'Legal matters, your data and all else',
    dataController: 'Who answers for your data',
    noAddress: 'This server has no e-mail address yet.',
  },
  {
    title: 'Hakkında',
    pages: {
      rules: 'Topluluk kuralları',
      privacy: 'Gizlilik',
      scores: 'Puanlar nasıl hesaplanır?',
      contact: 'İletişim',
      licences: 'Veri lisansları',
    },
    consent:
      'Giriş yaparak topluluk kurallarını kabul etmiş olursunuz. Hakarete ve başkalarının kişisel verilerinin paylaşılmasına izin verilmez.',
    writeToUs: 'Hukuki konular, verileriniz ve diğer her şey',
    dataController: 'Veri sorumlusu',
    noAddress: 'Bu sunucu için henüz bir e-posta adresi belirtilmemiş.',
  },
);
