import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoFrame, thumbnailOf } from '../../components/photos/photo-frame';
import { isOnDevice, withoutPhoto, withPhotoMoved, type DraftPhoto } from '../../data/drafts/draft';
import { changeDraft } from '../../data/drafts/drafts';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SPACE, TOUCH_SIZE } from '../../ui/tokens';
import { FileRetry, FileState } from './file-state';
import type { FileSectionProps } from './form-control';

const SIZE = 3 * TOUCH_SIZE;

const styles = StyleSheet.create({
  tile: { width: SIZE },
  state: { position: 'absolute', left: SPACE.xs, right: SPACE.xs, bottom: SPACE.xs },
});

interface Props extends Omit<FileSectionProps, 'onPreparing'> {
  photo: DraftPhoto;
  index: number;
  total: number;
}

export const PhotoTile = memo(function PhotoTile(props: Props) {
  const { draft, photo, index, total, locked, onRetry } = props;
  const { t } = useTranslation();
  const number = index + 1;
  const name = t('photos.nth', { number, total });
  const moveTo = (to: number) => changeDraft(draft, (now) => withPhotoMoved(now, index, to));

  return (
    <View style={styles.tile}>
      <View>
        <View accessible role="img" aria-label={name}>
          <PhotoFrame
            picture={isOnDevice(photo) ? { name: photo.name } : thumbnailOf(photo)}
            size={SIZE}
          />
        </View>
        <View style={styles.state}>
          {isOnDevice(photo) && <FileState file={photo} name={name} />}
        </View>
      </View>
      <Row gap="none">
        <IconButton
          label={t('photos.moveEarlier', { number })}
          icon={ArrowLeft}
          disabled={locked || number === 1}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          label={t('photos.remove', { number })}
          icon={Trash}
          disabled={locked}
          onPress={() => changeDraft(draft, (now) => withoutPhoto(now, photo))}
        />
        <IconButton
          label={t('photos.moveLater', { number })}
          icon={ArrowRight}
          disabled={locked || number === total}
          onPress={() => moveTo(index + 1)}
        />
      </Row>
      {isOnDevice(photo) && (
        <FileRetry
          file={photo}
          label={t('photos.retry', { number })}
          disabled={locked}
          onRetry={onRetry}
        />
      )}
    </View>
  );
});
