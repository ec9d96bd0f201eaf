import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnread } from '../data/inbox';
import { session } from '../data/session';
import type { TabParams } from '../routes';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { themed } from '../ui/theme';
import { RADIUS, SPACE } from '../ui/tokens';
import { Touch } from '../ui/touch';
import { TABS } from './screens';

type TabName = keyof TabParams;

export const visibleTabs = () =>
  (Object.keys(TABS) as TabName[]).filter(
    (name) => !TABS[name].moderatorsOnly || session.user?.role === 'moderator',
  );

const useStyles = themed((colors) => ({
  menu: { borderColor: colors.divider, backgroundColor: colors.surface },
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  rail: { width: 232, gap: SPACE.xs, paddingHorizontal: SPACE.m, borderRightWidth: 1 },
  brand: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xl, flexShrink: 0 },
  barItem: { flex: 1, minWidth: 0, alignItems: 'center', paddingVertical: SPACE.s },
  railItem: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    borderRadius: RADIUS.pill,
  },
  icon: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
  current: { backgroundColor: colors.softAccent },
  dot: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.m,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
}));

interface ItemProps {
  name: TabName;
  current: boolean;
  hasNews: boolean;
  rail?: boolean;
}

function MenuItem({ name, current, hasNews, rail }: ItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = current ? 'accent' : 'muted';
  return (
    <Touch
      to={{ screen: 'Tabs', params: { screen: name } }}
      label={label}
      aria-current={current ? 'page' : undefined}
      accessibilityHint={hasNews ? t('inbox.unread') : undefined}
      accessibilityState={{ selected: current }}
      style={rail ? [styles.railItem, current && styles.current] : styles.barItem}
    >
      <View style={[styles.icon, current && styles.current]}>
        <Icon glyph={TABS[name].icon} size={22} color={color} />
        {hasNews && <View style={styles.dot} />}
      </View>
      <Text variant={rail ? 'cardTitle' : 'caption'} color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touch>
  );
}

/** The tabs: a bar below a phone's screens, or a rail beside a wide one's. */
export const MainMenu = observer(function MainMenu({
  current,
  rail,
}: {
  current: string | undefined;
  rail?: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const unread = useUnread();
  return (
    <View
      role="navigation"
      aria-label={t('common.tabs.label')}
      style={[
        styles.menu,
        rail ? [styles.rail, { paddingTop: top }] : [styles.bar, { paddingBottom: bottom }],
      ]}
    >
      {rail && (
        <Text variant="heading" color="accent" style={styles.brand}>
          {t('common.appName')}
        </Text>
      )}
      {visibleTabs().map((name) => (
        <MenuItem
          key={name}
          name={name}
          current={name === current}
          hasNews={name === 'Profile' && unread.length > 0}
          rail={rail}
        />
      ))}
    </View>
  );
});
