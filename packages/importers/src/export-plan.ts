import type { ConversationInput, Source } from '@aforesaid/contract';

/** What became of one conversation in a file. */
export type ReadOutcome =
  | { type: 'conversation'; conversation: ConversationInput }
  | { type: 'blank' }
  | { type: 'failed'; title: string; reason: string };

/** As much of a file as makes one import. */
export interface ExportPart {
  source: Source;
  /** Exactly how many outcomes `read` yields. */
  total: number;
  /** What the user should know although the import can go ahead, such as a missing piece. */
  warning?: string;
  read(): AsyncIterable<ReadOutcome>;
}

/** One person's chats in a file that holds several people's. */
export interface ExportOwner {
  id: string;
  /** A few recent titles to know the person by, since account files are never read. */
  sampleTitles: string[];
  part: ExportPart;
}

/** The result of the counting pass, known before anything is uploaded. */
export type ExportPlan =
  { type: 'ready'; parts: ExportPart[] } | { type: 'choose-owner'; owners: ExportOwner[] };

/** The whole file is turned down. `advice` is the second line, where we know more. */
export class ExportRefusal extends Error {
  override readonly name = 'ExportRefusal';
  readonly advice: string | undefined;

  constructor(message: string, advice?: string) {
    super(message);
    this.advice = advice;
  }
}
