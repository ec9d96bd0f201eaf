import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { LoadFailure } from '../components/loading/loaded';
import { restart } from '../platform/restart';
import { ScrollScreen } from '../ui/screen';

/** Covers a screen that threw, or whose code failed to load. Only a restart fetches it again. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary
      fallbackRender={({ error }) => (
        <ScrollScreen>
          <LoadFailure error={error} onRetry={restart} />
        </ScrollScreen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
