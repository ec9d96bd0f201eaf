import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { autorun } from 'mobx';
import { useEffect, useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { session } from '../data/session';
import type { StackParams } from '../routes';
import { useColors, useIsDark } from '../ui/theme';
import { TitleBar } from '../ui/title-bar';
import type { Colors } from '../ui/tokens';
import { documentTitle } from '../ui/use-title';
import { AccountWatcher } from './account-watcher';
import { links } from './links';
import { ModeratorsOnly } from './moderators-only';
import { ScreenBoundary } from './screen-boundary';
import { SCREENS } from './screens';
import { Tabs } from './tabs';
import { WithTopBar } from './top-bar';

const Stack = createNativeStackNavigator();

const themeOf = (colors: Colors, dark: boolean): Theme => ({
  dark,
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

export function Navigation() {
  const { t } = useTranslation();
  const colors = useColors();
  const dark = useIsDark();
  const theme = useMemo(() => themeOf(colors, dark), [colors, dark]);
  const navigation = useNavigationContainerRef<StackParams>();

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
      documentTitle={{ formatter: (options) => documentTitle(options?.title as string) }}
    >
      <Stack.Navigator layout={(props) => <WithTopBar {...props} />} screenLayout={ScreenBoundary}>
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        {Object.entries(SCREENS).map(([name, { component, title, moderatorsOnly, bar }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            layout={moderatorsOnly && ((props) => <ModeratorsOnly {...props} />)}
            options={{
              title: t(title),
              headerShown: bar !== 'own',
              header: ({ options }) => <TitleBar title={options.title} wide={bar === 'wide'} />,
            }}
          />
        ))}
      </Stack.Navigator>
      <AccountWatcher />
    </NavigationContainer>
  );
}
