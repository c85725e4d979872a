import { createContext, useContext, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Which of a row's matches is the current one; null in every other row. */
export const CurrentMarkContext = createContext<number | null>(null);

/** Brings an anchor into view. Each scroller around it does its part and calls the next one out. */
export const RevealContext = createContext<((anchor: View) => void) | null>(null);

/** An empty view set in the text at the current match: on a phone, a span can't be measured. */
export function MatchAnchor(): ReactElement {
  const anchor = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (anchor.current) reveal?.(anchor.current);
  }, [reveal]);
  return <View ref={anchor} collapsable={false} style={styles.anchor} />;
}

const styles = StyleSheet.create({ anchor: { width: 0, height: 1 } });
