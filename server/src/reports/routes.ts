import { assertRule, DAY_MS } from '@vault/protocol';
import { readReportAddressRoute, sendReportRoute } from '@vault/protocol/notifications';
import type { ServerContext, Subject } from '../context';
import { countAttempt } from '../http/attempts';

const REPORT_LIMIT = { maxCount: 10, windowMs: DAY_MS };

/** Mails `text` as it is: nothing identifies the member, and the report is not stored. */
async function sendReport(context: ServerContext, memberId: string, text: string): Promise<void> {
  const { mailSender, settings, log } = context;
  assertRule(mailSender && settings.operatorEmail, 'unavailable', 'Reports need a mail sender and operatorEmail');
  await countAttempt(context, { key: `report/${memberId}`, ...REPORT_LIMIT });
  const result = await mailSender
    .sendMail({ type: 'content-report', to: settings.operatorEmail, text })
    .catch((error: unknown) => log.warn({ err: error }, 'A content report could not be sent'));
  assertRule(result === 'sent', 'unavailable', 'The mail server did not accept the report');
}

export const reportsSubject: Subject = {
  registerRoutes(router, context) {
    router.addRoute(readReportAddressRoute, () =>
      Promise.resolve({ address: context.mailSender && context.settings.operatorEmail }),
    );

    router.addRoute(sendReportRoute, async ({ text }, { memberId }) => {
      await sendReport(context, memberId, text);
      return {};
    });
  },
};
