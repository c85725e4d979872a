import type { Query } from '@aforesaid/text';
import { memo, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../ui';
import { BlocksView } from '../markdown/blocks-view';
import { InkContext, PLAIN_INK, PROMPT_INK } from '../markdown/ink';
import type { Match } from '../matches/find-matches';
import { CurrentMarkContext, MatchAnchor, RevealContext } from '../matches/match-anchor';
import type { MatchTarget } from '../matches/use-follow-match';
import { Bubble } from './bubble';
import { readPiece } from './read-piece';
import type { PieceRow } from './rows';

interface PieceViewProps {
  row: PieceRow;
  query: Query;
  /** The current match, if it is in any piece of this message. */
  match: Match | null;
  onMatchRendered(target: MatchTarget): void;
  onToggle(row: PieceRow): void;
}

export const PieceView = memo(function PieceView(props: PieceViewProps): ReactElement {
  const { row, query, match, onMatchRendered, onToggle } = props;
  const frame = useRef<View>(null);
  const { blocks, matches } = useMemo(() => readPiece(row, query), [row, query]);
  const matchHere = match?.rowKey === row.key ? match : null;
  const isOnlyCode = row.isFirst && row.isLast && blocks.length === 1 && blocks[0]?.type === 'code';

  const reveal = useMemo(() => {
    if (!matchHere) return null;
    return (anchor: View) => {
      if (frame.current) onMatchRendered({ match: matchHere, row: frame.current, anchor });
    };
  }, [matchHere, onMatchRendered]);

  return (
    <Bubble
      ref={frame}
      row={row}
      isOutlined={match !== null}
      isFrameless={row.type === 'aside' && isOnlyCode}
    >
      <InkContext value={row.type === 'prompt' ? PROMPT_INK : PLAIN_INK}>
        <RevealContext value={reveal}>
          <CurrentMarkContext value={matchHere?.mark ?? null}>
            {matchHere && matches.length === 0 && <MatchAnchor />}
            <BlocksView blocks={blocks} />
          </CurrentMarkContext>
        </RevealContext>
      </InkContext>
      {row.toggle && (
        <Touchable onPress={() => onToggle(row)} style={styles.toggle}>
          <Text variant="label" color="onPrimary" style={styles.toggleLabel}>
            {row.toggle}
          </Text>
        </Touchable>
      )}
    </Bubble>
  );
});

const styles = StyleSheet.create({
  toggle: { marginBottom: -8 },
  toggleLabel: { textDecorationLine: 'underline' },
});
