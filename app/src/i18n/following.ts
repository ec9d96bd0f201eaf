import { texts } from './texts';

export const following = texts(
  {
    tellMe: 'Tell me when it is reviewed',
    address: 'We will watch this address for you',
    neighbourhood: 'We will watch {{name}} for you',
    needsArea: 'First choose the area above',
    whereIsIt: 'Type an address with its county, or choose a neighbourhood above.',
    on: 'We will tell you. You can stop it in Profile, under Shortlist.',
    off: 'We have stopped watching it.',
    stop: 'Stop telling me of reviews',
    title: 'Addresses you follow',
    whole: 'The whole neighbourhood',
  },
  {
    tellMe: 'Yorum gelince haber ver',
    address: 'Bu adresi sizin için izleyelim',
    neighbourhood: '{{name}} genelini sizin için izleyelim',
    needsArea: 'Önce yukarıdan bölgeyi seçin',
    whereIsIt: 'Adresi ilçesiyle birlikte yazın ya da yukarıdan bir mahalle seçin.',
    on: 'Haber vereceğiz. Profil’deki Listem’den kapatabilirsiniz.',
    off: 'Takip bırakıldı.',
    stop: 'Yorum bildirimini kapat',
    title: 'Takip ettiğiniz adresler',
    whole: 'Tüm mahalle',
  },
);
