import type { Insights } from '@aforesaid/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { countOf, formatCount, formatModel } from '../../lib/format';
import { Text, Touchable, useColors } from '../../ui';
import { ChartCard, type ChartProps } from './chart-card';

const BAR_HEIGHT = 6;
const SHORTEST_PERCENT = 2;

export function TopModels({
  models,
  onSearch,
}: ChartProps & Pick<Insights, 'models'>): ReactElement {
  const most = models[0]?.count ?? 1;
  return (
    <ChartCard title="Top models">
      {models.map(({ model, count }, index) => {
        const name = formatModel(model);
        return (
          <Touchable
            key={index}
            aria-label={`${index + 1}. ${name}: ${countOf(count, 'conversation')}`}
            onPress={() => onSearch({ model: [name] })}
            style={styles.model}
          >
            <View style={styles.line}>
              <Text variant="detail" color="muted" style={styles.rank}>
                {index + 1}
              </Text>
              <Text numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              <Text variant="detail" color="muted">
                {formatCount(count)}
              </Text>
            </View>
            <Bar percent={Math.max(SHORTEST_PERCENT, (100 * count) / most)} />
          </Touchable>
        );
      })}
    </ChartCard>
  );
}

function Bar({ percent }: { percent: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height={BAR_HEIGHT}>
      <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.raised} />
      <Rect width={`${percent}%`} height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.primary} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  model: { gap: 4, paddingVertical: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rank: { minWidth: 17, fontVariant: ['tabular-nums'] },
  name: { flex: 1 },
});
