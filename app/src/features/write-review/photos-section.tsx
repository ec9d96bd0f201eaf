import Camera from 'lucide-react-native/icons/camera';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { PHOTO } from '@rental/domain';
import { usePicker } from '../../components/files/use-picker';
import { attachPhoto } from '../../data/drafts/attach';
import { isOnDevice, photoKey } from '../../data/drafts/draft';
import { latestPart } from '../../data/drafts/drafts';
import { pickPhotos } from '../../platform/pickers';
import { FoldToggle } from '../../ui/fold';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/layout';
import { dotted, Heading, Text } from '../../ui/text';
import { themed, useInk } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import { Touch } from '../../ui/touch';
import { FileRetry } from './file-state';
import type { FileSectionProps } from './form-control';
import { PhotoTile, TILE } from './photo-tile';

const useStyles = themed((colors) => ({
  add: {
    minWidth: TILE.size,
    minHeight: TILE.height,
    alignItems: 'center',
    borderRadius: RADIUS.field,
    backgroundColor: colors.softAccent,
  },
}));

export const PhotosSection = observer(function PhotosSection(props: FileSectionProps) {
  const { draft, locked, onPreparing, onRetry } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const accent = useInk('accent');
  const [ordering, setOrdering] = useState(false);
  const photos = latestPart(draft, 'photos');
  const total = photos.length;
  const { choose, busy, refusals } = usePicker({
    pick: pickPhotos,
    take: (file) => attachPhoto(draft, file),
    onBusy: onPreparing,
  });

  return (
    <Stack gap="s">
      <Row wrap spread style={{ rowGap: 0 }}>
        <Heading level={3}>{t('photos.title')}</Heading>
        <Text variant="caption" color="muted">
          {dotted(`${total} / ${PHOTO.perReview}`, t('photos.hint'))}
        </Text>
      </Row>
      {refusals}
      <Row wrap top>
        <Touch
          label={t('photos.add')}
          disabled={locked}
          aria-busy={busy}
          onPress={choose}
          style={styles.add}
        >
          {busy ? (
            <ActivityIndicator aria-hidden color={accent} />
          ) : (
            <Icon glyph={Camera} color="accent" />
          )}
          <Text variant="label" color="accent">
            {t('photos.addShort')}
          </Text>
        </Touch>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photoKey(photo)}
            ordering={ordering && total > 1}
            {...{ draft, locked, photo, index, total }}
          />
        ))}
      </Row>
      {photos.map(
        (photo, index) =>
          isOnDevice(photo) && (
            <FileRetry
              key={photo.key}
              file={photo}
              label={t('photos.retry', { number: index + 1 })}
              disabled={locked}
              onRetry={onRetry}
            />
          ),
      )}
      {total > 1 && (
        <FoldToggle label={t('photos.reorder')} open={ordering} onChange={setOrdering} />
      )}
    </Stack>
  );
});
