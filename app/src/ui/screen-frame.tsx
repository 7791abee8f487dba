import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { KEYBOARD_SCROLL_PROPS } from './keyboard';
import { Column, Row } from './layout';
import { Text, TEXT_STYLES } from './text';
import { MAX_CONTENT_WIDTH, SPACING, useFontScale, useIsWide, useTheme } from './theme';

/** The header does not scroll, so its title grows less than other text, as in the system's navigation bars. */
const MAX_HEADER_FONT_SCALE = 1.3;
/** The number of characters that fit in the header's two lines on a small phone. */
const MAX_HEADER_TITLE_LENGTH = { besideActions: 24, alone: 44 };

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

function useScrollOverflow() {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  const scrollProps: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onContentSizeChange: (_, height) => setContentHeight(height),
    // Content without a control can be scrolled by keyboard only if the scroll view takes the focus.
    tabIndex: isOverflowing ? 0 : undefined,
  };
  return { isOverflowing, scrollProps };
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
  const { isOverflowing, scrollProps } = useScrollOverflow();
  const fontScale = Math.min(useFontScale(), MAX_HEADER_FONT_SCALE);
  const isWide = useIsWide();
  const maxTitleLength = MAX_HEADER_TITLE_LENGTH[actions && !isWide ? 'besideActions' : 'alone'] / fontScale;
  const isTitleInContent = isScrollable && title.length > maxTitleLength;
  // At the bottom of a tall window, the button would be far from a short form.
  const isFooterBelowContent = isWide && isScrollable && Boolean(footer);
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <Row gap="xs" style={[styles.header, width, !onBack && styles.rootHeader]}>
        {onBack && <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />}
        <View style={styles.title}>
          {!isTitleInContent && (
            <Text
              variant="title"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={onBack && TEXT_STYLES.heading}
            >
              {title}
            </Text>
          )}
        </View>
        {actions}
      </Row>
      <View style={isFooterBelowContent ? styles.fittedBody : styles.body}>
        {/* It comes before the content, so that a keyboard or screen reader reaches it without passing every row. */}
        {floatingAction ? <View style={styles.floatingAction}>{floatingAction}</View> : null}
        {isScrollable ? (
          <ScrollView
            {...KEYBOARD_SCROLL_PROPS}
            {...scrollProps}
            contentContainerStyle={[styles.content, width, floatingAction ? styles.aboveFloatingAction : undefined]}
          >
            {isTitleInContent && (
              <Text variant="title" style={styles.titleInContent}>
                {title}
              </Text>
            )}
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.body, width]}>{children}</View>
        )}
      </View>
      {footer ? (
        <View style={{ borderTopWidth: 1, borderColor: isOverflowing ? colors.border : colors.background }}>
          <Column gap="sm" style={[styles.footer, width]}>
            {footer}
          </Column>
        </View>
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
  header: { minHeight: 68, padding: SPACING.sm, paddingRight: SPACING.lg },
  rootHeader: { paddingLeft: SPACING.lg + SPACING.xs },
  title: { flex: 1 },
  titleInContent: { ...TEXT_STYLES.heading, flexShrink: 0, paddingHorizontal: SPACING.xs },
  body: { flex: 1 },
  fittedBody: { flexShrink: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  aboveFloatingAction: { paddingBottom: 96 },
  floatingAction: { position: 'absolute', zIndex: 1, maxWidth: '90%', right: SPACING.lg, bottom: SPACING.lg },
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
