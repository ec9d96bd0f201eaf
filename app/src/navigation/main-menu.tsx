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
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  barItem: { flex: 1, minWidth: 0, alignItems: 'center', paddingVertical: 6 },
  icon: {
    width: 54,
    maxWidth: '100%',
    alignItems: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  current: { backgroundColor: colors.softAccent },
  inline: { flexDirection: 'row' },
  inlineItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.pill,
  },
  inlineCurrent: { backgroundColor: colors.farFacade },
  dot: {
    position: 'absolute',
    top: 0,
    right: -SPACE.xs,
    padding: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger,
  },
  lit: { backgroundColor: colors.lamp },
}));

interface ItemProps {
  name: TabName;
  current: boolean;
  hasNews: boolean;
  inline?: boolean;
}

function MenuItem({ name, current, hasNews, inline }: ItemProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`common.tabs.${name}`);
  const color = current || inline ? 'accent' : 'muted';
  // These two get their params back from the filters, which so replace those of a bad link.
  const tab = name === 'Search' || name === 'Map' ? { screen: name, params: {} } : { screen: name };
  return (
    <Touch
      to={{ screen: 'Tabs', params: tab }}
      label={label}
      aria-current={current ? 'page' : undefined}
      accessibilityHint={hasNews ? t('inbox.unread') : undefined}
      accessibilityState={{ selected: current }}
      style={inline ? [styles.inlineItem, current && styles.inlineCurrent] : styles.barItem}
    >
      <View style={!inline && [styles.icon, current && styles.current]}>
        <View>
          <Icon glyph={TABS[name].icon} size={inline ? 20 : 22} color={color} />
          {hasNews && <View style={[styles.dot, inline && styles.lit]} />}
        </View>
      </View>
      <Text
        variant={inline ? 'label' : 'caption'}
        bold={current}
        color={color}
        maxFontSizeMultiplier={1.5}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touch>
  );
}

/** The tabs: a bar below a phone's screens, or `inline` in a wide one's top bar. */
export const MainMenu = observer(function MainMenu({
  current,
  inline,
}: {
  current: string | undefined;
  inline?: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const unread = useUnread();
  return (
    <View
      role="navigation"
      aria-label={t('common.tabs.label')}
      style={inline ? styles.inline : [styles.bar, { paddingBottom: bottom }]}
    >
      {visibleTabs().map((name) => (
        <MenuItem
          key={name}
          name={name}
          current={name === current}
          hasNews={name === 'Profile' && unread.length > 0}
          inline={inline}
        />
      ))}
    </View>
  );
});
