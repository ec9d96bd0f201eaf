import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentMonth, rentYear, yearOf, type OwnReview } from '@rental/domain';
import { PhotoFrame } from '../../components/photos/photo-frame';
import { FRAME } from '../../components/photos/photo-strip';
import { ReviewCard } from '../../components/reviews/review-card';
import type { Draft } from '../../data/drafts/draft';
import { latestPart } from '../../data/drafts/drafts';
import type { Submission } from '../../data/drafts/review-form';
import { clearsBadge, saysTheSame } from '../../data/drafts/send-text';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import type { SectionProps } from './form-control';
import { pictureOf } from './photo-tile';
import { useChecked } from './use-checked';

interface Props extends SectionProps {
  draft: Draft;
  review?: OwnReview;
  displayName: string;
}

/** What the server will make of the form, given what it has stored. */
function asPublished(content: Submission, stored: OwnReview | undefined, now: Date) {
  const keepsRent = (['rent', 'currency', 'tenancyEnd'] as const).every(
    (field) => content[field] === stored?.[field],
  );
  const isEdit = stored?.publishedAt && !saysTheSame(stored, content);
  return {
    ...content,
    tenancyStartYear: yearOf(content.tenancyStart),
    tenancyEndYear: content.tenancyEnd ? yearOf(content.tenancyEnd) : null,
    rentYear: stored && keepsRent ? stored.rentYear : rentYear(content, now),
    verified: stored?.verified === true && !clearsBadge(stored, content.tenancyStart),
    createdAt: stored?.publishedAt
      ? currentMonth(new Date(stored.publishedAt))
      : (content.publishMonth ?? currentMonth(now)),
    editedAt: isEdit ? now.toISOString() : (stored?.editedAt ?? null),
  };
}

const AsReadersSeeIt = observer(function AsReadersSeeIt(props: Props) {
  const { control, draft, review, displayName } = props;
  const { t } = useTranslation();
  const content = useChecked(control).value;
  const pictures = latestPart(draft, 'photos').map(pictureOf);
  if (!content) return <Text color="muted">{t('write.previewUnfinished')}</Text>;
  return (
    <ReviewCard review={{ ...asPublished(content, review, new Date()), displayName }}>
      {pictures.length > 0 && (
        <Row wrap accessible role="img" aria-label={`${t('photos.title')}: ${pictures.length}`}>
          {pictures.map((picture) => (
            <PhotoFrame key={picture.name} picture={picture} {...FRAME} />
          ))}
        </Row>
      )}
    </ReviewCard>
  );
});

/** In a sheet, so that typing never has to draw it again. */
export function Preview(props: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="plain" label={t('write.preview')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('write.preview')} onClose={() => setOpen(false)}>
          <AsReadersSeeIt {...props} />
        </Sheet>
      )}
    </>
  );
}
