import type { Insights } from '@aforesaid/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { countOf, formatCount } from '../../lib/format';
import { Text, Touchable, useColors } from '../../ui';
import { ChartCard, type ChartProps } from './chart-card';
import { describeMonth } from './months';

const HEIGHT = 128;
const EMPTY_BAR = 3;
const SHORTEST_BAR = 6;

export function MonthChart({
  months,
  onSearch,
}: ChartProps & Pick<Insights, 'months'>): ReactElement {
  const [pointedAt, setPointedAt] = useState<string | null>(null);
  const most = Math.max(1, ...months.map(({ count }) => count));
  const featured =
    months.find(({ month }) => month === pointedAt) ??
    months.findLast(({ count }) => count === most);
  const caption = featured
    ? `${describeMonth(featured.month).shortName} · ${formatCount(featured.count)}`
    : 'None in the last 12 months';

  return (
    <ChartCard title="Per month" caption={caption}>
      <View style={styles.bars}>
        {months.map(({ month, count }) => {
          const { name, days } = describeMonth(month);
          const point = () => setPointedAt(month);
          const leave = () => setPointedAt(null);
          return (
            <Touchable
              key={month}
              aria-label={`${name}: ${countOf(count, 'conversation')}`}
              onPress={() => onSearch(days)}
              // Holding a bar shows its figure without leaving the screen.
              onLongPress={point}
              onHoverIn={point}
              onFocus={point}
              onHoverOut={leave}
              onBlur={leave}
              style={styles.column}
            >
              <Bar fraction={count / most} isFeatured={month === featured?.month} />
              <Text variant="caption" color="muted" maxFontSizeMultiplier={1.5} style={styles.name}>
                {name.charAt(0)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ChartCard>
  );
}

function Bar({ fraction, isFeatured }: { fraction: number; isFeatured: boolean }): ReactElement {
  const colors = useColors();
  const height = fraction > 0 ? Math.max(SHORTEST_BAR, fraction * HEIGHT) : EMPTY_BAR;
  return (
    <Svg width="100%" height={HEIGHT}>
      <Rect
        x="12%"
        y={HEIGHT - height}
        width="76%"
        height={height}
        rx={Math.min(5, height / 2)}
        fill={fraction > 0 ? colors.primary : colors.border}
        fillOpacity={isFeatured || fraction === 0 ? 1 : 0.55}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginTop: 10,
    marginHorizontal: -3,
  },
  // Twelve thumbs don't fit across a phone, so each bar's target is its whole column.
  column: { flex: 1, minWidth: 0, gap: 4 },
  name: { textAlign: 'center', fontWeight: '400' },
});
