import { personKind } from '@vault/core';
import { buildFamilyGraph, describeLifespan, type FamilyGraph } from '@vault/core/tree';
import { useMemo } from 'react';
import { useRecords } from '../../shared/records/hooks';
import type { Option } from '../../ui';

export function useFamilyGraph(): FamilyGraph {
  const people = useRecords(personKind);
  return useMemo(() => buildFamilyGraph(people), [people]);
}

/** Everyone but `excludedId`, most recently changed first. The years tell namesakes apart. */
export function usePersonOptions(excludedId: string | undefined): Option<string>[] {
  const people = useRecords(personKind);
  return useMemo(
    () =>
      people
        .filter(({ id }) => id !== excludedId)
        .map(({ id, data }) => ({
          value: id,
          label: [data.name, describeLifespan(data)].filter(Boolean).join(' · '),
          shortLabel: data.name,
        })),
    [people, excludedId],
  );
}
