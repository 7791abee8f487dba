import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { KEYBOARD_SCROLL_PROPS } from './keyboard';
import { Row } from './layout';
import { ListRow, type ListRowProps } from './list-row';
import { Text } from './text';
import { RADIUS, SPACING, useIsWide, useTheme } from './theme';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  /** Also called for Escape, the Android back button and a tap outside. */
  onClose: () => void;
  /** iOS only: runs once the sheet has left the screen. */
  onDismissed?: () => void;
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centred dialog on a wide screen. */
export function Sheet({ title, isOpen, onClose, onDismissed, children }: SheetProps) {
  const { colors } = useTheme();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isOpen}
      transparent
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.backdrop }, isWide && styles.wideBackdrop]}
      >
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.background, paddingBottom: insets.bottom },
            isWide && styles.widePanel,
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text variant="heading">{title}</Text>
            <IconButton label="Close" icon={X} onPress={onClose} />
          </Row>
          <ScrollView {...KEYBOARD_SCROLL_PROPS} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

export type SheetAction = Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> & { onPress: () => void };

export function ActionSheet({
  actions,
  ...sheet
}: Pick<SheetProps, 'title' | 'isOpen' | 'onClose'> & { actions: readonly SheetAction[] }) {
  const chosenAction = useRef<SheetAction>(undefined);

  function runChosenAction(): void {
    chosenAction.current?.onPress();
    chosenAction.current = undefined;
  }

  function chooseAction(action: SheetAction): void {
    chosenAction.current = action;
    sheet.onClose();
    // iOS cannot present a picker or another sheet until this one has gone.
    if (Platform.OS !== 'ios') runChosenAction();
  }

  return (
    <Sheet {...sheet} onDismissed={runChosenAction}>
      <View style={styles.actions}>
        {actions.map((action) => (
          <ListRow key={action.title} {...action} trailing={null} onPress={() => chooseAction(action)} />
        ))}
      </View>
    </Sheet>
  );
}

const PANEL_RADIUS = RADIUS.card + SPACING.sm;

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  wideBackdrop: { justifyContent: 'center', alignItems: 'center' },
  panel: { zIndex: 1, maxHeight: '88%', borderTopLeftRadius: PANEL_RADIUS, borderTopRightRadius: PANEL_RADIUS },
  widePanel: { width: 460, borderRadius: PANEL_RADIUS },
  header: { paddingLeft: SPACING.xl, paddingRight: SPACING.md, paddingTop: SPACING.md },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingTop: SPACING.sm },
  actions: { marginHorizontal: -SPACING.md },
});
