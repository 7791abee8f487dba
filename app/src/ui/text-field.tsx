import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode, type Ref, useEffect, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { IconButton } from './button';
import { useDelayedValue } from './delayed-value';
import { Icon } from './icon';
import { Column } from './layout';
import { Text, TEXT_STYLES } from './text';
import { RADIUS, SPACING, useTheme } from './theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="label" style={styles.inset}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={styles.inset}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" style={styles.inset}>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function useFieldBoxStyle({ hasError, isFocused }: { hasError?: boolean; isFocused?: boolean }): ViewStyle {
  const { colors } = useTheme();
  const borderColor = hasError ? colors.danger : isFocused ? colors.primary : colors.borderStrong;
  return {
    ...styles.box,
    backgroundColor: colors.surface,
    borderColor,
    boxShadow: isFocused ? `0 0 0 1.5px ${borderColor}` : undefined,
  };
}

interface InputBoxProps extends Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  hasError?: boolean;
  isMonospace?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: ViewStyle;
  ref?: Ref<TextInput>;
}

function InputBox({
  label,
  onChange,
  hasError,
  isMonospace,
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[useFieldBoxStyle({ hasError, isFocused }), trailing ? styles.beforeTrailing : undefined, boxStyle]}>
      {leading}
      <TextInput
        aria-label={label}
        // A browser may store autofill entries on disk, and may send text to a spelling service.
        autoComplete="off"
        importantForAutofill="no"
        spellCheck={false}
        placeholderTextColor={colors.textMuted}
        {...props}
        onChangeText={onChange}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          TEXT_STYLES[isMonospace ? 'code' : 'body'],
          styles.input,
          props.multiline ? styles.multiline : styles.singleLine,
          { color: colors.text },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & Omit<InputBoxProps, 'hasError'>;

export function TextField({ hint, error, ...props }: TextFieldProps) {
  return (
    <Field label={props.label} hint={hint} error={error}>
      <InputBox {...props} hasError={Boolean(error)} />
    </Field>
  );
}

/** Shows each keystroke at once. `onSearch`, which must be memoized, gets the trimmed text afterwards. */
export const SearchField = memo(function SearchField({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (query: string) => void;
}) {
  const [text, setText] = useState('');
  const query = useDelayedValue(text.trim());
  useEffect(() => onSearch(query), [onSearch, query]);
  return (
    <InputBox
      label={label}
      placeholder={label}
      value={text}
      onChange={setText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      boxStyle={styles.searchBox}
      leading={<Icon icon={Search} color="textMuted" size={20} />}
      trailing={text ? <IconButton label="Clear search" icon={X} onPress={() => setText('')} /> : undefined}
    />
  );
});

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.xs },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  beforeTrailing: { paddingRight: SPACING.xs },
  searchBox: { minHeight: 48, borderRadius: RADIUS.pill },
  // The box draws the focus ring.
  input: { flex: 1, minWidth: 0, paddingVertical: SPACING.md - 1, outlineStyle: 'solid', outlineWidth: 0 },
  // iOS clips a single line that has a line height.
  singleLine: { lineHeight: undefined },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
});
