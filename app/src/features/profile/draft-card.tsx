import { useNavigation } from '@react-navigation/native';
import FilePen from 'lucide-react-native/icons/file-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { districtLabel, placeTitle } from '@rental/domain';
import { NotStoredWarning } from '../../components/drafts/not-stored-warning';
import { askToDiscard } from '../../components/drafts/questions';
import { useSendDraft } from '../../components/drafts/use-send-draft';
import { fileMessage } from '../../components/files/file-message';
import { UploadProgress } from '../../components/files/upload-progress';
import { filesOf, shownPlace, type Draft } from '../../data/drafts/draft';
import { checkForm } from '../../data/drafts/review-form';
import { transfers } from '../../data/drafts/send-files';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice, Tag } from '../../ui/notice';
import { dotted, Heading, Text } from '../../ui/text';

/** The files still to send, with the progress or the failure of the next one. */
const UnsentFiles = observer(function UnsentFiles({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const unsent = filesOf(draft).filter(({ sent }) => !sent);
  if (unsent.length === 0) return null;

  const count = unsent.filter((file) => file !== draft.proof).length;
  const summary = dotted(
    count > 0 && t('drafts.photoCount', { count }),
    count < unsent.length && t('drafts.withProof'),
  );
  const states = unsent.flatMap(({ key }) => transfers.get(key) ?? []);
  const running = states.find((state) => 'progress' in state);
  const failed = states.find((state) => 'error' in state);
  return (
    <>
      <Text variant="detail">{summary}</Text>
      {running && <UploadProgress name={summary} share={running.progress} />}
      {failed && <Notice tone="danger">{fileMessage(failed.error)}</Notice>}
    </>
  );
});

export const DraftCard = observer(function DraftCard({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { payload, reviewId } = draft;
  const place = shownPlace(draft);
  const { send, sending } = useSendDraft(draft, {
    onLater: () => navigation.navigate('WriteReview', { placeId: place.id, step: 'when' }),
  });

  return (
    <Card role="article" gap="s">
      <Tag tone="warning" icon={FilePen}>
        {t(reviewId ? 'drafts.unsentChanges' : 'drafts.draft')}
      </Tag>
      <Heading level={3} numberOfLines={3}>
        {payload.title.trim() || t('drafts.untitled')}
      </Heading>
      <Text variant="detail" color="muted">
        {dotted(placeTitle(place), districtLabel(place))}
      </Text>
      <UnsentFiles draft={draft} />
      <NotStoredWarning draft={draft} />
      {checkForm(payload).errors ? (
        <Text variant="detail">{t('drafts.unfinished')}</Text>
      ) : (
        <Button icon={Send} label={t('drafts.send')} busy={sending} onPress={send} />
      )}
      <ButtonRow>
        <Button
          kind="plain"
          icon={Pencil}
          label={t('drafts.edit')}
          disabled={sending}
          onPress={() => navigation.navigate('WriteReview', { placeId: place.id })}
        />
        <Button
          kind="quiet"
          icon={Trash}
          label={t('drafts.discard')}
          disabled={sending}
          onPress={() => askToDiscard(draft)}
        />
      </ButtonRow>
    </Card>
  );
});
