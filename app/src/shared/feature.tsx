import type { Session, VaultRecord } from '@vault/core';
import { type ComponentType, createContext, type PropsWithChildren, use } from 'react';
import type { Platform } from '../platform/ports';
import type { IconComponent } from '../ui';
import type { Navigation, ScreenName, ScreenParams, TabName } from './navigation';
import type { KindView } from './records/kind-view';
import { useIsPreview } from './session';

/** Positions in one feature's screens that other features fill, with the props that they receive. */
export interface SlotProps {
  /** Above every signed-in screen. Also the position for components that only run effects. */
  banner: object;
  /** Below the main buttons of Welcome. */
  welcomeAction: object;
  /** `IconButton`s in the Vault's header. */
  vaultAction: object;
  /** Above the Vault's unfiltered list: what needs attention. */
  vaultHeader: object;
  /** Above the members in Family: what waits for a decision. */
  familyHeader: object;
  /** `ListRow`s that lead from Family to a feature. */
  familyLink: object;
  familySection: object;
  /** `ListRow`s that lead from Settings to a feature. */
  settingsLink: object;
  settingsSection: object;
  /** Below the detail of every record. */
  recordSection: { record: VaultRecord };
}

export type Screens = { [Name in ScreenName]?: ComponentType<{ params: ScreenParams[Name] }> };

export interface Tab {
  name: TabName;
  label: string;
  icon: IconComponent;
  Root: ComponentType;
  /** On a wide screen, fills the detail pane beside `Root` until something is opened. Without it `Root` takes the whole width. */
  DetailPlaceholder?: ComponentType;
  /** Whether `Root` may be shown while only the newest records are loaded. */
  showsPreview?: boolean;
  /** Wraps each of the tab's screens. */
  Guard?: ComponentType<PropsWithChildren>;
}

export interface AddActionContext {
  navigation: Navigation;
  platform: Platform;
  /** Keeps a value in memory and returns an id that is safe in a URL. */
  saveDraft: (draft: unknown) => string;
}

/** An entry of the Vault's + button, besides those that kind views declare. */
export interface AddAction {
  label: string;
  icon: IconComponent;
  run(context: AddActionContext): void | Promise<void>;
}

/** All that the shell knows about a folder of `features/`. */
export interface Feature {
  tab?: Tab;
  /** Reachable from every tab or, in a signed-out feature, from Welcome. A screen's name is its URL path. */
  screens?: Screens;
  kindViews?: KindView[];
  addActions?: AddAction[];
  /** Opens what a tapped notification refers to. Resolves to false if `reference` is not this feature's. */
  openNotification?(reference: string, context: { session: Session; navigation: Navigation }): Promise<boolean>;
  slots?: { [Name in keyof SlotProps]?: ComponentType<SlotProps[Name]> };
}

export const FeaturesContext = createContext<readonly Feature[]>([]);

export function useFeatures(): readonly Feature[] {
  return use(FeaturesContext);
}

export function Slot<Name extends keyof SlotProps>({ name, ...props }: { name: Name } & SlotProps[Name]) {
  const features = useFeatures();
  if (useIsPreview()) return null;
  return features.map(({ slots }, index) => {
    const Component = slots?.[name] as ComponentType<object> | undefined;
    return Component && <Component key={index} {...props} />;
  });
}
