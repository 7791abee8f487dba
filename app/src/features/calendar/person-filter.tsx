import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { toPersonOption, useHousehold } from '../../shared/people';
import { Button, ChipGroup, IconButton, Sheet, Text } from '../../ui';

interface PersonFilterProps {
  personId: string | undefined;
  onChange: (personId: string | undefined) => void;
}

export function PersonFilter({ personId, onChange }: PersonFilterProps) {
  const people = useHousehold();
  const [isOpen, setIsOpen] = useState(false);
  const name = people.find(({ id }) => id === personId)?.name;

  function choosePerson(chosenId: string | undefined): void {
    onChange(chosenId);
    setIsOpen(false);
  }

  return (
    <>
      {name ? (
        <Button
          label={name}
          accessibilityLabel={`Filter by person: ${name}`}
          icon={ListFilter}
          isCompact
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <IconButton label="Filter by person" icon={ListFilter} onPress={() => setIsOpen(true)} />
      )}
      <Sheet title="Whose plans?" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ChipGroup
          label="Person"
          options={[{ value: undefined, label: 'Everyone' }, ...people.map(toPersonOption)]}
          value={personId}
          onChange={choosePerson}
        />
        <Text variant="caption">Plans for the whole family are always shown.</Text>
      </Sheet>
    </>
  );
}
