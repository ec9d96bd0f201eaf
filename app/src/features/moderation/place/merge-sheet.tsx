import { useNavigation } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import {
  districtLabel,
  placeTitle,
  type MergeConflict,
  type MergePreview,
  type PlaceCard,
} from '@rental/domain';
import { Loaded } from '../../../components/loading/loaded';
import { useAction } from '../../../components/actions/use-action';
import { change } from '../../../data/change';
import { useApi } from '../../../data/queries';
import { i18n } from '../../../i18n';
import { formatScore } from '../../../i18n/format';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { MenuRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { toast } from '../../../ui/toast';
import { NoteField } from '../case/note-field';
import { AS_SEEN } from '../case/use-deciding';
import { useTexts } from '../use-texts';
import { Conflict } from './merge-conflict';

const scoreOf = ({ reviewCount, avgOverall }: Pick<PlaceCard, 'reviewCount' | 'avgOverall'>) =>
  [
    i18n.t('common.reviewCount', { count: reviewCount }),
    avgOverall !== null && i18n.t('common.outOfFive', { score: formatScore(avgOverall) }),
  ]
    .filter(Boolean)
    .join(' · ');

function Side({ fate, place }: { fate: 'goes' | 'stays'; place: PlaceCard }) {
  const t = useTexts();
  return (
    <Card gap="xs">
      <Text variant="label" color={fate === 'goes' ? 'danger' : 'accent'}>
        {t(`place.${fate}`)}
      </Text>
      <Text variant="cardTitle">{placeTitle(place)}</Text>
      <Text variant="detail" color="muted">
        {[districtLabel(place), t(`translation:common.types.${place.type}`), scoreOf(place)].join(
          ' · ',
        )}
      </Text>
    </Card>
  );
}

function Obstacle({ preview, onLeave }: { preview: MergePreview; onLeave: () => void }) {
  const t = useTexts();
  const navigation = useNavigation();
  const { refusal, decideFirst } = preview;
  if (refusal && decideFirst.length === 0)
    return <Notice tone="danger">{t(`translation:errors.${refusal}`)}</Notice>;
  return (
    <>
      <Notice tone="warning">{t('place.decideFirst')}</Notice>
      {decideFirst.map(({ id, title }) => (
        <MenuRow
          key={id}
          icon={MessageSquareText}
          label={title}
          onPress={() => {
            onLeave();
            navigation.navigate('ModerateReview', { id });
          }}
        />
      ))}
    </>
  );
}

export function MergeSheet({
  onClose,
  ...first
}: {
  id: string;
  into: string;
  onClose: () => void;
}) {
  const t = useTexts();
  const [pair, setPair] = useState(first);
  const [note, setNote] = useState('');
  const [keep, setKeep] = useState<string[]>([]);
  const query = useApi(
    'previewMerge',
    { ...pair, keep },
    { ...AS_SEEN, placeholderData: keepPreviousData },
  );
  const merge = useAction(async () => {
    await change('mergePlace', { ...pair, keep, note });
    onClose();
    toast(t('log.merge_place'));
  });

  function pick({ reviews }: MergeConflict, id: string | null) {
    const others = keep.filter((kept) => !reviews.some((review) => review.id === kept));
    setKeep(id ? [...others, id] : others);
  }

  return (
    <Sheet title={t('place.preview')} onClose={onClose}>
      <Loaded query={query}>
        {(preview) => (
          <>
            <Stack gap="none">
              <Side fate="goes" place={preview.from} />
              <Row spread>
                <Text variant="detail" color="muted">
                  {t('place.away', { metres: preview.distanceMetres })}
                </Text>
                <Button
                  kind="plain"
                  icon={ArrowDownUp}
                  label={t('place.swap')}
                  onPress={() => setPair({ id: pair.into, into: pair.id })}
                />
              </Row>
              <Side fate="stays" place={preview.into} />
            </Stack>
            {preview.conflicts.map((conflict) => (
              <Conflict
                key={conflict.reviews[0]?.id}
                {...conflict}
                onPick={(id) => pick(conflict, id)}
              />
            ))}
            {preview.refusal ? (
              <Obstacle preview={preview} onLeave={onClose} />
            ) : (
              <>
                <Stack gap="xs">
                  <Text variant="label">{t('place.result', { result: scoreOf(preview) })}</Text>
                  <Text variant="detail">
                    {t('place.moved', { reviews: preview.movedReviews })}
                  </Text>
                  {preview.supersededReviews > 0 && (
                    <Text variant="detail">
                      {t('place.superseded', { reviews: preview.supersededReviews })}
                    </Text>
                  )}
                </Stack>
                <NoteField note={note} setNote={setNote} />
                <Notice tone="warning">{t('deciding.forGood')}</Notice>
                <Button
                  label={t('place.merge')}
                  busy={merge.busy}
                  disabled={query.isPlaceholderData}
                  onPress={merge.run}
                />
              </>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
