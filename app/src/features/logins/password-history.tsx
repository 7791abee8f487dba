import type { VaultRecord } from '@vault/core';
import { listPasswordHistory, type Login } from '@vault/core/logins';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useCallback, useState } from 'react';
import { useLoadedValue } from '../../shared/async-state';
import { useSession } from '../../shared/session';
import { ErrorBanner, formatCount, formatDate, ListRow, RowGroup, Text } from '../../ui';
import { ValueRow } from './value-rows';

/** Renders nothing if the password has never changed. */
export function PasswordHistory({ record }: { record: VaultRecord<Login> }) {
  const session = useSession();
  const [isExpanded, setIsExpanded] = useState(false);
  const { value: history = [], error } = useLoadedValue(
    useCallback(() => listPasswordHistory(session, record), [session, record]),
  );
  if (history.length === 0) return <ErrorBanner message={error} />;
  return (
    <RowGroup>
      <ListRow
        icon={History}
        title="Password history"
        subtitle={formatCount(history.length, 'earlier password')}
        trailing={
          <Text variant="label" color="primary">
            {isExpanded ? 'Hide' : 'Show'}
          </Text>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        history.map(({ password, replacedAt }, index) => (
          <ValueRow
            key={index}
            label={replacedAt ? `Used until ${formatDate(replacedAt)}` : 'Earlier password'}
            value={password}
            isHidden
          />
        ))}
    </RowGroup>
  );
}
