import type { PropsWithChildren } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { DARK_THEME, FontScaleContext, IsWideContext, LIGHT_THEME, ThemeContext } from './theme';

const WIDE_LAYOUT_WIDTH = 800;

/** Subscribes to the color scheme and the window size once, for every component below it. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { width, fontScale } = useWindowDimensions();
  return (
    <ThemeContext value={theme}>
      <IsWideContext value={width >= WIDE_LAYOUT_WIDTH}>
        <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      </IsWideContext>
    </ThemeContext>
  );
}
