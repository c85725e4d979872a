import { codeOr, isWebAddress, link, replaceOutsideCode } from '../../core';
import { isReferenceId, stringsIn } from './widget-data';
import { formatWidget } from './widgets';

const SEPARATOR = '\ue202';
/** Stands where something was removed, until the space before it has been seen to. */
const GAP = '\ue206';

const ANY_SIGN = /[\ue200-\ue206]/;
const SIGNS = / ?[\ue200-\ue206]+/g;
/** The second form is a marker at the very end of an answer that was stopped. */
const MARKER = /\ue200(\w+)(?:((?:\ue202[^\ue200\ue201]*)?)\ue201|\ue202[\w\ue202]*$)/g;
/** Without the dagger or the JSON, these brackets are ordinary Chinese and Japanese punctuation. */
const BRACKETED = codeOr(/【(?:[^【】†\n]{0,40}†[^【】\n]*|\{"\w+": ?"[^【】\n]*"\})】/);
const UNRESOLVED_CITATION =
  /(?:&#8203;)?(?:``【oaicite:\d+】``|::?contentReference\[oaicite:\d+\]\{index=\d+\})(?:&#8203;)?/g;

/** `entity_metadata` repeats the name of the `entity` marker before it. */
const KIND_WITHOUT_TEXT = /^(?:i|image_group|entity_metadata)$|cite$/;

function formatField(field: string): string {
  if (/^[[{]/.test(field)) return formatWidget(field);
  return isReferenceId(field) ? '' : field;
}

function formatMarker(kind: string, fields: string[]): string {
  const [first = '', second = ''] = fields;
  if (KIND_WITHOUT_TEXT.test(kind)) return '';
  if (kind.endsWith('entity') || kind === 'product') return stringsIn(first)[1] ?? '';
  if (kind === 'url' && isWebAddress(second)) return link({ title: first, url: second });
  return fields.map(formatField).filter(Boolean).join(' ');
}

/** Replaces the private-use markers of citations and widgets with the words that they showed. */
export function resolveMarkers(text: string): string {
  if (!ANY_SIGN.test(text)) return text;
  return text
    .replace(
      MARKER,
      (_, kind: string, fields?: string) =>
        formatMarker(kind, fields?.split(SEPARATOR).slice(1) ?? []) || GAP
    )
    .replace(SIGNS, (signs, at: number, whole: string) => {
      const endsPhrase = /^[\s.,;:!?)]?$/.test(whole.charAt(at + signs.length));
      return signs.startsWith(' ') && !endsPhrase ? ' ' : '';
    });
}

/** The citations and picture requests of 2023 and 2024. `resolveMarkers` closes the gaps. */
export function removeOldMarkers(text: string): string {
  const rest = text.includes('oaicite:') ? text.replace(UNRESOLVED_CITATION, GAP) : text;
  return rest.includes('【') ? replaceOutsideCode(rest, BRACKETED, () => GAP) : rest;
}
