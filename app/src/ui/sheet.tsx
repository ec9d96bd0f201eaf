import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row } from './layout';
import { Heading } from './text';
import { themed, useIsWide } from './theme';
import { ToastHost } from './toast';
import { RADIUS, SPACE } from './tokens';

interface Props {
  title: string;
  onClose: () => void;
  /** For a list that scrolls by itself: the sheet keeps one height, whatever it holds. */
  tall?: boolean;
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
  tall: { height: 720 },
  header: { paddingLeft: SPACE.l, paddingRight: SPACE.xs, paddingTop: SPACE.s },
  content: { gap: SPACE.m, padding: SPACE.l, paddingTop: SPACE.s },
}));

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, tall, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centred]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            wide && styles.floating,
            tall && styles.tall,
            { paddingBottom: bottom },
          ]}
        >
          <Row spread style={styles.header}>
            <Heading>{title}</Heading>
            <IconButton label={t('common.close')} icon={X} onPress={onClose} />
          </Row>
          {tall ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}
