import { texts } from '../texts';

export const account = texts(
  {
    ofAuthor: 'The author’s account',
    ofClaimant: 'The claimant’s account',
    see: 'See account',
    logged: 'Each view of an account is logged.',
    reviews: 'Reviews written',
    reports: 'Reports sent',
    none: 'None',
    removesAll: 'Every review of theirs is removed, at any place. Each can be appealed.',
    noNewest: 'No reviews yet',
    noNewestBody: 'Each review appears here as soon as it is published.',
  },
  {
    ofAuthor: 'Yazarın hesabı',
    ofClaimant: 'Gönderenin hesabı',
    see: 'Hesabını gör',
    logged: 'Her hesap görüntülemesi kayda geçer.',
    reviews: 'Yazdığı yorumlar',
    reports: 'Gönderdiği şikâyetler',
    none: 'Yok',
    removesAll:
      'Hangi yere yazılmış olursa olsun tüm yorumları kaldırılır. Her birine itiraz edilebilir.',
    noNewest: 'Henüz yorum yok',
    noNewestBody: 'Yorumlar yayımlanır yayımlanmaz burada görünür.',
  },
);
