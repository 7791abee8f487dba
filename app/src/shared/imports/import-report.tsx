import type { Omission, ResolvedImport } from '@vault/core/imports';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Button, Card, ErrorBanner, formatCount, IconDisc, ListRow, Row, Text } from '../../ui';
import { ExpandableRows } from '../../ui/expandable-rows';
import { useNavigation } from '../navigation';
import { Screen } from '../screen';
import { useImportFlow } from './import-screen';

export type ItemNoun = readonly [singular: string, plural?: string];

export interface ImportOutcome {
  resolved: ResolvedImport;
  savedCount: number;
  errorMessage?: string;
}

export function describeDuplicates(duplicateCount: number, noun: ItemNoun): string {
  return `${formatCount(duplicateCount, ...noun)} skipped: already in your vault.`;
}

export function OmissionList({ title, omissions }: { title: string; omissions: readonly Omission[] }) {
  return (
    <ExpandableRows
      title={`${title} (${omissions.length.toLocaleString()})`}
      items={omissions}
      renderRow={({ item, reason }) => <ListRow title={item} subtitle={reason} icon={CircleAlert} tone="warning" />}
    />
  );
}

interface ImportReportProps {
  outcome: ImportOutcome;
  noun: ItemNoun;
  children: ReactNode;
}

export function ImportReport({ outcome: { resolved, savedCount, errorMessage }, noun, children }: ImportReportProps) {
  const { title, resetFlow } = useImportFlow();
  const { goBack = resetFlow } = useNavigation();
  const remainingCount = resolved.newRecords.length + resolved.updates.length - savedCount;
  const isComplete = remainingCount === 0;
  return (
    <Screen title={title} footer={<Button label="Done" variant="primary" onPress={goBack} />}>
      <Card role="status">
        <Row>
          <IconDisc icon={isComplete ? Check : CircleAlert} tone={isComplete ? 'primary' : 'warning'} />
          <Text variant="heading">{formatCount(savedCount, ...noun)} imported</Text>
        </Row>
        {resolved.duplicateCount > 0 && <Text>{describeDuplicates(resolved.duplicateCount, noun)}</Text>}
        {!isComplete && (
          <Text>
            The import stopped with {formatCount(remainingCount, ...noun)} to go. Import the same file again to add the
            rest.
          </Text>
        )}
      </Card>
      <ErrorBanner message={errorMessage} />
      {isComplete && children}
      <OmissionList title="Left out" omissions={resolved.omissions} />
    </Screen>
  );
}
