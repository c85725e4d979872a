const either = (labels: string[]): string => labels.join('|').replaceAll(' ', '\\s');
const opening = (...labels: string[]): RegExp => new RegExp(`^(?:${either(labels)})(?:\\s|$)`);

const PROMPT_OPENING = opening(
  'Prompted',
  'Branched',
  'Live Prompt',
  'Asked',
  'Added chat from link:',
  'Eingegebener Prompt:',
  'Prompt :',
  'Pokyn',
  'Wysłano zapytanie:',
  'Запрос:',
  '送信したメッセージ:',
  '분기된'
);
const PROMPT_ENDINGS = ['と入力しました', '항목을 검색함'];

const EVENT_OPENING = opening(
  'Used an Assistant feature',
  'Used Gemini Apps',
  'Selected preferred draft',
  'Gave feedback:?',
  'Cleared previous feedback',
  'Answered survey question',
  'フィードバックを送信しました:'
);

const CANVAS_OPENING = opening('Created Gemini Canvas titled');
const LONGEST_LABEL = 40;

/** The prompt in a trimmed title, or undefined if the title has no known prompt label. */
export function labelledPrompt(title: string): string | undefined {
  const start = PROMPT_OPENING.exec(title)?.[0] ?? '';
  // Only Korean labels a prompt at both ends. Elsewhere those words would be the user's own.
  const mayHaveEnding = start === '' || start.startsWith('분기된');
  const end = (mayHaveEnding && PROMPT_ENDINGS.find(ending => title.endsWith(ending))) || '';
  return start || end ? title.slice(start.length, title.length - end.length).trim() : undefined;
}

/** HTML has a no-break space beside a label where JSON has a space, and ids must not differ. */
export function normalizeUnknownLabel(title: string): string {
  return title.replace(/\u00a0/g, (space, index: number) =>
    index < LONGEST_LABEL || index >= title.length - LONGEST_LABEL ? ' ' : space
  );
}

export function labelledCanvas(title: string): string | undefined {
  return CANVAS_OPENING.test(title) ? title.replace(CANVAS_OPENING, '').trim() : undefined;
}

export function isLabelledEvent(title: string): boolean {
  return EVENT_OPENING.test(title);
}

/** Where a label would be: up to a colon, the first word, and the last. */
function edgesOf(title: string): string[] {
  const start = title.slice(0, LONGEST_LABEL);
  const firstWords = /^[^:：]*[:：]/.exec(start)?.[0] ?? start;
  const lastWord = title.slice(-LONGEST_LABEL).split(/\s/).at(-1);
  return [`phrase ${firstWords}`, `first ${start.split(/\s/)[0]}`, `last ${lastWord}`];
}

/**
 * Learns the label of a language that isn't listed above from titles known to be prompts, so that
 * a prompt with neither an answer nor a link can be told from feedback and the like.
 */
export function learnLabel(promptTitles: string[]): (title: string) => boolean {
  const counts = new Map<string, number>();
  for (const edge of promptTitles.flatMap(edgesOf)) counts.set(edge, (counts.get(edge) ?? 0) + 1);
  const [label = ''] =
    Array.from(counts).find(([, count]) => count > promptTitles.length / 2) ?? [];
  return title => edgesOf(title).includes(label);
}
