import { createContext, useContext, type Context } from 'react';

/** A context with no default, and a hook that names it when its provider is missing. */
export function createRequiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  function useRequired(): T {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} is used outside its provider`);
    return value;
  }
  return [context, useRequired];
}
