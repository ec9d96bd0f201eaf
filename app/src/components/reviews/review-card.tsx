import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PublicReview, RatingName } from '@rental/domain';
import { formatMoney, formatMonth, formatName } from '../../i18n/format';
import { Card } from '../../ui/card';
import { FoldToggle } from '../../ui/fold';
import { Row, Stack } from '../../ui/layout';
import { Tag } from '../../ui/notice';
import { StarRow } from '../../ui/stars';
import { Heading, Text } from '../../ui/text';
import { FactAnswers } from '../facts/facts';
import { PartRatings } from '../places/part-scores';

type ShownReview = Pick<
  PublicReview,
  | RatingName
  | 'displayName'
  | 'verified'
  | 'title'
  | 'body'
  | 'tenancyStartYear'
  | 'tenancyEndYear'
  | 'rent'
  | 'currency'
  | 'rentYear'
  | 'createdAt'
  | 'editedAt'
  | 'facts'
>;

const FOLDED = { lines: 5, overCharacters: 420 };

function FoldedText({ text }: { text: string }) {
  const { t } = useTranslation();
  // The text rather than a flag, because a list reuses this component for other reviews.
  const [openText, setOpenText] = useState<string>();
  const long = text.length > FOLDED.overCharacters || text.split('\n').length > FOLDED.lines;
  const folded = long && openText !== text;
  const label = t(folded ? 'place.readMore' : 'place.readLess');
  return (
    <Stack gap="none">
      <Text numberOfLines={folded ? FOLDED.lines : undefined}>{text}</Text>
      {long && (
        <FoldToggle
          label={label}
          open={!folded}
          onChange={(open) => setOpenText(open ? text : undefined)}
        />
      )}
    </Stack>
  );
}

function Tenancy({ review }: { review: ShownReview }) {
  const { t } = useTranslation();
  const { tenancyStartYear: start, tenancyEndYear: end, rent, currency, rentYear } = review;
  const period =
    end === null
      ? t('place.currentTenant', { start })
      : t('place.pastTenant', { years: start === end ? start : `${start}–${end}` });
  const paid =
    rent !== null &&
    currency &&
    t('place.rent', { amount: formatMoney(rent, currency), year: rentYear });
  return (
    <Text variant="detail" color="muted">
      {[period, paid].filter(Boolean).join(' · ')}
    </Text>
  );
}

/** A review as readers see it. `children` follow the text: its photos, and what can be done with it. */
export function ReviewCard({ review, children }: { review: ShownReview; children?: ReactNode }) {
  const { t } = useTranslation();
  const date = formatMonth(review.createdAt);
  return (
    <Card role="article">
      <Stack gap="xs">
        <Row wrap spread>
          <Text variant="label">{formatName(review.displayName)}</Text>
          {review.verified && (
            <Tag tone="accent" icon={BadgeCheck}>
              {t('place.verified')}
            </Tag>
          )}
        </Row>
        <Tenancy review={review} />
      </Stack>
      <Row wrap>
        <StarRow label={t('ratings.overall.name')} value={review.overall} />
        <Text variant="caption" color="muted">
          {review.editedAt ? t('place.edited', { date }) : date}
        </Text>
      </Row>
      <Stack gap="xs">
        <Heading level={3}>{review.title}</Heading>
        <FoldedText text={review.body} />
      </Stack>
      <Stack gap="none">
        <PartRatings review={review} />
        <FactAnswers key={review.body} facts={review.facts} />
      </Stack>
      {children}
    </Card>
  );
}
