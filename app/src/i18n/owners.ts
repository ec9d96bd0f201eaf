import { texts } from './texts';

export const owners = texts(
  {
    roles: { owner: 'Owner', manager: 'Manager' },
    answerOf: { owner: 'The owner’s answer', manager: 'The management’s answer' },
    statuses: {
      submitted: 'Being checked',
      waiting: 'Waiting for a moderator',
      accepted: 'Accepted',
      published: 'Published',
      rejected: 'Not accepted',
      expired: 'Deleted before it was checked',
    },
    notAYear: 'Type the year in four digits. It cannot be in the future.',
    moderateClaim: 'Moderate this claim',
    moderateAnswer: 'Moderate this answer',
  },
  {
    roles: { owner: 'Mülk sahibi', manager: 'Yönetici' },
    answerOf: { owner: 'Mülk sahibinin yanıtı', manager: 'Yönetimin yanıtı' },
    statuses: {
      submitted: 'İnceleniyor',
      waiting: 'Moderatör onayı bekliyor',
      accepted: 'Onaylandı',
      published: 'Yayında',
      rejected: 'Onaylanmadı',
      expired: 'İncelenemeden silindi',
    },
    notAYear: 'Yılı dört rakamla yazın. İleri bir yıl olamaz.',
    moderateClaim: 'Doğrulamayı yönet',
    moderateAnswer: 'Yanıtı yönet',
  },
);
