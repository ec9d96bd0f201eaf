import { texts } from '../texts';
import type { Page } from './page';

export const rules = texts<Page>(
  {
    lead: 'Tell the next tenant what you would have wanted to know, and be fair to the people involved.',
    sections: [
      {
        heading: 'Write what you lived',
        points: [
          'Review only a place that you rent or rented yourself. You have one review per place, and can edit it.',
          'Say what happened and when. Harsh criticism is welcome; an accusation that you cannot stand behind is not.',
          'Owners, agents and their relatives do not review their own places or a rival’s. Nobody pays or pressures anyone for a review.',
        ],
      },
      {
        heading: 'Leave people out of it',
        points: [
          'No names, phone numbers, e-mail addresses, ID numbers, bank accounts or number plates. Write “the owner” or “a neighbour”.',
          'Photos must be your own and show the place: no faces, documents or doorbell names.',
        ],
      },
      {
        heading: 'What is never tolerated',
        points: [
          'Insults, threats, harassment, hatred of any group, and sexual or unlawful content.',
          'Advertising, listings, made-up places, extra accounts, and reports sent to silence an honest review.',
        ],
      },
      {
        heading: 'How moderation works',
        points: [
          'Anyone signed in can report a review. Reports from three people hide it until a moderator decides. The author never learns who reported it.',
          'Moderators never rewrite a review. They can remove it, take down a photo, revoke a badge or suspend an account from writing. A low score is never a reason.',
          'If your review is removed, Profile shows why and lets you appeal. A denied appeal is final.',
          'If you delete a removed or appealed review, you cannot review that place again. For one that is hidden, or has an open notice, the wait is 30 days.',
        ],
      },
      {
        heading: 'If you own or manage a place',
        points: [
          'Choose “Are you the owner?” on the place’s page and send your deed. A manager does the same from the building’s page. Once it is accepted, you can answer each review there once.',
          'A moderator reads each answer, and each edit, before it is published. It must keep to these rules and say nothing that could point to the tenant. Anyone can report it, and it changes no score.',
          'You cannot review or vote on what you have claimed, and your reports there do not count toward hiding a review.',
          'You need no account to object. Open the menu of the review or the place and choose “Send a notice”. A moderator reads it; a notice hides nothing by itself.',
        ],
      },
    ],
  },
  {
    lead: 'Taşınmadan önce bilmek istediklerinizi sonraki kiracıya anlatın, kimseye de haksızlık etmeyin.',
    sections: [
      {
        heading: 'Yaşadığınızı yazın',
        points: [
          'Yalnızca kiracısı olduğunuz ya da geçmişte kiraladığınız yerleri yorumlayın. Her yere bir yorum yazabilir, onu sonradan düzenleyebilirsiniz.',
          'Neyin ne zaman olduğunu anlatın. Sert eleştiri serbesttir; arkasında duramayacağınız suçlamalar değil.',
          'Mülk sahipleri, emlakçılar ve yakınları kendi yerlerine ya da rakiplerine yorum yazamaz. Yorum için para teklif edilemez, baskı yapılamaz.',
        ],
      },
      {
        heading: 'Kişileri ifşa etmeyin',
        points: [
          'Ad, telefon, e-posta adresi, kimlik numarası, IBAN ya da plaka yazmayın. “Ev sahibi” veya “bir komşu” demeniz yeterli.',
          'Fotoğraflar size ait olmalı ve mekânı göstermeli. Yüzler, belgeler ve zildeki adlar görünmemeli.',
        ],
      },
      {
        heading: 'Asla kabul edilmeyenler',
        points: [
          'Hakaret, tehdit, taciz, nefret söylemi, cinsel ya da hukuka aykırı içerik.',
          'Reklam, ilan, uydurma yerler, birden fazla hesap ve dürüst bir yorumu susturmak için yapılan şikâyetler.',
        ],
      },
      {
        heading: 'Moderasyon nasıl işler?',
        points: [
          'Giriş yapan herkes bir yorumu şikâyet edebilir. Üç kişinin şikâyet ettiği yorum, moderatör karar verene kadar gizlenir. Yazar, kimin şikâyet ettiğini öğrenemez.',
          'Moderatörler yorumun metnini değiştirmez. Yorumu ya da bir fotoğrafı kaldırabilir, rozeti geri alabilir, hesabın yazma yetkisini askıya alabilirler. Düşük puan bunlara gerekçe olamaz.',
          'Yorumunuz kaldırılırsa gerekçesini Profil’de görür, itiraz edebilirsiniz. İtiraz reddedilirse karar kesinleşir.',
          'Kaldırılan ya da itirazı süren yorumunuzu silerseniz o yere bir daha yorum yazamazsınız. Gizlenen ya da hakkında açık başvuru bulunan yorumlarda bu süre 30 gündür.',
        ],
      },
      {
        heading: 'Mülk sahibi ya da yöneticiyseniz',
        points: [
          'Yerin sayfasında “Mülk sahibi misiniz?”i seçip tapunuzu gönderin. Yöneticiler aynı işlemi binanın sayfasından yapar. Belgeniz onaylanınca oradaki her yorumu bir kez yanıtlayabilirsiniz.',
          'Her yanıtı ve her değişikliği yayımlanmadan önce bir moderatör okur. Yanıt bu kurallara uymalı, kiracıyı belli edecek hiçbir bilgi içermemelidir. Yanıtı herkes şikâyet edebilir; yanıtlar puanları etkilemez.',
          'Sahibi ya da yöneticisi olduğunuzu bildirdiğiniz yerde yorum yazamaz, oy veremezsiniz. Şikâyetleriniz de yorumun gizlenmesinde sayılmaz.',
          'Başvurmak için hesap gerekmez. Yorumun ya da yerin menüsünden “Hak ihlali bildir”i seçin. Başvurunuzu bir moderatör inceler; başvuru tek başına hiçbir içeriği gizlemez.',
        ],
      },
    ],
  },
);
