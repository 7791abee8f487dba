import { randomInt } from 'node:crypto';
import { assertRule, DAY_MS, HOUR_MS, ProtocolError } from '@vault/protocol';
import { CONFIRMATION_CODE } from '@vault/protocol/notifications';
import { getNow, type ServerContext } from '../context';
import { runTransaction } from '../database/connection';
import { countAttempt } from '../http/attempts';
import { computeDigest, encryptAddress } from './delivery-key';
import type { ConfirmationCode } from './senders';
import { findAddressSender } from './settings';
import type { AddressOwner } from './tables';

const MEMBER_SEND_LIMIT = { maxCount: 5, windowMs: HOUR_MS };
/** Keeps several accounts from flooding one stranger's address. */
const ADDRESS_SEND_LIMIT = { maxCount: 10, windowMs: DAY_MS };

function generateCode(): ConfirmationCode {
  const { digitCount } = CONFIRMATION_CODE;
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0') as ConfirmationCode;
}

function computeCodeDigest(context: ServerContext, { memberId, channel }: AddressOwner, code: string): string {
  return computeDigest(context, `code/${memberId}/${channel}/${code}`);
}

/** Replaces the owner's pending confirmation, and sends its code to `address`. */
export async function sendConfirmationCode(
  context: ServerContext,
  owner: AddressOwner,
  address: string,
): Promise<'sent' | 'refused'> {
  const send = findAddressSender(context, owner.channel);
  assertRule(send, 'unavailable', `Channel ${owner.channel} has no sender`);
  const addressDigest = computeDigest(context, `address/${address.toLowerCase()}`);
  await countAttempt(context, { key: `confirmation/${owner.memberId}/${owner.channel}`, ...MEMBER_SEND_LIMIT });
  await countAttempt(context, { key: `confirmation/${addressDigest}`, ...ADDRESS_SEND_LIMIT });

  const code = generateCode();
  const pending = {
    addressCipher: await encryptAddress(context, owner, address),
    codeDigest: computeCodeDigest(context, owner, code),
    attemptCount: 0,
    expiresAt: new Date(context.clock.getTime() + CONFIRMATION_CODE.lifetimeMs),
  };
  await context.db
    .insertInto('addressConfirmations')
    .values({ ...owner, ...pending })
    .onConflict((conflict) => conflict.columns(['memberId', 'channel']).doUpdateSet(pending))
    .execute();
  try {
    return await send({ type: 'confirmation', to: address, code });
  } catch (error) {
    context.log.warn({ err: error, channel: owner.channel }, 'A confirmation code could not be sent');
    throw new ProtocolError('unavailable', `The sender of channel ${owner.channel} failed`);
  }
}

export async function confirmAddress(context: ServerContext, owner: AddressOwner, code: string): Promise<void> {
  // The attempt commits before the code is compared, so concurrent guesses cannot exceed the limit.
  const { numUpdatedRows } = await context.db
    .updateTable('addressConfirmations')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where((eb) => eb.and(owner))
    .where('expiresAt', '>', getNow(context))
    .where('attemptCount', '<', CONFIRMATION_CODE.maxAttemptCount)
    .executeTakeFirst();
  assertRule(numUpdatedRows === 1n, 'expired', `Channel ${owner.channel} has no unexpired code with attempts left`);

  await runTransaction(context.db, async (db) => {
    const confirmed = await db
      .deleteFrom('addressConfirmations')
      .where((eb) => eb.and({ ...owner, codeDigest: computeCodeDigest(context, owner, code) }))
      .returning('addressCipher')
      .executeTakeFirst();
    assertRule(confirmed, 'wrong-code', 'The confirmation code does not match');
    await db
      .insertInto('deliveryAddresses')
      .values({ ...owner, ...confirmed })
      .onConflict((conflict) =>
        conflict.columns(['memberId', 'channel']).doUpdateSet({ ...confirmed, wasRefused: false }),
      )
      .execute();
  });
}

export async function deleteExpiredConfirmations(context: ServerContext): Promise<void> {
  await context.db.deleteFrom('addressConfirmations').where('expiresAt', '<=', getNow(context)).execute();
}
