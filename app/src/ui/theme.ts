import { createContext, use } from 'react';
import { Platform } from 'react-native';
import { type ColorName, DARK_ACCENTS, DARK_COLORS, LIGHT_ACCENTS, LIGHT_COLORS } from './colors';

export type { ColorName };

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;
export type Spacing = keyof typeof SPACING;

export const RADIUS = { small: 10, field: 16, card: 22, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
const LARGE_FONT_SCALE = 1.5;

/** A browser needs a named fallback for scripts that Nunito lacks; a phone picks one by itself. */
const withFallback = (family: string) => (Platform.OS === 'web' ? `${family}, system-ui, sans-serif` : family);

export const FONTS = {
  regular: withFallback('Nunito-Medium'),
  bold: withFallback('Nunito-ExtraBold'),
  monospace: Platform.select({
    ios: 'Menlo',
    android: 'monospace',
    default: 'ui-monospace, Menlo, Consolas, monospace',
  }),
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  getAccentColor(index: number): string;
}

function createTheme(isDark: boolean, colors: Theme['colors'], accents: string[]): Theme {
  return { isDark, colors, getAccentColor: (index) => accents[index % accents.length] ?? colors.primary };
}

export const LIGHT_THEME = createTheme(false, LIGHT_COLORS, LIGHT_ACCENTS);
export const DARK_THEME = createTheme(true, DARK_COLORS, DARK_ACCENTS);

export const ThemeContext = createContext(LIGHT_THEME);
export const IsWideContext = createContext(false);
export const FontScaleContext = createContext(1);

export function useTheme(): Theme {
  return use(ThemeContext);
}

export function useIsWide(): boolean {
  return use(IsWideContext);
}

export function useFontScale(): number {
  return use(FontScaleContext);
}

/** True when the system's text size leaves too little width for other things beside a line of text. */
export function useIsTextLarge(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}

export type Tone = 'primary' | 'warning' | 'danger';

export function getToneColors({ colors }: Theme, tone: Tone): { foreground: string; background: string } {
  return { foreground: colors[tone], background: colors[`${tone}Soft`] };
}
