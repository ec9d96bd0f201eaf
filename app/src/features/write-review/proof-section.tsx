import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { canSendProof, MB, type OwnReview } from '@rental/domain';
import { usePicker } from '../../components/files/use-picker';
import { EarlyProofWarning, ProofOutcome } from '../../components/files/proof-texts';
import { attachProof } from '../../data/drafts/attach';
import type { DraftFile } from '../../data/drafts/draft';
import { changeDraft, latestPart } from '../../data/drafts/drafts';
import { stillAhead } from '../../data/drafts/review-form';
import { clearsBadge } from '../../data/drafts/send-text';
import { formatNumber } from '../../i18n/format';
import { pickDocument } from '../../platform/pickers';
import { Button, IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Cell, Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TOUCH_SIZE } from '../../ui/tokens';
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
          <Text variant="caption" color="muted">
            {t('proof.advice')}
          </Text>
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
  const { choose, busy, refusals } = usePicker({
    pick: pickDocument,
    take: (file) => attachProof(props.draft, file),
    onBusy: props.onPreparing,
  });

  return (
    <Stack gap="xs">
      <Row wrap style={{ minHeight: TOUCH_SIZE, rowGap: 0 }}>
        <Icon glyph={Paperclip} size={18} color="accent" />
        <Cell min={160}>
          <Text variant="detail">{t('common.optional', { label: t('proof.title') })}</Text>
        </Cell>
        {!proof && (!standing || canSendProof(standing)) && (
          <Button
            kind="plain"
            label={t('proof.attach')}
            disabled={props.locked}
            busy={busy}
            onPress={choose}
          />
        )}
      </Row>
      {refusals}
      {standing && <ProofOutcome review={standing} />}
      {proof && <AttachedProof proof={proof} {...props} />}
      {proof && stillAhead(publishMonth) !== null && <EarlyProofWarning />}
    </Stack>
  );
});
