import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONTS, useColors, type ColorName } from './theme';

export const typography = StyleSheet.create({
  display: {
    fontFamily: FONTS.text,
    fontSize: 36,
    lineHeight: 44,
    fontWeight: '700',
    letterSpacing: -1,
  },
  title: {
    fontFamily: FONTS.text,
    fontSize: 28,
    lineHeight: 36,
    fontWeight: '700',
    letterSpacing: -0.6,
  },
  heading: {
    fontFamily: FONTS.text,
    fontSize: 21,
    lineHeight: 28,
    fontWeight: '600',
    letterSpacing: -0.2,
  },
  strong: { fontFamily: FONTS.text, fontSize: 15, lineHeight: 22, fontWeight: '600' },
  body: { fontFamily: FONTS.text, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: FONTS.text, fontSize: 13, lineHeight: 19 },
  label: { fontFamily: FONTS.text, fontSize: 13, lineHeight: 19, fontWeight: '600' },
  caption: { fontFamily: FONTS.text, fontSize: 12, lineHeight: 16, fontWeight: '600' },
  code: {
    fontFamily: FONTS.code,
    fontSize: 13,
    lineHeight: 20,
  },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

/** A block of text. For a span that inherits from it, nest React Native's own `Text`. */
export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  return <NativeText {...rest} style={[typography[variant], { color: colors[color] }, style]} />;
}
