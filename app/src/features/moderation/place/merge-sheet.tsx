import { keepPreviousData } from '@tanstack/react-query';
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
import { change } from '../../../data/change';
import { useApi } from '../../../data/queries';
import { i18n } from '../../../i18n';
import { Stack } from '../../../ui/layout';
import { MenuRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { spokenScore } from '../../../ui/score';
import { Sheet } from '../../../ui/sheet';
import { dotted, Text } from '../../../ui/text';
import { ConfirmCorrection } from '../case/confirm-correction';
import { GoesAndStays } from '../case/goes-and-stays';
import { AS_SEEN } from '../case/use-deciding';
import { useTexts } from '../use-texts';
import { Conflict } from './merge-conflict';

const scoreOf = ({ reviewCount, avgOverall }: Pick<PlaceCard, 'reviewCount' | 'avgOverall'>) =>
  dotted(
    i18n.t('common.reviewCount', { count: reviewCount }),
    avgOverall !== null && spokenScore(avgOverall),
  );

const sideOf = (place: PlaceCard) => ({
  title: placeTitle(place),
  detail: dotted(districtLabel(place), i18n.t(`common.types.${place.type}`), scoreOf(place)),
});

function Obstacle({ preview, onLeave }: { preview: MergePreview; onLeave: () => void }) {
  const t = useTexts();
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
          onPress={onLeave}
          to={{ screen: 'ModerateReview', params: { id } }}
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
  const [keep, setKeep] = useState<string[]>([]);
  const query = useApi(
    'previewMerge',
    { ...pair, keep },
    { ...AS_SEEN, placeholderData: keepPreviousData },
  );

  function pick({ reviews }: MergeConflict, id: string | null) {
    const others = keep.filter((kept) => !reviews.some((review) => review.id === kept));
    setKeep(id ? [...others, id] : others);
  }

  return (
    <Sheet title={t('place.preview')} onClose={onClose}>
      <Loaded query={query}>
        {(preview) => (
          <>
            <GoesAndStays
              goes={sideOf(preview.from)}
              stays={sideOf(preview.into)}
              metres={preview.distanceMetres}
              onSwap={() => setPair({ id: pair.into, into: pair.id })}
            />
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
                <Notice tone="warning">{t('deciding.forGood')}</Notice>
                <ConfirmCorrection
                  action="merge_place"
                  label={t('place.merge')}
                  disabled={query.isPlaceholderData}
                  send={(note) => change('mergePlace', { ...pair, keep, note })}
                  onDone={onClose}
                />
              </>
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
