import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canSendProof, type OwnReview } from '@rental/domain';
import { call } from '../../data/call';
import { OUTDATES } from '../../data/topics';
import { randomId } from '../../platform/random-id';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { EarlyProofWarning, ProofAdvice, ProofOutcome } from '../files/proof-texts';
import { SendProofButton } from '../files/send-proof-button';

export function ProofButton({ review: { id }, label }: { review: OwnReview; label: string }) {
  const { t } = useTranslation();
  return (
    <SendProofButton
      label={label}
      name={t('proof.title')}
      requestUpload={() => call('requestProofUpload', { id, idempotencyKey: randomId() })}
      outdates={OUTDATES.uploadProof}
    />
  );
}

function SendProof({ review }: { review: OwnReview }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (!open) {
    const label = t(review.proof ? 'proof.sendAnother' : 'proof.send');
    return (
      <Row>
        <Button kind="plain" icon={FileUp} label={label} onPress={() => setOpen(true)} />
      </Row>
    );
  }
  return (
    <>
      <ProofAdvice />
      {review.status === 'pending' && <EarlyProofWarning />}
      <ProofButton review={review} label={t('proof.chooseAndSend')} />
    </>
  );
}

/** The state of an author's proof, and the way to send one after writing. */
export function ProofStatus({ review }: { review: OwnReview }) {
  const couldShowBadge = !review.final && !review.superseded;
  return (
    <>
      <ProofOutcome review={review} />
      {couldShowBadge && canSendProof(review) && <SendProof review={review} />}
    </>
  );
}
