import { CURRENCY_CODES, findCurrencyName, getLocaleCurrency, listUsedCurrencies } from '@vault/core/money';
import { useMemo } from 'react';
import { Column, type Option, Row } from '../ui';
import { withFieldGroup } from './form';
import { useSession } from './session';

const COMMON_CURRENCIES = ['EUR', 'GBP', 'USD'];

function toCurrencyOption(code: string): Option<string> {
  const name = findCurrencyName(code);
  return { value: code, shortLabel: code, label: name ? `${code} · ${name}` : code };
}

export const AMOUNT_FIELDS = { amount: 'amount', currency: 'currency' } as const;

/** An amount beside its currency. Pass `AMOUNT_FIELDS` as `fields`. */
export const AmountFields = withFieldGroup({
  defaultValues: { amount: '', currency: '' },
  render: function AmountFieldGroup({ group }) {
    const session = useSession();
    const options = useMemo(() => {
      const codes = [...listUsedCurrencies(session), getLocaleCurrency(), ...COMMON_CURRENCIES, ...CURRENCY_CODES];
      return [...new Set(codes)].map(toCurrencyOption);
    }, [session]);
    return (
      <Row align="flex-start" wrap>
        <Column style={{ flexGrow: 3, flexBasis: 150 }}>
          <group.AppField name="amount">{(field) => <field.Text label="Amount" inputMode="decimal" />}</group.AppField>
        </Column>
        <Column style={{ flexGrow: 1, minWidth: 120 }}>
          <group.AppField name="currency">
            {(field) => <field.Select label="Currency" options={options} />}
          </group.AppField>
        </Column>
      </Row>
    );
  },
});
