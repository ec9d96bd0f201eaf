import { fold, placeTitle, type ReportReason, type ReviewDecision } from '@rental/domain';
import { LOCAL_MODERATOR } from '../../server/src/features/accounts/users';
import { samplePdf } from '../sample-pdf';
import type { Sample } from './places';
import type { Stage } from './stage';

type Step = (stage: Stage, sample: Sample) => Promise<unknown>;

const reported =
  (reason: ReportReason, note?: string): Step =>
  async (stage, { review }) =>
    // One reader for each reason, so that they build up a record.
    (await stage.member({ email: `reader-${reason}@rental.test` })).call('reportReview', {
      id: review.id,
      reason,
      note,
    });

const decided =
  (action: ReviewDecision, reason?: string): Step =>
  async (stage, { review: { id } }) => {
    const moderator = await stage.member({ email: LOCAL_MODERATOR, role: 'moderator' });
    const { version } = await moderator.call('getReviewCase', { id });
    return moderator.call('decideReview', { id, version, action, reason });
  };

const endsWith =
  (sentence: string): Step =>
  async (stage, { review: { id, body }, email }) =>
    (await stage.member({ email })).call('editReview', { id, body: `${body} ${sentence}` });

const appealed =
  (text: string): Step =>
  async (stage, { review, email }) =>
    (await stage.member({ email })).call('appealReview', { id: review.id, text });

const proofSent: Step = async (stage, { review, email }) => {
  const author = await stage.member({ email });
  const { uploadUrl } = await author.call('requestProofUpload', {
    id: review.id,
    idempotencyKey: stage.random.uuid(),
  });
  const body = samplePdf([
    'ORNEK KIRA SOZLESMESI (SAMPLE TENANCY AGREEMENT)',
    `Adres: ${fold(`${placeTitle(review.place)}, ${review.place.county}`).toUpperCase()}`,
    `Baslangic: ${review.tenancyStart}`,
  ]);
  const { ok, status } = await fetch(uploadUrl, { method: 'PUT', body });
  if (!ok) throw new Error(`A sample proof was answered with ${status}.`);
};

const objectedTo: Step = async (stage, { review }) =>
  (await stage.member()).call('sendNotice', {
    reviewId: review.id,
    reason: 'false',
    text: 'Bu yerin sahibiyim. Yazılan tarihlerde burası boştu; yorumun incelenmesini istiyorum.',
  });

const placeAddedTwice: Step = async (stage, { review }) => {
  const tenant = await stage.member();
  const place = await tenant.call('getPlace', { id: review.placeId });
  const twin = await tenant.call('createPlace', {
    ...review.place,
    addressText: place.addressText.replace('Sk. No:', 'Sokak '),
    lat: place.lat + 0.0001,
    lon: place.lon,
    idempotencyKey: stage.random.uuid(),
  });
  await tenant.call('createReview', { ...stage.reviewOf(place, 3), placeId: twin.id });
  const text = 'Bu adres iki kez eklenmiş, yorumlar iki kayda bölünüyor.';
  await tenant.call('sendNotice', { placeId: twin.id, reason: 'other', text });
};

const foundHelpful: Step = async (stage, { review }) => {
  for (let reader = stage.random.between(1, 6); reader > 0; reader--)
    await (
      await stage.member({ email: `reader${reader}@rental.test` })
    ).call('addVote', { id: review.id });
};

const VERIFIED = [proofSent, decided('accept_proof'), foundHelpful];

/** Makes every third of these reviews verified and helpful, so that there is something to filter. */
export async function addBadgesAndVotes(stage: Stage, samples: Sample[]) {
  for (const sample of samples.filter((_, index) => index % 3 === 2))
    for (const step of VERIFIED) await step(stage, sample);
}

/** What happens to each of a few sample reviews. */
const STORIES: Step[][] = [
  [reported('false'), decided('dismiss')],
  [
    endsWith('Ev sahibi düpedüz dolandırıcı.'),
    reported('abusive', 'Kanıtsız suçlama var.'),
    decided('uphold', 'unfounded_accusation'),
    endsWith('Depozitomu hâlâ geri alamadım.'),
    appealed('Suçlayıcı cümleyi çıkardım, yalnızca yaşadığımı yazdım.'),
  ],
  [
    reported('false', 'Bu kişi burada hiç oturmadı.'),
    decided('uphold', 'not_a_tenant'),
    proofSent,
    appealed('Burada kiracıydım. Kira sözleşmemi de yükledim.'),
  ],
  [
    endsWith('Kiralık yer arayanlar emlak ofisimize bekleriz.'),
    reported('spam', 'Emlakçı reklamı.'),
    reported('false'),
    reported('other'),
  ],
  [reported('false', 'Aidat bilgisi eski.'), endsWith('Aidat sonradan değişmiş olabilir.')],
  [endsWith('Ev sahibine ornek@example.com adresinden ulaşılıyor.')],
  [objectedTo],
  [placeAddedTwice],
  [proofSent],
  [proofSent],
  ...Array.from({ length: 20 }, () => VERIFIED),
  ...Array.from({ length: 20 }, () => [foundHelpful]),
];

/** Gives the demo votes, badges, and work in every queue, all from the last two days. */
export async function fillQueue(stage: Stage, samples: Sample[]) {
  const titles = new Set<string>();
  for (const [index, story] of STORIES.entries()) {
    const progress = index / STORIES.length;
    const share = samples.slice(
      progress * samples.length,
      ((index + 1) / STORIES.length) * samples.length,
    );
    // The queue lists reviews by title, so they should differ.
    const sample = (share.find(({ review }) => !titles.has(review.title)) ?? share[0]) as Sample;
    titles.add(sample.review.title);
    stage.setDaysAgo(2 * (1 - progress) ** 8);
    for (const step of story) await step(stage, sample);
  }
  stage.setDaysAgo(0);
}
