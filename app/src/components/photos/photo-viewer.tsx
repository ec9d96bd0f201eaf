import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Photo } from '@rental/domain';
import { useArrowKeys } from '../../platform/arrow-keys';
import { Picture } from '../../platform/picture';
import { Zoomable } from '../../platform/zoom/zoomable';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Overlay } from '../../ui/overlay';
import { Text } from '../../ui/text';
import { themed } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { fullSizeOf } from './photo-frame';

interface Props {
  photos: Photo[];
  first: number;
  onClose: () => void;
}

const useStyles = themed((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.canvas },
  top: { alignItems: 'flex-end', padding: SPACE.xs },
  bottom: { justifyContent: 'center', padding: SPACE.xs },
}));

/** Photos at full size. Swipes, buttons and arrow keys all turn the page. */
export function PhotoViewer({ photos, first, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [shown, setShown] = useState(first);
  const pages = useRef<ScrollView>(null);
  const nameOf = (index: number) => t('photos.nth', { number: index + 1, total: photos.length });

  function turnTo(page: number) {
    const index = (page + photos.length) % photos.length;
    setShown(index);
    pages.current?.scrollTo({ x: index * width, animated: false });
  }
  const step = (by: number) => turnTo(shown + by);
  useArrowKeys(step);

  return (
    <Overlay label={t('photos.title')} onClose={onClose}>
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <View style={[styles.top, { marginRight: right }]}>
          <IconButton label={t('common.close')} icon={X} onPress={onClose} />
        </View>
        <ScrollView
          ref={pages}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          onContentSizeChange={() => turnTo(shown)}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {photos.map((photo, index) => (
            <Zoomable key={photo.id} size={{ width, height }}>
              <View
                accessible
                role="img"
                aria-label={nameOf(index)}
                aria-hidden={index !== shown}
                style={{ width, height }}
              >
                {Math.abs(index - shown) <= 1 && <Picture {...fullSizeOf(photo)} fit="contain" />}
              </View>
            </Zoomable>
          ))}
        </ScrollView>
        {photos.length > 1 && (
          <Row style={styles.bottom}>
            <IconButton label={t('photos.previous')} icon={ChevronLeft} onPress={() => step(-1)} />
            <Text variant="label" aria-live="polite">
              {nameOf(shown)}
            </Text>
            <IconButton label={t('photos.next')} icon={ChevronRight} onPress={() => step(1)} />
          </Row>
        )}
      </View>
    </Overlay>
  );
}
