import {
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { usePlatform } from '../shared/platform';
import { useTheme } from '../ui';

/** The page title never names a screen or a record, since browsers keep titles in their history. */
const DOCUMENT_TITLE = { formatter: () => 'Family Vault' };

export type LinkingConfig = LinkingOptions<ParamListBase>['config'];

export function NavigationRoot({ config, children }: { config: LinkingConfig; children: ReactNode }) {
  const { serverUrl } = usePlatform().network;
  const { colors, isDark } = useTheme();
  const base = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
    },
  };
  const linking = useMemo(
    (): LinkingOptions<ParamListBase> => ({
      config,
      prefixes: [serverUrl],
      // A fragment holds a one-time code, which screens read from the links port.
      getStateFromPath: (path, options) => getStateFromPath(path.replace(/#.*/, ''), options),
    }),
    [config, serverUrl],
  );
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={DOCUMENT_TITLE}>
      {children}
    </NavigationContainer>
  );
}
