import { useState } from 'react';
import { useDraft } from '../../shared/drafts';
import type { ScreenParams } from '../../shared/navigation';
import { useObservedValue } from '../../shared/observable';
import { useScreenshotBlock } from '../../shared/platform';
import { type KindView, useKindView } from '../../shared/records/kind-view';
import { useSession } from '../../shared/session';
import { MissingRecordScreen } from './with-record';

type Params = ScreenParams['record-form'];

function RecordForm({ view: { kind, Form }, params }: { view: KindView; params: Params }) {
  const { records } = useSession();
  const draft = useDraft(params.draftId) as object | undefined;
  // The edit is based on this version even if another arrives meanwhile, so that neither is lost.
  const [record] = useState(() => records.getOfKind(kind, params.id ?? ''));
  return !Form || (params.id && !record) ? <MissingRecordScreen /> : <Form record={record} draft={draft} />;
}

export function RecordFormScreen({ params }: { params: Params | undefined }) {
  const view = useKindView(params?.kind);
  const side = view?.kind.side ?? 'vault';
  const isUnlocked = useObservedValue(useSession().keys, (keys) => keys[side] !== undefined);
  useScreenshotBlock(side === 'logins');
  return view && params && isUnlocked ? <RecordForm view={view} params={params} /> : <MissingRecordScreen />;
}
