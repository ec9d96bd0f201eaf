import { texts } from './texts';

export const inbox = texts(
  {
    title: 'Notifications',
    about: 'Decisions and new reviews',
    unread: 'New for you',
    markRead: 'Mark all as read',
    empty: 'Nothing yet',
    emptyBody: 'Decisions on your reviews, and new reviews of places you saved, will show here.',
    settings: 'Notification settings',
    settingsLead:
      'What you switch off is still listed in Notifications, without an alert or an e-mail.',
    byMail: 'Also by e-mail',
    unsubscribe: {
      stop: 'Stop the e-mails',
      toProfile: 'Go to Profile',
      asking: {
        title: 'Stop notifications by e-mail?',
        body: 'You will still find them in the app, and sign-in codes will still arrive.',
      },
      done: {
        title: 'The e-mails have stopped',
        body: 'You can switch them on again in Profile, under Notification settings.',
      },
      broken: {
        title: 'This link does not work',
        body: 'Part of it may be missing. You can also stop the e-mails in Profile, under Notification settings.',
      },
    },
    allow: 'Allow notifications',
    blocked: 'Your phone blocks notifications from this app, so they show only inside it.',
    openSettings: 'Open phone settings',
    types: {
      report_outcome: 'Decisions on my reviews',
      appeal_decided: 'Appeal decisions',
      proof_decided: 'Proof decisions',
      review_answered: 'Answers to my reviews',
      claim_decided: 'Decisions for owners and managers',
      saved_place_reviewed: 'New reviews of saved places',
      queue_waiting: 'A daily reminder while the Queue waits',
    },
    unknownNews: 'There is news about your review.',
  },
  {
    title: 'Bildirimler',
    about: 'Kararlar ve yeni yorumlar',
    unread: 'Yeni bildirimler',
    markRead: 'Tümünü okundu say',
    empty: 'Henüz bildirim yok',
    emptyBody:
      'Yorumlarınızla ilgili kararlar ve kaydettiğiniz yerlere gelen yorumlar burada görünür.',
    settings: 'Bildirim ayarları',
    settingsLead:
      'Kapattıklarınız için uyarı ya da e-posta almazsınız; yine de Bildirimler’de listelenirler.',
    byMail: 'E-postayla da gönder',
    unsubscribe: {
      stop: 'E-postaları durdur',
      toProfile: 'Profil’e git',
      asking: {
        title: 'E-postalar durdurulsun mu?',
        body: 'Bildirimlerinizi uygulamada görmeye, giriş kodlarınızı almaya devam edersiniz.',
      },
      done: {
        title: 'E-postalar durduruldu',
        body: 'İsterseniz Profil’deki Bildirim ayarları’ndan yeniden açabilirsiniz.',
      },
      broken: {
        title: 'Bu bağlantı çalışmıyor',
        body: 'Bağlantı eksik kopyalanmış olabilir. E-postaları Profil’deki Bildirim ayarları’ndan da durdurabilirsiniz.',
      },
    },
    allow: 'Bildirimlere izin ver',
    blocked: 'Telefonunuzda bildirim izni kapalı. Bildirimler yalnızca uygulama içinde görünür.',
    openSettings: 'Telefon ayarlarını aç',
    types: {
      report_outcome: 'Yorumlarımla ilgili kararlar',
      appeal_decided: 'İtiraz sonuçları',
      proof_decided: 'Belge sonuçları',
      review_answered: 'Yorumlarıma gelen yanıtlar',
      claim_decided: 'Mülk sahibi ve yönetici işlemleri',
      saved_place_reviewed: 'Kaydettiğim yerlere gelen yorumlar',
      queue_waiting: 'Bekleyen işler için günlük hatırlatma',
    },
    unknownNews: 'Yorumunuzla ilgili bir gelişme var.',
  },
);
