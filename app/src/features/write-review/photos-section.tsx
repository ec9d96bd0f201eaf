import ImagePlus from 'lucide-react-native/icons/image-plus';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { PHOTO } from '@rental/domain';
import { PickButton } from '../../components/files/pick-button';
import { attachPhoto } from '../../data/drafts/attach';
import { photoKey } from '../../data/drafts/draft';
import { latestPart } from '../../data/drafts/drafts';
import { pickPhotos } from '../../platform/pickers';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { FileSectionProps } from './form-control';
import { PhotoTile } from './photo-tile';

export const PhotosSection = observer(function PhotosSection({
  onPreparing,
  ...props
}: FileSectionProps) {
  const { t } = useTranslation();
  const photos = latestPart(props.draft, 'photos');
  return (
    <Card title={t('common.optional', { label: t('photos.title') })}>
      <Text variant="detail" color="muted">
        {t('photos.hint', { max: PHOTO.perReview })}
      </Text>
      {/* Above the photos, which would push its messages off the screen. */}
      <PickButton
        label={t('photos.add')}
        icon={ImagePlus}
        pick={pickPhotos}
        take={(file) => attachPhoto(props.draft, file)}
        disabled={props.locked}
        onBusy={onPreparing}
      />
      {photos.length > 0 && (
        <Row wrap top gap="xs">
          {photos.map((photo, index) => (
            <PhotoTile
              key={photoKey(photo)}
              photo={photo}
              index={index}
              total={photos.length}
              {...props}
            />
          ))}
        </Row>
      )}
    </Card>
  );
});
