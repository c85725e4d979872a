import type { KeyValueStore, Locks, Platform, Unsubscribe } from '@aforesaid/mobile';
import * as idb from 'idb-keyval';
import { DropTarget } from './drop-target';
import { files } from './files';
import { onKeyPress } from './key-presses';
import { PullToRefresh } from './pull-to-refresh';

const HAPTIC_TAP_MS = 10;

const database = idb.createStore('aforesaid', 'entries');

const storage: KeyValueStore = {
  get: async key => (await idb.get<string>(key, database)) ?? null,
  set: (key, value) => idb.set(key, value, database),
  remove: keys => idb.delMany(keys, database),
  keys: () => idb.keys<string>(database),
};

const locks: Locks = {
  hold: (name, work) => navigator.locks.request(name, () => work()),
  async isHeld(name) {
    const { held = [] } = await navigator.locks.query();
    return held.some(lock => lock.name === name);
  },
};

function onNetworkChange(listener: (isConnected: boolean) => void): Unsubscribe {
  const report = (): void => listener(navigator.onLine);
  const subscription = new AbortController();
  window.addEventListener('online', report, { signal: subscription.signal });
  window.addEventListener('offline', report, { signal: subscription.signal });
  report();
  return () => subscription.abort();
}

function hapticTap(): void {
  // Safari can't vibrate, and Chrome logs an error if asked to before the first tap.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
    navigator.vibrate(HAPTIC_TAP_MS);
  }
}

function resetAddress(): void {
  window.history.replaceState(null, '', import.meta.env.BASE_URL);
  document.title = 'Aforesaid';
}

export const browserPlatform: Platform = {
  storage,
  locks,
  server: { get: () => window.location.origin },
  files,
  copyText: text => navigator.clipboard.writeText(text),
  hapticTap,
  async openLink(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
  onNetworkChange,
  RefreshControl: PullToRefresh,
  desktop: { DropTarget, onKeyPress, resetAddress },
};
