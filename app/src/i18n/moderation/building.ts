import { texts } from '../texts';

export const building = texts(
  {
    name: 'Name',
    nameHint: 'Leave it empty to use what the addresses give.',
    nameNow: 'Readers see the new name at once. Its places keep their addresses.',
    parts: 'Its blocks',
    join: {
      building: 'The same building, listed twice?',
      estate: 'The same estate, listed twice?',
    },
    noneNearby: 'There is no other nearby.',
    link: 'Link to another building',
    linkHint: 'Open its page, tap Share, and paste the link here.',
    badLink: 'This is not the link of a building or an estate.',
    wrongKind: {
      building: 'That is an estate. Use the link of one of its blocks.',
      estate: 'That is a single building. Use the link of an estate.',
    },
    itself: 'That link leads to this same one.',
    joinHint:
      'Its places, and any added at its address later, go to the one that stays. Its link leads there.',
    joined: 'Joined to it',
    separateHint: 'It gets back its places, its page and its link.',
    moveHint:
      'Its reviews will count toward the building that you choose. Its address stays as it is.',
    moved: 'A moderator moved it here.',
    moveBack: 'Move back to its address’s building',
  },
  {
    name: 'Ad',
    nameHint: 'Boş bırakırsanız adreslerden çıkan ad kullanılır.',
    nameNow: 'Okurlar yeni adı hemen görür. İçindeki yerlerin adresi değişmez.',
    parts: 'Blokları',
    join: { building: 'Aynı bina iki kez mi eklenmiş?', estate: 'Aynı site iki kez mi eklenmiş?' },
    noneNearby: 'Yakında başka kayıt yok.',
    link: 'Başka bir binanın bağlantısı',
    linkHint: 'Sayfasını açın, Paylaş’a dokunun ve bağlantıyı buraya yapıştırın.',
    badLink: 'Bu, bir bina ya da site bağlantısı değil.',
    wrongKind: {
      building: 'Bu bir site. Bloklarından birinin bağlantısını kullanın.',
      estate: 'Bu tek bir bina. Bir sitenin bağlantısını kullanın.',
    },
    itself: 'Bu bağlantı yine aynı kayda gidiyor.',
    joinHint:
      'İçindeki yerler ve o adrese sonradan eklenenler kalan kayda geçer. Eski bağlantı da oraya yönlenir.',
    joined: 'Bu kayıtla birleştirilenler',
    separateHint:
      'İçindeki yerlerle birlikte yeniden ayrı bir kayıt olur. Eski bağlantısı yine onu açar.',
    moveHint: 'Yorumları, seçtiğiniz binanın puanına katılır. Adresi değişmez.',
    moved: 'Buraya bir moderatör taşıdı.',
    moveBack: 'Adresindeki binaya geri taşı',
  },
);
