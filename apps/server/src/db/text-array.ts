import pg from 'pg';

const INT32_BYTES = 4;

/**
 * Encodes `values` in PostgreSQL's binary format for a `text[]` parameter. pg would send an array
 * literal, whose escaping and parsing copy large values several times.
 */
export function encodeTextArray(values: string[]): Buffer {
  // Dimension count, null flag, element type, element count, lower bound.
  const header = [1, 0, pg.types.builtins.TEXT, values.length, 1];
  const textBytes = values.reduce((sum, value) => sum + Buffer.byteLength(value), 0);
  const buffer = Buffer.alloc((header.length + values.length) * INT32_BYTES + textBytes);

  let offset = 0;
  for (const field of header) offset = buffer.writeInt32BE(field, offset);
  for (const value of values) {
    const byteCount = buffer.write(value, offset + INT32_BYTES);
    offset = buffer.writeInt32BE(byteCount, offset) + byteCount;
  }
  return buffer;
}
