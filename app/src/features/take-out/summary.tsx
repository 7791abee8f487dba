import type { ArchiveSummary } from '@vault/core/take-out';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Card, formatByteCount, formatCount, IconDisc, Row, Section, Text } from '../../ui';

export function describeSummary({ recordCount, fileCount, fileBytes }: ArchiveSummary): string {
  const items = formatCount(recordCount, 'item');
  return fileCount === 0 ? items : `${items} and ${formatCount(fileCount, 'file')} (${formatByteCount(fileBytes)})`;
}

export function KindCounts({ title, summary }: { title: string; summary: ArchiveSummary }) {
  if (summary.recordCount === 0) return null;
  return (
    <Section title={title}>
      <Card role="list" gap="xs">
        {summary.listKindCounts().map(({ label, count }) => (
          <Row key={label} role="listitem" justify="space-between">
            <Text>{label}</Text>
            <Text variant="strong">{count.toLocaleString()}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

interface OutcomeCardProps {
  heading: string;
  isComplete: boolean;
  children: ReactNode;
}

export function OutcomeCard({ heading, isComplete, children }: OutcomeCardProps) {
  return (
    <Card role="status">
      <Row>
        <IconDisc icon={isComplete ? Check : CircleAlert} tone={isComplete ? 'primary' : 'warning'} />
        <Text variant="heading">{heading}</Text>
      </Row>
      {children}
    </Card>
  );
}
