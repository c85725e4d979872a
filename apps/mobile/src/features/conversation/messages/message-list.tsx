import type { Query } from '@aforesaid/text';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { COLUMN_WIDTH, GUTTER } from '../../../ui';
import type { Match } from '../matches/find-matches';
import { useFollowMatch } from '../matches/use-follow-match';
import { recordScroll } from '../scroll-idle';
import { AnswerFooter } from './answer-footer';
import { Fold } from './fold';
import { PieceView } from './piece-view';
import type { MessageRows, Row } from './rows';
import { useOpenMessages } from './use-open-messages';

/** Leaves the end of the message before the match in view. */
const INITIAL_VIEW_OFFSET = 140;
/** On Android, touching selectable text focuses it, which would scroll the list. */
const PLATFORM_PROPS = Platform.select({ android: { scrollsChildToFocus: false } });

interface MessageListProps {
  messages: MessageRows[];
  query: Query;
  current: Match | null;
  endSpace: number;
}

export function MessageList({
  messages,
  query,
  current,
  endSpace,
}: MessageListProps): ReactElement {
  const list = useRef<LegendListRef>(null);
  const follower = useFollowMatch(list);
  const { rows, toggle } = useOpenMessages(messages, current);
  const [initialIndex] = useState(() => rows.findIndex(({ key }) => key === current?.rowKey));
  // The current match's row is drawn even off screen, so that the match can be measured.
  const alwaysRender = useMemo(() => ({ keys: current ? [current.rowKey] : [] }), [current]);

  // Defers code colouring and match counting until the first rows are on screen.
  useEffect(recordScroll, []);
  useEffect(() => follower.release, [follower, current]);

  const onToggle = useCallback(
    (row: Row) => {
      follower.release();
      toggle(row.message.ordinal);
    },
    [follower, toggle]
  );

  const renderItem = useCallback(
    ({ item: row }: { item: Row }) => (
      <View style={styles.column}>
        {row.type === 'fold' ? (
          <Fold row={row} onToggle={onToggle} />
        ) : (
          <PieceView
            row={row}
            query={query}
            match={current?.ordinal === row.message.ordinal ? current : null}
            onMatchRendered={follower.follow}
            onToggle={onToggle}
          />
        )}
        {row.type === 'answer' && row.isLast && <AnswerFooter message={row.message} />}
      </View>
    ),
    [query, current, follower, onToggle]
  );

  return (
    <LegendList
      ref={list}
      role="region"
      aria-label="Messages"
      tabIndex={0}
      style={styles.list}
      contentContainerStyle={{ paddingTop: 6, paddingBottom: endSpace }}
      data={rows}
      extraData={renderItem}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      recycleItems={false}
      estimatedItemSize={240}
      alwaysRender={alwaysRender}
      initialScrollIndex={
        initialIndex > 0
          ? { index: initialIndex, viewOffset: INITIAL_VIEW_OFFSET, viewPosition: 0 }
          : undefined
      }
      onReady={follower.start}
      onItemSizeChanged={follower.realign}
      onScroll={recordScroll}
      onUserScroll={follower.release}
      {...PLATFORM_PROPS}
    />
  );
}

const keyOf = (row: Row): string => row.key;
const typeOf = (row: Row): string => row.type;

const styles = StyleSheet.create({
  list: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    marginHorizontal: 'auto',
    paddingHorizontal: GUTTER,
  },
});
