import { texts } from './texts';

export const profile = texts(
  {
    signIn: 'Sign in to write reviews and manage the ones you wrote.',
    myReviews: 'My reviews',
    noReviews: 'You have not written a review yet',
    noReviewsBody: 'Find a place that you rented, or add it.',
    findPlace: 'Find a place',
    statuses: {
      pending: 'Scheduled',
      published: 'Published',
      hidden: 'Hidden',
      appealed: 'Appealed',
      removed: 'Removed',
      superseded: 'Not counted',
    },
    publishNow: {
      action: 'Publish now',
      body: 'Everyone will be able to read it. An owner may still guess who wrote it.',
      stillThere:
        'You still rent here, so “{{unit}}” tells the owner and everyone else where to find you.',
    },
    myReview: 'My review',
    standsNow: 'Where it stands now',
    gone: 'No review of yours here',
    goneBody: 'It may have been deleted. Profile lists all of your reviews.',
    reason: 'Reason: {{reason}}',
    situations: {
      hidden: 'Readers cannot see it until a moderator has checked it. You can edit it meanwhile.',
      removed: 'A moderator removed it. You can appeal, and correct it first if you wish.',
      appealed: 'Your appeal is waiting for a moderator. We will tell you the decision.',
      final: 'Your appeal was denied, so the removal is final.',
    },
    setAside: {
      twoReviews:
        'Two places that you reviewed were merged, and your other review was kept as the one that counts. Only you can see this one.',
      barred:
        'The place was merged with one where you had deleted a hidden or removed review, so this one does not count. Only you can see it.',
      claimed:
        'You said that you own or manage this place, so this review does not count. Only you can see it.',
      other: 'This review does not count, and only you can see it. You can write a new one.',
      unit: 'The place was merged into one that shows a unit, which you had left out. So this review will not be published, and only you can see it. You can write a new one.',
    },
    placeWithdrawn:
      'A moderator withdrew the place, so readers cannot see this review. Reason: {{reason}}',
    photoTakenDown: 'A moderator took down a photo. Reason: {{reason}}',
    suspended:
      'Your account is suspended from writing. You can still read, appeal and delete; to object, see Contact. Reason: {{reason}}',
    blockedForGood: 'You will never be able to review this place again.',
    blockedForDays: 'You will not be able to review this place for {{days}} days.',
    deleteTitle: 'Delete this review?',
    deleteBody: 'Its text, files and votes are erased for good.',
    deleteAction: 'Delete review',
    deleted: 'Your review is deleted.',
    settings: 'Settings',
    displayName: 'Display name',
    nameWarning:
      'This name will show on all of your reviews. It lets readers link them, and may tell an owner who you are.',
    nameSaved: 'Your display name is changed.',
    language: 'Language',
    deviceLanguage: 'Same as device',
    signOut: 'Sign out',
  },
  {
    signIn: 'Yorum yazmak ve yorumlarınızı yönetmek için giriş yapın.',
    myReviews: 'Yorumlarım',
    noReviews: 'Henüz yorum yazmadınız',
    noReviewsBody: 'Kiraladığınız yeri bulun ya da ekleyin.',
    findPlace: 'Yer ara',
    statuses: {
      pending: 'Planlandı',
      published: 'Yayında',
      hidden: 'Gizlendi',
      appealed: 'İtiraz edildi',
      removed: 'Kaldırıldı',
      superseded: 'Yayın dışı',
    },
    publishNow: {
      action: 'Şimdi yayımla',
      body: 'Yorumunuzu herkes okuyabilecek. Mülk sahibi kimin yazdığını tahmin edebilir.',
      stillThere:
        'Hâlâ burada kiracısınız; “{{unit}}” adresi mülk sahibine de herkese de yerinizi söyler.',
    },
    myReview: 'Yorumum',
    standsNow: 'Son durum',
    gone: 'Burada bir yorumunuz yok',
    goneBody: 'Silinmiş olabilir. Tüm yorumlarınızı Profil’de bulabilirsiniz.',
    reason: 'Gerekçe: {{reason}}',
    situations: {
      hidden:
        'Bir moderatör inceleyene kadar okuyanlara gösterilmez. Bu sırada düzenleyebilirsiniz.',
      removed: 'Bir moderatör kaldırdı. İtiraz edebilir, isterseniz önce yorumu düzeltebilirsiniz.',
      appealed: 'İtirazınız incelenmeyi bekliyor. Sonucu size bildireceğiz.',
      final: 'İtirazınız reddedildi; kaldırma kararı kesinleşti.',
    },
    setAside: {
      twoReviews:
        'Yorum yazdığınız iki yer birleştirildi ve diğer yorumunuz geçerli sayıldı. Bu yorumu yalnızca siz görebilirsiniz.',
      barred:
        'Bu yer, gizlenen ya da kaldırılan yorumunuzu sildiğiniz bir yerle birleştirildi. Bu yüzden bu yorum sayılmıyor; onu yalnızca siz görebilirsiniz.',
      claimed:
        'Buranın sahibi ya da yöneticisi olduğunuzu bildirdiğiniz için bu yorum sayılmıyor; onu yalnızca siz görebilirsiniz.',
      other:
        'Bu yorum sayılmıyor; onu yalnızca siz görebilirsiniz. İsterseniz yeni bir yorum yazabilirsiniz.',
      unit: 'Bu yer, daire bilgisi olan bir kayıtla birleştirildi. Siz daire belirtmediğiniz için yorumunuz yayımlanmayacak; onu yalnızca siz görebilirsiniz. İsterseniz yeni bir yorum yazabilirsiniz.',
    },
    placeWithdrawn: 'Bu yer yayından kaldırıldığı için yorumunuz görünmüyor. Gerekçe: {{reason}}',
    photoTakenDown: 'Bir fotoğraf moderatör tarafından kaldırıldı. Gerekçe: {{reason}}',
    suspended:
      'Hesabınızın yazma yetkisi askıya alındı. Yorumları okuyabilir, itiraz edebilir, yorumlarınızı silebilirsiniz. Bize İletişim sayfasından ulaşabilirsiniz. Gerekçe: {{reason}}',
    blockedForGood: 'Bu yere bir daha yorum yazamazsınız.',
    blockedForDays: 'Bu yere {{days}} gün boyunca yorum yazamazsınız.',
    deleteTitle: 'Yorum silinsin mi?',
    deleteBody: 'Yorumun metni, dosyaları ve oyları kalıcı olarak silinir.',
    deleteAction: 'Yorumu sil',
    deleted: 'Yorumunuz silindi.',
    settings: 'Ayarlar',
    displayName: 'Görünen ad',
    nameWarning:
      'Bu ad tüm yorumlarınızda görünür. Okuyanlar yorumlarınızı eşleştirebilir, mülk sahibi de kim olduğunuzu anlayabilir.',
    nameSaved: 'Görünen adınız değiştirildi.',
    language: 'Dil',
    deviceLanguage: 'Cihaz dili',
    signOut: 'Çıkış yap',
  },
);

export const appeal = texts(
  {
    title: 'Appeal',
    editFirst: 'Edit the review first',
    text: 'Why should it be published again?',
    hint: 'At least {{min}} characters. If the appeal is denied, the removal is final.',
    send: 'Send appeal',
    sent: 'Your appeal is sent. We will tell you the decision.',
  },
  {
    title: 'İtiraz et',
    editFirst: 'Önce yorumu düzenle',
    text: 'Yorum neden yeniden yayımlanmalı?',
    hint: 'En az {{min}} karakter yazın. İtiraz reddedilirse karar kesinleşir.',
    send: 'İtirazı gönder',
    sent: 'İtirazınız iletildi. Sonucu size bildireceğiz.',
  },
);
