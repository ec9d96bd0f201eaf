import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row, Stack } from './layout';
import { Overlay } from './overlay';
import { isStrayTap } from './stray-tap';
import { Heading } from './text';
import { OnTeal, themed, useIsWide } from './theme';
import { ToastHost } from './toast';
import { RADIUS, SPACE } from './tokens';

interface Props {
  title: string;
  onClose: () => void;
  /** For a list that scrolls by itself: the sheet keeps one height, whatever it holds. */
  tall?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

const useStyles = themed((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '90%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  floating: { borderRadius: RADIUS.sheet },
  clipped: { overflow: 'hidden', paddingTop: SPACE.xs },
  tall: { height: 720 },
  handle: {
    position: 'absolute',
    top: SPACE.s,
    alignSelf: 'center',
    width: 36,
    height: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.divider,
  },
  footer: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  header: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingTop: SPACE.m },
  content: { gap: SPACE.m, padding: SPACE.l, paddingTop: SPACE.s },
}));

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay transparent label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centred]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => !isStrayTap(event) && onClose()}
        />
        <OnTeal value={false}>
          <View
            style={[
              styles.sheet,
              wide && styles.floating,
              tall && styles.tall,
              { paddingBottom: bottom },
            ]}
          >
            {!wide && <View style={styles.handle} />}
            <Row spread style={styles.header}>
              <Heading>{title}</Heading>
              <IconButton label={t('common.close')} icon={X} onPress={onClose} />
            </Row>
            {tall ? (
              <Stack fill gap="s" style={styles.clipped}>
                {children}
              </Stack>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            <ToastHost />
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </OnTeal>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
