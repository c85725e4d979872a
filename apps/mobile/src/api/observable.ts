import type { Unsubscribe } from '../platform/platform';

/** A changing value, in the shape that `useSyncExternalStore` reads. */
export interface Observable<T> {
  get(): T;
  subscribe(listener: () => void): Unsubscribe;
}

export function createObservable<T>(initial: T): [Observable<T>, (next: T) => void] {
  const listeners = new Set<() => void>();
  let value = initial;

  function subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function set(next: T): void {
    if (next === value) return;
    value = next;
    listeners.forEach(listener => listener());
  }

  return [{ get: () => value, subscribe }, set];
}
