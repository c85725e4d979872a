import { useContext, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  View,
  type NativeScrollEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '../../../ui';
import { RevealContext } from '../matches/match-anchor';

/** About the width of a long word. */
const MATCH_WIDTH = 120;
/** Layout and scroll offsets are rounded to physical pixels. */
const EDGE_TOLERANCE = 2;

type ScrollPosition = 'left' | 'middle' | 'right';

interface SideScrollProps {
  /** Starts scrolled to the right edge. */
  isRtl?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls content horizontally, shades each edge that hides some, and reveals the current match. */
export function SideScroll({ isRtl, style, children }: SideScrollProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [width, setWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const [position, setPosition] = useState<ScrollPosition>('left');
  const hasOverflow = width > 0 && contentWidth > width + EDGE_TOLERANCE;
  const revealRow = useContext(RevealContext);

  const reveal = useMemo(() => {
    if (!revealRow || width === 0 || contentWidth === 0) return null;
    return (anchor: View) => {
      revealRow(anchor);
      if (!contentRef.current) return;
      anchor.measureLayout(contentRef.current, left => {
        const x = left + MATCH_WIDTH > width ? left - width / (isRtl ? 2 : 3) : 0;
        scrollRef.current?.scrollTo({ x, animated: false });
      });
    };
  }, [revealRow, width, contentWidth, isRtl]);

  function handleContentSizeChange(newWidth: number): void {
    setContentWidth(newWidth);
    if (isRtl && newWidth !== contentWidth) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        tabIndex={0}
        alwaysBounceHorizontal={false}
        scrollsToTop={false}
        scrollEventThrottle={16}
        contentContainerStyle={styles.fill}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={handleContentSizeChange}
        onScroll={event => setPosition(getScrollPosition(event.nativeEvent))}
      >
        <View ref={contentRef} collapsable={false} style={[styles.fill, style]}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
      {hasOverflow && position !== 'left' && <View style={[styles.overlay, styles.leftShadow]} />}
      {hasOverflow && position !== 'right' && <View style={[styles.overlay, styles.rightShadow]} />}
    </View>
  );
}

function getScrollPosition(event: NativeScrollEvent): ScrollPosition {
  const maxOffset = event.contentSize.width - event.layoutMeasurement.width;
  if (event.contentOffset.x <= EDGE_TOLERANCE) return 'left';
  return event.contentOffset.x >= maxOffset - EDGE_TOLERANCE ? 'right' : 'middle';
}

const useStyles = makeStyles(colors => ({
  fill: { flexGrow: 1 },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  leftShadow: { boxShadow: `inset 14px 0 10px -14px ${colors.muted}` },
  rightShadow: { boxShadow: `inset -14px 0 10px -14px ${colors.muted}` },
}));
