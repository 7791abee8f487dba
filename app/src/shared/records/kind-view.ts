import type { Kind, Session, VaultRecord } from '@vault/core';
import type { DocumentFacts } from '@vault/core/documents';
import { type ComponentType, useMemo } from 'react';
import type { IconComponent } from '../../ui';
import { useFeatures } from '../feature';

export interface DetailProps<Data extends object> {
  record: VaultRecord<Data>;
  /** True for a version from the history, a conflict copy or an item in the trash: offer no actions. */
  isSnapshot: boolean;
}

export interface FormProps<Data extends object> {
  /** The version that was current when the form opened. Absent for a new record. */
  record?: VaultRecord<Data>;
  draft?: Partial<Data>;
}

/** How the app shows one kind of record. */
export interface KindView<Data extends object = object> {
  kind: Kind<Data>;
  label: string;
  icon: IconComponent;
  /** Lists the kind in the Vault, under this filter. Kinds may share one. */
  vaultFilter?: string;
  /** Puts `Form` in the Vault's + button. */
  isAddableInVault?: boolean;
  getSubtitle?: (record: VaultRecord<Data>, session: Session) => string;
  /** Replaces the icon in lists; 44 points square. */
  Thumbnail?: ComponentType<{ record: VaultRecord<Data> }>;
  /** Above the Vault's list while `vaultFilter` is selected. */
  ListSummary?: ComponentType;
  Detail: ComponentType<DetailProps<Data>>;
  Form?: ComponentType<FormProps<Data>>;
  /** Standard actions of the detail screen that do not apply, or that `Detail` offers in its own way. */
  getHiddenActions?: (record: VaultRecord<Data>, session: Session) => readonly ('edit' | 'share' | 'delete')[];
  /** Shown after someone is removed from a record's sharing. */
  unshareAdvice?: string;
  /** Names what `createDraftFromDocument` makes, where `label` would not. */
  documentDraftLabel?: string;
  /** Offers "make one of these" on a document. Returns undefined when the facts are not enough. */
  createDraftFromDocument?: (facts: DocumentFacts) => Partial<Data> | undefined;
}

/** Erases `Data`. This is sound because a view is only ever given records of its own kind. */
export function defineKindView<Data extends object>(view: KindView<Data>): KindView {
  return view as unknown as KindView;
}

export function useKindViews(): KindView[] {
  const features = useFeatures();
  return useMemo(() => features.flatMap(({ kindViews = [] }) => kindViews), [features]);
}

export function useKindView(kindName: string | undefined): KindView | undefined {
  return useKindViews().find(({ kind }) => kind.name === kindName);
}
