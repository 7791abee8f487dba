import { Platform, useColorScheme, useWindowDimensions } from 'react-native';

const LIGHT_COLORS = {
  background: '#F6F1E4',
  surface: '#FFFDF7',
  surfacePressed: '#ECE5D2',
  border: '#E0D8C2',
  borderStrong: '#857F69',
  text: '#27301F',
  textMuted: '#565F4C',
  primary: '#41622C',
  primarySoft: '#E1E9CD',
  onPrimary: '#FFFDF7',
  warning: '#734900',
  warningSoft: '#F8E7BC',
  danger: '#A3341F',
  dangerSoft: '#F9E3DA',
  backdrop: '#171B1399',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  background: '#171B13',
  surface: '#22281C',
  surfacePressed: '#2E3626',
  border: '#363E2C',
  borderStrong: '#7F8870',
  text: '#F0EDDF',
  textMuted: '#B3B9A3',
  primary: '#B5D48C',
  primarySoft: '#33421F',
  onPrimary: '#1A2410',
  warning: '#F0C975',
  warningSoft: '#3F3314',
  danger: '#F4A593',
  dangerSoft: '#47241C',
  backdrop: '#000000B3',
};

/** For people and chart series. Each has AA contrast with `onPrimary`, and as text on `surface`. */
const LIGHT_ACCENTS = ['#A8452A', '#2F6690', '#7A4B94', '#1F6F63', '#8A5A00', '#A23B62', '#4E5BA6', '#56682A'];
const DARK_ACCENTS = ['#F0A58C', '#94C4E8', '#CFAAE4', '#86D2C3', '#E6BE70', '#F0A3C0', '#AEB8F2', '#BFD08A'];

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
