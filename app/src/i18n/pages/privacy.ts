import { texts } from '../texts';
import type { Page } from './page';

export const privacy = texts<Page>(
  {
    lead: 'A review says where someone lives, so we keep little and show less.',
    sections: [
      {
        heading: 'What readers see',
        points: [
          'Your ratings, text, photos, rent, quick facts, the years of your tenancy, the day you published, and your display name. That name is “Tenant” until you change it.',
          'There are no public profiles. Only a name that you choose can link two of your reviews.',
          'An owner may still guess who wrote a review. If you choose to publish later, nobody sees it before the month that you pick.',
        ],
      },
      {
        heading: 'What we keep, and why',
        points: [
          'Your e-mail address or Apple identifier, to sign you in and, unless you switch that off, to mail your notifications, which never name a place. Readers, owners and moderators never see your e-mail address.',
          'A fingerprint of your mailbox, made with a secret key, so that addresses such as name+1@ and name+2@ count as one person. Also when you accepted the community rules.',
          'Your reviews with their earlier versions, the places that you add or save, and your votes, reports and appeals, to run and moderate the service.',
          'The addresses and neighbourhoods that you follow, without a flat number, to tell you of their reviews. Nobody else sees them, and they go with your account. The ticks of a viewing checklist stay on your device.',
          'Your language, inbox and notification settings, and a device token if you allow notifications.',
          'Your network address, for a short time, to limit abuse. If you send a notice, what you write in it, and any e-mail address that you give, until at most 90 days after the outcome.',
          'If you are an owner or manager, your claim and your answers. Readers see an accepted answer without your name. You learn no more about a tenant than any reader does.',
        ],
      },
      {
        heading: 'Photos, proofs and your position',
        points: [
          'Location and camera details are removed from photos on your device, and again on the server. File names are dropped.',
          'Only moderators can open a tenancy proof, or an owner’s or manager’s document, and each view is logged. The file is deleted 30 days after it is accepted, 7 days after it is rejected, or after 60 days without a decision. It is never backed up.',
          'We ask for your position only when you tap the locate button on the map. It moves the map, and is not saved to your account.',
        ],
      },
      {
        heading: 'Who else is involved',
        points: [
          'Moderators see a review with its tenancy months, reports and history, and the age and moderation record of the accounts involved.',
          'A moderator can list the reviews and reports of one of those accounts, but never a review that waits to be published. Each such view is logged. Our server compares published reviews and points out signs of fakes to moderators. That hides nothing: a person decides.',
          'Ads come from our own server, chosen by language and city. Nobody is tracked. We keep only daily totals of taps on ads and of searches that found nothing.',
          'Our hosting and mail providers handle data for us. A map provider, which on phones is Apple or Google, sees your IP address and which area you look at. Where the web map offers “Show streets”, that provider is OpenFreeMap: your browser contacts it only after you tap that, and until you tap “Hide streets”. Apple or Google also issues the device token, and Apple knows if you sign in with it.',
        ],
      },
      {
        heading: 'Your choices',
        points: [
          'In Profile you can edit or delete a review, download your data and delete your account.',
          'A deleted account is signed out and renamed at once, and erased after 24 hours. It leaves the backups within 30 days. The moderation log keeps what was decided, without your text or account.',
          'If you have several published reviews, deleting your account erases them at once, because a shared “Former user” would link them.',
          'Your mailbox’s fingerprint outlives the account by 29 days, or by a year if you were suspended, so that a new account is suspended too. Nothing else is kept with it.',
          'Your device keeps your drafts, and for 7 days the pages that you opened.',
          'For your other rights under Turkey’s data protection law (KVKK, no. 6698), use the address on the Contact page.',
        ],
      },
    ],
  },
  {
    lead: 'Bir yorum, yazanın nerede yaşadığını da söyler. Bu yüzden az veri tutar, daha da azını gösteririz.',
    sections: [
      {
        heading: 'Okuyanlar neleri görür?',
        points: [
          'Puanlarınızı, metninizi, fotoğraflarınızı, kirayı, kısa bilgileri, kiracı olduğunuz yılları, yayın gününü ve görünen adınızı. Siz değiştirmedikçe bu ad “Kiracı”dır.',
          'Herkese açık profil yoktur. İki yorumunuzu yalnızca kendi seçtiğiniz ad birbirine bağlayabilir.',
          'Mülk sahibi yine de yorumu kimin yazdığını tahmin edebilir. Yayını ertelerseniz yorumunuzu seçtiğiniz aya kadar kimse görmez.',
        ],
      },
      {
        heading: 'Neleri, neden saklarız?',
        points: [
          'Giriş yapabilmeniz ve siz kapatmadıkça bildirimlerinizi gönderebilmemiz için e-posta adresinizi ya da Apple kimliğinizi. E-postalarda yorum yazdığınız yerin adı geçmez. Okuyanlar, mülk sahipleri ve moderatörler e-posta adresinizi göremez.',
          'ad+1@ ve ad+2@ gibi adresler tek kişi sayılsın diye posta kutunuzun gizli bir anahtarla üretilen özetini. Topluluk kurallarını ne zaman kabul ettiğinizi.',
          'Hizmeti sunmak ve denetlemek için yorumlarınızı ve önceki hâllerini, eklediğiniz ve kaydettiğiniz yerleri, oylarınızı, şikâyetlerinizi ve itirazlarınızı.',
          'Yorum gelince haber verebilmek için takip ettiğiniz adresleri (daire numarası olmadan) ve mahalleleri. Bunları başkası göremez; hesabınızla birlikte silinirler. Kontrol listesindeki işaretler cihazınızda kalır.',
          'Dilinizi, bildirimlerinizi ve bildirim ayarlarınızı; bildirimlere izin verirseniz cihaz belirtecinizi.',
          'Kötüye kullanımı sınırlamak için kısa süreliğine IP adresinizi. Hak ihlali bildirirseniz yazdıklarınızı; e-posta adresi verdiyseniz onu da sonuçtan sonra en çok 90 gün.',
          'Mülk sahibi ya da yöneticiyseniz beyanınızı ve yanıtlarınızı. Okuyanlar onaylanan yanıtı adınız olmadan görür. Kiracı hakkında herhangi bir okurdan fazlasını öğrenemezsiniz.',
        ],
      },
      {
        heading: 'Fotoğraflar, belgeler ve konumunuz',
        points: [
          'Fotoğraflardaki konum ve kamera bilgileri önce cihazınızda, sonra sunucuda silinir. Dosya adları tutulmaz.',
          'Kiracılık, mülkiyet ve yöneticilik belgelerini yalnızca moderatörler açabilir ve her görüntüleme kaydedilir. Dosya kabulden 30 gün, retten 7 gün sonra, karar verilmezse 60 gün sonra silinir. Hiçbir zaman yedeklenmez.',
          'Konumunuzu yalnızca haritadaki konum düğmesine dokunduğunuzda isteriz. Haritayı oraya götürmek için kullanılır, hesabınıza kaydedilmez.',
        ],
      },
      {
        heading: 'Başka kimler erişir?',
        points: [
          'Moderatörler yorumu, kiracılık aylarını, şikâyetleri ve işlem geçmişini, ilgili hesapların da yaşını ve moderasyon geçmişini görür.',
          'Bir moderatör bu hesaplardan birinin yorumlarını ve şikâyetlerini listeleyebilir; yayımlanmayı bekleyen yorumları ise göremez. Her görüntüleme kaydedilir. Sunucumuz yayındaki yorumları karşılaştırır ve sahte olabilecekleri moderatörlere bildirir. Bununla hiçbir yorum gizlenmez; kararı bir insan verir.',
          'Reklamlar kendi sunucumuzdan gelir, dile ve ile göre seçilir. Kimse izlenmez. Reklam tıklamalarının ve sonuçsuz aramaların yalnızca günlük toplamı tutulur.',
          'Barındırma ve e-posta sağlayıcılarımız verileri bizim adımıza işler. Harita sağlayıcısı (telefonlarda Apple ya da Google) IP adresinizi ve baktığınız bölgeyi görür. Web haritasında “Sokakları göster” düğmesi varsa bu sağlayıcı OpenFreeMap’tir: tarayıcınız ona ancak siz bu düğmeye dokununca bağlanır, “Sokakları gizle” dediğinizde bağlanmayı bırakır. Cihaz belirtecini de Apple ya da Google verir; Apple ile giriş yaparsanız Apple bunu bilir.',
        ],
      },
      {
        heading: 'Haklarınız',
        points: [
          'Profil’den yorumlarınızı düzenleyebilir ya da silebilir, verilerinizi indirebilir, hesabınızı silebilirsiniz.',
          'Silinen hesabın oturumları hemen kapanır ve adı değişir; verileri 24 saat sonra silinir, 30 gün içinde yedeklerden de çıkar. Moderasyon kaydında metniniz ve hesabınız olmadan yalnızca kararlar kalır.',
          'Yayında birden fazla yorumunuz varsa, ortak “Eski kullanıcı” adı onları birbirine bağlamasın diye hesabınızı sildiğiniz anda silinir.',
          'Posta kutunuzun özeti hesap silindikten sonra 29 gün, hesabınız askıdaysa bir yıl saklanır. Böylece askı yeni bir hesapla aşılamaz. Bu özetle birlikte başka hiçbir bilgi tutulmaz.',
          'Taslaklarınız cihazınızda durur. Açtığınız sayfalar da 7 gün boyunca cihazınızda saklanır.',
          '6698 sayılı KVKK kapsamındaki diğer haklarınız için İletişim sayfasındaki adrese yazabilirsiniz.',
        ],
      },
    ],
  },
);
