import type { Member } from '@vault/core';

/** `member` is undefined for a person of the household who has no account. */
export function describeRole(member: Member | undefined): string {
  if (!member) return 'Without a phone';
  if (member.departedAt !== undefined) return 'Former member';
  return member.role === 'founder' ? 'Founder' : 'Member';
}
