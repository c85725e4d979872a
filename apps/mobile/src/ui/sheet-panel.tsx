import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Overlay } from './overlay';
import { Text } from './text';
import { GUTTER, makeStyles, RADIUS, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';
import { useIsWide } from './use-is-wide';

export interface SheetProps {
  title: string;
  /** A link button beside the title. */
  action?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const CLOSING_DRAG = 110;
const CLOSING_SPEED = 900;

export function SheetPanel({ title, action, footer, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);
  // Reanimated requires `dependencies` in a browser, and warns about them on a phone.
  const dependencies = Platform.OS === 'web' ? [offset] : undefined;
  const slide = useAnimatedStyle(
    () => ({ transform: [{ translateY: offset.get() }] }),
    dependencies
  );

  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  const slideOut = (): void => {
    'worklet';
    offset.set(
      withTiming(height, SLIDE, finished => {
        if (finished) scheduleOnRN(onClose);
      })
    );
  };

  const drag = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      if (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED) slideOut();
      else offset.set(withTiming(0, SLIDE));
    },
  });

  return (
    <Overlay label={title} onClose={() => slideOut()}>
      {/* Android measures a pan relative to this root, so it must not move with the panel. */}
      <GestureHandlerRootView style={[styles.stage, isWide && styles.centred]}>
        <Animated.View style={[styles.panel, isWide && styles.floating, slide]}>
          <View style={[styles.body, { paddingBottom: Math.max(bottom, GUTTER) }]}>
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={styles.header}>
                <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
                  {title}
                </Text>
                <Touchable aria-label="Close" onPress={() => slideOut()} style={styles.grip}>
                  <View style={styles.gripBar} />
                </Touchable>
                {action}
              </View>
            </GestureDetector>
            <ScrollView
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              {children}
            </ScrollView>
            {footer !== undefined && <View style={styles.footer}>{footer}</View>}
          </View>
        </Animated.View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const CORNER = 24;
const GRIP_WIDTH = 72;

const useStyles = makeStyles(colors => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center', paddingBottom: GUTTER },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: CORNER,
    borderTopRightRadius: CORNER,
    backgroundColor: colors.background,
  },
  floating: { maxWidth: 460, borderRadius: CORNER },
  body: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + 20,
    paddingTop: 20,
    paddingHorizontal: GUTTER,
  },
  title: { flex: 1 },
  grip: {
    position: 'absolute',
    top: 0,
    left: '50%',
    width: GRIP_WIDTH,
    marginLeft: -GRIP_WIDTH / 2,
    alignItems: 'center',
    justifyContent: 'flex-start',
  },
  gripBar: {
    width: 36,
    height: 5,
    marginTop: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  content: { paddingHorizontal: GUTTER, paddingVertical: 4, gap: 12 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 12, gap: 4 },
}));
