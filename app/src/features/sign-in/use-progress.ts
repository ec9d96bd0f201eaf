import { StackActions, type NavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { session } from '../../data/session';
import { tabMemory } from '../../platform/tab-memory';
import type { ScreenProps } from '../../routes';
import type { AwaitedCode } from './ask-for-code';

const KEY = 'signIn';

function screenBeneath({ routes }: NavigationState) {
  const { key, name = 'Tabs', params, state } = routes.at(-2) ?? {};
  const tab = state?.routes[state.index ?? 0];
  return { key, name, params: tab ? { screen: tab.name, params: tab.params } : params };
}

interface Progress {
  origin: ReturnType<typeof screenBeneath>;
  awaited?: AwaitedCode;
}

/**
 * The code that is awaited, and the way back to what was begun. Both outlast a reload, because a
 * phone's browser may drop the page while its user is in the mail app.
 */
export function useProgress(navigation: ScreenProps<'SignIn'>['navigation']) {
  const [{ origin, awaited }, setProgress] = useState<Progress>(() => ({
    origin: screenBeneath(navigation.getState()),
    ...(!session.prompt && tabMemory.get(KEY)),
  }));
  useEffect(() => {
    tabMemory.set(KEY, { origin, awaited });
    return () => tabMemory.set(KEY, {});
  }, [origin, awaited]);

  function leave() {
    if (origin.key === screenBeneath(navigation.getState()).key) navigation.goBack();
    else navigation.dispatch(StackActions.popTo(origin.name, origin.params));
  }
  const setAwaited = (awaited?: AwaitedCode) => setProgress({ origin, awaited });
  return { awaited, setAwaited, leave };
}
