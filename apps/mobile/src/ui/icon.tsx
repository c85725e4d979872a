import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, useColors, type ColorName } from './theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Always decorative: the control around it carries the label. */
export function Icon({ glyph: Shape, color = 'text', size = 20 }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Shape color={colors[color]} size={size} />
    </View>
  );
}

/** An icon on a rounded square of its own colour. */
export function IconTile({ glyph, color = 'primary', size = 44 }: IconProps): ReactElement {
  const backgroundColor = tint(useColors()[color]);
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor }]}
    >
      <Icon glyph={glyph} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
