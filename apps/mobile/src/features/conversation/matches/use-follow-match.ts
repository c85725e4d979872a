import type { LegendListRef } from '@legendapp/list/react-native';
import { useMemo, type RefObject } from 'react';
import type { View } from 'react-native';

/** The shares of the list's height that are kept clear above and below a match. */
const CLEAR_ABOVE = 0.15;
const CLEAR_BELOW = 0.4;

export interface MatchPlace {
  rowKey: string;
  row: View;
  anchor: View;
}

interface MatchFollower {
  follow(place: MatchPlace): void;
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
  let followed: MatchPlace | null = null;
  let hasStarted = false;

  function realign(): void {
    const place = followed;
    if (!hasStarted || !place) return;
    place.anchor.measureLayout(place.row, (_left, top) => {
      const state = list.current?.getState();
      const index = state?.indexByKey(place.rowKey);
      if (place !== followed || !state || index === undefined) return;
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
    follow(place) {
      followed = place;
      realign();
    },
    start() {
      hasStarted = true;
      realign();
    },
    release() {
      followed = null;
    },
  };
}
