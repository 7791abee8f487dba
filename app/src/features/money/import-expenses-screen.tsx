import {
  expenseKind,
  formatMoney,
  hasRepeatedMatch,
  isBalanceDifferent,
  planSplitwiseImport,
  readSplitwiseFile,
  type SplitwiseFile,
  type SplitwiseImport,
  suggestPersonMatches,
} from '@vault/core/money';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo, useState } from 'react';
import { ImportPreview } from '../../shared/imports/import-preview';
import { ImportScreen } from '../../shared/imports/import-screen';
import { useHousehold } from '../../shared/people';
import { useSession } from '../../shared/session';
import {
  Banner,
  type BannerProps,
  Card,
  formatDay,
  ListRow,
  type Option,
  RowGroup,
  Section,
  SelectField,
  Text,
} from '../../ui';

const BALANCE_BANNERS: Record<SplitwiseImport['balanceStatus'], BannerProps> = {
  matching: { icon: Check, message: 'These balances match the totals in the file.' },
  different: { tone: 'warning', message: 'Some balances differ from the totals in the file. Check what is left out.' },
  unverified: { message: 'The file has no “Total balance” row to compare these with.' },
};

function describeBalance(balance: number, currency: string): string {
  if (balance === 0) return 'Settled up';
  return `${balance > 0 ? 'Is owed' : 'Owes'} ${formatMoney(Math.abs(balance), currency)}`;
}

function BalanceCheck({ result: { balances, balanceStatus } }: { result: SplitwiseImport }) {
  if (balances.length === 0) return null;
  return (
    <Section title="Balances from this file">
      <Banner {...BALANCE_BANNERS[balanceStatus]} />
      <RowGroup>
        {balances.map((comparison, index) => {
          const { personName, currency, importedBalance, fileBalance = 0 } = comparison;
          const subtitle = describeBalance(importedBalance, currency);
          if (!isBalanceDifferent(comparison)) return <ListRow key={index} title={personName} subtitle={subtitle} />;
          const difference = `${subtitle}. The file says: ${describeBalance(fileBalance, currency)}`;
          return <ListRow key={index} title={personName} subtitle={difference} icon={CircleAlert} tone="warning" />;
        })}
      </RowGroup>
    </Section>
  );
}

function SplitwisePreview({ file }: { file: SplitwiseFile }) {
  const { memberId } = useSession();
  const household = useHousehold();
  const [matches, setMatches] = useState(() => suggestPersonMatches(file.personNames, household));
  const result = useMemo(() => planSplitwiseImport(file, matches, memberId), [file, matches, memberId]);
  const options: Option<string | null>[] = [
    ...household.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: 'Add as a new person' },
  ];
  return (
    <ImportPreview
      plan={result.plan}
      kind={expenseKind}
      noun={['item']}
      getSubtitle={({ amount, currency, date }) => `${formatMoney(amount, currency)} · ${formatDay(date)}`}
      validationError={hasRepeatedMatch(matches) ? 'Choose a different person for each name.' : undefined}
      reportContent={<BalanceCheck result={result} />}
    >
      <Section title="Who is who">
        <Card>
          {file.personNames.map((name, index) => (
            <SelectField
              key={index}
              label={name}
              options={options}
              value={matches[index] ?? null}
              onChange={(personId) => setMatches(matches.with(index, personId))}
            />
          ))}
        </Card>
      </Section>
      <BalanceCheck result={result} />
    </ImportPreview>
  );
}

export function ImportExpensesScreen() {
  return (
    <ImportScreen
      title="Import from Splitwise"
      parseFile={readSplitwiseFile}
      renderPreview={(file) => <SplitwisePreview file={file} />}
    >
      <Text>In Splitwise, open a group’s settings and choose “Export as spreadsheet”. Then choose that file here.</Text>
    </ImportScreen>
  );
}
