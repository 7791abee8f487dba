import { createContext, use } from 'react';

/**
 * Each screen's parameters. A feature adds its own by declaration merging, so another feature can open the screen
 * without importing it. Parameters appear in the browser's address bar: use ids only, never text.
 */
export interface ScreenParams {
  record: { id: string };
  'record-form': { kind: string; id?: string; draftId?: string };
}

export type ScreenName = keyof ScreenParams;
export type TabName = 'vault' | 'calendar' | 'logins' | 'family' | 'settings';

type Destination<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [name: Name, params?: ScreenParams[Name]]
  : [name: Name, params: ScreenParams[Name]];

export interface Navigation {
  openScreen<Name extends ScreenName>(...destination: Destination<Name>): void;
  replaceScreen<Name extends ScreenName>(...destination: Destination<Name>): void;
  openTab(name: TabName): void;
  /** Absent on a first screen. */
  goBack?: () => void;
  /** True in the list pane of a wide layout. */
  isListPane?: boolean;
  /** In the list pane of a wide layout: the `id` parameter of the screen beside it. */
  selectedId?: string;
}

export const NavigationContext = createContext<Navigation | undefined>(undefined);

export function useNavigation(): Navigation {
  const navigation = use(NavigationContext);
  if (!navigation) throw new Error('NavigationContext has no provider');
  return navigation;
}
