import { useRef, useState, type CSSProperties, type ReactNode, type TouchEvent } from 'react';
import { ActivityIndicator, StyleSheet, View, type RefreshControlProps } from 'react-native';

/** How far a finger travels before letting go refreshes. */
const PULL_DISTANCE = 80;
const DISC_SIZE = 36;
const DISC_TRAVEL = DISC_SIZE + 12;

/** react-native-web's RefreshControl does nothing. A scroller hands itself to this one as its child. */
export function PullToRefresh(props: RefreshControlProps): ReactNode {
  const { refreshing, onRefresh, enabled = true, children } = props;
  const { tintColor, progressBackgroundColor = 'var(--background)' } = props;
  const startY = useRef<number | undefined>(undefined);
  const [pull, setPull] = useState(0);

  const pullOf = ({ changedTouches }: TouchEvent): number => {
    const y = changedTouches[0]?.clientY;
    if (y === undefined || startY.current === undefined) return 0;
    return Math.max(0, Math.min(1, (y - startY.current) / PULL_DISTANCE));
  };

  const handleTouchStart = ({ currentTarget, target, touches }: TouchEvent): void => {
    const scroller = currentTarget.firstElementChild;
    // React also bubbles touches from a dialog that the list opened, though it lies elsewhere.
    const isAtTop = scroller?.contains(target as Node) && scroller.scrollTop <= 0;
    const canPull = enabled && !refreshing && isAtTop && touches.length === 1;
    startY.current = canPull ? touches[0]?.clientY : undefined;
  };

  const handleTouchEnd = (event: TouchEvent): void => {
    if (pullOf(event) === 1) void onRefresh?.();
    setPull(0);
  };

  const shown = refreshing ? 1 : pull;
  const disc = {
    backgroundColor: progressBackgroundColor,
    opacity: shown,
    transform: [{ translateY: shown * DISC_TRAVEL }, { rotate: `${shown * 270}deg` }],
  };

  return (
    <div
      style={frame}
      onTouchStart={handleTouchStart}
      onTouchMove={event => setPull(pullOf(event))}
      onTouchEnd={handleTouchEnd}
      onTouchCancel={() => setPull(0)}
    >
      {children}
      {shown > 0 && (
        <View style={[styles.disc, disc]}>
          <ActivityIndicator
            aria-label="Refreshing"
            color={tintColor}
            animating={refreshing}
            hidesWhenStopped={false}
          />
        </View>
      )}
    </div>
  );
}

const frame: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  flex: '1 1 auto',
  overflow: 'hidden',
};

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: -DISC_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    boxShadow: '0 1px 6px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'none',
  },
});
