import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Wraps rather than scrolls, so that no filter is in force out of sight. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
