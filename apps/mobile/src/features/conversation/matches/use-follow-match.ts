import type { LegendListRef } from '@legendapp/list/react-native';
import { useMemo, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Match } from './find-matches';

/** The shares of the list's height that are kept clear above and below a match. */
const CLEAR_ABOVE = 0.15;
const CLEAR_BELOW = 0.4;

export interface MatchTarget {
  match: Match;
  row: View;
  anchor: View;
}

interface MatchFollower {
  follow(target: MatchTarget): void;
  /** Call when the list has finished its own first scroll, which ours would cut short. */
  start(): void;
  realign(): void;
  release(): void;
}

/** Keeps a match in view while the rows round it find their heights, until the reader takes over. */
export function useFollowMatch(list: RefObject<LegendListRef | null>): MatchFollower {
  return useMemo(() => createFollower(list), [list]);
}

function createFollower(list: RefObject<LegendListRef | null>): MatchFollower {
  let followed: MatchTarget | null = null;
  let releasedMatch: Match | null = null;
  let hasStarted = false;

  function realign(): void {
    const target = followed;
    if (!hasStarted || !target) return;
    target.anchor.measureLayout(target.row, (_left, top) => {
      const state = list.current?.getState();
      const index = state?.indexByKey(target.match.rowKey);
      if (target !== followed || !state || index === undefined) return;
      void list.current?.scrollIndexIntoView({
        index,
        itemOffset: top,
        viewportMargin: {
          start: state.scrollLength * CLEAR_ABOVE,
          end: state.scrollLength * CLEAR_BELOW,
        },
        animated: false,
      });
    });
  }

  return {
    realign,
    follow(target) {
      // A resize reports the same match again, which must not undo the user's scrolling.
      if (target.match === releasedMatch) return;
      followed = target;
      realign();
    },
    start() {
      hasStarted = true;
      realign();
    },
    release() {
      if (followed) releasedMatch = followed.match;
      followed = null;
    },
  };
}
