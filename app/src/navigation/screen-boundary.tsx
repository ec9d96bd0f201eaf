import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { LoadFailure } from '../components/loading/loaded';
import { restart } from '../platform/restart';
import { ScrollScreen } from '../ui/screen';
import { Skeleton } from '../ui/states';

/** Covers a screen whose code is still loading, or failed to. Only a restart fetches it again. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary
      fallbackRender={({ error }) => (
        <ScrollScreen>
          <LoadFailure error={error} onRetry={restart} />
        </ScrollScreen>
      )}
    >
      <Suspense
        fallback={
          <ScrollScreen>
            <Skeleton />
          </ScrollScreen>
        }
      >
        {children}
      </Suspense>
    </ErrorBoundary>
  );
}
