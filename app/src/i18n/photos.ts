import { texts } from './texts';

export const photos = texts(
  {
    title: 'Photos',
    hint: 'Location data is removed',
    addShort: 'Add',
    reorder: 'Change the order',
    add: 'Add photos',
    nth: 'Photo {{number}} of {{total}}',
    open: 'Open photo {{number}} of {{total}}',
    more: '{{number}} more',
    previous: 'Previous photo',
    next: 'Next photo',
    moveEarlier: 'Move photo {{number}} earlier',
    moveLater: 'Move photo {{number}} later',
    remove: 'Remove photo {{number}}',
    retry: 'Retry photo {{number}}',
  },
  {
    title: 'Fotoğraflar',
    hint: 'Konum bilgisi silinir',
    addShort: 'Ekle',
    reorder: 'Sırayı değiştir',
    add: 'Fotoğraf ekle',
    nth: 'Fotoğraf {{number}}/{{total}}',
    open: 'Fotoğrafı aç: {{number}}/{{total}}',
    more: '{{number}} tane daha',
    previous: 'Önceki fotoğraf',
    next: 'Sonraki fotoğraf',
    moveEarlier: '{{number}}. fotoğrafı öne al',
    moveLater: '{{number}}. fotoğrafı arkaya al',
    remove: '{{number}}. fotoğrafı kaldır',
    retry: '{{number}}. fotoğrafı tekrar gönder',
  },
);

export const proof = texts(
  {
    title: 'Tenancy proof',
    hint: 'A lease or a bill in your name, as a PDF of up to 10 MB, earns the “Verified tenant” badge. Only moderators see it.',
    advice: 'Cover id numbers and IBANs first. The address and the dates are enough.',
    afterPublishing:
      'Moderators see a proof only once the review is published, and one that waits 60 days is deleted. If the wait is longer, send it later from Profile.',
    attach: 'Attach a PDF',
    attached: 'PDF, {{size}} MB',
    remove: 'Remove the proof',
    retry: 'Retry the proof',
    chooseAndSend: 'Choose a PDF and send it',
    send: 'Send a proof',
    sendAnother: 'Send a new proof',
    sent: 'Your proof is sent. A moderator will look at it.',
    submitted: 'Proof waiting for a moderator',
    held: 'Proof waiting for publication',
    rejected: 'Proof rejected',
    expired: 'Proof deleted before it was checked',
  },
  {
    title: 'Kiracılık belgesi',
    hint: 'Kira sözleşmenizi ya da adınıza bir faturayı (PDF, en fazla 10 MB) ekleyerek “Doğrulanmış kiracı” rozeti alabilirsiniz. Belgeyi yalnızca moderatörler görür.',
    advice: 'Önce kimlik numaralarını ve IBAN’ları kapatın. Adres ve tarihler yeterli.',
    afterPublishing:
      'Moderatörler belgeyi yorum yayımlanınca görür; 60 gün bekleyen belge silinir. Yayına daha çok varsa belgeyi sonra Profil’den gönderin.',
    attach: 'PDF ekle',
    attached: 'PDF, {{size}} MB',
    remove: 'Belgeyi kaldır',
    retry: 'Belgeyi tekrar gönder',
    chooseAndSend: 'PDF seç ve gönder',
    send: 'Belge gönder',
    sendAnother: 'Yeni belge gönder',
    sent: 'Belgeniz gönderildi. Bir moderatör inceleyecek.',
    submitted: 'Belge inceleniyor',
    held: 'Belge yayını bekliyor',
    rejected: 'Belge reddedildi',
    expired: 'Belge incelenemeden silindi',
  },
);

export const uploads = texts(
  {
    sending: 'Sending: {{name}}',
    sent: 'Sent',
    failed: 'Not sent',
    problems: {
      heic_unsupported: 'HEIC photos cannot be opened here. Save it as a JPEG first.',
      too_big_to_open: 'This picture is too big to open. Choose a smaller one.',
      not_stored: 'The file could not be saved on this device. Free some space and try again.',
      missing: 'The file is no longer on this device. Remove it and add it again.',
      timed_out: 'The upload took too long. Check your connection and try again.',
    },
  },
  {
    sending: 'Gönderiliyor: {{name}}',
    sent: 'Gönderildi',
    failed: 'Gönderilemedi',
    problems: {
      heic_unsupported: 'HEIC fotoğraflar burada açılamıyor. Önce JPEG olarak kaydedin.',
      too_big_to_open: 'Bu görsel açılamayacak kadar büyük. Daha küçük bir tane seçin.',
      not_stored: 'Dosya bu cihaza kaydedilemedi. Yer açıp tekrar deneyin.',
      missing: 'Dosya artık bu cihazda yok. Kaldırıp yeniden ekleyin.',
      timed_out: 'Yükleme çok uzun sürdü. Bağlantınızı kontrol edip tekrar deneyin.',
    },
  },
);
