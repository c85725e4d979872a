import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../api/session-provider';
import { GUTTER, makeStyles, RADIUS, StatusPill, Text, useIsWide } from '../ui';
import { CrashBoundary } from './crash-boundary';
import { InertView } from './inert-view';

/** What every tab's screens sit in: clear of the notch, under the offline banner. */
export function TabFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  // The sidebar covers the left inset, and the tab bar the bottom one.
  const sides = useIsWide() ? { paddingBottom: bottom } : { paddingLeft: left };
  return (
    <InertView
      role="main"
      isInert={!isFocused}
      style={[styles.frame, { paddingTop: top, paddingRight: right }, sides]}
    >
      {isFocused && !isOnline && <OfflineBanner />}
      <CrashBoundary>{children}</CrashBoundary>
    </InertView>
  );
}

function OfflineBanner(): ReactElement {
  const styles = useStyles();
  return (
    <StatusPill role="status" aria-live="polite" style={styles.banner}>
      <View style={styles.dot} />
      <Text variant="label">Offline</Text>
      <Text variant="detail" color="muted" style={styles.reassurance}>
        Saved results are still readable
      </Text>
    </StatusPill>
  );
}

const useStyles = makeStyles(colors => ({
  frame: { flex: 1 },
  banner: { marginHorizontal: GUTTER, marginTop: 10, paddingVertical: 8, zIndex: 1 },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill, backgroundColor: colors.muted },
  reassurance: { flexShrink: 1 },
}));
