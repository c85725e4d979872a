import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchParams } from '../../navigation/routes';
import { Card, Text } from '../../ui';

export interface ChartProps {
  /** Lists the conversations behind a figure. */
  onSearch(filter: SearchParams): void;
}

interface ChartCardProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function ChartCard({ title, caption, children }: ChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
        {caption !== undefined && (
          <Text variant="detail" color="muted">
            {caption}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Two cards share a line where there is room.
  card: { flexGrow: 1, flexShrink: 1, width: 300 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
