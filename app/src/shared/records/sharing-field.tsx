import type { Access, Kind, Sharing, VaultRecord } from '@vault/core';
import { useState } from 'react';
import { ChipGroup, ChoiceField, Column, MultiChoiceField, type Option, Row, Text } from '../../ui';
import { toPersonOption, useMembers } from '../people';
import { useSession } from '../session';
import { describeSharing, isPrivate } from './sharing';

type Scope = 'private' | 'members' | 'everyone';

const ACCESS_OPTIONS: Option<Access>[] = [
  { value: 'edit', label: 'Can edit' },
  { value: 'view', label: 'View only' },
];

interface SharingFieldProps {
  kind: Kind;
  /** Absent for a new record. */
  record?: VaultRecord;
  value: Sharing;
  onChange: (sharing: Sharing) => void;
}

/** Shows who will see a record, and lets its owner choose. Holds pass through unchanged. */
export function SharingField({ kind, record, value, onChange }: SharingFieldProps) {
  const session = useSession();
  const others = useMembers().filter(({ id }) => id !== session.memberId);
  const [isChoosingMembers, setIsChoosingMembers] = useState(false);
  const description = describeSharing(session, value, record?.ownerId);
  if (record && record.ownerId !== session.memberId) return <Text variant="caption">{description}</Text>;

  const scope: Scope = value.everyone ? 'everyone' : isChoosingMembers || !isPrivate(value) ? 'members' : 'private';
  const scopeOptions: Option<Scope>[] = [
    { value: 'private', label: 'Only me' },
    { value: 'members', label: 'Choose members', isDisabled: others.length === 0 },
    ...(kind.side === 'vault' ? [{ value: 'everyone' as const, label: 'Everyone' }] : []),
  ];

  function setScope(next: Scope): void {
    setIsChoosingMembers(next === 'members');
    if (next !== scope) onChange({ ...value, everyone: next === 'everyone' ? 'edit' : null, members: {} });
  }

  function setMemberIds(memberIds: string[]): void {
    setIsChoosingMembers(true);
    onChange({ ...value, members: Object.fromEntries(memberIds.map((id) => [id, value.members[id] ?? 'edit'])) });
  }

  return (
    <Column>
      <ChoiceField
        label="Who can see this"
        hint={description}
        options={scopeOptions}
        value={scope}
        onChange={setScope}
      />
      {value.everyone && (
        <ChipGroup
          label="What everyone may do"
          options={ACCESS_OPTIONS}
          value={value.everyone}
          onChange={(everyone) => onChange({ ...value, everyone, members: {} })}
        />
      )}
      {scope === 'members' && (
        <MultiChoiceField
          label="Members"
          options={others.map(toPersonOption)}
          value={Object.keys(value.members)}
          onChange={setMemberIds}
        />
      )}
      {others.map(({ id, name }) => {
        const access = value.members[id];
        return (
          access && (
            <Row key={id} justify="space-between" wrap>
              <Text variant="strong">{name}</Text>
              <ChipGroup
                label={`What ${name} may do`}
                options={ACCESS_OPTIONS}
                value={access}
                onChange={(next) => onChange({ ...value, members: { ...value.members, [id]: next } })}
              />
            </Row>
          )
        );
      })}
    </Column>
  );
}
