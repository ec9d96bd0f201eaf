import type { PlaceType, RatingName } from '@rental/domain';

type Mood = 'bad' | 'mixed' | 'good';
type Phrases = Record<Mood, string[]>;

export const moodOf = (stars: number): Mood =>
  stars <= 2 ? 'bad' : stars === 3 ? 'mixed' : 'good';

const owner: Phrases = {
  bad: [
    'Mülk sahibine arıza için ulaşmak haftalar sürüyordu.',
    'Mülk sahibi haber vermeden gelip içeriyi görmek istiyordu.',
    'Her yenileme döneminde çıkmamız için baskı gördük.',
  ],
  mixed: [
    'Mülk sahibi kibardı ama tamiratları birkaç kez hatırlatmak gerekiyordu.',
    'Mülk sahibiyle pek muhatap olmadık, işler emlakçı üzerinden ağır aksak yürüdü.',
  ],
  good: [
    'Mülk sahibi her arızayla aynı hafta ilgilendi.',
    'Mülk sahibi anlayışlıydı, sözleşmede ne yazıyorsa ona uydu.',
    'Tesisat masrafını hiç tartışmadan kiradan düştüler.',
  ],
};

const fees: Phrases = {
  bad: [
    'Yasal sınırın çok üzerinde zam istendi.',
    'Boya bahanesiyle depozitoyu geri alamadık.',
    'Aidat bir yılda ikiye katlandı, nereye harcandığını öğrenemedik.',
  ],
  mixed: [
    'Kira çevreye göre normal, aidat biraz yüksek.',
    'Zam için her yıl pazarlık gerekti ama sonunda anlaştık.',
  ],
  good: [
    'Zamlar hep yasal oranda kaldı.',
    'Aidat makul, hesaplar her ay girişe asılıyor.',
    'Sonradan çıkan hiçbir ek masraf olmadı.',
  ],
};

/** Invented sentences about each rating. Those under `overall` serve as titles. */
export const PHRASES: Record<PlaceType, Record<RatingName, Phrases>> = {
  home: {
    owner,
    fees,
    overall: {
      bad: [
        'Tutmadan önce iki kez düşünün',
        'Sözleşme bitsin diye gün saydık',
        'İlandaki gibi çıkmadı',
      ],
      mixed: ['Artısı da var eksisi de', 'Kısa süre için idare eder', 'Beklentiyi yüksek tutmayın'],
      good: [
        'Gönül rahatlığıyla tutabilirsiniz',
        'Kendi evimiz gibi oturduk',
        'Yine olsa yine tutarım',
      ],
    },
    building: {
      bad: [
        'Kuzeye bakan odanın duvarı her kış küflendi.',
        'Yalıtım yok; kombi gün boyu yansa da ev ısınmıyor.',
        'Duvarlar o kadar ince ki yan dairenin televizyonu duyuluyor.',
      ],
      mixed: [
        'Bina eski ama temiz; asansör arada bir bozuluyor.',
        'Salon güneş alıyor, arka oda kışın serin kalıyor.',
      ],
      good: [
        'Daire gün boyu güneş alıyor, hiç rutubet görmedik.',
        'Mantolama sayesinde doğal gaz faturası düşük geliyor.',
        'Apartman bakımlı, komşular sessiz.',
      ],
    },
    location: {
      bad: [
        'Sokak geceleri çok gürültülü, park yeri bulmak imkânsız.',
        'Durağa kadar dik bir yokuş var.',
      ],
      mixed: [
        'Market yakın ama metroya yirmi dakika yürümek gerekiyor.',
        'Pazar kurulan gün dışında sokak sakin.',
      ],
      good: [
        'Durak, market ve park beş dakikalık yürüme mesafesinde.',
        'Gece geç saatte bile rahatça yürünen bir sokak.',
      ],
    },
  },
  business: {
    owner,
    fees,
    overall: {
      bad: ['Kazandığımız masrafa gitti', 'Esnafa tavsiye etmem'],
      mixed: ['Her işe uygun bir dükkân değil', 'Hesabınızı iyi yapın'],
      good: ['İşimizi burada büyüttük', 'Küçük esnaf için doğru yer'],
    },
    building: {
      bad: ['Her sağanakta depoyu su bastı.', 'Elektrik tesisatı iki dolabı birden kaldırmıyor.'],
      mixed: ['Vitrin geniş ama depo küçük.', 'Baca olmadığı için yeme içme işine uygun değil.'],
      good: [
        'Tavan yüksek, tesisat yeni; ruhsat alırken sorun çıkmadı.',
        'Vitrin caddeden rahatça görülüyor, depo kuru.',
      ],
    },
    location: {
      bad: ['Ara sokakta kaldığı için önünden kimse geçmiyor.'],
      mixed: ['Hafta sonu hareketli, hafta içi durgun.', 'Müşteri var ama mal indirecek yer yok.'],
      good: [
        'Durağın dibinde, yaya trafiği gün boyu sürüyor.',
        'Çevre esnafı yardımsever, müşterisi oturmuş bir çarşı.',
      ],
    },
  },
  office: {
    owner,
    fees,
    overall: {
      bad: ['Ekip ofise gelmek istemedi', 'Çalışmaya elverişli değil'],
      mixed: ['Başlangıç için yeterli', 'Ortalama bir ofis'],
      good: ['Küçük ekipler için ideal', 'Sessiz, aydınlık bir ofis'],
    },
    building: {
      bad: [
        'Merkezî klima altıda kapanıyor, internet sık sık kesiliyor.',
        'Tek asansör var, sabahları kuyruk oluyor.',
      ],
      mixed: ['Odalar ferah ama ortak alanlar bakımsız.'],
      good: [
        'Fiber internet ve jeneratör var, hiç kesinti yaşamadık.',
        'Ses yalıtımı iyi, giriş gece de açık.',
      ],
    },
    location: {
      bad: ['Toplu taşımayla gelmek zor, çevrede yemek yiyecek yer yok.'],
      mixed: ['Ulaşım kolay ama otopark ücretli.'],
      good: ['Metroya çok yakın, öğle yemeği için seçenek bol.'],
    },
  },
};
