import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { observer } from 'mobx-react-lite';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsWide } from '../ui/theme';
import { MainMenu, visibleTabs } from './main-menu';
import { ScreenBoundary } from './screen-boundary';
import { TABS } from './screens';

const Tab = createBottomTabNavigator();

export const Tabs = observer(function Tabs() {
  const { t } = useTranslation();
  const wide = useIsWide();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={ScreenBoundary}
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
