import FileUp from 'lucide-react-native/icons/file-up';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canSendProof, type OwnReview } from '@rental/domain';
import { call } from '../../data/call';
import { refresh } from '../../data/change';
import { prepareProof } from '../../data/files/prepare';
import { upload } from '../../data/files/upload';
import { usePorts } from '../../data/ports-context';
import { pickDocument } from '../../platform/pickers';
import { randomId } from '../../platform/random-id';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { toast } from '../../ui/toast';
import { usePicker } from '../files/use-picker';
import { EarlyProofWarning, ProofAdvice, ProofOutcome } from '../files/proof-texts';
import { UploadProgress } from '../files/upload-progress';

/** Sends the chosen PDF at once. */
export function ProofButton({ review, label }: { review: OwnReview; label: string }) {
  const { t } = useTranslation();
  const { fileStore } = usePorts();
  const [progress, setProgress] = useState<number>();

  async function send(picked: Blob) {
    const file = await prepareProof(picked);
    try {
      setProgress(0);
      const slot = { id: review.id, idempotencyKey: randomId() };
      const { uploadUrl } = await call('requestProofUpload', slot);
      await upload(fileStore, { kind: 'proof', uploadUrl, file, onProgress: setProgress });
      toast(t('proof.sent'));
    } finally {
      setProgress(undefined);
      // Also after a failure, which may have been only a lost reply.
      await refresh(['myReviews']);
    }
  }

  const { choose, busy, refusals } = usePicker({ pick: pickDocument, take: send });
  return (
    <>
      {progress !== undefined && <UploadProgress name={t('proof.title')} share={progress} />}
      {refusals}
      <Button label={label} icon={Paperclip} busy={busy} onPress={choose} />
    </>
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
