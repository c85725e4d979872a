import { useCallback, useMemo, useState } from 'react';
import type { Match } from '../matches/find-matches';
import type { MessageRows, Row } from './rows';

interface OpenMessages {
  rows: Row[];
  toggle(ordinal: number): void;
}

/** Folds and long prompts start closed. A tap opens one, and so does coming to a match in it. */
export function useOpenMessages(messages: MessageRows[], current: Match | null): OpenMessages {
  const [isOpen, setIsOpen] = useState<Record<number, boolean>>({});
  const [visited, setVisited] = useState<Match | null>(null);
  if (current && current !== visited) {
    setVisited(current);
    if (!isOpen[current.ordinal]) setIsOpen({ ...isOpen, [current.ordinal]: true });
  }

  return {
    rows: useMemo(
      () => messages.flatMap(({ ordinal, open, closed }) => (isOpen[ordinal] ? open : closed)),
      [messages, isOpen]
    ),
    toggle: useCallback(ordinal => setIsOpen(was => ({ ...was, [ordinal]: !was[ordinal] })), []),
  };
}
