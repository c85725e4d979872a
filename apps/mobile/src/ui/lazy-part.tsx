import { UnreachableError } from '@aforesaid/contract';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { ErrorState, LoadingState } from './notices';

export interface FallbackProps<Props> {
  props: Props;
  error: Error | null;
  retry(): void;
}

export interface LazyComponent<Props> {
  (props: Props): ReactElement;
  /** Loads the code before the first render. If that fails, the first render tries again. */
  preload(): void;
}

/**
 * A component whose code loads on first use. Unlike `React.lazy` it can retry a failed download,
 * and it isn't delayed by the 300 ms for which Suspense keeps a fallback visible.
 */
export function createLazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Fallback: ComponentType<FallbackProps<Props>>
): LazyComponent<Props> {
  let Loaded: ComponentType<Props> | undefined;

  async function loadComponent(): Promise<void> {
    Loaded = await load();
  }

  function Lazy(props: Props): ReactElement {
    const [{ error }, setOutcome] = useState<{ error: Error | null }>({ error: null });
    const isLoaded = Loaded !== undefined;

    useEffect(() => {
      if (isLoaded || error) return;
      loadComponent().then(
        () => setOutcome({ error: null }),
        cause => setOutcome({ error: new UnreachableError({ cause }) })
      );
    }, [isLoaded, error]);

    if (Loaded) return <Loaded {...props} />;
    return <Fallback props={props} error={error} retry={() => setOutcome({ error: null })} />;
  }

  Lazy.preload = (): void => void loadComponent().catch(() => undefined);
  return Lazy;
}

export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>
): LazyComponent<Props> {
  return createLazyComponent(load, ({ error, retry }) =>
    error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />
  );
}
