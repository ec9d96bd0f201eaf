import { LOCAL_MODERATOR } from '../../server/src/features/accounts/users';
import { samplePdf } from '../sample-pdf';
import type { Sample } from './places';
import type { Stage } from './stage';

const ANSWER =
  'Örnek yanıt: Yaşadıklarınız için üzgünüz. Daireyi baştan gözden geçirdik, gereken onarımları yaptırdık. Artık arızalara iki gün içinde usta gönderiyoruz.';

/** An owner, signed in as `owner@rental.test`, who has answered the harshest of these reviews. */
export async function addOwnersAnswer(stage: Stage, samples: Sample[]) {
  const { id, placeId } = samples
    .map(({ review }) => review)
    .reduce((harshest, review) => (review.overall < harshest.overall ? review : harshest));
  stage.setDaysAgo(0);
  const owner = await stage.member({ email: 'owner@rental.test' });
  const moderator = await stage.member({ email: LOCAL_MODERATOR, role: 'moderator' });

  const claim = await owner.call('createClaim', { placeId });
  await fetch(claim.uploadUrl, { method: 'PUT', body: samplePdf(['ORNEK TAPU (sample deed)']) });
  const claimCase = await moderator.call('getClaimCase', { id: claim.id });
  await moderator.call('decideClaim', {
    id: claim.id,
    version: claimCase.version,
    action: 'accept_claim',
  });

  const answer = await owner.call('saveAnswer', { id, text: ANSWER });
  const { version } = await moderator.call('getAnswerCase', { id: answer.id });
  await moderator.call('decideAnswer', { id: answer.id, version, action: 'accept_answer' });
}
