import type { Posting } from '../format/postings';

const FIELD_COUNT = 4;
const INITIAL_CAPACITY = 4096;

/** An append-only list of postings. As objects, they would make garbage collection dominate. */
export class PostingLog {
  private fields = new Int32Array(FIELD_COUNT * INITIAL_CAPACITY);
  private length = 0;

  append(wordId: number, { gap, impact, successorFilter }: Posting): void {
    if (this.length === this.fields.length) {
      const grown = new Int32Array(2 * this.length);
      grown.set(this.fields);
      this.fields = grown;
    }
    this.fields[this.length++] = wordId;
    this.fields[this.length++] = gap;
    this.fields[this.length++] = impact;
    this.fields[this.length++] = successorFilter;
  }

  forEach(visit: (wordId: number, posting: Posting) => void): void {
    const { fields } = this;
    for (let offset = 0; offset < this.length; offset += FIELD_COUNT) {
      visit(fields[offset] ?? 0, {
        gap: fields[offset + 1] ?? 0,
        impact: fields[offset + 2] ?? 0,
        successorFilter: fields[offset + 3] ?? 0,
      });
    }
  }
}
