import type { Source } from '@aforesaid/contract';
import { createContext, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';

export interface Colors extends Record<Source, string> {
  primary: string;
  onPrimary: string;
  background: string;
  surface: string;
  raised: string;
  text: string;
  muted: string;
  border: string;
  match: string;
  onMatch: string;
  danger: string;
  code: string;
}
export type ColorName = keyof Colors;
export type Scheme = 'light' | 'dark';

const PALETTES: Record<Scheme, Colors> = {
  light: {
    primary: '#006B7A',
    onPrimary: '#FFFFFF',
    background: '#FAFAFA',
    surface: '#FFFFFF',
    raised: '#ECEEF0',
    text: '#14161F',
    muted: '#5A6070',
    border: '#DDE0E5',
    match: '#FFE58A',
    onMatch: '#14161F',
    danger: '#B00020',
    code: '#FFFFFF',
    chatgpt: '#096B50',
    claude: '#B04A1C',
    gemini: '#3559D6',
    local: '#7B3FB8',
  },
  dark: {
    primary: '#00D9FF',
    onPrimary: '#06222B',
    background: '#1A1A2E',
    surface: '#16213E',
    raised: '#2D3250',
    text: '#F4F6FB',
    muted: '#A7AFC8',
    border: '#353C5F',
    match: '#6B5A12',
    onMatch: '#FFF3C2',
    danger: '#F08A9B',
    code: '#12142A',
    chatgpt: '#4FD6A8',
    claude: '#F5A273',
    gemini: '#8FAAFF',
    local: '#CBA0F5',
  },
};

/** Phones fall back by themselves for scripts that a face lacks; a browser has to be told. */
export const FONTS = {
  text: Platform.select({ web: 'Inter, system-ui, sans-serif', default: 'Inter' }),
  code: Platform.select({
    web: "'JetBrains Mono', ui-monospace, monospace",
    default: 'JetBrains Mono',
  }),
};

/** Distance of content from the screen's edge. */
export const GUTTER = 16;
export const TOUCH_TARGET = 44;
/** The widest that a column of content grows. */
export const COLUMN_WIDTH = 760;
export const RADIUS = { badge: 6, code: 10, card: 12, status: 14, bubble: 18, pill: 999 } as const;
export const SCRIM = 'rgba(0, 0, 0, 0.52)';
export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.16)';

/** A faint wash of a palette colour, for the ground under text or an icon of that colour. */
export function tint(color: string): string {
  return `${color}1A`;
}

/** Set once at the root: `useColorScheme` in every component would add a listener for each. */
export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return PALETTES[useScheme()];
}

/** Builds a style sheet for each theme and returns a hook that picks the current one. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T & StyleSheet.NamedStyles<T>
): () => T {
  const sheets: Record<Scheme, T> = {
    light: StyleSheet.create(build(PALETTES.light)),
    dark: StyleSheet.create(build(PALETTES.dark)),
  };
  return function useStyles(): T {
    return sheets[useScheme()];
  };
}
