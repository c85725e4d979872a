import { codeOr, isWebAddress, link, replaceOutsideCode } from '../../core';
import { isReferenceId, stringsIn } from './widget-data';
import { formatWidget } from './widgets';

// Icon fonts have glyphs at the same code points, so one is removed only where it acts as markup.
const PRIVATE_USE_CHARACTER = /[\ue200-\ue206]/;
const FIELD_SEPARATOR = '\ue202';

const FIELD_FORMS = [
  /(?:\ue202(?:turn\d\w+|L\d+-L\d+))+(?![,:#-]?\w|\ue202|[!-~]{1,8}\ue201)/, // references, closed or not
  /(?<=entity)\ue202\["[^"\n]*"(?:, ?(?:"[^"\n]*"|\d+))*(?:\]|(?<!\\")(?=\s+[^\s"\],]))/, // an entity, closed or not
  /\ue202[[{][^\ue200\ue201]*(?=\ue201)/, // JSON, which can span lines
  /(?:\ue202[^\ue200\ue201\n]*)?(?=\ue201)/, // plain fields, or none
  /\ue202[\w\ue202]*(?![\s\S])/, // plain fields at the end of a stopped answer
  /\ue202\[[^\ue200\]\n]*\]/, // a list that the model didn't close
  /\ue202[[{][^\ue200\n]*(?![\s\S])/, // JSON at the end of a stopped answer
];
const MARKER = new RegExp(
  `\ue200(\\w+)(${FIELD_FORMS.map(form => form.source).join('|')})\ue201*`,
  'g'
);
const MARKER_IN_PROSE = codeOr(MARKER);

const CITATION_EVIDENCE = /\ue203\S[^\ue203\ue204]*\ue204|turn\d+[a-z]+\d/;
/** The ends of a cited passage, and the remains of a marker that lacks its start. */
const CITATION_DELIMITER = codeOr(
  /\ue203(?=\S)|(?<=\S)[\ue201\ue204\ue206]|\ue201$|\ue202turn\d\w+|\(\[turn\w+\][\w\ue202]*\ue201\)?/
);
/** The delimiters that also occur in answers without a citation. */
const TRAILING_DELIMITER = codeOr(/(?<=[^\s\ue000-\uf8ff])\ue206(?= *$)|\ue201(?![\s\S])/);

/** Without the dagger or the JSON, these brackets are ordinary Chinese and Japanese punctuation. */
const BRACKETED = codeOr(/【(?:[^【】†\n]{0,40}†[^【】\n]*|\{"\w+": ?"[^【】\n]*"\})】/);
const UNRESOLVED_CITATION =
  /(?:&#8203;)?(?:``【oaicite:\d+】``|::?contentReference\[oaicite:\d+\]\{index=\d+\})(?:&#8203;)?/g;

/** Marks a removal until `closeGaps` runs. Stored text never contains U+0000. */
const GAP = '\0';
const GAPS = new RegExp(` ?${GAP}+`, 'g');

/** `entity_metadata` repeats the name of the `entity` marker before it. */
const KIND_WITHOUT_TEXT = /^(?:i|image_group|entity_metadata)$|cite$/;

const isJson = (field: string): boolean => /^[[{]/.test(field);
const splitFields = (source: string): string[] => source.split(FIELD_SEPARATOR).slice(1);

function formatField(field: string): string {
  if (isJson(field)) return formatWidget(field);
  return isReferenceId(field) ? '' : field;
}

function formatMarker(kind: string, fields: string[]): string {
  const [first = '', second = ''] = fields;
  if (KIND_WITHOUT_TEXT.test(kind)) return '';
  if (kind.endsWith('entity') || kind === 'product') {
    return isJson(first) ? (stringsIn(first)[1] ?? '') : formatField(first);
  }
  if (kind === 'url' && isWebAddress(second)) return link({ title: first, url: second });
  return fields
    .map(formatField)
    .filter(Boolean)
    .join(isJson(first) ? '\n' : ' ');
}

/** Replaces the markers that can't be mistaken for glyphs around a word. */
function replaceUnambiguousMarkers(text: string): string {
  return text.replace(MARKER, (source, kind: string, fieldSource: string) => {
    const fields = splitFields(fieldSource);
    const isUnambiguous =
      kind === 'url' ||
      kind.endsWith('cite') ||
      fields.some(field => isJson(field) || isReferenceId(field));
    return isUnambiguous ? formatMarker(kind, fields) || GAP : source;
  });
}

function removeDelimiters(text: string, pattern: RegExp): string {
  if (!PRIVATE_USE_CHARACTER.test(text)) return text;
  return replaceOutsideCode(text, pattern, () => GAP);
}

/** Removes each `GAP`, and the space before one that ends a phrase. */
function closeGaps(text: string): string {
  return text.replace(GAPS, (gaps, index: number) => {
    const endsPhrase = /^[\s.,;:!?)]?$/.test(text.charAt(index + gaps.length));
    return gaps.startsWith(' ') && !endsPhrase ? ' ' : '';
  });
}

/** Replaces the markers in text that may quote an answer, such as a prompt or a tool's output. */
export function resolveMarkers(text: string): string {
  if (!text.includes('\ue200')) return text;
  const resolved = replaceUnambiguousMarkers(text);
  return resolved === text ? text : closeGaps(removeDelimiters(resolved, CITATION_DELIMITER));
}

/** Replaces an answer's citation and widget markers with the words that they showed. */
export function resolveAnswerMarkers(text: string): string {
  if (!PRIVATE_USE_CHARACTER.test(text)) return text;
  const partlyResolved = replaceUnambiguousMarkers(text);
  if (!PRIVATE_USE_CHARACTER.test(partlyResolved)) return closeGaps(partlyResolved);

  const resolved = replaceOutsideCode(
    partlyResolved,
    MARKER_IN_PROSE,
    (_, [kind = '', fieldSource = '']) => formatMarker(kind, splitFields(fieldSource)) || GAP
  );
  const delimiter = CITATION_EVIDENCE.test(text) ? CITATION_DELIMITER : TRAILING_DELIMITER;
  return closeGaps(removeDelimiters(resolved, delimiter));
}

/** Removes the citations and picture requests of 2023 and 2024. */
export function removeOldMarkers(text: string): string {
  let result = text.includes('oaicite:') ? text.replace(UNRESOLVED_CITATION, GAP) : text;
  if (result.includes('【')) result = replaceOutsideCode(result, BRACKETED, () => GAP);
  return result === text ? text : closeGaps(result);
}
