import { canEditRecord, type DocumentData, updateRecord, type VaultRecord } from '@vault/core';
import { suggestDetails, type Suggestions } from '@vault/core/documents';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useCallback, useState } from 'react';
import { useAction, useLoadedValue } from '../../shared/async-state';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { type DocumentFacts, useKindViews } from '../../shared/records/kind-view';
import { useSession } from '../../shared/session';
import { Button, DetailRow, ErrorBanner, formatDay, Row, RowGroup, Section } from '../../ui';

export const DATE_FIELDS = [
  { name: 'date', label: 'Date' },
  { name: 'expiryDate', label: 'Expiry date' },
] as const;

function isLocaleMonthFirst(): boolean {
  return /12.*31/.test(formatDay('2000-12-31', { day: 'numeric', month: 'numeric' }));
}

/** Keeps the previous suggestions until the next are ready, so that the form does not jump while the text is typed. */
export function useSuggestions(text: string): Suggestions {
  const { value } = useLoadedValue(
    useCallback(() => suggestDetails(text, { isMonthFirst: isLocaleMonthFirst() }), [text]),
  );
  const [latest, setLatest] = useState<Suggestions>({});
  if (value && value !== latest) setLatest(value);
  return latest;
}

/** Goes below a form field, and offers what was read for it. */
export function SuggestionButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Row>
      <Button label={`Use ${label}`} icon={ScanText} isCompact onPress={onPress} />
    </Row>
  );
}

function formatTotal(total: string, currency: string | undefined): string {
  return Number(total).toLocaleString(
    undefined,
    currency ? { style: 'currency', currency } : { minimumFractionDigits: 2 },
  );
}

function LinkedRecordButtons({ facts }: { facts: DocumentFacts }) {
  const openNewRecordForm = useOpenNewRecordForm();
  const buttons = useKindViews().flatMap(
    ({ kind, label, documentDraftLabel = label, icon, createDraftFromDocument }) => {
      const draft = createDraftFromDocument?.(facts);
      if (!draft) return [];
      const onPress = () => openNewRecordForm(kind, draft);
      return (
        <Button
          key={kind.name}
          label={`Add ${documentDraftLabel.toLowerCase()}`}
          icon={icon}
          isCompact
          onPress={onPress}
        />
      );
    },
  );
  return (
    buttons.length > 0 && (
      <Row gap="sm" wrap>
        {buttons}
      </Row>
    )
  );
}

/** What the text suggests for a saved document. Nothing is stored until the member accepts it. */
export function DocumentSuggestions({ record }: { record: VaultRecord<DocumentData> }) {
  const session = useSession();
  const accept = useAction((changes: Partial<DocumentData>) => updateRecord(session, record, changes));
  const suggestions = useSuggestions(record.data.ocrText);
  const { total, currency } = suggestions;
  const { title, date = suggestions.date, expiryDate = suggestions.expiryDate } = record.data;
  const dateRows = DATE_FIELDS.flatMap(({ name, label }) => {
    const day = suggestions[name];
    if (!day || record.data[name]) return [];
    const acceptDay = () => accept.run({ [name]: day });
    const button = (
      <Button
        label="Use"
        accessibilityLabel={`Use this ${label.toLowerCase()}`}
        isCompact
        isDisabled={accept.isBusy}
        onPress={acceptDay}
      />
    );
    return (
      <DetailRow key={name} label={label} value={formatDay(day)} trailing={canEditRecord(session, record) && button} />
    );
  });
  return (
    <>
      {(total !== undefined || dateRows.length > 0) && (
        <Section title="Found in the text">
          <RowGroup>
            <DetailRow label="Total" value={total && formatTotal(total, currency)} />
            {dateRows}
          </RowGroup>
          <ErrorBanner message={accept.error} />
        </Section>
      )}
      <LinkedRecordButtons facts={{ documentId: record.id, title, date, expiryDate, total, currency }} />
    </>
  );
}
