import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { createContext, type ReactNode, use, useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconComponent, IconDisc } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { getToneColors, RADIUS, SPACING, type Tone, useTheme } from './theme';

export interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
}

const IsInStripContext = createContext(false);

/** Stacks banners edge to edge, across the top of the app. */
export function BannerStrip({ children }: { children: ReactNode }) {
  return (
    <IsInStripContext value>
      <View style={{ gap: 1 }}>{children}</View>
    </IsInStripContext>
  );
}

export function Banner({
  message,
  tone = 'primary',
  icon = tone === 'primary' ? Info : CircleAlert,
  action,
}: BannerProps) {
  const { background } = getToneColors(useTheme(), tone);
  const style = {
    backgroundColor: background,
    borderRadius: use(IsInStripContext) ? 0 : RADIUS.field,
    paddingLeft: SPACING.lg,
    paddingRight: action ? 0 : SPACING.lg,
  };
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} gap="none" justify="flex-end" wrap style={style}>
      <Row style={{ flexGrow: 1, flexShrink: 1, flexBasis: 190, paddingVertical: SPACING.md }}>
        <Icon icon={icon} color={tone} size={20} />
        <Text variant="caption" color="text">
          {message}
        </Text>
      </Row>
      {action && <Button {...action} variant="plain" isCompact />}
    </Row>
  );
}

/** Renders nothing without a message. */
export function ErrorBanner({ message, onRetry }: { message?: string; onRetry?: () => void }) {
  // A phone's screen reader does not announce the alert role.
  useEffect(() => void (message && AccessibilityInfo.announceForAccessibility(message)), [message]);
  return message ? (
    <Banner tone="danger" message={message} action={onRetry && { label: 'Try again', onPress: onRetry }} />
  ) : null;
}

export function Badge({ label, tone = 'primary' }: { label: string; tone?: Tone }) {
  const { background } = getToneColors(useTheme(), tone);
  return (
    <View
      style={{
        backgroundColor: background,
        borderRadius: RADIUS.pill,
        paddingHorizontal: SPACING.md,
        paddingVertical: 2,
      }}
    >
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: {
  icon: IconComponent;
  title: string;
  message?: string;
  children?: ReactNode;
}) {
  return (
    <Column align="center" justify="center" padding="xl" style={{ flexGrow: 1 }}>
      <IconDisc icon={icon} size={80} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center" style={{ maxWidth: 380 }}>
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

export function ProgressBar({ label, fraction, tone = 'primary' }: { label: string; fraction: number; tone?: Tone }) {
  const { foreground, background } = getToneColors(useTheme(), tone);
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 10, borderRadius: RADIUS.pill, backgroundColor: background, overflow: 'hidden' }}
    >
      <View style={{ flex: 1, width: `${percent}%`, borderRadius: RADIUS.pill, backgroundColor: foreground }} />
    </View>
  );
}

export function Spinner({ label = 'Loading' }: { label?: string }) {
  const { colors } = useTheme();
  return (
    <Column justify="center" padding="xl" style={{ flexGrow: 1 }}>
      <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
    </Column>
  );
}
