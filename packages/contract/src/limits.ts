const MB = 1024 * 1024;

/** Every limit that users can meet. The docs and the error messages quote these. */
export const LIMITS = {
  queryCharacters: 200,
  searchPageSize: 30,
  /** A loose file's size, or the compressed size of a zip's conversation entries. */
  importStoredBytes: 200 * MB,
  importUnpackedBytes: 2048 * MB,
  importConversations: 20_000,
  /** How many failed conversations an import names; the count itself has no limit. */
  importFailuresListed: 200,
  batchConversations: 50,
  batchBytes: 4 * MB,
  batchRetries: 3,
  /** As JSON. A conversation larger than `batchBytes` travels alone. */
  conversationBytes: 32 * MB,
  pushBytes: 5 * MB,
  pushConversations: 100,
  pushRequestsPerMinute: 60,
  keyLabelCharacters: 40,
  keyPrefixCharacters: 8,
  externalIdCharacters: 512,
  modelCharacters: 200,
  signInCodeDigits: 6,
} as const;

/** A byte limit as people read it: "200 MB". */
export function megabytes(bytes: number): string {
  return `${bytes / MB} MB`;
}
