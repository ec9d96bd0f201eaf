import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { currentMonth, rentYear, yearOf, type ReviewContent } from '@rental/domain';
import { ReviewCard } from '../../components/reviews/review-card';
import { Stack } from '../../ui/layout';
import { Heading } from '../../ui/text';
import type { SectionProps } from './form-control';
import { useChecked } from './use-checked';

export function Preview({ control, displayName }: SectionProps & { displayName: string }) {
  const content = useChecked(control).value;
  return content && <PreviewCard content={content} displayName={displayName} />;
}

/** Memoised, so that it is drawn after a keystroke and not during it. */
const PreviewCard = memo(function PreviewCard({
  content,
  displayName,
}: {
  content: ReviewContent;
  displayName: string;
}) {
  const { t } = useTranslation();
  const now = new Date();
  return (
    <Stack>
      <Heading>{t('write.preview')}</Heading>
      <ReviewCard
        review={{
          ...content,
          displayName,
          tenancyStartYear: yearOf(content.tenancyStart),
          tenancyEndYear: content.tenancyEnd ? yearOf(content.tenancyEnd) : null,
          rentYear: rentYear(content, now),
          verified: false,
          createdAt: currentMonth(now),
          editedAt: null,
        }}
      />
    </Stack>
  );
});
