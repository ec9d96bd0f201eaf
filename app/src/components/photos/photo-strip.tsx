import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { Photo, Thumbnail } from '@rental/domain';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { PhotoFrame, thumbnailOf } from './photo-frame';
import { PhotoViewer } from './photo-viewer';

export const FRAME = { size: 114, height: 74 };
/** The rest are fetched only in the viewer. */
const MAX_THUMBNAILS = 10;

const useStyles = themed((colors) => ({
  strip: { gap: SPACE.s },
  photo: { borderRadius: RADIUS.field },
  more: { minWidth: FRAME.size, backgroundColor: colors.softAccent },
}));

interface Props {
  photos: Photo[];
  /** Holds the strip's room while the photos are on their way. */
  standIn?: Thumbnail | null;
}

/** Thumbnails that open a full-screen viewer. Without photos it takes no room. */
export function PhotoStrip({ photos, standIn }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  // An id rather than a position, because a list reuses this component for other reviews.
  const [openedId, setOpenedId] = useState<string>();
  const opened = photos.findIndex(({ id }) => id === openedId);
  const rest = photos.slice(MAX_THUMBNAILS);

  if (standIn) return <PhotoFrame picture={thumbnailOf(standIn)} {...FRAME} />;
  if (photos.length === 0) return null;
  return (
    <>
      <ScrollView horizontal contentContainerStyle={styles.strip}>
        {photos.slice(0, MAX_THUMBNAILS).map((photo, index) => (
          <Touch
            key={photo.id}
            label={t('photos.open', { number: index + 1, total: photos.length })}
            onPress={() => setOpenedId(photo.id)}
            style={styles.photo}
          >
            <PhotoFrame picture={thumbnailOf(photo)} {...FRAME} />
          </Touch>
        ))}
        {rest.length > 0 && (
          <Touch
            label={t('photos.more', { number: rest.length })}
            onPress={() => setOpenedId(rest[0]?.id)}
            style={[styles.photo, styles.more]}
          >
            <Text variant="label" color="accent" center>
              {t('photos.more', { number: rest.length })}
            </Text>
          </Touch>
        )}
      </ScrollView>
      {opened >= 0 && (
        <PhotoViewer photos={photos} first={opened} onClose={() => setOpenedId(undefined)} />
      )}
    </>
  );
}
