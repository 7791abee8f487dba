import type { ReactNode } from 'react';
import { type FlexAlignType, type FlexStyle, View, type ViewProps } from 'react-native';
import { Text } from './text';
import { RADIUS, SPACING, type Spacing, useIsTextLarge, useTheme } from './theme';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: FlexAlignType;
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space along the parent's main axis. */
  grow?: boolean;
}

export function Column({ gap = 'md', padding, align, justify, grow, style, ...props }: StackProps) {
  const layout = {
    gap: SPACING[gap],
    padding: padding && SPACING[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...props} style={[layout, grow && { flex: 1, minWidth: 0 }, style]} />;
}

export function Row({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Column {...props} align={align} style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]} />
  );
}

export function Card({ padding = 'lg', style, ...props }: StackProps) {
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
  };
  return <Column {...props} padding={padding} style={[surface, style]} />;
}

/** A card of `ListRow`s. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card gap="none" padding="xs">
      {children}
    </Card>
  );
}

export function Section({ title, action, children }: { title: string; action?: ReactNode; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap={useIsTextLarge()} style={{ paddingLeft: SPACING.xs }}>
        <Text variant="heading">{title}</Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}
