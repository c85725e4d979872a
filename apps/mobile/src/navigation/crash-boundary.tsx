import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { ErrorState } from '../ui';

function Crashed({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <ErrorState error={error} onRetry={resetErrorBoundary} />;
}

/** Keeps a screen that throws from blanking the rest of the app. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
