import type { VaultRecord } from '@vault/core';
import { getDisplayHost, type Login } from '@vault/core/logins';
import { memo } from 'react';
import { RecordRow } from '../../shared/records/record-row';
import { Avatar, Column, IconDisc, Row } from '../../ui';
import { CATEGORY_VIEWS } from './categories';
import { CopyButton } from './value-rows';

/** The second line of a row. It never contains a secret. */
export function describeLogin({ category, username, urls: [url], details }: Login): string {
  const lastDigits = details.cardNumber?.replace(/\D/g, '').slice(-4);
  const descriptions = {
    website: username || (url && getDisplayHost(url)),
    bank: details.bankName,
    card: lastDigits && `Card ending ${lastDigits}`,
    wifi: details.networkName,
    note: undefined,
  };
  return descriptions[category] || CATEGORY_VIEWS[category].label;
}

/** Drawn locally: fetching a site's icon would tell the site, or an icon service, what is in the vault. */
export function LoginThumbnail({ record: { data } }: { record: VaultRecord<Login> }) {
  return data.category === 'website' ? (
    <Avatar name={data.title} colorIndex={data.title.charCodeAt(0) + data.title.length} />
  ) : (
    <IconDisc icon={CATEGORY_VIEWS[data.category].icon} />
  );
}

export const LoginRow = memo(function LoginRow({ record }: { record: VaultRecord<Login> }) {
  const { title, password } = record.data;
  return (
    <Row gap="none">
      <Column grow>
        <RecordRow record={record} />
      </Column>
      {password ? <CopyButton label={`password for ${title}`} value={password} /> : null}
    </Row>
  );
});
