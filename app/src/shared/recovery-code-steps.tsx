import type { PendingRecoveryCode } from '@vault/core';
import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button, Card, Column, ErrorBanner, formatDate, Row, ScreenFrame, Text, TextField } from '../ui';
import { useAction } from './async-state';
import { useCopy } from './clipboard';
import { usePlatform, useScreenshotBlock } from './platform';
import { html, renderPrintPage } from './print';

const CLIPBOARD_CLEAR_SECONDS = 60;

function CodeCard({ label, groups }: { label: string; groups: string[] }) {
  const half = Math.ceil(groups.length / 2);
  return (
    <Card role="group" aria-label={label} padding="xl">
      <Text variant="code" align="center" style={{ fontSize: 24, lineHeight: 40 }}>
        {groups.slice(0, half).join(' ')}
        {'\n'}
        {groups.slice(half).join(' ')}
      </Text>
    </Card>
  );
}

function ShowCodeStep({ code, onContinue }: { code: string; onContinue: () => void }) {
  const { exporter, network, clock } = usePlatform();
  const copy = useCopy();
  const print = useAction(() =>
    exporter.printHtml(
      renderPrintPage(
        html`<h1>Family Vault recovery code</h1>
          <p class="box code">${code}</p>
          <p>Made on ${formatDate(clock.getTime())} for ______________________</p>
          <p>
            If you lose all your devices, open ${network.serverUrl} or the app, and choose Recovery. It takes 48 hours,
            or a few minutes if a family member approves.
          </p>
          <p>Keep this sheet somewhere safe, away from your phone. Nobody can send you another copy.</p>`,
      ),
    ),
  );
  return (
    <ScreenFrame
      title="Your recovery code"
      footer={<Button label="I’ve saved it" variant="primary" onPress={onContinue} />}
    >
      <Text>
        If you ever lose all your devices, this code is the only way back in. It’s shown once, so print it or write it
        down now.
      </Text>
      <CodeCard label="Recovery code" groups={code.split('-')} />
      <Row justify="center" wrap>
        <Button label="Copy" icon={Copy} onPress={() => copy(code, CLIPBOARD_CLEAR_SECONDS)} />
        <Button label="Print" icon={Printer} onPress={print.run} />
      </Row>
      <ErrorBanner message={print.error} />
    </ScreenFrame>
  );
}

function CheckCodeStep({
  pending,
  onBack,
  onConfirmed,
}: {
  pending: PendingRecoveryCode;
  onBack: () => void;
  onConfirmed?: () => void;
}) {
  const { checkedIndexes, formattedCode } = pending;
  const [characters, setCharacters] = useState(() => checkedIndexes.map(() => ''));
  const inputs = useRef<(TextInput | null)[]>([]);
  const confirm = useAction(() => pending.confirmCode(characters).then(onConfirmed));
  const maskedCode = Array.from(formattedCode.replaceAll('-', ''), (_, index) =>
    checkedIndexes.includes(index) ? characters[checkedIndexes.indexOf(index)] || '?' : '·',
  );

  function setCharacter(index: number, text: string): void {
    setCharacters(
      characters.map((character, otherIndex) =>
        otherIndex === index ? text.trim().slice(-1).toUpperCase() : character,
      ),
    );
    if (text) inputs.current[index + 1]?.focus();
  }

  return (
    <ScreenFrame
      title="Check your copy"
      onBack={onBack}
      footer={<Button label="Continue" variant="primary" isBusy={confirm.isBusy} onPress={confirm.run} />}
    >
      <Text>Look at the copy that you saved, and type the four marked characters.</Text>
      <CodeCard label="Positions to type" groups={maskedCode.join('').match(/.{4}/g) ?? []} />
      <Row align="flex-end" gap="sm">
        {checkedIndexes.map((codeIndex, index) => (
          <Column key={codeIndex} grow>
            <TextField
              ref={(input) => void (inputs.current[index] = input)}
              label={`No. ${codeIndex + 1}`}
              value={characters[index] ?? ''}
              onChange={(text) => setCharacter(index, text)}
              onSubmitEditing={() => confirm.isBusy || confirm.run()}
              autoFocus={index === 0}
              autoCapitalize="characters"
              autoCorrect={false}
              selectTextOnFocus
              isMonospace
              style={{ textAlign: 'center' }}
            />
          </Column>
        ))}
      </Row>
      <ErrorBanner message={confirm.error} />
    </ScreenFrame>
  );
}

/** Shows a new recovery code once, then asks for four of its characters. */
export function RecoveryCodeSteps({
  pending,
  onConfirmed,
}: {
  pending: PendingRecoveryCode;
  onConfirmed?: () => void;
}) {
  const [isChecking, setIsChecking] = useState(false);
  useScreenshotBlock();
  if (isChecking)
    return <CheckCodeStep pending={pending} onBack={() => setIsChecking(false)} onConfirmed={onConfirmed} />;
  return <ShowCodeStep code={pending.formattedCode} onContinue={() => setIsChecking(true)} />;
}
