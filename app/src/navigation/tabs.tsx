import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../ui/theme';
import { MainMenu, visibleTabs } from './main-menu';
import { ScreenBoundary } from './screen-boundary';
import { TABS } from './screens';

const Tab = createBottomTabNavigator();

/** Search lies beneath any screen that a link opens, and costs nothing until Back uncovers it. */
function OnceFocused({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const [seen, setSeen] = useState(focused);
  if (focused && !seen) setSeen(true);
  return seen && <ScreenBoundary>{children}</ScreenBoundary>;
}

export const Tabs = observer(function Tabs() {
  const { t } = useTranslation();
  const wide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <OnceFocused>{children}</OnceFocused>}
      tabBar={({ state }) => !wide && <MainMenu current={state.routeNames[state.index]} />}
    >
      {visibleTabs().map((name) => (
        <Tab.Screen
          key={name}
          name={name}
          component={TABS[name].component as ComponentType}
          options={{ title: t(`common.tabs.${name}`) }}
        />
      ))}
    </Tab.Navigator>
  );
});
