import type { Message } from '@aforesaid/contract';
import { toRows } from '../rows';

export function rowsOf(content: string, fields: Partial<Message> = {}) {
  const defaults = {
    ordinal: 0,
    role: 'assistant',
    kind: 'text',
    model: null,
    createdAt: null,
  } as const;
  return toRows({ ...defaults, content, ...fields });
}

export function repeat(times: number, line: (index: number) => string, separator = '\n') {
  return Array.from({ length: times }, (_, index) => line(index)).join(separator);
}
