import { Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { type ColorName, DARK_ACCENTS, DARK_COLORS, LIGHT_ACCENTS, LIGHT_COLORS } from './colors';

export type { ColorName };

export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;
export type Spacing = keyof typeof SPACING;

export const RADIUS = { small: 10, field: 16, card: 22, pill: 999 } as const;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 720;
const WIDE_LAYOUT_WIDTH = 800;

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

const LIGHT_THEME = createTheme(false, LIGHT_COLORS, LIGHT_ACCENTS);
const DARK_THEME = createTheme(true, DARK_COLORS, DARK_ACCENTS);

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
}

export type Tone = 'primary' | 'warning' | 'danger';

export function getToneColors({ colors }: Theme, tone: Tone): { foreground: string; background: string } {
  return { foreground: colors[tone], background: colors[`${tone}Soft`] };
}
