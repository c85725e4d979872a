import { useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { CachedArchive, ResultPage } from './cache/cached-archive';
import { withoutConversation } from './cache/offline-cache';
import { queryKeys } from './query-client';
import { useUserScope } from './user-provider';

export interface ArchiveChange {
  deletedConversation?: string;
  deletedImport?: string;
}

/**
 * Call after anything that adds or removes conversations. Resolves once what was deleted has left
 * the device; the lists reload in the background.
 */
export function useArchiveChanged(): (change?: ArchiveChange) => Promise<void> {
  const queries = useQueryClient();
  const { archive } = useUserScope();

  return useCallback(
    async ({ deletedConversation, deletedImport } = {}) => {
      await queries.cancelQueries();
      if (deletedConversation) await forgetConversation(queries, archive, deletedConversation);
      if (deletedImport) await forgetImport(queries, archive, deletedImport);
      void queries.invalidateQueries();
    },
    [queries, archive]
  );
}

function forgetConversation(
  queries: QueryClient,
  archive: CachedArchive,
  id: string
): Promise<void> {
  queries.removeQueries({ queryKey: queryKeys.conversation(id) });
  queries.setQueriesData<InfiniteData<ResultPage>>(
    { queryKey: queryKeys.searches },
    data => data && { ...data, pages: data.pages.map(page => withoutConversation(page, id)) }
  );
  return archive.forgetConversation(id);
}

async function forgetImport(
  queries: QueryClient,
  archive: CachedArchive,
  importId: string
): Promise<void> {
  await archive.forgetImport(importId);
  void queries.resetQueries({ queryKey: queryKeys.searches });
  void queries.resetQueries({ queryKey: queryKeys.conversations });
  // A re-run adopts a failed import's conversations, so a saved copy may name the wrong import.
  void archive.forgetMissing();
}
