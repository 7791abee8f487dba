import { useShowToast } from '../ui';
import { usePlatform } from './platform';

/** Copies text and says so. With `clearAfterSeconds` the text is a secret, and is cleared after that time. */
export function useCopy(): (text: string, clearAfterSeconds?: number) => void {
  const { clipboard } = usePlatform();
  const showToast = useShowToast();
  const condition = clipboard.canClearInBackground ? '' : ', or when you come back to this page';
  return (text, clearAfterSeconds) => {
    const copying = clearAfterSeconds ? clipboard.copySecret(text, clearAfterSeconds * 1000) : clipboard.copyText(text);
    copying.then(
      () =>
        showToast({
          message: clearAfterSeconds ? `Copied. It clears in ${clearAfterSeconds} seconds${condition}.` : 'Copied',
        }),
      () => showToast({ message: 'Couldn’t copy. Allow clipboard access and try again.' }),
    );
  };
}
