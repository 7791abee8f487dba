import { canEditRecord, type DocumentData, updateRecord, type VaultRecord } from '@vault/core';
import { type DocumentFacts, getDocumentFacts, isFieldUnset } from '@vault/core/documents';
import { useAction } from '../../shared/async-state';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { useKindViews } from '../../shared/records/kind-view';
import { useSession } from '../../shared/session';
import { Button, DetailRow, ErrorBanner, Row, RowGroup, Section } from '../../ui';
import { FIELD_LABELS, formatSuggestion, useSuggestions } from './suggestions';

function formatTotal(total: string, currency: string | undefined): string {
  return Number(total).toLocaleString(
    undefined,
    currency ? { style: 'currency', currency } : { minimumFractionDigits: 2 },
  );
}

function LinkedRecordButtons({ facts, isDisabled }: { facts: DocumentFacts; isDisabled: boolean }) {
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
          isDisabled={isDisabled}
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
  const { ocrText, pages, readingDeviceId } = record.data;
  const { suggestions, isLoading } = useSuggestions(ocrText);
  const isReading = readingDeviceId === session.deviceId && pages.some(({ isUnread }) => isUnread);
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
      <LinkedRecordButtons facts={getDocumentFacts(session, record, suggestions)} isDisabled={isReading || isLoading} />
    </>
  );
}
