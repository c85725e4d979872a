import type { ReadOutcome } from '@aforesaid/importers';

/** Where one tool keeps its chats. */
export interface ChatSource {
  /** The folder, file or address, as shown to the user. */
  place: string;
  /** How long to pause between looks while watching. */
  watchSeconds: number;
  /** Every chat, or at least those that may have changed since the last `settle`. */
  read(): AsyncIterable<ReadOutcome>;
  /** All that the last `read` gave has been dealt with. */
  settle(): void;
}
