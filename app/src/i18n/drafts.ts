import { texts } from './texts';

export const drafts = texts(
  {
    offlineBanner: 'Offline. What you see may be out of date.',
    title: 'Drafts',
    draft: 'Draft',
    unsentChanges: 'Unsent changes',
    untitled: 'No title yet',
    photoCount_one: '1 photo to send',
    photoCount_other: '{{count}} photos to send',
    withProof: 'Proof to send',
    unfinished: 'Finish this draft to send it.',
    send: 'Send',
    edit: 'Edit draft',
    discard: 'Discard',
    resumed: 'You are continuing a draft that is not sent yet.',
    savedOffline:
      'No connection, so your review is saved as a draft. Send it from Profile once you are online.',
    filesLeft: 'Your review is saved, but some files are not sent. Retry or remove them.',
    notStored:
      'This device could not save your draft. Keep the app open until you have sent it, or free some space.',
    ask: {
      discard: {
        title: 'Discard this draft?',
        body: 'Its text and files will be deleted from this device. Anything already sent stays.',
        yes: 'Discard draft',
      },
      replace: {
        title: 'Replace your earlier review?',
        body: 'You have already reviewed this place. This draft would replace its text, ratings, dates and rent, and keep its photos.',
        yes: 'Replace it',
      },
      overwrite: {
        title: 'Overwrite the newer version?',
        body: 'Your review has changed since you began this draft, perhaps on another device. Sending the draft undoes those changes.',
        yes: 'Overwrite it',
      },
      repost: {
        title: 'Post it as a new review?',
        body: 'The review that this draft belongs to has been deleted.',
        yes: 'Post as new',
      },
      publishNow: {
        title: 'Publish it now?',
        body: 'This review was set to appear later. If you cancel, it keeps its month.',
        yes: 'Publish now',
      },
      cannotWait: {
        title: 'Send it without waiting?',
        body: 'Your review of this place has already appeared, so this text cannot wait for a later month.',
        yes: 'Send now',
      },
      loseBadge: {
        title: 'Give up your badge?',
        body: 'Changing the tenancy start clears your “Verified tenant” badge. You can send a new proof.',
        yes: 'Change the start',
      },
    },
  },
  {
    offlineBanner: 'Çevrimdışısınız. Bilgiler güncel olmayabilir.',
    title: 'Taslaklar',
    draft: 'Taslak',
    unsentChanges: 'Gönderilmemiş değişiklikler',
    untitled: 'Başlıksız',
    photoCount_one: '1 fotoğraf gönderilecek',
    photoCount_other: '{{count}} fotoğraf gönderilecek',
    withProof: 'Belge gönderilecek',
    unfinished: 'Göndermek için taslağı tamamlayın.',
    send: 'Gönder',
    edit: 'Taslağı düzenle',
    discard: 'Taslağı sil',
    resumed: 'Henüz göndermediğiniz taslağa devam ediyorsunuz.',
    savedOffline:
      'Bağlantı olmadığı için yorumunuz taslak olarak kaydedildi. Bağlanınca Profil’den gönderebilirsiniz.',
    filesLeft:
      'Yorumunuz kaydedildi ama bazı dosyalar gönderilemedi. Tekrar deneyin ya da kaldırın.',
    notStored:
      'Taslağınız bu cihaza kaydedilemedi. Gönderene kadar uygulamayı kapatmayın ya da yer açın.',
    ask: {
      discard: {
        title: 'Taslak silinsin mi?',
        body: 'Metni ve dosyaları bu cihazdan silinir. Daha önce gönderdikleriniz kalır.',
        yes: 'Evet, sil',
      },
      replace: {
        title: 'Önceki yorumunuz değiştirilsin mi?',
        body: 'Bu yere daha önce yorum yazdınız. Bu taslak o yorumun metninin, puanlarının, tarihlerinin ve kirasının yerini alır; fotoğrafları kalır.',
        yes: 'Değiştir',
      },
      overwrite: {
        title: 'Yorumun yeni hâli değiştirilsin mi?',
        body: 'Bu taslağa başladıktan sonra yorumunuz, belki başka bir cihazda, değişmiş. Taslağı gönderirseniz o değişiklikler kaybolur.',
        yes: 'Taslağı gönder',
      },
      repost: {
        title: 'Yeni yorum olarak gönderilsin mi?',
        body: 'Bu taslağın ait olduğu yorum silinmiş.',
        yes: 'Yeni yorum olarak gönder',
      },
      publishNow: {
        title: 'Şimdi yayımlansın mı?',
        body: 'Bu yorum daha sonra yayımlanacaktı. Vazgeçerseniz seçtiğiniz ay geçerli kalır.',
        yes: 'Şimdi yayımla',
      },
      cannotWait: {
        title: 'Beklemeden gönderilsin mi?',
        body: 'Bu yerdeki yorumunuz daha önce yayımlandığı için bu metin ileri bir aya bırakılamaz.',
        yes: 'Şimdi gönder',
      },
      loseBadge: {
        title: 'Rozetiniz kaldırılsın mı?',
        body: 'Kira başlangıcını değiştirirseniz “Doğrulanmış kiracı” rozetiniz kalkar. Yeni bir belge gönderebilirsiniz.',
        yes: 'Başlangıcı değiştir',
      },
    },
  },
);
