import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { RADIUS, useColors, type ColorName } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const LOOKS = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  danger: { ground: 'danger', ink: 'onPrimary' },
  secondary: { ground: 'raised', ink: 'text' },
  link: { ground: null, ink: 'primary' },
  'danger-link': { ground: null, ink: 'danger' },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LOOKS;
  glyph?: Glyph;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  glyph,
  busy,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { ground, ink } = LOOKS[variant];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, ground && [styles.pill, { backgroundColor: colors[ground] }], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {glyph && !busy && <Icon glyph={glyph} color={ink} />}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  label,
  glyph,
  color = 'primary',
  size = 22,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, style]}>
      <Icon glyph={glyph} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  pill: { minHeight: 48, borderRadius: RADIUS.pill, paddingHorizontal: 20, paddingVertical: 8 },
  label: { flexShrink: 1, textAlign: 'center' },
});
