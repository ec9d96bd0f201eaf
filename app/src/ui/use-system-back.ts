import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { afterRefusedBack } from '../platform/refused-back';

/** Only the newest gets Back, so that a sheet closes before its form goes back a step. */
const takers: object[] = [];

/** While `onBack` is given, the browser's or Android's Back calls it and stays on the screen. */
export function useSystemBack(onBack: (() => void) | undefined) {
  const navigation = use(NavigationContext);
  const wanted = onBack !== undefined;
  // In React 19.2, `useEffectEvent` keeps its first callback within an `observer` component.
  const latest = useRef(onBack);
  useEffect(() => void (latest.current = onBack));

  useEffect(() => {
    if (!wanted || !navigation) return;
    const stopListening = navigation.addListener('beforeRemove', (event) => {
      // The app's own buttons name their screen as the source.
      const { type, source } = event.data.action;
      if (type !== 'GO_BACK' || source || takers.at(-1) !== stopListening) return;
      event.preventDefault();
      afterRefusedBack(() => latest.current?.());
    });
    takers.push(stopListening);
    return () => {
      stopListening();
      takers.splice(takers.indexOf(stopListening), 1);
    };
  }, [wanted, navigation]);
}
