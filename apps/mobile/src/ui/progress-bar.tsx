import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, RADIUS } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Without one, the bar only illustrates a figure beside it. */
  label?: string;
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.ceil(fraction * 100);
  const meaning =
    label &&
    ({
      accessible: true,
      role: 'progressbar',
      'aria-label': label,
      'aria-valuemin': 0,
      'aria-valuemax': 100,
      'aria-valuenow': percent,
    } as const);
  return (
    <View {...meaning} style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.raised,
    overflow: 'hidden',
  },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
