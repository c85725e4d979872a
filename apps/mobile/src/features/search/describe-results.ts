import type { ResultPage } from '../../api/cache/cached-archive';
import { countOf, formatCount } from '../../lib/format';

function describeCount({ results, total, nextCursor }: ResultPage): string {
  if (total === null && nextCursor) return `${formatCount(results.length)}+ conversations`;
  return countOf(total ?? results.length, 'conversation');
}

/** The line above the results. */
export function describeResults(found: ResultPage): string {
  const { results, total, query, origin } = found;
  if (origin === 'last-saved') {
    const last = query ? `your last results, for “${query}”` : 'your last results';
    return `This search needs a connection. Showing ${last}.`;
  }
  const count = describeCount(found);
  if (origin === 'server') return query ? count : `${count} · most recent first`;
  const isPartial = total !== null && results.length < total;
  return `${isPartial ? `${formatCount(results.length)} of ${count}` : count} · saved on this device`;
}
