import { samplePdf } from '../../dev/sample-pdf';

export const ANSWER = 'We had the roof mended in the spring, and the damp has gone.';

/** Shortcuts for bringing claims and answers into each state, on any server that gives out members. */
export function owning({ member }) {
  const moderator = () => member({ email: 'claims@rental.test', role: 'moderator' });

  /** `kind` is Claim or Answer. */
  async function decide(kind, { id }, action, fields = {}) {
    const client = await moderator();
    const { version } = await client.call(`get${kind}Case`, { id });
    return client.call(`decide${kind}`, { id, version, action, reason: 'spam', ...fields });
  }

  async function sentClaim(target, owner) {
    owner ??= await member();
    const { id, uploadUrl } = await owner.call('createClaim', target);
    const reply = await fetch(uploadUrl, { method: 'PUT', body: samplePdf(['TAPU']) });
    if (!reply.ok) throw new Error(await reply.text());
    return { id, owner };
  }

  async function acceptedClaim(target, owner) {
    const claim = await sentClaim(target, owner);
    await decide('Claim', claim, 'accept_claim', { reason: null, ownedSince: target.ownedSince });
    return claim;
  }

  async function waitingAnswer({ id, placeId }, owner, text = ANSWER) {
    owner ??= (await acceptedClaim({ placeId })).owner;
    return { ...(await owner.call('saveAnswer', { id, text })), owner };
  }

  async function publishedAnswer(review, owner, text) {
    const answer = await waitingAnswer(review, owner, text);
    await decide('Answer', answer, 'accept_answer', { reason: null });
    return answer;
  }

  return { decide, sentClaim, acceptedClaim, waitingAnswer, publishedAnswer };
}
