import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { StatusPill } from './status-pill';
import { Text } from './text';
import { GUTTER } from './theme';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const OFF_SCREEN = -120;

export function ToastPill({ toast, onDismiss }: { toast: Toast; onDismiss(): void }): ReactElement {
  const { message, action } = toast;
  const { top } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(OFF_SCREEN));

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    translateY.setValue(OFF_SCREEN);
    Animated.spring(translateY, { toValue: 0, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [toast, translateY]);

  return (
    <Animated.View style={[styles.lane, { top: top + 8, transform: [{ translateY }] }]}>
      <StatusPill role="alert" style={styles.pill}>
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </StatusPill>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  pill: { flexShrink: 1, maxWidth: 480, gap: 16 },
  message: { flexShrink: 1, paddingVertical: 11 },
});
