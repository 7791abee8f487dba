import { useState } from 'react';
import { getErrorMessage } from './error-message';
import { useDiscardGuard } from './form';

/**
 * The state of a field that is submitted repeatedly, such as a message box. The field empties at once, so that typing
 * can continue, and gets its text back if `saveText` rejects.
 */
export function useTextSubmission(saveText: (text: string) => Promise<unknown>) {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const hasText = text.trim() !== '';
  useDiscardGuard(hasText, () => false);

  function submitText(): void {
    if (!hasText) return;
    setText('');
    setError(undefined);
    saveText(text).catch((cause: unknown) => {
      setText((laterText) => `${text} ${laterText}`.trim());
      setError(getErrorMessage(cause));
    });
  }

  return { text, setText, error, submitText };
}
