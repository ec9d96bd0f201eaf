import {
  answered,
  appealed,
  decided,
  drownedOut,
  endsWith,
  foundHelpful,
  hoursAgo,
  listedTwice,
  objectedTo,
  photographed,
  proofSent,
  reported,
  saved,
  type Step,
} from './steps';

/** What can happen to a sample review: on the day that it is written, unless `hoursAgo` says when. */
export const STORIES: Record<string, Step[]> = {
  photos: [photographed],
  helpful: [foundHelpful],
  verified: [proofSent, decided('accept_proof')],
  saved: [saved],
  dismissed: [reported('false'), decided('dismiss')],
  answered: [
    answered(
      'Gürültü konusunda haklısınız. Siz taşındıktan sonra sokağa bakan pencereleri ses yalıtımlı camla değiştirdik. Yeni sözleşmeye zammın yasal oranı geçmeyeceğini de yazıyoruz.',
    ),
  ],

  // These leave work in the moderators' queue.
  proof: [hoursAgo(5), proofSent],
  appeal: [
    hoursAgo(40),
    endsWith('Ev sahibi düpedüz dolandırıcı.'),
    reported('abusive', 'Kanıtsız suçlama var.'),
    decided('uphold', 'unfounded_accusation'),
    hoursAgo(26),
    endsWith('Depozito için hâlâ bekliyoruz.'),
    appealed('Suçlayıcı cümleyi çıkardım, yalnızca yaşadığımı yazdım.'),
  ],
  'appeal-with-proof': [
    hoursAgo(30),
    reported('false', 'Bu kişi burayı hiç kiralamadı.'),
    decided('uphold', 'not_a_tenant'),
    hoursAgo(9),
    proofSent,
    appealed('Burada kiracıydım. Kira sözleşmemi de yükledim.'),
  ],
  hidden: [
    hoursAgo(7),
    endsWith('Kiralık yer arayanları emlak ofisimize bekleriz.'),
    reported('spam', 'Emlakçı reklamı.'),
    reported('false'),
    reported('other'),
  ],
  'reported-then-edited': [
    hoursAgo(20),
    reported('false', 'Aidat bir kez arttı, iki değil.'),
    hoursAgo(12),
    endsWith('İkinci artış ek bütçe adıyla toplandı.'),
  ],
  'personal-data': [hoursAgo(2), endsWith('Ev sahibine ornek@example.com adresinden ulaşılıyor.')],
  notice: [
    hoursAgo(16),
    objectedTo(
      'Bu dükkânın sahibiyim. Baca için söz verilmedi, sözleşmede de böyle bir madde yok.',
    ),
  ],
  'listed-twice': [
    hoursAgo(100),
    listedTwice({
      title: 'Kulak tıkacı alın',
      body: 'Taşınalı az oldu, yolun uğultusuna hâlâ alışamadım. Daire temiz, metrobüse yürünüyor.',
    }),
  ],
  ring: [
    drownedOut(
      3.5,
      'Ev sahibi dünyanın en anlayışlı insanı, daire sıcacık ve tertemiz, kirası da bu semt için çok uygun.',
      [
        'Harika daire',
        'Kaçırmayın',
        'Mükemmel ev sahibi',
        'Tek kelimeyle süper',
        'Çok memnunuz',
        'Herkese öneririm',
      ],
    ),
  ],
};
