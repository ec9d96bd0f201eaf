import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { session } from '../data/session';
import { useIsWide } from '../ui/theme';
import { MainMenu, visibleTabs } from './main-menu';
import { ScreenBoundary } from './screen-boundary';
import { TABS } from './screens';

const Tab = createBottomTabNavigator();

/** People come back to the tabs when they leave a review form. After a failure, the next visit tries again. */
const listLeftPlaces = (accountId: string) =>
  import('./later-screens')
    .then((later) => later.listAddedPlaces(accountId))
    .catch(() => undefined);

export const Tabs = observer(function Tabs() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const accountId = session.user?.id;
  useFocusEffect(useCallback(() => void (accountId && listLeftPlaces(accountId)), [accountId]));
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
