import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { districtLabel, placeTitle, type ReviewCase } from '@rental/domain';
import { answersOf, FactChips } from '../../../components/facts/fact-chips';
import { PartRatings } from '../../../components/places/part-scores';
import { PhotoStrip } from '../../../components/photos/photo-strip';
import { labelledReason } from '../../../components/reviews/reason-text';
import { StatusTag } from '../../../components/reviews/status-tag';
import { i18n } from '../../../i18n';
import { formatMoney, formatMonth, formatName } from '../../../i18n/format';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { MenuRow } from '../../../ui/list-row';
import { Notice, Tag } from '../../../ui/notice';
import { StarRow } from '../../../ui/stars';
import { dotted, Heading, Text } from '../../../ui/text';
import { reportName } from '../case/report-name';
import { useTexts } from '../use-texts';

export const tenancyPeriod = ({ tenancyStart, tenancyEnd }: ReviewCase): string =>
  `${formatMonth(tenancyStart)} – ${tenancyEnd ? formatMonth(tenancyEnd) : i18n.t('moderation:review.now')}`;

/** The review in full: nothing that a reader could see is folded away. */
export function ReviewText({ review }: { review: ReviewCase }) {
  const t = useTexts();
  const { place, author, rent, currency } = review;
  const complaints = review.reports.filter(({ status }) => status === 'open').map(reportName);
  const about = dotted(
    formatName(review.displayName),
    t('review.accountAge', { count: author.accountAgeDays }),
    author.suspensionId && t('review.suspended'),
    tenancyPeriod(review),
    rent !== null && currency && formatMoney(rent, currency),
  );

  return (
    <Card role="article">
      <Row wrap gap="xs">
        <StatusTag status={review.status} />
        {[...new Set(complaints)].map((name) => (
          <Tag key={name} tone="warning" icon={Flag}>
            {name}
          </Tag>
        ))}
        {review.earlierText && <Tag>{t('log.edit')}</Tag>}
        {review.final && <Tag>{t('review.final')}</Tag>}
        {review.verified && (
          <Tag tone="accent" icon={BadgeCheck}>
            {t('translation:place.verified')}
          </Tag>
        )}
      </Row>
      {review.removalReason !== null && (
        <Notice tone="danger">{labelledReason(review.removalReason)}</Notice>
      )}
      <Heading>{review.title}</Heading>
      <Text selectable>{review.body}</Text>
      <PhotoStrip photos={review.photos} />
      <StarRow label={t('translation:ratings.overall.name')} value={review.overall} />
      <PartRatings review={review} />
      <FactChips answers={answersOf(review.facts)} />
      <Text variant="detail" color="muted">
        {about}
      </Text>
      <MenuRow
        icon={MapPin}
        label={placeTitle(place)}
        value={districtLabel(place)}
        to={{ screen: 'ModeratePlace', params: { id: place.id } }}
      />
    </Card>
  );
}
