import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { KEYBOARD_SCROLL_PROPS } from './keyboard';
import { Column, Row } from './layout';
import { Text, TEXT_STYLES } from './text';
import { MAX_CONTENT_WIDTH, SPACING, useTheme } from './theme';

export interface ScreenFrameProps {
  title: string;
  onBack?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays visible below the content, and above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** False when the content scrolls by itself, as a `List` does. */
  isScrollable?: boolean;
  isFullWidth?: boolean;
  children: ReactNode;
}

/** The shell handles safe areas and the keyboard around every screen. */
export function ScreenFrame({
  title,
  onBack,
  actions,
  footer,
  floatingAction,
  isScrollable = true,
  isFullWidth,
  children,
}: ScreenFrameProps) {
  const { colors } = useTheme();
  const width = isFullWidth ? undefined : styles.limitedWidth;
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <Row gap="xs" style={[styles.header, width, !onBack && styles.rootHeader]}>
        {onBack && <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />}
        <Text variant="title" numberOfLines={2} style={[styles.title, onBack && TEXT_STYLES.heading]}>
          {title}
        </Text>
        {actions}
      </Row>
      <View style={styles.body}>
        {/* It comes before the content, so that a keyboard or screen reader reaches it without passing every row. */}
        {floatingAction ? <View style={styles.floatingAction}>{floatingAction}</View> : null}
        {isScrollable ? (
          <ScrollView
            {...KEYBOARD_SCROLL_PROPS}
            contentContainerStyle={[styles.content, width, floatingAction ? styles.aboveFloatingAction : undefined]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, width]}>{children}</View>
        )}
      </View>
      {footer ? (
        <Column gap="sm" style={[styles.footer, width]}>
          {footer}
        </Column>
      ) : null}
    </View>
  );
}

/** A screen without a header, whose content sits in the middle. */
export function CenteredScreen({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      {...KEYBOARD_SCROLL_PROPS}
      contentContainerStyle={styles.centered}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  limitedWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { minHeight: 68, padding: SPACING.sm },
  rootHeader: { paddingLeft: SPACING.lg + SPACING.xs },
  title: { flex: 1 },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  aboveFloatingAction: { paddingBottom: 96 },
  floatingAction: { position: 'absolute', zIndex: 1, right: SPACING.lg, bottom: SPACING.lg },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  centered: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
});
