import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { FLOATING_SHADOW, makeStyles, RADIUS } from './theme';

/** The raised strip that toasts, the offline banner and floating controls share. */
export function StatusPill({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.pill, style]} />;
}

const useStyles = makeStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS.status,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
