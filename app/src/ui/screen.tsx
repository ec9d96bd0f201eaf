import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Stack } from './layout';
import { Heading, Text } from './text';
import { themed } from './theme';
import { SPACE } from './tokens';

interface Props {
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** What every screen shows above its content. */
export const ScreenBanner = createContext<ReactNode>(null);

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  content: { paddingVertical: SPACE.l },
  footer: {
    paddingVertical: SPACE.m,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));

/** Keeps content clear of the notch, the home bar and the keyboard. The content scrolls itself. */
export function Screen({ footer, children }: Props) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  // A tab has the tab bar below it and no header; every other screen is the reverse.
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const headerHeight = use(HeaderHeightContext);
  return (
    <View
      role="main"
      style={[
        styles.screen,
        { paddingLeft: left, paddingRight: right },
        isTab ? { paddingTop: top } : { paddingBottom: bottom },
      ]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isTab ? 0 : headerHeight}
        style={styles.screen}
      >
        {use(ScreenBanner)}
        <Stack fill gap="none">
          {children}
        </Stack>
        {footer ? (
          <View style={styles.footer}>
            <Column gap="s">{footer}</Column>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen that is one scrolling column. */
export function ScrollScreen({ footer, children }: Props) {
  const styles = useStyles();
  return (
    <Screen footer={footer}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Column gap="l">{children}</Column>
      </ScrollView>
    </Screen>
  );
}

export function PageTitle({ title, lead }: { title: string; lead?: string }) {
  return (
    <Stack gap="xs">
      <Heading level={1}>{title}</Heading>
      {lead !== undefined && <Text color="muted">{lead}</Text>}
    </Stack>
  );
}
