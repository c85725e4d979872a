import { useEffect, useEffectEvent, useState } from 'react';
import { useUserScope } from '../../../api/user-provider';
import { filtersSchema, hasFilters, type Filters } from '../search-params';
import type { SearchRoute } from '../use-search-route';

const KEY = 'filters.v1';

/**
 * Keeps the filters on the device, and brings them back when the app opens at an address that
 * names no search. Returns false until then, so that no unfiltered list flashes by.
 */
export function useSavedFilters({ params, openId, change }: SearchRoute): boolean {
  const { storage } = useUserScope();
  const { q, ...filters } = params;
  const namesSearch = Boolean(q || openId || hasFilters(filters));
  const [isRestored, setIsRestored] = useState(namesSearch);

  const restore = useEffectEvent((saved: Filters | null) => {
    if (saved && !isRestored && !namesSearch) change(saved);
    setIsRestored(true);
  });

  useEffect(() => {
    void storage.read(KEY, filtersSchema).then(saved => restore(saved));
  }, [storage]);

  const json = JSON.stringify(filters);
  useEffect(() => {
    if (isRestored) void storage.change(writer => writer.set(KEY, json));
  }, [storage, isRestored, json]);

  return isRestored;
}
