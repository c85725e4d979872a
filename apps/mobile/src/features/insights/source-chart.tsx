import { SOURCE_LABELS, type Insights } from '@aforesaid/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { countOf } from '../../lib/format';
import { RADIUS, Text, Touchable, useColors } from '../../ui';
import { ChartCard, type ChartProps } from './chart-card';
import { DONUT_RADIUS, donutSlices, formatShare } from './donut';

const SIZE = 2 * DONUT_RADIUS;

type SourceChartProps = ChartProps & Pick<Insights, 'sources'>;

export function SourceChart({ sources, onSearch }: SourceChartProps): ReactElement {
  const colors = useColors();
  const total = sources.reduce((sum, { count }) => sum + count, 0);
  return (
    <ChartCard title="By source">
      <View style={styles.chart}>
        <Donut sources={sources} onSearch={onSearch} />
        <View style={styles.legend}>
          {sources.map(({ source, count }) => (
            <Touchable
              key={source}
              aria-label={`${SOURCE_LABELS[source]}: ${countOf(count, 'conversation')}, ${formatShare(count, total)}`}
              onPress={() => onSearch({ source: [source] })}
              style={styles.entry}
            >
              <View style={[styles.dot, { backgroundColor: colors[source] }]} />
              <Text style={styles.name}>{SOURCE_LABELS[source]}</Text>
              <Text variant="detail" color="muted">
                {formatShare(count, total)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </ChartCard>
  );
}

/** Screen readers and keyboards get the same figures and actions from the legend. */
function Donut({ sources, onSearch }: SourceChartProps): ReactElement {
  const colors = useColors();
  const slices = donutSlices(sources.map(({ count }) => count));
  return (
    <View aria-hidden testID="donut" style={styles.donut}>
      <Svg width="100%" height="100%" viewBox={`${-DONUT_RADIUS} ${-DONUT_RADIUS} ${SIZE} ${SIZE}`}>
        {sources.map(({ source }, index) => (
          <Path
            key={source}
            d={slices[index]}
            fill={colors[source]}
            stroke={sources.length > 1 ? colors.surface : 'none'}
            strokeWidth={2}
            onPress={() => onSearch({ source: [source] })}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 20 },
  donut: { width: '42%', maxWidth: 150, aspectRatio: 1, marginVertical: 8 },
  legend: { flexGrow: 1 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  dot: { width: 9, height: 9, borderRadius: RADIUS.pill },
  name: { flexGrow: 1 },
});
