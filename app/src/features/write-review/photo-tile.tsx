import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoFrame, thumbnailOf } from '../../components/photos/photo-frame';
import { isOnDevice, withoutPhoto, withPhotoMoved, type DraftPhoto } from '../../data/drafts/draft';
import { changeDraft } from '../../data/drafts/drafts';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { themed } from '../../ui/theme';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { FileState } from './file-state';
import type { FileSectionProps } from './form-control';

export const TILE = { size: 2 * TOUCH_SIZE + SPACE.s, height: 76 };

export const pictureOf = (photo: DraftPhoto) =>
  isOnDevice(photo) ? { name: photo.name } : thumbnailOf(photo);

const useStyles = themed((colors) => ({
  state: { position: 'absolute', left: SPACE.xs, right: SPACE.xs, bottom: SPACE.xs },
  corner: {
    position: 'absolute',
    right: 0,
    padding: SPACE.xs,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  cross: { padding: SPACE.xs, borderRadius: RADIUS.pill, backgroundColor: colors.text },
}));

interface Props extends Pick<FileSectionProps, 'draft' | 'locked'> {
  photo: DraftPhoto;
  index: number;
  total: number;
  /** Shows the arrows. */
  ordering: boolean;
}

export function PhotoTile({ draft, photo, index, total, locked, ordering }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = index + 1;
  const name = t('photos.nth', { number, total });
  const moveTo = (to: number) => changeDraft(draft, (now) => withPhotoMoved(now, index, to));

  return (
    <View>
      <View>
        <View accessible role="img" aria-label={name}>
          <PhotoFrame picture={pictureOf(photo)} {...TILE} />
        </View>
        <View style={styles.state}>
          {isOnDevice(photo) && <FileState file={photo} name={name} />}
        </View>
        <Touch
          label={t('photos.remove', { number })}
          disabled={locked}
          onPress={() => changeDraft(draft, (now) => withoutPhoto(now, photo))}
          style={styles.corner}
        >
          <View style={styles.cross}>
            <Icon glyph={X} size={16} color="surface" />
          </View>
        </Touch>
      </View>
      {ordering && (
        <Row spread>
          <IconButton
            label={t('photos.moveEarlier', { number })}
            icon={ArrowLeft}
            disabled={locked || number === 1}
            onPress={() => moveTo(index - 1)}
          />
          <IconButton
            label={t('photos.moveLater', { number })}
            icon={ArrowRight}
            disabled={locked || number === total}
            onPress={() => moveTo(index + 1)}
          />
        </Row>
      )}
    </View>
  );
}
