import { texts } from './texts';

export const owners = texts(
  {
    claimOf: { owner: 'Owner’s claim', manager: 'Manager’s claim' },
    answerOf: { owner: 'The owner’s answer', manager: 'The management’s answer' },
    statuses: {
      submitted: 'Being checked',
      waiting: 'Waiting for a moderator',
      accepted: 'Accepted',
      published: 'Published',
      rejected: 'Not accepted',
      expired: 'Deleted before it was checked',
    },
    question: { owner: 'Are you the owner?', manager: 'Are you the building’s owner or manager?' },
    invite: 'Answer its reviews, or send a notice',
    title: 'For owners and managers',
    claimTitle: 'Answer the reviews',
    terms: {
      answer:
        'You can answer each review once, free of charge. A moderator reads the answer first. No score changes.',
      anonymous: 'You do not learn who wrote a review, and cannot remove one.',
      abstain: 'You can no longer review or vote here. Votes that you have cast are taken back.',
    },
    document: 'Your document',
    documents: {
      owner:
        'The title deed as a PDF of up to 10 MB. Cover your identity number and photo, and leave the address and date readable.',
      manager:
        'The minutes or contract that appoint you as manager, or a deed to the whole building, as a PDF of up to 10 MB. Cover identity numbers. If you own one unit, go to that unit’s page instead.',
    },
    private: 'Only moderators can open it. It is deleted within 30 days of their decision.',
    year: 'Year you became the owner',
    yearHint:
      'If the deed confirms it, tenancies that ended in an earlier year are marked “previous owner”.',
    previousOwner: 'Under a previous owner',
    signIn: 'Sign in to send it',
    sendAnother: 'Send another document',
    waitingHint: 'A moderator will check your document, and we will tell you the outcome.',
    acceptedHint: 'On its page, each review now has an “Answer” button for you.',
    withdraw: {
      title: 'Withdraw your claim?',
      body: 'Your document and all your answers here will be deleted.',
      yes: 'Withdraw claim',
    },
    mine: 'What I own or manage',
    noticeLead: {
      owner:
        'If something here harms your rights, choose it and tell the moderators. You need no account. Every review has the same form in its ⋯ menu.',
      manager:
        'If a review harms your rights, choose “Send a notice” in its ⋯ menu. You need no account.',
    },
    aboutPlace: 'The place itself, or its address',
    answer: 'Answer',
    yourAnswer: 'Your answer',
    answerHint:
      'Say what you have done, or how you see it. Leave out whatever could point to the tenant: name, job, family, dates or exact rent.',
    personalData:
      'An answer with a phone number, e-mail address, IBAN or identity number will not be published.',
    waits: 'It is published once a moderator has read it. Your name is not shown.',
    waitsAgain: 'If you change it, your answer is taken down until a moderator has read it again.',
    sendAnswer: 'Send answer',
    answerSent: 'Your answer is with the moderators.',
    editAnswer: 'Edit answer',
    deleteAnswer: {
      title: 'Delete your answer?',
      body: 'You can write a new one later.',
      yes: 'Delete answer',
    },
    answerMenu: 'More about this answer',
    reportAnswer: 'Report this answer',
    reportLead:
      'A moderator will read your report. Whoever wrote the answer never learns who sent it.',
    reviewGone: 'This review is no longer published.',
    notAYear: 'Type the year in four digits. It cannot be in the future.',
    moderateClaim: 'Moderate this claim',
    moderateAnswer: 'Moderate this answer',
  },
  {
    claimOf: { owner: 'Mülk sahibi doğrulaması', manager: 'Yönetici doğrulaması' },
    answerOf: { owner: 'Mülk sahibinin yanıtı', manager: 'Yönetimin yanıtı' },
    statuses: {
      submitted: 'İnceleniyor',
      waiting: 'Moderatör onayı bekliyor',
      accepted: 'Onaylandı',
      published: 'Yayında',
      rejected: 'Onaylanmadı',
      expired: 'İncelenemeden silindi',
    },
    question: { owner: 'Mülk sahibi misiniz?', manager: 'Bina sahibi ya da yönetici misiniz?' },
    invite: 'Yorumları yanıtlayın ya da hak ihlali bildirin',
    title: 'Mülk sahipleri ve yöneticiler için',
    claimTitle: 'Yorumları yanıtlayın',
    terms: {
      answer:
        'Her yorumu bir kez, ücretsiz yanıtlayabilirsiniz. Yanıtı önce bir moderatör okur. Puanlar değişmez.',
      anonymous: 'Yorumu kimin yazdığını öğrenemez, yorumları kaldıramazsınız.',
      abstain: 'Burada artık yorum yazamaz, oy veremezsiniz. Verdiğiniz oylar geri alınır.',
    },
    document: 'Belgeniz',
    documents: {
      owner:
        'Tapunuzu en fazla 10 MB’lık bir PDF olarak gönderin. Kimlik numaranızı ve fotoğrafınızı kapatın; adres ve tarih okunabilsin.',
      manager:
        'Yönetici seçildiğinizi gösteren kararı, yönetim sözleşmesini ya da binanın tamamına ait tapuyu en fazla 10 MB’lık bir PDF olarak gönderin. Kimlik numaralarını kapatın. Tek bir dairenin sahibiyseniz o dairenin sayfasından devam edin.',
    },
    private: 'Belgeyi yalnızca moderatörler açabilir. Karardan sonra en geç 30 gün içinde silinir.',
    year: 'Mülkü edindiğiniz yıl',
    yearHint:
      'Tapu doğrularsa, bu yıldan önce biten kiracılıklar “önceki mülk sahibi dönemi” olarak işaretlenir.',
    previousOwner: 'Önceki mülk sahibi dönemi',
    signIn: 'Göndermek için giriş yapın',
    sendAnother: 'Yeni belge gönder',
    waitingHint: 'Belgenizi bir moderatör inceleyecek; sonucu size bildireceğiz.',
    acceptedHint: 'Sayfasında artık her yorumun altında “Yanıtla” düğmesini görürsünüz.',
    withdraw: {
      title: 'Doğrulamanız iptal edilsin mi?',
      body: 'Belgeniz ve buradaki tüm yanıtlarınız silinir.',
      yes: 'Doğrulamayı iptal et',
    },
    mine: 'Mülklerim ve binalarım',
    noticeLead: {
      owner:
        'Haklarınızı ihlal eden bir içerik varsa seçip moderatörlere anlatın. Hesap gerekmez. Aynı form her yorumun ⋯ menüsünde de var.',
      manager:
        'Bir yorum haklarınızı ihlal ediyorsa yorumun ⋯ menüsünden “Hak ihlali bildir”i seçin. Hesap gerekmez.',
    },
    aboutPlace: 'Yerin kendisi ya da adresi',
    answer: 'Yanıtla',
    yourAnswer: 'Yanıtınız',
    answerHint:
      'Ne yaptığınızı ya da durumu nasıl gördüğünüzü anlatın. Kiracıyı belli edecek bilgi yazmayın: ad, meslek, aile, tarih ya da tam kira tutarı.',
    personalData: 'Telefon, e-posta, IBAN ya da kimlik numarası içeren yanıtlar yayımlanmaz.',
    waits: 'Yanıtınız bir moderatör okuduktan sonra yayımlanır. Adınız görünmez.',
    waitsAgain: 'Değiştirirseniz yanıtınız, bir moderatör yeniden okuyana kadar yayından kalkar.',
    sendAnswer: 'Yanıtı gönder',
    answerSent: 'Yanıtınız moderatörlere iletildi.',
    editAnswer: 'Yanıtı düzenle',
    deleteAnswer: {
      title: 'Yanıtınız silinsin mi?',
      body: 'Daha sonra yenisini yazabilirsiniz.',
      yes: 'Yanıtı sil',
    },
    answerMenu: 'Yanıtla ilgili seçenekler',
    reportAnswer: 'Yanıtı bildir',
    reportLead:
      'Bildirdiğiniz yanıtı bir moderatör inceler. Yanıtı yazan, kimin gönderdiğini öğrenemez.',
    reviewGone: 'Bu yorum artık yayında değil.',
    notAYear: 'Yılı dört rakamla yazın. İleri bir yıl olamaz.',
    moderateClaim: 'Doğrulamayı yönet',
    moderateAnswer: 'Yanıtı yönet',
  },
);

export const notices = texts(
  {
    title: 'Your notice',
    lookUp: 'Look up a notice',
    reference: 'Reference',
    referenceHint: 'You were given it when you sent your notice. It looks like 3F2A-91C0.',
    keep: 'Keep this reference. With it you can look up the outcome in Profile, without an account.',
    ask: 'Look up',
    unknown: 'No notice has this reference. Check its eight letters and digits.',
    sent: 'Sent {{when}}',
  },
  {
    title: 'Başvurunuz',
    lookUp: 'Hak ihlali başvurusu sorgula',
    reference: 'Başvuru numarası',
    referenceHint: 'Başvurunuzu gönderdiğinizde verilen numara. Örnek: 3F2A-91C0.',
    keep: 'Bu numarayı saklayın. Sonucu, hesap açmadan Profil’den sorgulayabilirsiniz.',
    ask: 'Sorgula',
    unknown: 'Bu numarayla bir başvuru bulunamadı. Sekiz karakteri kontrol edin.',
    sent: 'Gönderim: {{when}}',
  },
);
