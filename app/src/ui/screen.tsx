import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConfirmHost } from './confirm';
import { Column, Row, Stack } from './layout';
import { LightStatusBar, Teal } from './teal';
import { Heading, Text } from './text';
import { themed, useHasLargeText, useIsWide } from './theme';
import { ToastHost } from './toast';
import { SPACE } from './tokens';

interface Props {
  /** The screen's own `TitleBar`, which stays in view above the content. */
  bar?: ReactNode;
  /** Stays in view below the content, and above the keyboard. */
  footer?: ReactNode;
  /** White instead of paper, as a long form is. */
  white?: boolean;
  /** A page of two columns. */
  wide?: boolean;
  children: ReactNode;
}

/** What every screen shows above its content. */
export const ScreenBanner = createContext<ReactNode>(null);

const useStyles = themed((colors) => ({
  fill: { flex: 1 },
  paper: { backgroundColor: colors.canvas },
  white: { backgroundColor: colors.surface },
  content: { paddingVertical: SPACE.l },
  footer: { paddingVertical: SPACE.m, borderTopWidth: 1, borderColor: colors.divider },
}));

function WhileFocused({ children }: { children: ReactNode }) {
  return useIsFocused() && children;
}

/** Buttons below scrolling content. A toast goes above them, so that they never move under a finger. */
export function BottomBar({ wide, children }: Pick<Props, 'wide' | 'children'>) {
  const styles = useStyles();
  return (
    <>
      <WhileFocused>
        <ToastHost />
      </WhileFocused>
      <View style={[styles.footer, styles.white]}>
        <Column gap="s" wide={wide}>
          {children}
        </Column>
      </View>
    </>
  );
}

/** Keeps content clear of the notch, the home bar and the keyboard. The content scrolls itself. */
export function Screen({ bar, footer, white, wide, children }: Props) {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  // A phone's tab has the tab bar below it and no header; every other screen is the reverse.
  const belowTopBar = useIsWide();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined && !belowTopBar;
  const headerHeight = use(HeaderHeightContext);
  return (
    <View
      style={[
        styles.fill,
        white || footer ? styles.white : styles.paper,
        !hasTabBar && { paddingBottom: bottom },
      ]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={hasTabBar ? 0 : headerHeight}
        style={[styles.fill, white ? styles.white : styles.paper]}
      >
        {hasTabBar && (
          <Teal style={{ height: top }}>
            <LightStatusBar />
          </Teal>
        )}
        {bar}
        <View role="main" style={[styles.fill, { paddingLeft: left, paddingRight: right }]}>
          {use(ScreenBanner)}
          <View style={styles.fill}>{children}</View>
          {footer ? <BottomBar wide={wide}>{footer}</BottomBar> : null}
          <WhileFocused>
            {!footer && <ToastHost fallback />}
            <ConfirmHost />
          </WhileFocused>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A screen that scrolls as a whole. Its `hero` runs from edge to edge, and scrolls with it. */
export function ScrollScreen({
  hero,
  ref,
  children,
  ...screen
}: Props & { hero?: ReactNode; ref?: Ref<ScrollView> }) {
  const styles = useStyles();
  return (
    <Screen {...screen}>
      <ScrollView ref={ref} keyboardShouldPersistTaps="handled">
        {hero}
        <Column gap="l" wide={screen.wide} style={styles.content}>
          {children}
        </Column>
      </ScrollView>
    </Screen>
  );
}

/** A footer that asks a question beside its button. Large text leaves room for the button only. */
export function ActionBar({
  title,
  detail,
  children,
}: {
  title: string;
  detail: string;
  children: ReactNode;
}) {
  if (useHasLargeText()) return children;
  return (
    <Row>
      <Stack fill gap="none">
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Stack>
      {children}
    </Row>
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
