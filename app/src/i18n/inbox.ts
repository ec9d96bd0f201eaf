import { texts } from './texts';

export const inbox = texts(
  {
    title: 'Notifications',
    unread: 'New for you',
    markRead: 'Mark all as read',
    empty: 'Nothing yet',
    emptyBody: 'Decisions on your reviews, and new reviews of places you saved, will show here.',
    settings: 'Notification settings',
    settingsLead: 'What you switch off is still listed in Notifications, without an alert.',
    allow: 'Allow notifications',
    blocked: 'Your phone blocks notifications from this app, so they show only inside it.',
    openSettings: 'Open phone settings',
    types: {
      report_outcome: 'Decisions on my reviews',
      appeal_decided: 'Appeal decisions',
      proof_decided: 'Proof decisions',
      saved_place_reviewed: 'New reviews of saved places',
      queue_waiting: 'A daily reminder while the Queue waits',
    },
    unknownNews: 'There is news about your review.',
  },
  {
    title: 'Bildirimler',
    unread: 'Yeni bildirimler',
    markRead: 'Tümünü okundu say',
    empty: 'Henüz bildirim yok',
    emptyBody:
      'Yorumlarınızla ilgili kararlar ve kaydettiğiniz yerlere gelen yorumlar burada görünür.',
    settings: 'Bildirim ayarları',
    settingsLead: 'Kapattıklarınız için uyarı almazsınız; yine de Bildirimler’de listelenirler.',
    allow: 'Bildirimlere izin ver',
    blocked: 'Telefonunuzda bildirim izni kapalı. Bildirimler yalnızca uygulama içinde görünür.',
    openSettings: 'Telefon ayarlarını aç',
    types: {
      report_outcome: 'Yorumlarımla ilgili kararlar',
      appeal_decided: 'İtiraz sonuçları',
      proof_decided: 'Belge sonuçları',
      saved_place_reviewed: 'Kaydettiğim yerlere gelen yorumlar',
      queue_waiting: 'Bekleyen işler için günlük hatırlatma',
    },
    unknownNews: 'Yorumunuzla ilgili bir gelişme var.',
  },
);
