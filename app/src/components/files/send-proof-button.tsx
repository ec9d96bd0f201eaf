import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refresh } from '../../data/change';
import { prepareProof } from '../../data/files/prepare';
import { upload } from '../../data/files/upload';
import { usePorts } from '../../data/ports-context';
import type { Topic } from '../../data/topics';
import { pickDocument } from '../../platform/pickers';
import { Button } from '../../ui/button';
import { toast } from '../../ui/toast';
import { UploadProgress } from './upload-progress';
import { usePicker } from './use-picker';

interface Props {
  label: string;
  /** What the file is called while it is on its way. */
  name: string;
  requestUpload: () => Promise<{ uploadUrl: string }>;
  outdates: Topic[];
  disabled?: boolean;
}

/** Sends the chosen PDF at once. */
export function SendProofButton({ name, requestUpload, outdates, ...button }: Props) {
  const { t } = useTranslation();
  const { fileStore } = usePorts();
  const [progress, setProgress] = useState<number>();

  async function send(picked: Blob) {
    const file = await prepareProof(picked);
    try {
      setProgress(0);
      const { uploadUrl } = await requestUpload();
      await upload(fileStore, { kind: 'proof', uploadUrl, file, onProgress: setProgress });
      toast(t('proof.sent'));
    } finally {
      setProgress(undefined);
      // Also after a failure, which may have been only a lost reply.
      await refresh(outdates);
    }
  }

  const { choose, busy, refusals } = usePicker({ pick: pickDocument, take: send });
  return (
    <>
      {progress !== undefined && <UploadProgress name={name} share={progress} />}
      {refusals}
      <Button {...button} icon={Paperclip} busy={busy} onPress={choose} />
    </>
  );
}
