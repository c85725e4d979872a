import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { countOf, formatCount } from '../../../lib/format';
import { GUTTER, IconButton, StatusPill, Text, useAnnouncement } from '../../../ui';
import type { Matches } from './use-matches';

/** What the list leaves free at its end, so that its last line can scroll clear of the bar. */
export const MATCH_BAR_SPACE = 62;

interface MatchBarProps {
  words: string;
  matches: Matches;
  bottom: number;
}

export function MatchBar({ words, matches, bottom }: MatchBarProps): ReactElement {
  const arrow = { color: 'text', size: 20, disabled: !matches.total } as const;
  const countLabel = describeCount(matches);
  const isCounted = matches.total !== null;

  // iOS has no live regions.
  useAnnouncement(isCounted && Platform.OS === 'ios' ? countLabel : null);

  return (
    <View style={[styles.dock, { bottom }]}>
      <StatusPill style={styles.bar}>
        <Text variant="label" numberOfLines={1} style={styles.words}>
          “{words.trim()}”
        </Text>
        <Text variant="detail" color="muted" aria-live="polite" style={styles.count}>
          {countLabel}
        </Text>
        <IconButton
          {...arrow}
          label="Previous match"
          glyph={ChevronUp}
          onPress={() => matches.step(-1)}
        />
        <IconButton
          {...arrow}
          label="Next match"
          glyph={ChevronDown}
          onPress={() => matches.step(1)}
        />
      </StatusPill>
    </View>
  );
}

function describeCount({ position, total }: Matches): string {
  if (total === null) return '…';
  if (position === null) return countOf(total, 'match', 'matches');
  return `${formatCount(position + 1)} of ${formatCount(total)}`;
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: { maxWidth: '100%', gap: 0, paddingEnd: 2 },
  words: { flexShrink: 1, maxWidth: 240 },
  count: {
    flexShrink: 0,
    minWidth: 36,
    marginStart: 12,
    marginEnd: 4,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
