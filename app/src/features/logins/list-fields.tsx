import type { LoginField } from '@vault/core/logins';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Button, Card, Column, IconButton, Row, SwitchRow, TextField } from '../../ui';
import { SecretField, VERBATIM_INPUT } from './secret-field';

interface ListFieldProps<Item> {
  value: Item[];
  onChange: (value: Item[]) => void;
}

function replaceItem<Item>(items: Item[], index: number, replacement: Item): Item[] {
  return items.map((item, itemIndex) => (itemIndex === index ? replacement : item));
}

function removeItem<Item>(items: Item[], index: number): Item[] {
  return items.filter((_, itemIndex) => itemIndex !== index);
}

function AddButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Row>
      <Button label={label} icon={Plus} isCompact onPress={onPress} />
    </Row>
  );
}

export function UrlListField({ value, onChange }: ListFieldProps<string>) {
  const urls = value.length > 0 ? value : [''];
  return (
    <Column gap="sm">
      {urls.map((url, index) => {
        const label = index === 0 ? 'Website' : `Website ${index + 1}`;
        const removeUrl = () => onChange(removeItem(urls, index));
        return (
          <TextField
            key={index}
            label={label}
            inputMode="url"
            {...VERBATIM_INPUT}
            value={url}
            onChange={(text) => onChange(replaceItem(urls, index, text))}
            trailing={urls.length > 1 && <IconButton label={`Remove ${label}`} icon={X} onPress={removeUrl} />}
          />
        );
      })}
      {urls.every(Boolean) && <AddButton label="Add another website" onPress={() => onChange([...urls, ''])} />}
    </Column>
  );
}

export function CustomFieldList({ value: fields, onChange }: ListFieldProps<LoginField>) {
  return (
    <Column gap="sm">
      {fields.map((field, index) => {
        const name = `Field ${index + 1}`;
        const ValueField = field.isHidden ? SecretField : TextField;
        const updateField = (changes: Partial<LoginField>) =>
          onChange(replaceItem(fields, index, { ...field, ...changes }));
        const removeField = () => onChange(removeItem(fields, index));
        return (
          <Card key={index}>
            <TextField
              label={`${name} name`}
              value={field.label}
              onChange={(label) => updateField({ label })}
              trailing={<IconButton label={`Remove ${name}`} icon={X} onPress={removeField} />}
            />
            <ValueField
              label={`${name} value`}
              {...VERBATIM_INPUT}
              multiline={field.value.includes('\n')}
              value={field.value}
              onChange={(value) => updateField({ value })}
            />
            <SwitchRow
              label="Hide like a password"
              value={field.isHidden}
              onChange={(isHidden) => updateField({ isHidden })}
            />
          </Card>
        );
      })}
      <AddButton label="Add a field" onPress={() => onChange([...fields, { label: '', value: '', isHidden: false }])} />
    </Column>
  );
}
