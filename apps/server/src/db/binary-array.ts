import pg from 'pg';

const INT32_BYTES = 4;

/**
 * Encodes `values` in PostgreSQL's binary format for an array parameter. pg would send an array
 * literal, whose escaping and parsing copy large values several times.
 */
export function encodeArray(
  elementType: 'TEXT' | 'BYTEA' | 'TSVECTOR',
  values: (string | Uint8Array)[]
): Buffer {
  // Dimension count, null flag, element type, element count, lower bound.
  const header = [1, 0, pg.types.builtins[elementType], values.length, 1];
  const valueBytes = values.reduce((sum, value) => sum + Buffer.byteLength(value), 0);
  const buffer = Buffer.alloc((header.length + values.length) * INT32_BYTES + valueBytes);

  let offset = 0;
  for (const field of header) offset = buffer.writeInt32BE(field, offset);
  for (const value of values) {
    const byteCount = writeElement(buffer, value, offset + INT32_BYTES);
    offset = buffer.writeInt32BE(byteCount, offset) + byteCount;
  }
  return buffer;
}

/** Returns the number of bytes written. */
function writeElement(buffer: Buffer, value: string | Uint8Array, offset: number): number {
  if (typeof value === 'string') return buffer.write(value, offset);
  buffer.set(value, offset);
  return value.length;
}
