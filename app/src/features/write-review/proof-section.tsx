import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { canSendProof, MB, type OwnReview } from '@rental/domain';
import { PickButton } from '../../components/files/pick-button';
import { EarlyProofWarning, ProofAdvice, ProofOutcome } from '../../components/files/proof-texts';
import { attachProof } from '../../data/drafts/attach';
import type { DraftFile } from '../../data/drafts/draft';
import { changeDraft, latestPart } from '../../data/drafts/drafts';
import { clearsBadge } from '../../data/drafts/send-text';
import { formatNumber } from '../../i18n/format';
import { pickDocument } from '../../platform/pickers';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FileRetry, FileState } from './file-state';
import type { FileSectionProps, SectionProps } from './form-control';

function AttachedProof({ proof, draft, locked, onRetry }: FileSectionProps & { proof: DraftFile }) {
  const { t } = useTranslation();
  const size = formatNumber(Math.ceil((10 * proof.size) / MB) / 10);
  return (
    <>
      <Row gap="m">
        <Icon glyph={FileText} size={28} color="accent" />
        <Stack fill gap="xs">
          <Text>{t('proof.attached', { size })}</Text>
          <FileState file={proof} name={t('proof.title')} />
        </Stack>
        <IconButton
          label={t('proof.remove')}
          icon={Trash}
          disabled={locked || proof.sent}
          onPress={() => changeDraft(draft, () => ({ proof: null }))}
        />
      </Row>
      <FileRetry file={proof} label={t('proof.retry')} disabled={locked} onRetry={onRetry} />
    </>
  );
}

export const ProofSection = observer(function ProofSection({
  control,
  review,
  ...props
}: SectionProps & FileSectionProps & { review?: OwnReview }) {
  const { t } = useTranslation();
  const proof = latestPart(props.draft, 'proof');
  const [tenancyStart, publishMonth] = useWatch({
    control,
    name: ['tenancyStart', 'publishMonth'],
  });
  // With a new start the old proof no longer counts, and another may go with this edit.
  const standing = clearsBadge(review, tenancyStart) ? undefined : review;

  return (
    <Card title={t('common.optional', { label: t('proof.title') })}>
      {standing && <ProofOutcome review={standing} />}
      {publishMonth ? <EarlyProofWarning /> : null}
      {proof && <AttachedProof proof={proof} {...props} />}
      {!proof && (!standing || canSendProof(standing)) && (
        <>
          <ProofAdvice />
          <PickButton
            label={t('proof.attach')}
            icon={Paperclip}
            pick={pickDocument}
            take={(file) => attachProof(props.draft, file)}
            disabled={props.locked}
            onBusy={props.onPreparing}
          />
        </>
      )}
    </Card>
  );
});
