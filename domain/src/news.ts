import type { Locale } from './account';

/** Each has a switch in the notification settings. */
export const NOTIFICATION_TYPES = [
  'report_outcome',
  'appeal_decided',
  'proof_decided',
  'review_answered',
  'claim_decided',
  'saved_place_reviewed',
  'queue_waiting',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/**
 * All that a notification can tell, in the words that both the app and the mail use. None names the
 * place: a locked phone or a shared mailbox would show it to others.
 */
export const NEWS = {
  auto_hide: {
    type: 'report_outcome',
    en: 'Your review was reported, and is hidden until a moderator has read it.',
    tr: 'Yorumunuz şikâyet edildi. Bir moderatör inceleyene kadar gizli kalacak.',
  },
  hide: {
    type: 'report_outcome',
    en: 'A moderator has hidden your review for now.',
    tr: 'Yorumunuz bir moderatör tarafından geçici olarak gizlendi.',
  },
  uphold: {
    type: 'report_outcome',
    en: 'A moderator removed your review.',
    tr: 'Yorumunuz bir moderatör tarafından kaldırıldı.',
  },
  dismiss: {
    type: 'report_outcome',
    en: 'The reports on your review were dismissed.',
    tr: 'Yorumunuzla ilgili şikâyetler reddedildi.',
  },
  restore: {
    type: 'report_outcome',
    en: 'Your review is published again.',
    tr: 'Yorumunuz yeniden yayında.',
  },
  ask_correction: {
    type: 'report_outcome',
    en: 'A moderator asks you to correct your review.',
    tr: 'Bir moderatör yorumunuzu düzeltmenizi istiyor.',
  },
  take_down_photo: {
    type: 'report_outcome',
    en: 'One of your photos was taken down.',
    tr: 'Fotoğraflarınızdan biri kaldırıldı.',
  },
  withdraw_place: {
    type: 'report_outcome',
    en: 'A place that you reviewed was withdrawn, so readers no longer see your review.',
    tr: 'Yorum yazdığınız bir yer yayından kaldırıldığı için yorumunuz artık görünmüyor.',
  },
  restore_place: {
    type: 'report_outcome',
    en: 'A place that you reviewed is back, and so is your review.',
    tr: 'Yorum yazdığınız bir yer, yorumunuzla birlikte yeniden yayında.',
  },
  supersede: {
    type: 'report_outcome',
    en: 'A review of yours was set aside, and only you can see it now. Profile says why.',
    tr: 'Yorumlarınızdan birini artık yalnızca siz görebilirsiniz. Nedeni Profil’de yazıyor.',
  },
  hold: {
    type: 'report_outcome',
    en: 'We had to go back to a backup, so your latest changes may be lost. Your scheduled review will not be published until you say so.',
    tr: 'Bir yedeğe dönmek zorunda kaldık; son değişiklikleriniz kaybolmuş olabilir. İleri tarihli yorumunuz siz onaylamadan yayımlanmayacak.',
  },
  suspend: {
    type: 'report_outcome',
    en: 'Your account was suspended. You cannot write, vote or report for now.',
    tr: 'Hesabınız askıya alındı. Şimdilik yorum yazamaz, oy veremez ve şikâyette bulunamazsınız.',
  },
  reinstate: {
    type: 'report_outcome',
    en: 'Your account is no longer suspended.',
    tr: 'Hesabınız artık askıda değil.',
  },
  grant: {
    type: 'appeal_decided',
    en: 'Your appeal was granted. Your review is published again.',
    tr: 'İtirazınız kabul edildi. Yorumunuz yeniden yayında.',
  },
  deny: {
    type: 'appeal_decided',
    en: 'Your appeal was denied.',
    tr: 'İtirazınız reddedildi.',
  },
  review_answered: {
    type: 'review_answered',
    en: 'The owner or manager has answered your review.',
    tr: 'Mülk sahibi ya da yönetim yorumunuza yanıt verdi.',
  },
  accept_claim: {
    type: 'claim_decided',
    en: 'Your document was accepted. You can now answer reviews.',
    tr: 'Belgeniz onaylandı. Artık yorumlara yanıt verebilirsiniz.',
  },
  reject_claim: {
    type: 'claim_decided',
    en: 'The document that you sent as an owner or manager was not accepted.',
    tr: 'Mülk sahibi ya da yönetici olarak gönderdiğiniz belge onaylanmadı.',
  },
  expire_claim: {
    type: 'claim_decided',
    en: 'The document that you sent as an owner or manager was deleted before it was checked. You can send it again.',
    tr: 'Mülk sahibi ya da yönetici olarak gönderdiğiniz belge incelenemeden silindi. Yeniden gönderebilirsiniz.',
  },
  revoke_claim: {
    type: 'claim_decided',
    en: 'Your right to answer for a property was revoked, and your answers there were deleted.',
    tr: 'Bir mülk için yanıt verme yetkiniz geri alındı; oradaki yanıtlarınız silindi.',
  },
  accept_answer: {
    type: 'claim_decided',
    en: 'Your answer is published.',
    tr: 'Yanıtınız yayımlandı.',
  },
  reject_answer: {
    type: 'claim_decided',
    en: 'Your answer was not accepted. You can edit it and send it again.',
    tr: 'Yanıtınız onaylanmadı. Düzenleyip yeniden gönderebilirsiniz.',
  },
  remove_answer: {
    type: 'claim_decided',
    en: 'A moderator removed your answer.',
    tr: 'Yanıtınız bir moderatör tarafından kaldırıldı.',
  },
  accept_proof: {
    type: 'proof_decided',
    en: 'Your proof was accepted. Your review has its badge.',
    tr: 'Belgeniz onaylandı. Yorumunuza rozet eklendi.',
  },
  reject_proof: {
    type: 'proof_decided',
    en: 'Your proof was not accepted.',
    tr: 'Belgeniz onaylanmadı.',
  },
  expire_proof: {
    type: 'proof_decided',
    en: 'Your proof was deleted before it was checked. You can send it again while your review is published.',
    tr: 'Belgeniz incelenemeden silindi. Yorumunuz yayındayken yeniden gönderebilirsiniz.',
  },
  revoke_badge: {
    type: 'proof_decided',
    en: 'Your review’s badge was revoked.',
    tr: 'Yorumunuzun rozeti geri alındı.',
  },
  saved_place_reviewed: {
    type: 'saved_place_reviewed',
    en: 'A place that you saved has a new review.',
    tr: 'Kaydettiğiniz bir yere yeni yorum yazıldı.',
  },
  saved_address_reviewed: {
    type: 'saved_place_reviewed',
    en: 'An address or neighbourhood that you follow has a new review.',
    tr: 'Takip ettiğiniz bir adrese ya da mahalleye yeni yorum yazıldı.',
  },
  queue_waiting: {
    type: 'queue_waiting',
    en: 'Something in the Queue is waiting for a decision.',
    tr: 'Karar bekleyen moderasyon işleri var.',
  },
} as const satisfies Record<string, { type: NotificationType } & Record<Locale, string>>;

export type NotifiedAction = keyof typeof NEWS;
export const NOTIFIED_ACTIONS = Object.keys(NEWS) as NotifiedAction[];

export const isNews = (action: string): action is NotifiedAction => action in NEWS;
