import { UnreachableError } from '@aforesaid/contract';
import type { Platform, Unsubscribe } from '../platform/platform';
import { createObservable, type Observable } from './observable';

const FIRST_PROBE_DELAY_MS = 1_000;
const LONGEST_PROBE_DELAY_MS = 8_000;

export interface Connection {
  isOnline: Observable<boolean>;
  /** Asks the server's health now. One failed request is no proof that it is down. */
  check(): void;
  /** Follows the device's network, and probes an absent server until it is back. */
  watch(): Unsubscribe;
}

export function createConnection(
  checkHealth: () => Promise<void>,
  onNetworkChange: Platform['onNetworkChange']
): Connection {
  const [isOnline, setOnline] = createObservable(true);
  let hasNetwork = false;
  let probe: Promise<boolean> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = FIRST_PROBE_DELAY_MS;

  function stopProbing(): void {
    probe = null;
    if (timer) clearTimeout(timer);
  }

  async function check(): Promise<void> {
    if (probe) return;
    const ownProbe = (probe = checkHealth().then(
      () => true,
      error => !(error instanceof UnreachableError)
    ));
    const didAnswer = await ownProbe;
    if (probe !== ownProbe) return;

    stopProbing();
    if (!didAnswer && hasNetwork) timer = setTimeout(check, delayMs);
    delayMs = didAnswer ? FIRST_PROBE_DELAY_MS : Math.min(delayMs * 2, LONGEST_PROBE_DELAY_MS);
    setOnline(didAnswer);
  }

  function watch(): Unsubscribe {
    const unsubscribe = onNetworkChange(isConnected => {
      hasNetwork = isConnected;
      if (!isConnected) setOnline(false);
      if (isOnline.get()) return;
      // Probe once without a network too: a server on this same computer still answers.
      stopProbing();
      delayMs = FIRST_PROBE_DELAY_MS;
      void check();
    });
    return () => {
      unsubscribe();
      hasNetwork = false;
      stopProbing();
    };
  }

  return { isOnline, check, watch };
}
