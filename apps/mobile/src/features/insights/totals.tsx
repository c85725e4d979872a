import type { Insights } from '@aforesaid/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf, formatCount } from '../../lib/format';
import { Card, Text } from '../../ui';

export function Totals({ conversations, messages }: Insights['totals']): ReactElement {
  return (
    <View style={styles.totals}>
      <Total title="Conversations" unit="conversation" count={conversations} />
      <Total title="Messages" unit="message" count={messages} />
    </View>
  );
}

function Total({
  title,
  unit,
  count,
}: {
  title: string;
  unit: string;
  count: number;
}): ReactElement {
  return (
    <Card accessible role="group" aria-label={countOf(count, unit)} style={styles.total}>
      <Text variant="title">{formatCount(count)}</Text>
      <Text variant="detail" color="muted">
        {title}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  total: { flexGrow: 1, minWidth: '47%' },
});
