import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { middleOfBand, yearOf, type PublicReview, type RatingName } from '@rental/domain';
import { formatMonth, formatName } from '../../i18n/format';
import { Card, Divider } from '../../ui/card';
import { FoldToggle } from '../../ui/fold';
import { Row, Stack } from '../../ui/layout';
import { Tag } from '../../ui/notice';
import { StarRow } from '../../ui/stars';
import { dotted, Heading, Text } from '../../ui/text';
import { useIsWide } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { answersOf, FoldedFactChips, isBadNews } from '../facts/fact-chips';
import { answerText, rentText } from '../facts/fact-texts';
import { CostsToday } from '../facts/todays-money';
import { RightsLinks } from '../rents/rights-links';
import { PartRatings, PartRatingTable } from '../places/part-scores';
import { VerifiedMark } from './verified-mark';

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
> & { previousOwner?: boolean };

const styles = StyleSheet.create({
  lines: { rowGap: 0 },
  sideBySide: { flexDirection: 'row' },
  side: { width: 168, paddingBottom: SPACE.m },
  shrinks: { flexShrink: 1 },
  tag: { paddingTop: SPACE.xs },
  story: { flexGrow: 1 },
  endsInButtons: { paddingBottom: SPACE.xs },
});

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

function Author({ review }: { review: ShownReview }) {
  const { t } = useTranslation();
  const wide = useIsWide();
  const { tenancyStartYear: start, tenancyEndYear: end, rent, currency, rentYear, facts } = review;
  const year = rentYear ?? end ?? yearOf(review.createdAt);
  const paid = rent !== null && currency ? { amount: middleOfBand(rent), currency, year } : null;
  const size = facts.rooms ?? facts.floorArea;
  const tenancy = [
    end === null ? t('place.currentTenant', { start }) : [...new Set([start, end])].join('–'),
    size && answerText(size),
    paid && `${rentText(paid)} (${year})`,
    facts.dues &&
      t(facts.dues.amount > 0 ? 'place.dues' : 'place.noDues', { amount: answerText(facts.dues) }),
  ];
  return (
    <Stack gap="none">
      <Row wrap style={styles.lines}>
        <Text variant="label">{formatName(review.displayName)}</Text>
        {review.verified && <VerifiedMark>{t('place.verified')}</VerifiedMark>}
      </Row>
      <Text variant="detail" color="muted">
        {wide ? tenancy.filter(Boolean).join('\n') : dotted(...tenancy)}
      </Text>
      <CostsToday rent={paid} dues={facts.dues?.amount ? { ...facts.dues, year } : null} />
      {review.previousOwner && (
        <Stack style={styles.tag}>
          <Tag>{t('owners.previousOwner')}</Tag>
        </Stack>
      )}
    </Stack>
  );
}

/** These stand beside the tenancy's years instead of among the chips. */
const NO_CHIPS = { dues: undefined, rooms: undefined, floorArea: undefined };

function Story({ review, about }: Pick<Props, 'review' | 'about'>) {
  const { t } = useTranslation();
  const date = formatMonth(review.createdAt);
  const answers = answersOf({ ...review.facts, ...NO_CHIPS }, review.tenancyStartYear);
  return (
    <>
      <Row wrap spread>
        <Row wrap style={styles.shrinks}>
          <StarRow label={t('ratings.overall.name')} value={review.overall} />
          {about}
        </Row>
        <Text variant="caption" color="muted">
          {review.editedAt ? t('place.edited', { date }) : date}
        </Text>
      </Row>
      <Stack gap="xs">
        <Heading level={3} variant="quote" bold>
          {review.title}
        </Heading>
        <FoldedText text={review.body} />
      </Stack>
      <FoldedFactChips key={review.body} answers={answers} />
      <RightsLinks problems={answers.filter(isBadNews)} />
    </>
  );
}

interface Props {
  review: ShownReview;
  /** Names its place, in a list of several places' reviews. */
  about?: ReactNode;
  /** Follows the text, as its photos do. */
  children?: ReactNode;
  /** The owner's side, after all that the tenant said. */
  answers?: ReactNode;
  /** What can be done with it. */
  actions?: ReactNode;
}

/** A review as readers see it: the tenant's words first, and who they were after or beside them. */
export function ReviewCard({ review, about, children, answers, actions }: Props) {
  const style = actions ? styles.endsInButtons : null;
  return useIsWide() ? (
    <Card role="article" gap="xl" style={[styles.sideBySide, style]}>
      <Stack gap="s" style={styles.side}>
        <Stack gap="xs">
          {about}
          <Author review={review} />
        </Stack>
        <Divider />
        <PartRatingTable review={review} />
      </Stack>
      <Stack fill gap="s">
        <Stack gap="s" style={styles.story}>
          <Story review={review} />
          {children}
          {answers}
        </Stack>
        {actions}
      </Stack>
    </Card>
  ) : (
    <Card role="article" gap="s" style={style}>
      <Story review={review} about={about} />
      {children}
      <PartRatings review={review} />
      <Author review={review} />
      {answers}
      {actions ? (
        <Stack gap="none">
          <Divider />
          {actions}
        </Stack>
      ) : null}
    </Card>
  );
}
