import { CLAIM_DECISIONS_FOR, notFound, type ClaimCase } from '@rental/domain';
import type { Handler } from '../../http/handler';
import type { Db } from '../../infra/database/tables';
import { isSamePerson } from '../accounts/people';
import { versionOf } from '../cases/cases';
import { hasTarget, lockClaim, sentClaims } from '../owners/claim-queries';
import { settleClaim } from '../owners/decisions';
import { historyOf, type Viewer } from './case-parts';
import { checkDecision } from './check-decision';
import { decision, madeBy } from './decision';

async function readClaimCase(db: Db, id: string, viewer: Viewer): Promise<ClaimCase> {
  const claim = await sentClaims(db)
    .select([
      'placeId',
      'buildingId',
      versionOf('claims.id').as('version'),
      isSamePerson('userId', viewer.user.id).as('own'),
      historyOf(db, id, viewer).as('history'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (claim.own) return { ...claim, actions: [], history: [], others: [] };

  const others = await sentClaims(db)
    .where(hasTarget(claim))
    .where('accepted', '=', true)
    .where('id', '!=', id)
    .orderBy('createdAt', 'desc')
    .execute();
  return { ...claim, actions: CLAIM_DECISIONS_FOR[claim.proof.status], others };
}

export const getClaimCase: Handler<'getClaimCase'> = ({ db, now }, { id }, caller) =>
  readClaimCase(db, id, { ...caller, now: now() });

export const decideClaim = decision<'decideClaim'>({
  async apply(trx, { id, version, ownedSince, ...event }, viewer) {
    const claim = await lockClaim(trx, id);
    checkDecision(await readClaimCase(trx, id, viewer), version, event.action);
    await settleClaim(trx, { ...claim, ownedSince }, { ...event, ...madeBy(viewer) });
  },
  answer: (db, { id }, viewer) => readClaimCase(db, id, viewer),
});
