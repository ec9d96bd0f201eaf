import { useTranslation } from 'react-i18next';
import { placeTitle } from '@rental/domain';
import { failedWith } from '../../data/failure';
import { useApi } from '../../data/queries';
import { SectionHeading } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Loaded } from '../loading/loaded';
import { PhotoStrip } from '../photos/photo-strip';
import { ReviewCard } from './review-card';

/** The review that a form is about. */
export function ReviewInQuestion({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = useApi('getReview', { id }, { staleTime: 0 });
  if (failedWith(query.error, 'not_found', 'invalid_input'))
    return <Notice tone="warning">{t('owners.reviewGone')}</Notice>;
  return (
    <Loaded query={query}>
      {(review) => (
        <>
          <SectionHeading title={placeTitle(review.place)} />
          <ReviewCard review={review}>
            <PhotoStrip photos={review.photos} />
          </ReviewCard>
        </>
      )}
    </Loaded>
  );
}
