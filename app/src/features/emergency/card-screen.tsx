import { updateRecord, type VaultRecord } from '@vault/core';
import {
  canChooseCardLines,
  type CardLine,
  type CardSelection,
  getCardOptions,
  listCardLines,
  type Medical,
  medicalKind,
} from '@vault/core/emergency';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { useAction } from '../../shared/async-state';
import { ERROR_MESSAGES } from '../../shared/error-message';
import { usePerson } from '../../shared/people';
import { usePlatform } from '../../shared/platform';
import { html, renderPrintPage } from '../../shared/print';
import { useRecord } from '../../shared/records/hooks';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Button, Card, ErrorBanner, MultiChoiceField, Text, useTheme } from '../../ui';

const CARD_HEADING = 'In an emergency';
const CHOICE_LABELS: Record<keyof CardSelection, string> = {
  cardFields: 'Show on the card',
  cardContactIds: 'Who to call',
};

/** The card is as wide as a bank card, and grows downward. */
function renderCardPage(name: string, lines: readonly CardLine[]): string {
  const rows = lines.map(
    ({ label, value }) => html`<div><b>${label}:</b> <span style="white-space: pre-line">${value}</span></div>`,
  );
  return renderPrintPage(html`
    <div
      class="box"
      style="box-sizing: border-box; width: 85.6mm; min-height: 54mm; font-size: 8.5pt; line-height: 1.3"
    >
      <b style="color: #a3341f">${CARD_HEADING}</b>
      <h1 style="margin: 0 0 0.3em; font-size: 13pt">${name}</h1>
      ${rows}
    </div>
    <p>Cut this out, and keep it in a wallet, a school bag or on the fridge.</p>
  `);
}

function CardEditor({ record }: { record: VaultRecord<Medical> }) {
  const session = useSession();
  const { exporter } = usePlatform();
  const { colors } = useTheme();
  const { name } = usePerson(record.data.personId);
  const [changes, setChanges] = useState<Partial<CardSelection>>();
  const medical = { ...record.data, ...changes };
  const options = getCardOptions(session, medical);
  const lines = listCardLines(session, medical);
  const print = useAction(async () => {
    if (changes) await updateRecord(session, record, changes);
    setChanges(undefined);
    await exporter.printHtml(renderCardPage(name, lines));
  });
  const choiceNames = canChooseCardLines(session, record) ? (['cardFields', 'cardContactIds'] as const) : [];
  const footer = (
    <>
      <ErrorBanner message={print.error} />
      <Button label="Print" icon={Printer} variant="primary" isBusy={print.isBusy} onPress={print.run} />
    </>
  );
  return (
    <Screen title="Emergency card" footer={footer}>
      <Card role="group" aria-label="Card" gap="xs" style={{ borderWidth: 2, borderColor: colors.primary }}>
        <Text variant="label" color="danger">
          {CARD_HEADING}
        </Text>
        <Text variant="heading">{name}</Text>
        {lines.map(({ key, label, value }) => (
          <Text key={key} variant="caption" color="text">
            <Text variant="label">{label}:</Text> {value}
          </Text>
        ))}
      </Card>
      <Text variant="caption">Anyone who finds the printed card can read it.</Text>
      {choiceNames
        .filter((choiceName) => options[choiceName].length > 0)
        .map((choiceName) => (
          <MultiChoiceField
            key={choiceName}
            label={CHOICE_LABELS[choiceName]}
            options={options[choiceName].map(({ key, label }) => ({ value: key, label }))}
            value={medical[choiceName]}
            onChange={(keys) => setChanges({ ...changes, [choiceName]: keys })}
          />
        ))}
    </Screen>
  );
}

export function CardScreen({ params }: { params: { id: string } | undefined }) {
  const record = useRecord(medicalKind, params?.id);
  if (record) return <CardEditor record={record} />;
  return (
    <Screen title="Emergency card">
      <ErrorBanner message={ERROR_MESSAGES['record-missing']} />
    </Screen>
  );
}
