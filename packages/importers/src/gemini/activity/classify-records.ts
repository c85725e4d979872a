import { forEachPaced, type Pace } from '../../core';
import type { ActivityRecord } from './activity-record';
import {
  isLabelledEvent,
  labelledCanvas,
  labelledPrompt,
  learnLabel,
  normalizeUnknownLabel,
} from './labels';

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
const LABEL_SAMPLE_SIZE = 2000;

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

/** Identifies a turn in any account language, by its `answer` or its `chatIds`. */
function hasTurnContent({ answer, chatIds, title }: ActivityRecord): boolean {
  if (answer) return true;
  const label = title.trim();
  return chatIds.length > 0 && !isLabelledEvent(label) && labelledCanvas(label) === undefined;
}

/** Titles of turns in a language that `labelledPrompt` does not know. */
function sampleUnknownTitles(records: ActivityRecord[]): string[] {
  return records
    .filter(hasTurnContent)
    .slice(0, LABEL_SAMPLE_SIZE)
    .map(record => record.title.trim())
    .filter(title => labelledPrompt(title) === undefined);
}

/** Extracts the turns and Canvas documents from `records`, in order, and drops other events. */
export async function classifyRecords(
  records: ActivityRecord[],
  pace: Pace
): Promise<{ turns: Turn[]; canvases: Canvas[] }> {
  const hasInferredLabel = learnLabel(sampleUnknownTitles(records));
  const turns: Turn[] = [];
  const canvases: Canvas[] = [];
  await forEachPaced(records, pace, record => {
    const title = record.title.trim();
    const prompt = labelledPrompt(title);
    if (prompt !== undefined || hasTurnContent(record)) {
      turns.push({ record, prompt: prompt ?? normalizeUnknownLabel(title) });
      return;
    }
    if (isLabelledEvent(title)) return;

    const canvas = asCanvas(record);
    const isUnansweredPrompt = hasInferredLabel(title) && !(canvas && title.includes('Canvas'));
    if (isUnansweredPrompt) turns.push({ record, prompt: normalizeUnknownLabel(title) });
    else if (canvas) canvases.push(canvas);
  });
  return { turns, canvases };
}
