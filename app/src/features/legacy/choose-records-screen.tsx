import type { Session } from '@vault/core';
import {
  chooseRecords,
  isRecordChosen,
  type LegacyPlan,
  legacyPlanKind,
  listChoosableRecords,
  type RecordChoice,
  toLegacyPlan,
} from '@vault/core/legacy';
import { useAtomValue } from 'jotai';
import { useCallback, useRef, useState } from 'react';
import { useAction } from '../../shared/async-state';
import { ERROR_MESSAGES } from '../../shared/error-message';
import { useDiscardGuard } from '../../shared/form';
import { useNavigation } from '../../shared/navigation';
import { useScreenshotBlock } from '../../shared/platform';
import { useRecord, useRecordQuery } from '../../shared/records/hooks';
import { useKindViews } from '../../shared/records/kind-view';
import { Screen } from '../../shared/screen';
import { areLoginsUnlockedAtom, useSession } from '../../shared/session';
import { Button, ErrorBanner, Text } from '../../ui';
import { CheckboxList } from '../../ui/checkbox-list';
import { UnlockLoginsBanner } from './plan-readiness';
import { usePlanRole } from './statuses';

const TITLE = 'Choose items';

function RecordChooser({ plan }: { plan: LegacyPlan }) {
  const session = useSession();
  const { goBack } = useNavigation();
  const { otherName } = usePlanRole(plan);
  const views = useKindViews();
  const areLoginsUnlocked = useAtomValue(areLoginsUnlockedAtom);
  const records = useRecordQuery(useCallback((current: Session) => listChoosableRecords(current, plan), [plan]));
  const [choices, setChoices] = useState(new Map<string, RecordChoice>());
  const isSaved = useRef(false);
  const save = useAction(async () => {
    await chooseRecords(session, plan, [...choices.values()]);
    isSaved.current = true;
    goBack?.();
  });
  useDiscardGuard(choices.size > 0, () => isSaved.current);
  useScreenshotBlock(areLoginsUnlocked);

  const items = records.flatMap((record) => {
    const { id, side } = record;
    const view = views.find(({ kind }) => kind.name === record.kind);
    if (!view) return [];
    return {
      key: id,
      label: view.kind.getTitle(record.data),
      hint: view.label,
      value: choices.get(id)?.isChosen ?? isRecordChosen(record, plan),
      onChange: (isChosen: boolean) => setChoices(new Map(choices).set(id, { record: { id, side }, isChosen })),
    };
  });
  const header = (
    <>
      <Text variant="caption">Later changes are included. What {otherName} can already see isn’t listed.</Text>
      {!areLoginsUnlocked && <UnlockLoginsBanner message="Logins can be chosen too." />}
    </>
  );
  const footer = (
    <>
      <ErrorBanner message={save.error} />
      <Button label="Save" variant="primary" isBusy={save.isBusy} onPress={save.run} />
    </>
  );
  return (
    <Screen title={TITLE} isScrollable={false} footer={footer}>
      <CheckboxList items={items} header={header} />
    </Screen>
  );
}

export function ChooseRecordsScreen({ params }: { params: { id: string } | undefined }) {
  const record = useRecord(legacyPlanKind, params?.id);
  const plan = record && toLegacyPlan(record);
  if (plan) return <RecordChooser plan={plan} />;
  return (
    <Screen title={TITLE}>
      <ErrorBanner message={ERROR_MESSAGES['record-missing']} />
    </Screen>
  );
}
