import { texts } from './texts';

export const account = texts(
  {
    title: 'Your data',
    formerUser: 'Former user',
    cannotWrite: 'You cannot write here',
    removedForGood:
      'Your review of this place was removed and your appeal was denied, so you can neither edit it nor write another. Profile gives the reason.',
    download: 'Download my data',
    delete: 'Delete my account',
    deleteTitle: 'Delete your account?',
    deleteBody:
      'You are signed out everywhere, and within 24 hours your reviews, photos, proofs and votes are erased. Until then a single review shows as “Former user”; several go at once, so that nobody can link them. This cannot be undone.',
    deleteAction: 'Delete for good',
    deleted: 'Your account is deleted.',
  },
  {
    title: 'Verileriniz',
    formerUser: 'Eski kullanıcı',
    cannotWrite: 'Buraya yazamazsınız',
    removedForGood:
      'Bu yerdeki yorumunuz kaldırıldı ve itirazınız reddedildi. Onu düzenleyemez, yenisini yazamazsınız. Gerekçeyi Profil’de görebilirsiniz.',
    download: 'Verilerimi indir',
    delete: 'Hesabımı sil',
    deleteTitle: 'Hesabınız silinsin mi?',
    deleteBody:
      'Tüm cihazlarda oturumunuz kapanır; yorumlarınız, fotoğraflarınız, belgeleriniz ve oylarınız 24 saat içinde silinir. Tek yorumunuz varsa o zamana kadar “Eski kullanıcı” adıyla görünür; birden fazlaysa birbirine bağlanmasın diye hemen silinir. Bu işlem geri alınamaz.',
    deleteAction: 'Kalıcı olarak sil',
    deleted: 'Hesabınız silindi.',
  },
);
