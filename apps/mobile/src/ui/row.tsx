import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { CARD_PADDING } from './card';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface RowProps extends Omit<TouchableProps, 'style'> {
  label: string;
  value?: string;
  glyph?: Glyph;
  color?: ColorName;
  glyphColor?: ColorName;
  busy?: boolean;
}

/** One line of a `Group`. With `onPress` it is a control. */
export function Row({
  label,
  value,
  glyph,
  color = 'text',
  glyphColor = color,
  busy,
  ...control
}: RowProps): ReactElement {
  const { muted } = useColors();
  const content = (
    <>
      {glyph && <Icon glyph={glyph} color={glyphColor} />}
      <Text color={color} style={[styles.label, control.onPress && styles.shrinks]}>
        {label}
      </Text>
      {value !== undefined && (
        <Text color="muted" style={[styles.value, !control.onPress && styles.shrinks]}>
          {value}
        </Text>
      )}
      {busy && <ActivityIndicator aria-hidden color={muted} />}
    </>
  );
  if (!control.onPress) return <View style={[styles.row, styles.wraps]}>{content}</View>;
  return (
    <Touchable {...control} disabled={control.disabled || busy} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 12,
  },
  // With large system text, the value moves below the label.
  wraps: { flexWrap: 'wrap', rowGap: 0 },
  label: { flexGrow: 1, flexShrink: 0 },
  value: { flexShrink: 0 },
  shrinks: { flexShrink: 1, minWidth: 0 },
});
