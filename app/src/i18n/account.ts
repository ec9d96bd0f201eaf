import { texts } from './texts';

export const account = texts(
  {
    title: 'Your data',
    formerUser: 'Former user',
    download: 'Download my data',
    delete: 'Delete my account',
    deleteTitle: 'Delete your account?',
    deleteBody:
      'You are signed out everywhere, and your name becomes “Former user”. After 24 hours your reviews, photos, proofs and votes are erased. This cannot be undone.',
    deleteAction: 'Delete for good',
    deleted: 'Your account is deleted.',
  },
  {
    title: 'Verileriniz',
    formerUser: 'Eski kullanıcı',
    download: 'Verilerimi indir',
    delete: 'Hesabımı sil',
    deleteTitle: 'Hesabınız silinsin mi?',
    deleteBody:
      'Tüm cihazlarda oturumunuz kapanır, adınız “Eski kullanıcı” olur. Yorumlarınız, fotoğraflarınız, belgeleriniz ve oylarınız 24 saat sonra silinir. Bu işlem geri alınamaz.',
    deleteAction: 'Kalıcı olarak sil',
    deleted: 'Hesabınız silindi.',
  },
);
