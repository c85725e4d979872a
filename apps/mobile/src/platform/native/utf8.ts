const BYTE_ORDER_MARK = /^\xef\xbb\xbf/;
const REPLACEMENT_CHARACTER = '\xef\xbf\xbd';

/** A last character that may go on in the next chunk. */
const OPEN_ENDED = /[\xc0-\xff][\x80-\xbf]{0,2}$/;

/** A character of several bytes, or as much of one as is well formed, or a stray byte. */
const SEQUENCE = new RegExp(
  [
    '[\xc2-\xdf][\x80-\xbf]',
    '(?:\xe0[\xa0-\xbf]|\xed[\x80-\x9f]|[\xe1-\xec\xee\xef][\x80-\xbf])[\x80-\xbf]?',
    '(?:\xf0[\x90-\xbf]|\xf4[\x80-\x8f]|[\xf1-\xf3][\x80-\xbf])[\x80-\xbf]{0,2}',
    '[\x80-\xff]',
  ].join('|'),
  'g'
);

function repair(sequence: string): string {
  const wholeLength = sequence >= '\xf0' ? 4 : sequence >= '\xe0' ? 3 : 2;
  return sequence.length === wholeLength ? sequence : REPLACEMENT_CHARACTER;
}

/** Hermes has no TextDecoder. These two native calls are far faster than a loop over the bytes. */
function decode(bytes: string): string {
  try {
    return decodeURIComponent(escape(bytes));
  } catch {
    return decodeURIComponent(escape(bytes.replace(SEQUENCE, repair)));
  }
}

/** Decodes chunks that hold one byte per character, as `atob` gives them, like a TextDecoder. */
export async function* decodeUtf8(chunks: AsyncIterable<string>): AsyncIterable<string> {
  let held = '';
  let isAtStart = true;

  const decodeNext = (bytes: string): string => {
    const text = decode(isAtStart ? bytes.replace(BYTE_ORDER_MARK, '') : bytes);
    isAtStart &&= bytes === '';
    return text;
  };

  for await (const chunk of chunks) {
    const bytes = held + chunk;
    held = OPEN_ENDED.exec(bytes.slice(-3))?.[0] ?? '';
    yield decodeNext(bytes.slice(0, bytes.length - held.length));
  }
  if (held) yield decodeNext(held);
}
