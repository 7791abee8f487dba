import { atom, useAtom, useSetAtom } from 'jotai';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo, Alert, type AlertButton, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { Row } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { RADIUS, SPACING, useIsWide, useTheme } from './theme';

const TOAST_DURATION_MS = { plain: 4_000, withAction: 8_000 };
/** Clears the tab bar and a screen's main button. */
const TOAST_BOTTOM_OFFSET = { narrow: 152, wide: 88 };

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

/** Unlike a second modal, the system's alert can appear over an open sheet on iOS. */
function showSystemAlert({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  resolve,
}: PendingConfirmation): void {
  const buttons: AlertButton[] = [
    { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
    { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
  ];
  Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
}

const toastAtom = atom<Toast>();
const confirmationAtom = atom<PendingConfirmation>();

export function useShowToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom);
}

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const setConfirmation = useSetAtom(confirmationAtom);
  return useCallback(
    (confirmation) =>
      new Promise((resolve) =>
        (Platform.OS === 'web' ? setConfirmation : showSystemAlert)({ ...confirmation, resolve }),
      ),
    [setConfirmation],
  );
}

function ToastOverlay() {
  const { colors } = useTheme();
  const [toast, setToast] = useAtom(toastAtom);
  const bottom = useSafeAreaInsets().bottom + TOAST_BOTTOM_OFFSET[useIsWide() ? 'wide' : 'narrow'];
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), TOAST_DURATION_MS[toast.action ? 'withAction' : 'plain']);
    return () => clearTimeout(timer);
  }, [toast, setToast]);

  function runAction(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <View role="status" style={[styles.toastArea, { bottom }]}>
      {toast && (
        <Row style={[styles.toast, { backgroundColor: colors.text }]}>
          <View style={styles.toastMessage}>
            <Text color="background">{toast.message}</Text>
          </View>
          {toast.action && <Button label={toast.action.label} isCompact onPress={runAction} />}
        </Row>
      )}
    </View>
  );
}

function ConfirmationOverlay() {
  const [confirmation, setConfirmation] = useAtom(confirmationAtom);
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, resolve } = confirmation;

  function closeDialog(isConfirmed: boolean): void {
    setConfirmation(undefined);
    resolve(isConfirmed);
  }

  return (
    <Sheet title={title} isOpen onClose={() => closeDialog(false)}>
      <Text>{message}</Text>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => closeDialog(true)} />
      <Button label={cancelLabel} variant="plain" onPress={() => closeDialog(false)} />
    </Sheet>
  );
}

/** Renders what `useShowToast` and `useConfirm` ask for. Mount it once, after the screens. */
export function Overlays() {
  return (
    <>
      <ToastOverlay />
      <ConfirmationOverlay />
    </>
  );
}

const styles = StyleSheet.create({
  toastArea: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: { maxWidth: '100%', padding: SPACING.sm, borderRadius: RADIUS.card + SPACING.sm, pointerEvents: 'box-none' },
  toastMessage: {
    flexShrink: 1,
    maxWidth: 480,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    pointerEvents: 'none',
  },
});
