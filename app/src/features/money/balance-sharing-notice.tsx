import { NoAccessNotice, type NoAccessNoticeProps } from '../../shared/records/no-access-notice';

export function BalanceSharingNotice(props: Omit<NoAccessNoticeProps, 'consequence'>) {
  return <NoAccessNotice {...props} consequence="the balances that they see will leave it out" />;
}
