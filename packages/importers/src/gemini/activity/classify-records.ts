import type { ActivityRecord } from './activity-record';
import { isLabelledEvent, labelledCanvas, labelledPrompt, learnLabel } from './labels';

export interface Turn {
  record: ActivityRecord;
  /** Trimmed. A label in an unknown language stays in it. */
  prompt: string;
}

export interface Canvas {
  record: ActivityRecord;
  title: string;
  document: string;
}

/** Under an unknown label, text this long is kept as a document: no survey answer comes near it. */
const DOCUMENT_LENGTH = 300;

/** The document is a note in JSON, and follows the title's line in HTML. */
function asCanvas(record: ActivityRecord): Canvas | undefined {
  const lines = [record.title.trimStart(), ...record.notes.map(note => note.text), ''].join('\n');
  const heading = lines.slice(0, lines.indexOf('\n')).trim();
  const document = lines.slice(lines.indexOf('\n')).trim();
  const title = labelledCanvas(heading);
  if (title !== undefined) return { record, title, document };
  const isDocument = heading.includes('Canvas')
    ? document !== ''
    : document.length > DOCUMENT_LENGTH;
  return isDocument ? { record, title: heading, document } : undefined;
}

function isTurnWhateverItsLabel({ answerHtml, chatIds }: ActivityRecord, title: string): boolean {
  if (answerHtml) return true;
  return chatIds.length > 0 && !isLabelledEvent(title) && labelledCanvas(title) === undefined;
}

/** Picks the turns and Canvas documents out of the log, in its order, and leaves other events. */
export function classifyRecords(records: ActivityRecord[]): { turns: Turn[]; canvases: Canvas[] } {
  const entries = records.map(record => {
    const title = record.title.trim();
    const prompt = labelledPrompt(title);
    return { record, title, prompt, isTurn: isTurnWhateverItsLabel(record, title) };
  });
  const hasLearntLabel = learnLabel(
    entries.filter(entry => entry.isTurn && entry.prompt === undefined).map(entry => entry.title)
  );

  const turns: Turn[] = [];
  const canvases: Canvas[] = [];
  for (const { record, title, prompt, isTurn } of entries) {
    const canvas = isTurn || prompt !== undefined ? undefined : asCanvas(record);
    const isUnansweredPrompt = (): boolean =>
      !isLabelledEvent(title) && !(canvas && title.includes('Canvas')) && hasLearntLabel(title);
    if (isTurn || prompt !== undefined || isUnansweredPrompt()) {
      turns.push({ record, prompt: prompt ?? title });
    } else if (canvas) {
      canvases.push(canvas);
    }
  }
  return { turns, canvases };
}
