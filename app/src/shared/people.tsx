import { getPerson, listHousehold, listMembers, type Person, personKind, type Session } from '@vault/core';
import { Avatar, MultiChoiceField, type MultiChoiceFieldProps, type Option } from '../ui';
import { useObservable } from './observable';
import { useRecords } from './records/hooks';
import { useSession } from './session';

/** The session, for a component that calls `getPerson` and must follow changes to people. */
export function useSessionWithPeople(): Session {
  const session = useSession();
  useObservable(session.family);
  useRecords(personKind);
  return session;
}

export function usePerson(personId: string): Person {
  return getPerson(useSessionWithPeople(), personId);
}

export function useMembers(): Person[] {
  return listMembers(useSessionWithPeople());
}

export function useHousehold(): Person[] {
  return listHousehold(useSessionWithPeople());
}

export function PersonAvatar({ personId, size }: { personId: string; size?: number }) {
  const { name, colorIndex } = usePerson(personId);
  return <Avatar name={name} colorIndex={colorIndex} size={size} />;
}

export function toPersonOption({ id, name, colorIndex }: Person): Option<string> {
  return { value: id, label: name, leading: <Avatar name={name} colorIndex={colorIndex} size={28} /> };
}

/** Picks any number of people from the household. */
export function PeopleField(props: Omit<MultiChoiceFieldProps<string>, 'options'>) {
  return <MultiChoiceField {...props} options={useHousehold().map(toPersonOption)} />;
}
