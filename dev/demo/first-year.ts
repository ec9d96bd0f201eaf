import { addMonths, currentMonth } from '@rental/domain';
import { recomputeJobs } from '../../server/src/derived';
import { flagPatterns } from '../../server/src/features/flags/flag-patterns';
import { remindModerators } from '../../server/src/features/moderation/remind-moderators';
import { discardUnsentMail } from '../../server/src/features/notifications/mail-news';
import { addAds } from './ads';
import { placeOf, reviewOf, SAMPLES, type Sample } from './samples';
import type { Stage } from './stage';
import { STORIES } from './stories';
import { addStreets } from './streets';

/** Not a story: the review is the demo renter's, and waits for its month. */
const SCHEDULED = 'scheduled';

async function addSample(stage: Stage, sample: Sample, number: number) {
  const waits = sample.stories === SCHEDULED;
  const author = waits ? 'renter' : `tenant${number}`;
  stage.setDaysAgo(sample.daysAgo);
  const thisMonth = currentMonth(stage.services.now());
  const { call } = await stage.member(author);
  await call('updateMe', { displayName: 'Örnek kiracı' });
  const review = await call('createReview', {
    ...reviewOf(sample, thisMonth),
    place: placeOf(sample),
    publishMonth: waits ? addMonths(thisMonth, 4) : null,
    idempotencyKey: stage.random.uuid(),
  });
  if (waits) return;

  for (const name of sample.stories.split(' ').filter(Boolean)) {
    const steps = STORIES[name];
    if (!steps) throw new Error(`The demo has no story called ${name}.`);
    for (const step of steps) await step(stage, review, author);
  }
}

/** Fills an empty server with what it might hold after its first year. */
export async function addFirstYear(stage: Stage) {
  await addStreets(stage);
  await addAds(stage);
  for (const [index, sample] of SAMPLES.entries()) await addSample(stage, sample, index + 1);

  stage.setDaysAgo(0);
  for (const job of [flagPatterns, ...recomputeJobs, remindModerators])
    await job.run(stage.services);
  // Mail is printed, and that about the samples would push the demo's address off the screen.
  await discardUnsentMail(stage.services.db);
}
