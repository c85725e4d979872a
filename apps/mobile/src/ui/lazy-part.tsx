import { UnreachableError } from '@aforesaid/contract';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { describeError } from '../lib/describe-error';
import { ErrorState, LoadingState } from './notices';
import { useToast } from './toast';

interface FallbackProps<Props> {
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
function createLazyComponent<Props extends object>(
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

/** If its code can't be fetched, the sheet says so in a toast and closes. */
export function lazySheet<Props extends { onClose(): void }>(
  load: () => Promise<ComponentType<Props>>
): LazyComponent<Props> {
  return createLazyComponent(load, function ClosedSheet({ props: { onClose }, error }) {
    const showToast = useToast();
    useEffect(() => {
      if (!error) return;
      showToast({ message: describeError(error) });
      onClose();
    }, [error, onClose, showToast]);
    return null;
  });
}
