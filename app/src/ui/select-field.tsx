import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { getPressedOpacity } from './button';
import { CheckboxRow, type ChoiceProps } from './choice';
import { Icon, type IconComponent } from './icon';
import { Sheet } from './sheet';
import { Text } from './text';
import { Field, type FieldProps, SearchField, useFieldBoxStyle } from './text-field';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;
const MAX_SHOWN_OPTIONS = 40;

interface PickerButtonProps {
  label: string;
  valueLabel?: string;
  icon: IconComponent;
  hasError: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerButton({ label, valueLabel, icon, hasError, onPress }: PickerButtonProps) {
  const boxStyle = useFieldBoxStyle({ hasError });
  const text = valueLabel ?? 'Choose';
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={({ pressed }) => [boxStyle, getPressedOpacity(pressed)]}
    >
      <Text color={valueLabel ? 'text' : 'textMuted'} style={{ flex: 1 }}>
        {text}
      </Text>
      <Icon icon={icon} color="textMuted" size={20} />
    </Pressable>
  );
}

/** One choice among many, in a sheet. A long list gets a search field, so put the likely options first. */
export function SelectField<Value>({ options, value, onChange, ...field }: FieldProps & ChoiceProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const selected = options.find((option) => option.value === value);
  const matches = options.filter(({ label }) => label.toLowerCase().includes(query.toLowerCase()));

  function closeSheet(): void {
    setIsOpen(false);
    setQuery('');
  }

  return (
    <Field {...field}>
      <PickerButton
        label={field.label}
        valueLabel={selected?.shortLabel ?? selected?.label}
        icon={ChevronDown}
        hasError={Boolean(field.error)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={field.label} isOpen={isOpen} onClose={closeSheet}>
        {options.length > MAX_OPTIONS_WITHOUT_SEARCH && <SearchField label="Search" onSearch={setQuery} />}
        <View role="radiogroup" aria-label={field.label}>
          {matches.slice(0, MAX_SHOWN_OPTIONS).map((option) => (
            <CheckboxRow
              key={String(option.value)}
              role="radio"
              label={option.label}
              isDisabled={option.isDisabled}
              value={option.value === value}
              onChange={() => {
                onChange(option.value);
                closeSheet();
              }}
            />
          ))}
        </View>
        {matches.length === 0 && <Text color="textMuted">Nothing matches. Try another spelling.</Text>}
        {matches.length > MAX_SHOWN_OPTIONS && <Text variant="caption">Search to see more.</Text>}
      </Sheet>
    </Field>
  );
}
