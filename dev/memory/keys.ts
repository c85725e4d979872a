import { keyLabelSchema, LIMITS, type ApiKey, type ArchiveApi } from '@aforesaid/contract';
import { checked, find, type MemoryArchive } from './memory-archive';

type KeyCalls = Pick<ArchiveApi, 'listKeys' | 'createKey' | 'revokeKey'>;

/** These keys open nothing, since there is no server to push to. */
export function keyCalls({ keys }: MemoryArchive): KeyCalls {
  return {
    listKeys: async () => [...keys.values()].reverse(),

    async createKey(typed) {
      const label = checked(keyLabelSchema, typed, 422);
      const key = `af_${crypto.randomUUID().replaceAll('-', '')}`;
      const created: ApiKey = {
        id: crypto.randomUUID(),
        label,
        prefix: key.slice(0, LIMITS.keyPrefixCharacters),
        status: 'active',
        createdAt: new Date().toISOString(),
        lastUsedAt: null,
      };
      keys.set(created.id, created);
      return { ...created, key };
    },

    async revokeKey(id) {
      const revoked: ApiKey = { ...find(keys, id, 'key'), status: 'revoked' };
      keys.set(id, revoked);
      return revoked;
    },
  };
}
