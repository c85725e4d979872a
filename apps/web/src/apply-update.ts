const OPEN_TAB_LOCK = 'open-tab';

async function isServerReachable(): Promise<boolean> {
  const response = await fetch('/health').catch(() => null);
  return response?.ok ?? false;
}

/**
 * Call once at page load. The service worker of a new release waits until every tab is closed,
 * which a reload does not achieve. This loads that release, unless another tab still runs the old.
 */
export async function applyWaitingUpdate(): Promise<void> {
  const { held = [] } = await navigator.locks.query();
  const isOtherTabOpen = held.some(lock => lock.name === OPEN_TAB_LOCK);
  // The promise never settles, so the lock is held until this page unloads.
  void navigator.locks.request(OPEN_TAB_LOCK, { mode: 'shared' }, () => new Promise(() => {}));
  if (isOtherTabOpen || !('serviceWorker' in navigator)) return;

  const registration = await navigator.serviceWorker.getRegistration();
  if (!registration?.waiting || !(await isServerReachable())) return;
  // Not skipWaiting, which Chromium postpones while the page is fetching. The reload comes from
  // the network and registers the new worker.
  await registration.unregister();
  window.location.reload();
}
