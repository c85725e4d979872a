import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { makeStyles, RADIUS } from './theme';

export const CARD_PADDING = 14;

export function Card({ style, ...rest }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows with a line between them. */
export function Group({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} role="listitem" style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  );
}

/** Content under a small heading in capitals. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" aria-level={2} variant="caption" color="muted" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: CARD_PADDING },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  section: { gap: 8, marginTop: 8 },
  title: { textTransform: 'uppercase', letterSpacing: 0.6, marginStart: 2 },
}));
