import { SOURCE_LABELS, type Insights } from '@aforesaid/contract';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { countOf } from '../../lib/format';
import { RADIUS, Text, Touchable, useColors } from '../../ui';
import { ChartCard, type ChartProps } from './chart-card';
import { DONUT_RADIUS, donutSlices, findSliceIndex, formatShare } from './donut';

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
              aria-label={`${SOURCE_LABELS[source]}: ${formatShare(count, total)}, ${countOf(count, 'conversation')}`}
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
  const donutRef = useRef<View>(null);
  const counts = sources.map(({ count }) => count);
  const slices = donutSlices(counts);

  // The touch target is the whole sector: the ring alone is narrower than a thumb.
  function searchPressedSource({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    donutRef.current?.measure((_x, _y, width, height, left, top) => {
      const index = findSliceIndex(counts, pageX - left - width / 2, pageY - top - height / 2);
      const pressed = sources[index];
      if (pressed) onSearch({ source: [pressed.source] });
    });
  }

  return (
    <Touchable
      ref={donutRef}
      aria-hidden
      tabIndex={-1}
      testID="donut"
      onPress={searchPressedSource}
      style={styles.donut}
    >
      <Svg width="100%" height="100%" viewBox={`${-DONUT_RADIUS} ${-DONUT_RADIUS} ${SIZE} ${SIZE}`}>
        {sources.map(({ source }, index) => (
          <Path
            key={source}
            d={slices[index]}
            fill={colors[source]}
            stroke={sources.length > 1 ? colors.surface : 'none'}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </Touchable>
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
