import {
  ADDRESS_SCHEMAS,
  type AddressChannel,
  type Channel,
  chooseChannelRoute,
  confirmAddressRoute,
  confirmationCodeSchema,
  type NotificationSettings,
  readNotificationSettingsRoute,
  removeAddressRoute,
  sendConfirmationCodeRoute,
  setPushTokenRoute,
} from '@vault/protocol/notifications';
import * as z from 'zod';
import { InputError } from '../errors';
import type { Session } from '../session';

const REFUSAL_MESSAGES: Record<AddressChannel, string> = {
  email: 'The mail server refused that address. Check it and try again.',
  whatsapp: 'WhatsApp refused a message to that number. Check it and try again.',
};

/** Drops the trunk prefix of "+44 (0)20", separators, and the direction marks that address books add to a copy. */
function normalizePhoneNumber(text: string): string {
  return text.replace(/\(0\)|[\s()./\-\u2010-\u2015\u202a-\u202e]/g, '').replace(/^00/, '+');
}

/** Accepts an address as members type it. */
export const TYPED_ADDRESS_SCHEMAS = {
  email: z.string().trim().pipe(ADDRESS_SCHEMAS.email),
  whatsapp: z.string().transform(normalizePhoneNumber).pipe(ADDRESS_SCHEMAS.whatsapp),
};

export const typedCodeSchema = z
  .string()
  .transform((text) => text.replace(/\s/g, ''))
  .pipe(confirmationCodeSchema);

export function readNotificationSettings(session: Session): Promise<NotificationSettings> {
  return session.api.call(readNotificationSettingsRoute, {});
}

/** The server refuses email and WhatsApp until their address is confirmed. */
export function chooseChannel(session: Session, channel: Channel): Promise<NotificationSettings> {
  return session.api.call(chooseChannelRoute, { channel });
}

/** Voids any earlier code of `channel`. An address that is already confirmed stays in use meanwhile. */
export async function sendConfirmationCode(
  session: Session,
  channel: AddressChannel,
  typedAddress: string,
): Promise<void> {
  const address = TYPED_ADDRESS_SCHEMAS[channel].parse(typedAddress);
  const { result } = await session.api.call(sendConfirmationCodeRoute, { channel, address });
  if (result === 'refused') throw new InputError(REFUSAL_MESSAGES[channel]);
}

export async function confirmAddress(
  session: Session,
  channel: AddressChannel,
  typedCode: string,
): Promise<NotificationSettings> {
  return session.api.call(confirmAddressRoute, { channel, code: typedCodeSchema.parse(typedCode) });
}

export function removeAddress(session: Session, channel: AddressChannel): Promise<NotificationSettings> {
  return session.api.call(removeAddressRoute, { channel });
}

/** A null `token` stops push delivery to this device. */
export async function setPushToken(session: Session, token: string | null): Promise<void> {
  await session.api.call(setPushTokenRoute, { token });
}
