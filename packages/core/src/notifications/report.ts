import { ADDRESS_SCHEMAS, readReportAddressRoute, sendReportRoute } from '@vault/protocol/notifications';
import * as z from 'zod';
import type { Session } from '../session';

export const REPORT_REASONS = ['Abuse or harassment', 'Illegal content', 'Something else'] as const;

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  description: z.string().trim().min(1, 'Say what happened.').max(4_000, 'Keep this under 4,000 characters.'),
  replyAddress: z
    .string()
    .trim()
    .refine(
      (address) => address === '' || ADDRESS_SCHEMAS.email.safeParse(address).success,
      'Enter an email address, or leave this empty.',
    ),
});
export type Report = z.infer<typeof reportSchema>;

/** The whole body of the mail. The screen shows this same text before the member sends it. */
export function formatReport({ reason, description, replyAddress }: Report): string {
  const paragraphs = [
    `Reason: ${reason}`,
    description.trim(),
    replyAddress.trim() && `Reply to: ${replyAddress.trim()}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

/** `address` is absent when the server cannot mail reports. */
export function readReportAddress(session: Session): Promise<{ address?: string }> {
  return session.api.call(readReportAddressRoute, {});
}

export async function sendReport(session: Session, report: Report): Promise<void> {
  await session.api.call(sendReportRoute, { text: formatReport(reportSchema.parse(report)) });
}
