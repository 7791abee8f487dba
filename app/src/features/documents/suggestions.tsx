import { DEFAULT_TITLE_PREFIX, suggestDetails, type Suggestions } from '@vault/core/documents';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useCallback, useState } from 'react';
import { useLoadedValue } from '../../shared/async-state';
import { Button, formatDate, formatDay, Row } from '../../ui';

export const FIELD_LABELS = { title: 'Title', date: 'Date', expiryDate: 'Expiry date' };
export type SuggestedField = keyof typeof FIELD_LABELS;

/** Lets a scan be saved before anything has been typed or read. */
export function createDefaultTitle(time: number): string {
  return DEFAULT_TITLE_PREFIX + formatDate(time);
}

export function formatSuggestion(name: SuggestedField, value: string): string {
  return name === 'title' ? `“${value}”` : formatDay(value);
}

function isLocaleMonthFirst(): boolean {
  return /12.*31/.test(formatDay('2000-12-31', { day: 'numeric', month: 'numeric' }));
}

/** Keeps the previous suggestions until the next are ready, so that the form does not jump while the text is typed. */
export function useSuggestions(text: string): { suggestions: Suggestions; isLoading: boolean } {
  const { value, error } = useLoadedValue(
    useCallback(() => suggestDetails(text, { isMonthFirst: isLocaleMonthFirst() }), [text]),
  );
  const [latest, setLatest] = useState<Suggestions>({});
  if (value && value !== latest) setLatest(value);
  return { suggestions: latest, isLoading: !value && !error };
}

/** Goes below a form field, and offers what was read for it. */
export function SuggestionButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Row>
      <Button label={`Use ${label}`} icon={ScanText} isCompact onPress={onPress} />
    </Row>
  );
}
