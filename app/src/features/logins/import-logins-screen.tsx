import { loginKind, planLoginImport } from '@vault/core/logins';
import { ImportPreview } from '../../shared/imports/import-preview';
import { ImportScreen } from '../../shared/imports/import-screen';
import { Banner, ListRow, RowGroup, Text } from '../../ui';
import { describeLogin } from './login-row';

const SOURCES = [
  { title: 'Chrome, Firefox or Apple Passwords', subtitle: 'Choose Export passwords, which makes a CSV file.' },
  { title: 'Bitwarden', subtitle: 'Export as .json, not encrypted. CSV works too.' },
  { title: '1Password', subtitle: 'Export as 1PUX. CSV works too.' },
  { title: 'LastPass or Dashlane', subtitle: 'Export as CSV. There’s no need to unpack a ZIP.' },
  { title: 'KeePass', subtitle: 'Export as XML. CSV works too.' },
  { title: 'Proton Pass', subtitle: 'Export as ZIP, without PGP. CSV works too.' },
  {
    title: 'Your own spreadsheet',
    subtitle: 'Save as “CSV UTF-8”, with columns such as Title, Username and Password.',
  },
];

export function ImportLoginsScreen() {
  return (
    <ImportScreen
      title="Import logins"
      parseFile={planLoginImport}
      renderPreview={(plan) => (
        <ImportPreview
          plan={plan}
          kind={loginKind}
          noun={['login']}
          getSubtitle={describeLogin}
          reportContent={
            <Banner
              tone="warning"
              message="Now delete the exported file. Anyone who opens it can read your passwords."
            />
          }
        />
      )}
    >
      <Text>Export your logins from where they are now, then choose that file.</Text>
      <RowGroup>
        {SOURCES.map((source) => (
          <ListRow key={source.title} {...source} />
        ))}
      </RowGroup>
    </ImportScreen>
  );
}
