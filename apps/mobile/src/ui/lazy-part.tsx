import { UnreachableError } from '@aforesaid/contract';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { describeError } from '../lib/describe-error';
import { ErrorState, LoadingState } from './notices';
import { useToast } from './toast';

interface Waiting<Props> {
  props: Props;
  error: Error | null;
  retry(): void;
}

/**
 * A component whose code loads on first use. Unlike `React.lazy` it can try again after a failed
 * download, and it isn't held back by the 300 ms for which Suspense keeps a fallback up.
 */
function lazyPart<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  StandBy: ComponentType<Waiting<Props>>
): ComponentType<Props> {
  let Loaded: ComponentType<Props> | undefined;

  return function LazyPart(props: Props): ReactElement {
    const [{ error }, setOutcome] = useState<{ error: Error | null }>({ error: null });

    useEffect(() => {
      if (Loaded || error) return;
      load().then(
        component => {
          Loaded = component;
          setOutcome({ error: null });
        },
        cause => setOutcome({ error: new UnreachableError({ cause }) })
      );
    }, [error]);

    if (Loaded) return <Loaded {...props} />;
    return <StandBy props={props} error={error} retry={() => setOutcome({ error: null })} />;
  };
}

export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>
): ComponentType<Props> {
  return lazyPart(load, ({ error, retry }) =>
    error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />
  );
}

/** If its code can't be fetched, the sheet says so in a toast and closes. */
export function lazySheet<Props extends { onClose(): void }>(
  load: () => Promise<ComponentType<Props>>
): ComponentType<Props> {
  return lazyPart(load, function ClosedSheet({ props: { onClose }, error }) {
    const showToast = useToast();
    useEffect(() => {
      if (!error) return;
      showToast({ message: describeError(error) });
      onClose();
    }, [error, onClose, showToast]);
    return null;
  });
}
