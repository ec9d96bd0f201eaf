import ImageIcon from 'lucide-react-native/icons/image';
import { View } from 'react-native';
import type { Photo, Thumbnail } from '@rental/domain';
import { Picture, type PictureProps } from '../../platform/picture';
import { Icon } from '../../ui/icon';
import { themed } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

// Links are signed anew in every reply, so pictures are cached by the photo's id.
export const thumbnailOf = ({ id, thumbnailUrl }: Thumbnail): PictureProps => ({
  name: `${id}-thumbnail`,
  url: thumbnailUrl,
});
export const fullSizeOf = ({ id, url }: Photo): PictureProps => ({ name: `${id}-full`, url });

const useStyles = themed((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
}));

interface Props {
  picture: PictureProps;
  size: number;
  /** Where it is not a square. */
  height?: number | 'auto';
}

/** A photo, cropped to fill its frame. */
export function PhotoFrame({ picture, size, height = size }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width: size, height }]}>
      <Icon glyph={ImageIcon} size={28} />
      <Picture {...picture} />
    </View>
  );
}
