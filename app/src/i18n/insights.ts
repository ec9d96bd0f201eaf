import { texts } from './texts';

export const insights = texts(
  {
    someTenants: '{{given, number}} of {{total, number}} tenants',
    allTenants_one: '1 tenant',
    allTenants_other: '{{count, number}} of {{count, number}} tenants',
    depositKept: 'Deposit not returned',
    inShort: 'In short',
    moreFacts: '+{{count}} more',
    lastRent: 'Last rent',
    early: 'Early score',
    starCount_one: '1 star: {{reviews}}',
    starCount_other: '{{count}} stars: {{reviews}}',
    sorts: { newest: 'Newest', helpful: 'Most helpful' },
    verifiedOnly: 'Verified only',
    noVerified: 'No verified tenant has reviewed this place yet.',
    shareLink: 'Share',
    linkCopied: 'The link is copied.',
    district: {
      title: { home: 'Homes here', business: 'Businesses here', office: 'Offices here' },
      places_one: '1 place',
      places_other: '{{count, number}} places',
      ranking: 'Compare neighbourhoods',
      rankingLead: 'Its neighbourhoods, ranked by their tenants’ overall score.',
      noRanking: 'Nothing to compare yet',
      noRankingBody: 'No place of this type has a review in this county.',
    },
    form: {
      publishNow: 'Publish now',
      publishFlatBody:
        'You still rent here, so “{{unit}}” tells the owner and everyone else where to find you.',
      publishNowBody: 'Everyone will be able to read it. An owner may still guess who wrote it.',
    },
  },
  {
    someTenants: '{{total, number}} kiracıdan {{given, number}}’{{given, ending}}',
    allTenants_one: '1 kiracı',
    allTenants_other: '{{count, number}} kiracının hepsi',
    depositKept: 'Depozito iade edilmedi',
    inShort: 'Kısaca',
    moreFacts: '+{{count}} bilgi',
    lastRent: 'Son kira',
    early: 'Henüz az yorum var',
    starCount_one: '1 yıldız: {{reviews}}',
    starCount_other: '{{count}} yıldız: {{reviews}}',
    sorts: { newest: 'En yeni', helpful: 'En faydalı' },
    verifiedOnly: 'Doğrulanmış',
    noVerified: 'Bu yer için henüz doğrulanmış kiracı yorumu yok.',
    shareLink: 'Paylaş',
    linkCopied: 'Bağlantı kopyalandı.',
    district: {
      title: {
        home: 'Bölgedeki konutlar',
        business: 'Bölgedeki iş yerleri',
        office: 'Bölgedeki ofisler',
      },
      places_one: '1 yer',
      places_other: '{{count, number}} yer',
      ranking: 'Mahalleleri karşılaştır',
      rankingLead: 'Mahalleler, kiracıların verdiği genel puana göre sıralanır.',
      noRanking: 'Henüz karşılaştırılacak mahalle yok',
      noRankingBody: 'Bu ilçede bu türden bir yere henüz yorum yazılmamış.',
    },
    form: {
      publishNow: 'Şimdi yayımla',
      publishFlatBody:
        'Hâlâ burada kiracısınız; “{{unit}}” adresi mülk sahibine de herkese de yerinizi söyler.',
      publishNowBody:
        'Yorumunuzu herkes okuyabilecek. Mülk sahibi kimin yazdığını tahmin edebilir.',
    },
  },
);
