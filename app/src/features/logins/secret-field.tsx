import Dices from 'lucide-react-native/icons/dices';
import { useState } from 'react';
import { Column, IconButton, Row, Sheet, TextField, type TextFieldProps } from '../../ui';
import { Generator } from './generator';
import { StrengthMeter } from './strength-meter';
import { RevealButton, useReveal } from './value-rows';

/** Keeps the keyboard from changing a value or adding it to its dictionary. */
export const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SecretField({ trailing, ...props }: TextFieldProps) {
  const reveal = useReveal();
  // A single-line input would drop the line breaks of a value such as a private key.
  const isMultiline = props.value.includes('\n');
  return (
    <TextField
      {...VERBATIM_INPUT}
      {...props}
      isMonospace
      secureTextEntry={!reveal.isRevealed}
      multiline={isMultiline && reveal.isRevealed}
      readOnly={isMultiline && !reveal.isRevealed}
      trailing={
        <Row gap="none">
          <RevealButton label={props.label} {...reveal} />
          {trailing}
        </Row>
      }
    />
  );
}

export function PasswordField({ value, onChange }: Pick<TextFieldProps, 'value' | 'onChange'>) {
  const [isGeneratorOpen, setIsGeneratorOpen] = useState(false);

  function choosePassword(password: string): void {
    onChange(password);
    setIsGeneratorOpen(false);
  }

  return (
    <Column gap="xs">
      <SecretField
        label="Password"
        value={value}
        onChange={onChange}
        trailing={<IconButton label="Generate a password" icon={Dices} onPress={() => setIsGeneratorOpen(true)} />}
      />
      {value ? <StrengthMeter password={value} /> : null}
      <Sheet title="Generate a password" isOpen={isGeneratorOpen} onClose={() => setIsGeneratorOpen(false)}>
        <Generator actionLabel="Use this password" onChoose={choosePassword} />
      </Sheet>
    </Column>
  );
}
