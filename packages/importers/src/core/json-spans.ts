import { CUT_SHORT, DamagedExport } from './damage';
import { JsonElement, type JsonSpan } from './json-element';

/**
 * Yields the records at `spans`, which `splitJson` found in the same text, without scanning it
 * again. `spans` are in file order. Rejects with `DamagedExport` if the text ends before they do.
 * It reads `chunks` to their end, where a zip entry's checksum is verified.
 */
export async function* readJsonSpans(
  chunks: AsyncIterable<string>,
  spans: JsonSpan[]
): AsyncGenerator<JsonElement> {
  let spanIndex = 0;
  let span = spans[spanIndex];
  if (!span) return;
  let element = new JsonElement(span.offset, span.fault);
  let chunkOffset = 0;

  for await (const chunk of chunks) {
    while (span && span.offset < chunkOffset + chunk.length) {
      const start = span.offset - chunkOffset;
      element.appendText(chunk.slice(Math.max(0, start), start + span.length));
      if (element.length < span.length) break;
      yield element;
      span = spans[++spanIndex];
      if (span) element = new JsonElement(span.offset, span.fault);
    }
    chunkOffset += chunk.length;
  }
  if (span) throw new DamagedExport(CUT_SHORT);
}
