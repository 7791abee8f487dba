import { canEditRecord, type DocumentData, updateRecord, type VaultRecord } from '@vault/core';
import { type DocumentFacts, getDocumentFacts, suggestDetails, type Suggestions } from '@vault/core/documents';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useCallback, useState } from 'react';
import { useAction, useLoadedValue } from '../../shared/async-state';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { useKindViews } from '../../shared/records/kind-view';
import { useSession } from '../../shared/session';
import { Button, DetailRow, ErrorBanner, formatDate, formatDay, Row, RowGroup, Section } from '../../ui';

const DEFAULT_TITLE_PREFIX = 'Scan of ';

export const FIELD_LABELS = { title: 'Title', date: 'Date', expiryDate: 'Expiry date' };
export type SuggestedField = keyof typeof FIELD_LABELS;

/** Lets a scan be saved before anything has been typed or read. */
export function createDefaultTitle(time: number): string {
  return DEFAULT_TITLE_PREFIX + formatDate(time);
}

export function isFieldUnset(value: string | undefined): boolean {
  return !value || value.startsWith(DEFAULT_TITLE_PREFIX);
}

export function formatSuggestion(name: SuggestedField, value: string): string {
  return name === 'title' ? `“${value}”` : formatDay(value);
}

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
  const fieldRows = (['title', 'date', 'expiryDate'] as const).flatMap((name) => {
    const suggested = suggestions[name];
    if (!suggested || !isFieldUnset(record.data[name])) return [];
    const value = formatSuggestion(name, suggested);
    const button = canEditRecord(session, record) && (
      <Button
        label="Use"
        accessibilityLabel={`Use ${value}`}
        isCompact
        isDisabled={accept.isBusy}
        onPress={() => accept.run({ [name]: suggested })}
      />
    );
    return <DetailRow key={name} label={FIELD_LABELS[name]} value={value} trailing={button} />;
  });
  return (
    <>
      {(total !== undefined || fieldRows.length > 0) && (
        <Section title="Found in the text">
          <RowGroup>
            <DetailRow label="Total" value={total && formatTotal(total, currency)} />
            {fieldRows}
          </RowGroup>
          <ErrorBanner message={accept.error} />
        </Section>
      )}
      <LinkedRecordButtons facts={getDocumentFacts(session, record, suggestions)} />
    </>
  );
}
