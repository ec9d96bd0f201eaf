import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';
import { FONT_FAMILY } from '../platform/palettes';
import { TextInput } from '../platform/text-input';
import { IconButton } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { OnTeal, themed, useColors } from './theme';
import { RADIUS, SHADOW, SPACE, TOUCH_SIZE, TYPE } from './tokens';
import { Touch } from './touch';

const useStyles = themed((colors) => ({
  frame: { borderWidth: 1, borderRadius: RADIUS.pill },
  raised: {
    borderColor: colors.raisedEdge,
    backgroundColor: colors.raised,
    boxShadow: SHADOW.raised,
  },
  outlined: { borderColor: colors.border },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE + 2,
    paddingLeft: TOUCH_SIZE,
    borderRadius: RADIUS.pill,
  },
  letters: { fontFamily: FONT_FAMILY, fontSize: TYPE.body.fontSize, color: colors.text },
  icon: { position: 'absolute', left: SPACE.l, pointerEvents: 'none' },
}));

function Frame({ outlined, children }: { outlined?: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <OnTeal value={false}>
      <Row gap="none" style={[styles.frame, outlined ? styles.outlined : styles.raised]}>
        <View style={styles.icon}>
          <Icon glyph={Search} color="accent" size={22} />
        </View>
        {children}
      </Row>
    </OnTeal>
  );
}

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  outlined?: boolean;
  /** Goes inside the field, at its far end. */
  end?: ReactNode;
}

export function SearchField({ label, outlined, end, ...input }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Frame outlined={outlined}>
      <TextInput
        aria-label={label}
        placeholderTextColor={useColors().muted}
        enterKeyHint="search"
        autoComplete="off"
        autoCorrect={false}
        style={[styles.input, styles.letters]}
        {...input}
      />
      {input.value !== '' && (
        <IconButton label={t('search.clear')} icon={X} onPress={() => input.onChangeText('')} />
      )}
      {end}
    </Frame>
  );
}

/** Stands in for a search field that has scrolled out of view. */
export function SearchFieldShortcut({ text, onPress }: { text: string; onPress: () => void }) {
  return (
    <Frame>
      <Touch label={text} onPress={onPress} style={useStyles().input}>
        <Text color="muted" numberOfLines={1}>
          {text}
        </Text>
      </Touch>
    </Frame>
  );
}
