import { canEditRecord, updateRecord, type VaultRecord } from '@vault/core';
import { formatWifiQrPayload, listDetailFields, type Login, toAbsoluteUrl } from '@vault/core/logins';
import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useAction, useShowError } from '../../shared/async-state';
import { usePlatform } from '../../shared/platform';
import type { DetailProps } from '../../shared/records/kind-view';
import { useSession } from '../../shared/session';
import {
  Button,
  Card,
  Column,
  DetailRow,
  ErrorBanner,
  IconButton,
  QrCode,
  Row,
  RowGroup,
  SwitchRow,
  Text,
} from '../../ui';
import { PasswordHistory } from './password-history';
import { TotpRow } from './totp-row';
import { CopyButton, ValueRow } from './value-rows';

function UrlRow({ url }: { url: string }) {
  const { links } = usePlatform();
  const showError = useShowError();
  const openUrl = () => void links.openUrl(toAbsoluteUrl(url)).catch(showError);
  return (
    <DetailRow
      label="Website"
      value={url}
      trailing={
        <Row gap="none">
          <IconButton label={`Open ${url}`} icon={ExternalLink} onPress={openUrl} />
          <CopyButton label={url} value={url} />
        </Row>
      }
    />
  );
}

function LoginValues({ login }: { login: Login }) {
  const { username, password, totp, urls, fields, notes, folder } = login;
  const details = listDetailFields(login);
  if ([details, username, password, totp, urls, fields, notes, folder].every(({ length }) => length === 0)) {
    return (
      <Card>
        <Text color="textMuted">Nothing is saved here yet.</Text>
      </Card>
    );
  }
  return (
    <RowGroup>
      {details.map(({ name, ...field }) => (
        <ValueRow key={name} {...field} />
      ))}
      <ValueRow label="Username" value={username} />
      <ValueRow label="Password" value={password} isHidden />
      <TotpRow totp={totp} />
      {urls.map((url, index) => (
        <UrlRow key={index} url={url} />
      ))}
      {fields.map(({ label, value, isHidden }, index) => (
        <ValueRow key={index} label={label || 'Field'} value={value} isHidden={isHidden} />
      ))}
      <ValueRow label="Notes" value={notes} />
      <DetailRow label="Folder" value={folder} />
    </RowGroup>
  );
}

function WifiCode({ networkName, password }: { networkName: string; password: string }) {
  const [isShown, setIsShown] = useState(false);
  if (!isShown) return <Button label="Show code to join" icon={QrCodeIcon} onPress={() => setIsShown(true)} />;
  return (
    <Card align="center">
      <QrCode label={`Code to join ${networkName}`} value={formatWifiQrPayload(networkName, password)} />
      <Text variant="caption" align="center">
        A guest points their phone’s camera at this to join.
      </Text>
      <Button label="Hide code" variant="plain" isCompact onPress={() => setIsShown(false)} />
    </Card>
  );
}

function FavoriteSwitch({ record }: { record: VaultRecord<Login> }) {
  const session = useSession();
  const save = useAction((isFavorite: boolean) => updateRecord(session, record, { isFavorite }));
  return (
    <RowGroup>
      <Column padding="sm">
        <SwitchRow label="Favourite" value={record.data.isFavorite} isDisabled={save.isBusy} onChange={save.run} />
        <ErrorBanner message={save.error} />
      </Column>
    </RowGroup>
  );
}

export function LoginDetail({ record, isSnapshot }: DetailProps<Login>) {
  const session = useSession();
  const { details, password } = record.data;
  if (isSnapshot) return <LoginValues login={record.data} />;
  return (
    <>
      <LoginValues login={record.data} />
      {details.networkName ? <WifiCode networkName={details.networkName} password={password} /> : null}
      {canEditRecord(session, record) && <FavoriteSwitch record={record} />}
      <PasswordHistory record={record} />
    </>
  );
}
