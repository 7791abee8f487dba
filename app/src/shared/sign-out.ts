import { useConfirm } from '../ui';
import { type Action, useAction } from './async-state';
import { useClient } from './session';

export function useSignOut(): Action<[]> {
  const client = useClient();
  const confirm = useConfirm();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Sign out of this device?',
      message:
        'The vault is removed from this device. Changes that haven’t synced yet are still delivered. You’ll need your passkey or recovery code to come back.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await client.signOut();
  });
}
