import {
  DEFAULT_GENERATOR_OPTIONS,
  generatePassword,
  GENERATOR_LIMITS,
  type GeneratorOptions,
} from '@vault/core/logins';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback, useState } from 'react';
import { useLoadedValue } from '../../shared/async-state';
import { useCopy } from '../../shared/clipboard';
import { usePlatform } from '../../shared/platform';
import { Screen } from '../../shared/screen';
import { Button, Card, ChipGroup, Column, ErrorBanner, IconButton, type Option, Row, SwitchRow, Text } from '../../ui';
import { StrengthMeter } from './strength-meter';
import { CLIPBOARD_CLEAR_SECONDS } from './value-rows';

const TYPE_OPTIONS: Option<GeneratorOptions['type']>[] = [
  { value: 'password', label: 'Password' },
  { value: 'passphrase', label: 'Passphrase' },
];

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

function Stepper({ label, value, min, max, onChange }: StepperProps) {
  const unit = label.toLowerCase();
  return (
    <Row padding="xs" justify="space-between" wrap>
      <Text>{label}</Text>
      <Row>
        <IconButton
          label={`Fewer ${unit}`}
          icon={Minus}
          variant="secondary"
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="strong" align="center" aria-live="polite" style={{ minWidth: 28 }}>
          {value}
        </Text>
        <IconButton
          label={`More ${unit}`}
          icon={Plus}
          variant="secondary"
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Row>
  );
}

export function Generator({ actionLabel, onChoose }: { actionLabel: string; onChoose: (password: string) => void }) {
  const platform = usePlatform();
  const [options, setOptions] = useState(DEFAULT_GENERATOR_OPTIONS);
  const generated = useLoadedValue(useCallback(() => generatePassword(platform.crypto, options), [platform, options]));
  const password = generated.value ?? '';
  const isPassphrase = options.type === 'passphrase';

  function bindOption<Name extends keyof GeneratorOptions>(name: Name) {
    return {
      value: options[name],
      onChange: (value: GeneratorOptions[Name]) => setOptions({ ...options, [name]: value }),
    };
  }

  return (
    <>
      <Card gap="sm">
        <Row style={{ minHeight: 56 }}>
          <Text role="status" variant="code" style={{ flex: 1, minWidth: 0 }}>
            {password}
          </Text>
          <IconButton label="Make another" icon={RefreshCw} variant="secondary" onPress={generated.reload} />
        </Row>
        <StrengthMeter password={password} />
      </Card>
      <ErrorBanner message={generated.error} />
      <ChipGroup label="Type" options={TYPE_OPTIONS} {...bindOption('type')} />
      <Column gap="none">
        {isPassphrase ? (
          <Stepper label="Words" {...GENERATOR_LIMITS.wordCount} {...bindOption('wordCount')} />
        ) : (
          <Stepper label="Characters" {...GENERATOR_LIMITS.length} {...bindOption('length')} />
        )}
        <SwitchRow label="Capital letters" {...bindOption('hasUppercase')} />
        <SwitchRow label="Numbers" {...bindOption('hasDigits')} />
        {!isPassphrase && <SwitchRow label="Symbols" {...bindOption('hasSymbols')} />}
      </Column>
      <Button label={actionLabel} variant="primary" isDisabled={!password} onPress={() => onChoose(password)} />
    </>
  );
}

export function GeneratorScreen() {
  const copy = useCopy();
  return (
    <Screen title="Password generator">
      <Generator actionLabel="Copy" onChoose={(password) => copy(password, CLIPBOARD_CLEAR_SECONDS)} />
    </Screen>
  );
}
