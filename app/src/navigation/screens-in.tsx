import { useEffect, useState, type ComponentType } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { ScrollScreen } from '../ui/screen';
import { Skeleton } from '../ui/states';

/** Code that a browser fetches, and a phone evaluates, when one of its screens is first opened. */
export interface Chunk {
  /** Its file in `chunks/`. A served page finds its scripts by it. */
  name: string;
  /** Once this has resolved, its screens appear in their first render. */
  load: () => Promise<unknown>;
}

/** Gives the maker of one chunk's entries in the table of screens. */
export function screensIn<Screens>(name: string, importScreens: () => Promise<Screens>) {
  let loaded: Screens | undefined;
  const load = async () => (loaded ??= await importScreens());

  return <Name extends keyof Screens>(screen: Name) => {
    // Not Suspense, which holds its fallback for 300 ms and splits hydration into two passes.
    function WhenLoaded(props: object) {
      const [screens, setScreens] = useState(loaded);
      const { showBoundary } = useErrorBoundary();
      useEffect(() => void load().then(setScreens, showBoundary), [showBoundary]);

      const Screen = screens?.[screen] as ComponentType | undefined;
      return Screen ? (
        <Screen {...props} />
      ) : (
        <ScrollScreen>
          <Skeleton />
        </ScrollScreen>
      );
    }
    return { component: WhenLoaded as Screens[Name], chunk: { name, load } };
  };
}
