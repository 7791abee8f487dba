import type * as z from 'zod';
import { useAppForm, validateWith } from './form';
import { useNavigation } from './navigation';

interface RenameFormProps {
  label: string;
  name: string;
  /** Checks an object with a `name` field. */
  schema: z.ZodType;
  saveName: (name: string) => Promise<void>;
}

/** A screen that changes one name, which the whole family sees. */
export function RenameForm({ label, name, schema, saveName }: RenameFormProps) {
  const { goBack } = useNavigation();
  const form = useAppForm({
    defaultValues: { name },
    ...validateWith(schema),
    onSubmit: ({ value }) => saveName(value.name).then(goBack),
  });
  return (
    <form.AppForm>
      <form.Screen title="Rename">
        <form.AppField name="name">
          {(field) => (
            <field.Text label={label} hint="Everyone in the family sees it." autoCapitalize="words" autoFocus />
          )}
        </form.AppField>
      </form.Screen>
    </form.AppForm>
  );
}
