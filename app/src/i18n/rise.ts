import { texts } from './texts';

export const rise = texts(
  {
    title: 'Rent rise check',
    invite: 'Is this rise allowed?',
    inviteDetail: 'Work out the ceiling on your rent',
    inviteShort: 'Check a rise',
    rights: 'Know your rights',
    rightsDetail: 'Rises, the deposit, eviction and repairs',
    form: {
      lead: 'How far may your rent go up this year?',
      start: 'Day the lease began',
      renewal: 'Which renewal?',
      rentIs: 'Work it out from',
      from: { current: 'My latest rent', first: 'My first rent' },
      rent: {
        current: 'Current monthly rent',
        before: 'Monthly rent before this rise',
        first: 'First monthly rent',
      },
      currency: 'Currency',
      asked: 'New rent that the owner asks',
      understood: '{{amount}} a month',
      private: 'No account is needed, and what you type stays on this device.',
      submit: 'Work it out',
    },
    ceiling: {
      name: 'Ceiling',
      above: {
        status: 'The rent asked is above the ceiling',
        title: '{{monthly}} a month above',
        lead: 'That is {{yearly}} in a year.',
      },
      within: {
        status: 'The rent asked is within the ceiling',
        title: 'Not above the ceiling',
        lead: 'For the renewal on {{date}}.',
      },
      unasked: {
        status: 'Your rent’s ceiling',
        title: 'At most {{rent}}',
        lead: 'For the renewal on {{date}}.',
      },
    },
    estimate: {
      name: 'Estimate',
      above: {
        status: 'The rent asked is above our estimate',
        title: 'About {{monthly}} a month above',
        lead: 'That would be {{yearly}} in a year.',
      },
      within: {
        status: 'The rent asked is within our estimate',
        title: 'Not above the estimate',
        lead: 'For the renewal on {{date}}.',
      },
      unasked: {
        status: 'An estimate: the rate is not known yet',
        title: 'About {{rent}}',
        lead: 'For the renewal on {{date}}.',
      },
    },
    asked: 'Asked',
    bar: { before: 'Was {{rent}}', rise: 'Rise', excess: 'Above' },
    steps: 'Year by year',
    sources: {
      index: 'TÜİK’s 12-month average, {{month}}',
      cap: 'the cap on homes, 11 June 2022 to 1 July 2024',
      estimate: 'an estimate, from {{month}}',
      typed: 'the rate that you typed',
      foreign_currency: 'rent in a foreign currency cannot rise for five years',
    },
    mayReset: 'a judge may set the rent anew',
    rate: {
      notOut: 'The rate for {{month}} is not out yet',
      notHere: 'We do not have the rate for {{month}} yet',
      body: 'TÜİK announces it on about 3 {{month}}. Without it we estimate from the latest that we have: {{percent}}, of {{latest}}.',
      label: 'Announced rate, if you know it (%)',
      hint: 'The CPI’s 12-month average for {{month}}, not yearly inflation.',
      unreadable: 'Enter a rate such as 31.13.',
    },
    notes: {
      law: 'A rise is limited by the 12-month average of consumer prices (Code of Obligations, article 344). If your lease names a lower one, that applies. This is information, not legal advice.',
      fromFirst:
        'This assumes the highest rise every year. If one of yours was smaller, so is the result: work from your latest rent.',
      fiveYears:
        'Your lease has completed five years. After every five, a judge may set the rent anew, and above this figure too. We cannot tell what that would be.',
      merchant:
        'If the tenant is a merchant or a company, rises before 1 July 2020 had no limit. In that case, work from your latest rent.',
      premises:
        'The 25% cap never applied to shops and offices. Give both rents alike: both net of tax, or both gross.',
    },
    none: {
      start: 'Start the check',
      unasked: {
        title: 'Nothing to show yet',
        body: 'A result stays on the device where it was worked out. Yours takes a date and a rent.',
      },
      before_index: {
        title: 'We cannot go back that far',
        body: 'Rises before 2019 followed producer prices, which we do not hold. Choose “My latest rent” instead.',
      },
      foreign_after_five_years: {
        title: 'We cannot work this one out',
        body: 'Rent in a foreign currency cannot rise for five years. After that there is no set rate: if you and the owner do not agree, a judge decides.',
      },
    },
    message: {
      title: 'A message for the owner',
      ceiling:
        'Hello, for our renewal on {{date}} the ceiling on a rise is {{percent}}, the 12-month average of consumer prices. That makes the new rent at most {{rent}}. Could we agree on this? Thank you.',
      estimate:
        'Hello, I do not have the rate for our renewal on {{date}} yet. At {{percent}}, the new rent would be about {{rent}}. Could we settle it by the rate that TÜİK announces? Thank you.',
      foreign:
        'Hello, as far as I know, rent in a foreign currency stays the same for the first five years. Could we go on with {{rent}} from our renewal on {{date}}? Thank you.',
      within:
        'Hello, thank you for your offer. Could you confirm in writing that the rent will be {{asked}} from our renewal on {{date}}?',
      copy: 'Copy the message',
      copied: 'The message is copied.',
      share: 'Share the message',
    },
    next: {
      title: 'Tell the next tenant',
      detail: 'Write now, publish after you move',
      action: 'Write review',
    },
    reminder: {
      label: 'Remind me every year',
      detail: 'A file for your calendar',
      file: 'lease-renewal.ics',
      event: 'Lease renewal',
      description: 'Check this year’s rise. The rate comes out on about the 3rd of the month.',
    },
  },
  {
    title: 'Kira artışı hesabı',
    invite: 'İstenen zam yasal mı?',
    inviteDetail: 'Kira artış sınırınızı hesaplayın',
    inviteShort: 'Zam yasal mı?',
    rights: 'Haklarınızı bilin',
    rightsDetail: 'Zam, depozito, tahliye ve tamirat',
    form: {
      lead: 'Kiranız bu yıl en fazla ne kadar artabilir?',
      start: 'Sözleşmenin başladığı gün',
      renewal: 'Hangi yenileme için?',
      rentIs: 'Hangi kiradan hesaplayalım?',
      from: { current: 'Son kiramdan', first: 'İlk kiramdan' },
      rent: {
        current: 'Şimdiki aylık kira',
        before: 'Bu zamdan önceki aylık kira',
        first: 'İlk aylık kira',
      },
      currency: 'Para birimi',
      asked: 'İstenen yeni kira',
      understood: 'Ayda {{amount}}',
      private: 'Üyelik gerekmez; yazdıklarınız bu cihazda kalır.',
      submit: 'Hesapla',
    },
    ceiling: {
      name: 'Yasal sınır',
      above: {
        status: 'İstenen kira yasal sınırın üstünde',
        title: 'Ayda {{monthly}} fazla',
        lead: 'Bir yılda {{yearly}} eder.',
      },
      within: {
        status: 'İstenen kira yasal sınırın içinde',
        title: 'Sınır aşılmıyor',
        lead: '{{date}} yenilemesi için.',
      },
      unasked: {
        status: 'Kiranızın yasal sınırı',
        title: 'En fazla {{rent}}',
        lead: '{{date}} yenilemesi için.',
      },
    },
    estimate: {
      name: 'Tahmin',
      above: {
        status: 'İstenen kira tahminimizin üstünde',
        title: 'Ayda yaklaşık {{monthly}} fazla',
        lead: 'Bir yılda yaklaşık {{yearly}} eder.',
      },
      within: {
        status: 'İstenen kira tahminimizin içinde',
        title: 'Tahmin aşılmıyor',
        lead: '{{date}} yenilemesi için.',
      },
      unasked: {
        status: 'Tahmindir: oran henüz belli değil',
        title: 'Yaklaşık {{rent}}',
        lead: '{{date}} yenilemesi için.',
      },
    },
    asked: 'İstenen',
    bar: { before: 'Önceki kira {{rent}}', rise: 'Artış', excess: 'Fazla' },
    steps: 'Yıl yıl hesap',
    sources: {
      index: 'TÜİK 12 aylık ortalaması, {{month}}',
      cap: 'konutlarda geçici sınır, 11 Haziran 2022 – 1 Temmuz 2024',
      estimate: '{{month}} verisiyle tahmin',
      typed: 'sizin yazdığınız oran',
      foreign_currency: 'dövizle kira beş yıl artırılamaz',
    },
    mayReset: 'hâkim kirayı yeniden belirleyebilir',
    rate: {
      notOut: '{{month}} oranı henüz açıklanmadı',
      notHere: '{{month}} oranı henüz bizde yok',
      body: 'TÜİK bu oranı 3 {{month}} dolayında açıklar. Şimdilik elimizdeki son veriyle tahmin ediyoruz: {{latest}}, {{percent}}.',
      label: 'Biliyorsanız açıklanan oran (%)',
      hint: 'Yıllık enflasyon değil, {{month}} TÜFE 12 aylık ortalaması.',
      unreadable: '31,13 gibi bir oran yazın.',
    },
    notes: {
      law: 'Artış, TÜFE’nin 12 aylık ortalamasını geçemez (Türk Borçlar Kanunu, madde 344). Sözleşmenizde daha düşük bir artış yazıyorsa o geçerlidir. Bilgi amaçlıdır, hukuki danışmanlık değildir.',
      fromFirst:
        'Her yıl en yüksek artışın yapıldığını varsaydık. Daha az zam yapıldıysa sonuç da düşer; son kiranızdan hesaplayın.',
      fiveYears:
        'Sözleşmeniz beş yılını doldurmuş oluyor. Her beş yılın sonunda hâkim kirayı bu tutarın üstünde de belirleyebilir. Bunun ne kadar olacağını hesaplayamayız.',
      merchant:
        'Kiracı tacir ya da şirketse 1 Temmuz 2020’den önceki artışlarda sınır yoktu. Bu durumda son kiranızdan hesaplayın.',
      premises:
        '%25 sınırı iş yerlerine ve ofislere uygulanmadı. İki kirayı da aynı türden yazın: ikisi de net ya da ikisi de brüt.',
    },
    none: {
      start: 'Hesaba başla',
      unasked: {
        title: 'Henüz bir hesap yok',
        body: 'Sonuç, hesabın yapıldığı cihazda kalır. Kendi hesabınız için bir tarih ve kira tutarı yeterli.',
      },
      before_index: {
        title: 'O kadar geriye gidemiyoruz',
        body: '2019’dan önceki artışlar üretici fiyatlarına bağlıydı; bu veri bizde yok. “Son kiramdan” seçeneğiyle hesaplayın.',
      },
      foreign_after_five_years: {
        title: 'Bunu hesaplayamıyoruz',
        body: 'Dövizle kira ilk beş yıl artırılamaz. Sonrası için belli bir oran yoktur: mülk sahibiyle anlaşamazsanız kirayı hâkim belirler.',
      },
    },
    message: {
      title: 'Mülk sahibine hazır mesaj',
      ceiling:
        'Merhaba, {{date}} yenilemesi için yasal artış sınırı {{percent}} (TÜFE’nin 12 aylık ortalaması). Buna göre yeni kira en fazla {{rent}} oluyor. Bu tutarda anlaşabilir miyiz? Teşekkür ederim.',
      estimate:
        'Merhaba, {{date}} yenilemesinin oranı henüz elimde yok. {{percent}} ile hesaplayınca yeni kira yaklaşık {{rent}} oluyor. Kesin tutarı TÜİK’in açıkladığı orana göre belirleyebilir miyiz? Teşekkür ederim.',
      foreign:
        'Merhaba, bildiğim kadarıyla dövizle belirlenen kira ilk beş yıl değişmiyor. {{date}} yenilemesinde {{rent}} ile devam edebilir miyiz? Teşekkür ederim.',
      within:
        'Merhaba, teklifiniz için teşekkür ederim. {{date}} tarihinden itibaren kiranın {{asked}} olacağını yazılı olarak teyit edebilir misiniz?',
      copy: 'Mesajı kopyala',
      copied: 'Mesaj kopyalandı.',
      share: 'Mesajı paylaş',
    },
    next: {
      title: 'Sonraki kiracı da bilsin',
      detail: 'Şimdi yazın, taşınınca yayımlayın',
      action: 'Yorum yaz',
    },
    reminder: {
      label: 'Her yıl hatırlat',
      detail: 'Takviminize ekleyeceğiniz bir dosya',
      file: 'kira-yenileme.ics',
      event: 'Kira yenileme günü',
      description: 'Bu yılki zammı hesaplayın. Oran, ayın 3’ü dolayında açıklanır.',
    },
  },
);
