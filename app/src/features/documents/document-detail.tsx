import { type DocumentData, getPerson } from '@vault/core';
import { countPages, findFile, locatePage } from '@vault/core/documents';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useSessionWithPeople } from '../../shared/people';
import type { DetailProps } from '../../shared/records/kind-view';
import { Button, Card, DetailRow, formatDay, formatList, IconButton, Row, RowGroup, Section, Text } from '../../ui';
import { ReadingStatus } from './background-reading';
import { DocumentSuggestions } from './detail-suggestions';
import { ExportButtons, KeepOfflineSwitch } from './file-actions';
import { PagePreview } from './page-preview';

const COLLAPSED_TEXT_LENGTH = 300;

function Pager({ index, count, onChange }: { index: number; count: number; onChange: (index: number) => void }) {
  return (
    <Row justify="center">
      <IconButton
        label="Previous page"
        icon={ChevronLeft}
        isDisabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="label">{`Page ${index + 1} of ${count}`}</Text>
      <IconButton
        label="Next page"
        icon={ChevronRight}
        isDisabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </Row>
  );
}

function DocumentFields({ data: { category, date, expiryDate, taggedPersonIds } }: { data: DocumentData }) {
  const session = useSessionWithPeople();
  if (!category && !date && !expiryDate && taggedPersonIds.length === 0) return null;
  return (
    <RowGroup>
      <DetailRow label="Category" value={category} />
      <DetailRow label="Tagged" value={formatList(taggedPersonIds.map((id) => getPerson(session, id).name))} />
      <DetailRow label="Date" value={date && formatDay(date)} />
      <DetailRow label="Expiry date" value={expiryDate && formatDay(expiryDate)} />
    </RowGroup>
  );
}

function DocumentText({ record, isSnapshot }: DetailProps<DocumentData>) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { ocrText, pages } = record.data;
  const isPending = !isSnapshot && pages.some(({ isUnread }) => isUnread);
  const isCollapsed = !isExpanded && ocrText.length > COLLAPSED_TEXT_LENGTH;
  return (
    <Section title="Text">
      <Card>
        {isPending && <ReadingStatus record={record} />}
        {ocrText !== '' && (
          <Text selectable>{isCollapsed ? `${ocrText.slice(0, COLLAPSED_TEXT_LENGTH)}…` : ocrText}</Text>
        )}
        {ocrText === '' && !isPending && <Text color="textMuted">No text was found.</Text>}
        {isCollapsed && (
          <Button label="Show all the text" variant="plain" isCompact onPress={() => setIsExpanded(true)} />
        )}
      </Card>
    </Section>
  );
}

export function DocumentDetail({ record, isSnapshot }: DetailProps<DocumentData>) {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const pageCount = countPages(record.data.pages);
  const pageIndex = Math.min(requestedIndex, pageCount - 1);
  const position = locatePage(record.data.pages, pageIndex);
  const file = findFile(record.files, position?.fileId);
  return (
    <>
      {pageCount > 1 && <Pager index={pageIndex} count={pageCount} onChange={setRequestedIndex} />}
      {position && file && (
        <PagePreview label={`Page ${pageIndex + 1}`} file={file} indexInFile={position.indexInFile} />
      )}
      {file && !isSnapshot && <ExportButtons record={record} shownFile={file} />}
      {!isSnapshot && <DocumentSuggestions record={record} />}
      <DocumentFields data={record.data} />
      <DocumentText record={record} isSnapshot={isSnapshot} />
      {!isSnapshot && <KeepOfflineSwitch record={record} />}
    </>
  );
}
