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
    noAddress: 'This server has no contact address yet.',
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
    noAddress: 'Bu sunucu için henüz bir iletişim adresi belirtilmemiş.',
  },
);
