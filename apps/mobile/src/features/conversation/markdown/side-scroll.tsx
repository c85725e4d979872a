import { useContext, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RevealContext } from '../matches/match-anchor';

/** About the width of a long word. */
const MATCH_ROOM = 120;

interface SideScrollProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls what is wider than its bubble, and brings the current match in from the side. */
export function SideScroll({ style, children }: SideScrollProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const revealRow = useContext(RevealContext);

  const reveal = useMemo(() => {
    if (!revealRow || width === 0) return null;
    return (anchor: View) => {
      revealRow(anchor);
      if (!content.current) return;
      anchor.measureLayout(content.current, left => {
        const x = left + MATCH_ROOM > width ? left - width / 3 : 0;
        scroller.current?.scrollTo({ x, animated: false });
      });
    };
  }, [revealRow, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      tabIndex={0}
      alwaysBounceHorizontal={false}
      scrollsToTop={false}
      contentContainerStyle={styles.fill}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View ref={content} collapsable={false} style={[styles.fill, style]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
