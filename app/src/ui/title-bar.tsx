import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, Row, Stack } from './layout';
import { LightStatusBar, Teal } from './teal';
import { Heading, Text } from './text';
import { useHasLargeText, useIsWide } from './theme';
import { SPACE } from './tokens';

interface Props {
  /** Left out where the screen's content opens with its own. */
  title?: string;
  detail?: string;
  /** Takes the screen's ground instead of teal. */
  plain?: boolean;
  /** Lines up with a page of two columns. */
  wide?: boolean;
  /** Takes the Back button's place. */
  start?: ReactNode;
  /** A second line, from edge to edge. */
  below?: ReactNode;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton label={t('common.back')} icon={ArrowLeft} onPress={() => navigation.goBack()} />
  );
}

/** Our own, because the stock header does not grow with the text size. */
export function TitleBar({ title, detail, plain, wide, start, below, children }: Props) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  const belowTopBar = useIsWide();
  const largeText = useHasLargeText();
  const Ground = plain ? View : Teal;
  return (
    <Ground
      role={belowTopBar ? 'region' : 'banner'}
      aria-label={belowTopBar ? t('common.titleBar') : undefined}
      style={{ paddingTop: belowTopBar ? 0 : top, paddingLeft: left, paddingRight: right }}
    >
      {!plain && <LightStatusBar />}
      <Column
        wide={wide}
        style={{
          paddingHorizontal: SPACE.xs,
          paddingVertical: belowTopBar && title ? SPACE.l : SPACE.xs,
        }}
      >
        <Row gap="none" wrap={largeText}>
          {start ?? <BackButton />}
          <Stack fill gap="none">
            {title !== undefined && (
              <Heading
                level={1}
                variant={belowTopBar ? 'title' : 'cardTitle'}
                numberOfLines={largeText ? 1 : 2}
              >
                {title}
              </Heading>
            )}
            {detail !== undefined && (
              <Text variant="caption" color="muted" numberOfLines={1}>
                {detail}
              </Text>
            )}
          </Stack>
          <Row gap="none" style={{ marginLeft: 'auto' }}>
            {children}
          </Row>
        </Row>
      </Column>
      {below}
    </Ground>
  );
}
