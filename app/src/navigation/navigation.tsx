import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { autorun } from 'mobx';
import { useEffect, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { session } from '../data/session';
import type { StackParams } from '../routes';
import { useIsDark, useIsWide } from '../ui/theme';
import { DARK, LIGHT, type Colors } from '../ui/tokens';
import { AccountWatcher } from './account-watcher';
import { Header } from './header';
import { links } from './links';
import { MainMenu } from './main-menu';
import { ModeratorsOnly } from './moderators-only';
import { ScreenBoundary } from './screen-boundary';
import { SCREENS } from './screens';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator();

const themeOf = (colors: Colors): Theme => ({
  dark: colors === DARK,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colors.accent,
    background: colors.canvas,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.danger,
  },
});
const THEMES = { light: themeOf(LIGHT), dark: themeOf(DARK) };

export function Navigation() {
  const { t } = useTranslation();
  const wide = useIsWide();
  const theme = useIsDark() ? THEMES.dark : THEMES.light;
  const navigation = useNavigationContainerRef<StackParams>();
  const [current, setCurrent] = useState<string>();
  const trackCurrent = () => setCurrent(navigation.getCurrentRoute()?.name);

  useEffect(
    () =>
      autorun(() => {
        if (session.prompt) navigation.navigate('SignIn');
      }),
    [navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={links}
      documentTitle={{
        formatter: (options) =>
          [...new Set([options?.title, t('common.appName')])].filter(Boolean).join(' · '),
      }}
      onReady={trackCurrent}
      onStateChange={trackCurrent}
    >
      <View style={{ flex: 1, flexDirection: 'row' }}>
        {wide && <MainMenu rail current={current} />}
        <Stack.Navigator
          screenLayout={ScreenBoundary}
          screenOptions={{ header: (props) => <Header {...props} /> }}
        >
          <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
          {Object.entries(SCREENS).map(([name, { component, title, moderatorsOnly }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component as ComponentType}
              layout={moderatorsOnly && ((props) => <ModeratorsOnly {...props} />)}
              options={{ title: t(title) }}
            />
          ))}
        </Stack.Navigator>
      </View>
      <AccountWatcher />
    </NavigationContainer>
  );
}
