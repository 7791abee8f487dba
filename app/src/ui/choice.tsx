import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getPressedOpacity } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Selectable } from './selectable';
import { Text } from './text';
import { Field, type FieldProps } from './text-field';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useIsWide, useTheme } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
  /** What a closed `SelectField` shows instead of `label`. */
  shortLabel?: string;
  leading?: ReactNode;
  isDisabled?: boolean;
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ label, leading, role, isSelected, isDisabled, onPress }: ChipProps) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primarySoft, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Selectable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        leading ? styles.afterLeading : undefined,
        colorStyle,
        getPressedOpacity(pressed, isDisabled),
      ]}
    >
      {leading}
      <Text variant="label" color={isSelected ? 'primary' : 'textMuted'} numberOfLines={2}>
        {label}
      </Text>
      {role === 'checkbox' && isSelected && <Icon icon={Check} color="primary" size={16} />}
    </Selectable>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice among a few. `label` is for screen readers. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChoiceProps<Value> & { isScrollable?: boolean }) {
  // A mouse cannot scroll sideways, so a wide layout wraps instead.
  const isWide = useIsWide();
  const chips = (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="sm"
      wrap={!isScrollable || isWide}
      style={!isScrollable && styles.wrappingGroup}
    >
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          {...option}
          role="radio"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!isScrollable) return chips;
  if (isWide) return <View style={styles.inset}>{chips}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

export function ChoiceField<Value>({ hint, error, ...props }: FieldProps & ChoiceProps<Value>) {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <ChipGroup {...props} />
    </Field>
  );
}

export interface MultiChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

export function MultiChoiceField<Value>({ options, value, onChange, ...field }: MultiChoiceFieldProps<Value>) {
  const toggleValue = (item: Value) =>
    onChange(value.includes(item) ? value.filter((other) => other !== item) : [...value, item]);
  return (
    <Field {...field}>
      <Row role="group" aria-label={field.label} gap="sm" wrap>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            {...option}
            role="checkbox"
            isSelected={value.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isStruckWhenChecked?: boolean;
  isDisabled?: boolean;
}

function ToggleRow({
  role,
  label,
  hint,
  value,
  onChange,
  isDisabled,
  isStruckWhenChecked,
  before,
  after,
}: ToggleProps & { role: 'checkbox' | 'radio' | 'switch'; before?: ReactNode; after?: ReactNode }) {
  return (
    <Selectable
      role={role}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.toggleRow, getPressedOpacity(pressed, isDisabled)]}
    >
      {before}
      <Column gap="none" grow>
        {isStruckWhenChecked && value ? (
          <Text color="textMuted" style={styles.struck}>
            {label}
          </Text>
        ) : (
          <Text>{label}</Text>
        )}
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Column>
      {after}
    </Selectable>
  );
}

export function CheckboxRow({ role = 'checkbox', ...props }: ToggleProps & { role?: 'checkbox' | 'radio' }) {
  const { colors } = useTheme();
  const colorStyle = props.value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.borderStrong };
  const mark = (
    <View style={[styles.mark, colorStyle, role === 'radio' && { borderRadius: RADIUS.pill }]}>
      {props.value && <Icon icon={Check} color="onPrimary" size={18} />}
    </View>
  );
  return <ToggleRow {...props} role={role} before={mark} />;
}

export function SwitchRow(props: ToggleProps) {
  const { colors } = useTheme();
  const track = (
    <View
      style={[
        styles.track,
        {
          backgroundColor: props.value ? colors.primary : colors.borderStrong,
          alignItems: props.value ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </View>
  );
  return <ToggleRow {...props} role="switch" after={track} />;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE + SPACING.sm,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  afterLeading: { paddingLeft: SPACING.sm },
  wrappingGroup: { maxWidth: '100%' },
  inset: { paddingHorizontal: SPACING.lg },
  // The vertical padding keeps the focus ring from being clipped.
  scroller: { flexGrow: 0, flexShrink: 0, marginVertical: -SPACING.xs },
  scrollerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  toggleRow: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xs },
  struck: { textDecorationLine: 'line-through' },
  mark: { width: 26, height: 26, borderRadius: 8, borderWidth: 2, alignItems: 'center', justifyContent: 'center' },
  track: { width: 52, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 26, height: 26, borderRadius: RADIUS.pill },
});
