import { findKind } from '../kinds/registry';
import { type ArchivedRecord, listArchivedFiles } from './format';

const IRREGULAR_LABELS = new Map([
  ['capsule', 'Time capsules'],
  ['event-reply', 'Event replies'],
  ['imported-passwords', 'Earlier passwords'],
  ['medical', 'Medical information'],
  ['person', 'People'],
  ['reminder-state', 'Reminder ticks'],
]);

/** Turns `emergency-contact` or `birthDate` into words. */
export function formatIdentifier(identifier: string): string {
  const words = identifier
    .replace(/-|(?=[A-Z])/g, ' ')
    .trim()
    .toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getKindLabel(kindName: string): string {
  return IRREGULAR_LABELS.get(kindName) ?? `${formatIdentifier(kindName)}s`;
}

/** Counts records and their files. */
export class ArchiveSummary {
  recordCount = 0;
  fileCount = 0;
  fileBytes = 0;
  hasLogins = false;
  private readonly countsByLabel = new Map<string, number>();

  addRecord(record: ArchivedRecord, files: readonly { size: number }[] = listArchivedFiles(record)): void {
    const kind = findKind(record.kind);
    const label = kind ? getKindLabel(kind.name) : 'Other items';
    this.countsByLabel.set(label, (this.countsByLabel.get(label) ?? 0) + 1);
    this.hasLogins ||= kind?.side === 'logins';
    this.recordCount++;
    this.fileCount += files.length;
    for (const { size } of files) this.fileBytes += size;
  }

  listKindCounts(): { label: string; count: number }[] {
    return [...this.countsByLabel]
      .map(([label, count]) => ({ label, count }))
      .sort((a, b) => (a.label < b.label ? -1 : 1));
  }
}
