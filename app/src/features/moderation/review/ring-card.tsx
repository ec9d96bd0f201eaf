import { Fragment, useState } from 'react';
import type { ListedReview, ReviewCase } from '@rental/domain';
import { change } from '../../../data/change';
import { Button } from '../../../ui/button';
import { Card, Divider } from '../../../ui/card';
import { CheckRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { ReviewInList } from '../case/listed-review';
import type { Deciding } from '../case/use-deciding';
import { useTexts } from '../use-texts';

interface Props {
  ring: NonNullable<ReviewCase['ring']>;
  deciding: Deciding;
  onNext?: () => void;
}

/** Reviews that were flagged together and those that their authors hid, for one decision. */
export function RingCard({ ring: { reviews, hidden }, deciding, onNext }: Props) {
  const t = useTexts();
  // A verified tenant is more likely a ring's victim than a part of it.
  const [spared, setSpared] = useState(
    Object.fromEntries(reviews.map(({ id, verified }) => [id, verified])),
  );
  const ticked = (list: ListedReview[]) =>
    list.filter(({ id }) => !spared[id]).map(({ id, version }) => ({ id, version }));

  const rows = (list: ListedReview[], label: string) =>
    list.map((review) => (
      <Fragment key={review.id}>
        <ReviewInList review={review} />
        <CheckRow
          label={label}
          aria-label={`${label}: ${review.title}`}
          checked={!spared[review.id]}
          onPress={() => setSpared({ ...spared, [review.id]: !spared[review.id] })}
        />
        <Divider />
      </Fragment>
    ));

  const decide = () =>
    deciding.begin({
      action: 'suspend_and_remove',
      likelyReason: 'fake_reviews',
      send: (words) =>
        change('suspendRing', { reviews: ticked(reviews), restore: ticked(hidden), ...words }),
      afterwards: onNext,
    });

  return (
    <Card title={t('flags.ring', { number: reviews.length })} gap="s">
      <Text variant="detail" color="muted">
        {t('flags.ringHint')}
      </Text>
      {rows(reviews, t('flags.suspend'))}
      {hidden.length > 0 && (
        <Text variant="label" color="muted">
          {t('flags.hidden')}
        </Text>
      )}
      {rows(hidden, t('flags.restore'))}
      <Button
        kind="danger"
        label={t('actions.suspend_and_remove')}
        disabled={deciding.busy || ticked(reviews).length === 0}
        onPress={decide}
      />
    </Card>
  );
}
