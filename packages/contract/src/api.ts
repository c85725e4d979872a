import type { Account } from './account';
import type { User } from './auth';
import type { Conversation } from './conversation';
import type {
  Batch,
  BatchResult,
  ContentHash,
  ImportRecord,
  ImportUpdate,
  NewImport,
} from './imports';
import type { Insights, ModelCount } from './insights';
import type { ApiKey, CreatedKey } from './keys';
import type { SearchPage, SearchRequest } from './search';
import type { Source } from './source';

export interface ArchiveDownload {
  url: string;
  fileName: string;
}

/** The signed-in user's archive. Calls reject with `ApiError` or `UnreachableError`. */
export interface ArchiveApi {
  /** Resolves if the server and its database answer. Needs no session. */
  checkHealth(): Promise<void>;

  search(request: SearchRequest, signal?: AbortSignal): Promise<SearchPage>;
  listModels(): Promise<ModelCount[]>;
  getInsights(timeZone: string): Promise<Insights>;

  getConversation(id: string, signal?: AbortSignal): Promise<Conversation>;
  deleteConversation(id: string): Promise<void>;

  /** Newest first. */
  listImports(): Promise<ImportRecord[]>;
  createImport(newImport: NewImport): Promise<ImportRecord>;
  /** Of the conversations that finished imports of `source` brought. */
  listContentHashes(source: Source): Promise<ContentHash[]>;
  uploadBatch(importId: string, batch: Batch): Promise<BatchResult>;
  updateImport(importId: string, update: ImportUpdate): Promise<ImportRecord>;
  deleteImport(importId: string): Promise<void>;

  /** Newest first. */
  listKeys(): Promise<ApiKey[]>;
  createKey(label: string): Promise<CreatedKey>;
  revokeKey(id: string): Promise<ApiKey>;

  getAccount(): Promise<Account>;
  prepareDownload(): Promise<ArchiveDownload>;
  deleteAccount(): Promise<void>;
}

/** This device's session. Tokens stay inside the implementation. */
export interface AuthApi {
  /** Who was signed in when the app last ran. Needs no network. */
  restoreUser(): Promise<User | null>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<User>;
  /** Always ends the session on this device, offline too. */
  signOut(): Promise<void>;
  /** Reports changes made from outside: a refused refresh, or another tab signing in or out. */
  onUserChange(listener: (user: User | null) => void): () => void;
}
