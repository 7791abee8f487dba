import { HOUR_MS } from '@vault/protocol';
import {
  finishRecoveryRoute,
  getRecoveryStatusRoute,
  readRecoveryEnvelopesRoute,
  startRecoveryRoute,
} from '@vault/protocol/recovery';
import type { Subject } from '../context';
import { cancelOpenApprovals } from '../devices/approvals';
import { countAttempt } from '../http/attempts';
import { finishRecovery, getRecoveryStatus, readRecoveryEnvelopes, startRecovery } from './requests';

const ATTEMPTS_PER_HOUR = 10;

export const recoverySubject: Subject = {
  registerRoutes(router, context) {
    router.addRoute(startRecoveryRoute, async (request, { address }) => {
      // Counted before the lookup, so that a correct guess above the limit is refused too.
      await countAttempt(context, { key: `recovery/${address}`, maxCount: ATTEMPTS_PER_HOUR, windowMs: HOUR_MS });
      return startRecovery(context, request);
    });
    router.addRoute(getRecoveryStatusRoute, ({ token }) => getRecoveryStatus(context, token));
    router.addRoute(readRecoveryEnvelopesRoute, ({ proof }) => readRecoveryEnvelopes(context, proof));
    router.addRoute(finishRecoveryRoute, (request) => finishRecovery(context, request));
  },

  async handleEvent(change, event) {
    switch (event.type) {
      // Retiring a credential takes a fresh passkey confirmation, as a sign-in does.
      case 'signed-in':
      case 'credential-retired':
      case 'account-deleted':
        return cancelOpenApprovals(change, 'recovery', [event.memberId]);
      case 'database-restored':
        return cancelOpenApprovals(
          change,
          'recovery',
          change.family.members.map(({ id }) => id),
        );
      default:
        return;
    }
  },
};
