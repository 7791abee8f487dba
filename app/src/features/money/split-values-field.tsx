import { computeUnassignedAmount, type ExpenseFormValues, formatMoney, previewShares } from '@vault/core/money';
import { PersonAvatar, usePerson } from '../../shared/people';
import { Card, Field, Row, Text, TextField } from '../../ui';

interface SplitValuesFieldProps {
  values: ExpenseFormValues;
  error?: string;
  onChange: (splitValues: ExpenseFormValues['splitValues']) => void;
}

function SplitValueRow({
  personId,
  share,
  values: { splitMethod, splitValues, currency },
  onChange,
}: SplitValuesFieldProps & { personId: string; share?: number }) {
  const { name } = usePerson(personId);
  const shareText = share === undefined ? '' : formatMoney(share, currency);
  if (splitMethod === 'equal') {
    return (
      <Row>
        <PersonAvatar personId={personId} size={28} />
        <Text style={{ flex: 1 }}>{name}</Text>
        <Text variant="strong">{shareText || '–'}</Text>
      </Row>
    );
  }
  const binding = {
    value: splitValues[personId] ?? '',
    onChange: (text: string) => onChange({ ...splitValues, [personId]: text }),
  };
  return splitMethod === 'exact' ? (
    <TextField label={`${name}’s amount`} inputMode="decimal" placeholder="0" {...binding} />
  ) : (
    <TextField label={`${name}’s shares`} inputMode="numeric" placeholder="1" hint={shareText} {...binding} />
  );
}

function describeUnassignedAmount(values: ExpenseFormValues): string | undefined {
  const amount = values.splitMethod === 'exact' ? computeUnassignedAmount(values) : 0;
  if (amount === 0) return undefined;
  return `${formatMoney(Math.abs(amount), values.currency)} ${amount > 0 ? 'left to give out' : 'too much'}`;
}

export function SplitValuesField({ values, error, onChange }: SplitValuesFieldProps) {
  if (values.splitAmong.length === 0) return null;
  const shares = previewShares(values);
  const hint = describeUnassignedAmount(values);
  return (
    <Field label="Each person’s part" hint={hint} error={error && hint ? `${error}: ${hint}` : error}>
      <Card>
        {values.splitAmong.map((personId) => (
          <SplitValueRow
            key={personId}
            personId={personId}
            share={shares?.get(personId)}
            values={values}
            onChange={onChange}
          />
        ))}
      </Card>
    </Field>
  );
}
