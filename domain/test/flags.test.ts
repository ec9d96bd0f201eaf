import { expect, test } from 'vitest';
import { findPatterns, fingerprintsOf, groupBy } from '@rental/domain';
import { inventedTown } from './support/invented-town';

const HONEST = ['tenants', 'neighbours'];

/** Checks each review as it is published, against what the server would read for it. */
function flagAll(reviews) {
  const [flagged, ofBuilding, byFingerprint] = [new Set(), {}, new Map()];
  for (const review of reviews) {
    const fingerprints = fingerprintsOf(review.body);
    const neighbours = (ofBuilding[review.buildingId] ??= []);
    const alike = fingerprints.flatMap((each) => byFingerprint.get(each) ?? []);
    for (const { reviewIds } of findPatterns(review, [...new Set([...neighbours, ...alike])]))
      for (const id of reviewIds) flagged.add(id);
    neighbours.push(review);
    for (const each of fingerprints) byFingerprint.set(each, review);
  }
  return flagged;
}

test.for([1, 2, 3, 4, 5])(
  'in town %i, rings are flagged and honest reviews are not',
  async (seed, { annotate }) => {
    const reviews = inventedTown(seed);
    const flagged = flagAll(reviews);
    const caught = (some) => some.filter(({ id }) => flagged.has(id)).length;
    const tally = [...groupBy(reviews, ({ by }) => by)].map(
      ([by, some]) => `${by} ${caught(some)}/${some.length}`,
    );
    await annotate(tally.sort().join(', '));

    const honest = reviews.filter(({ by }) => HONEST.includes(by));
    const fakes = reviews.filter(({ by }) => ![...HONEST, 'patient'].includes(by));
    expect(honest).toHaveLength(1000);
    expect(caught(honest) / honest.length).toBeLessThanOrEqual(0.02);
    expect(caught(fakes) / fakes.length).toBeGreaterThanOrEqual(0.9);
  },
);
