import Copy from 'lucide-react-native/icons/copy';
import Printer from 'lucide-react-native/icons/printer';
import { useAction } from '../../shared/async-state';
import { useCopy } from '../../shared/clipboard';
import { usePlatform, useScreenshotBlock } from '../../shared/platform';
import { html, renderPrintPage } from '../../shared/print';
import { Button, Card, ErrorBanner, formatDate, Row, Text } from '../../ui';

const CLIPBOARD_CLEAR_SECONDS = 60;

function renderPassphraseSheet(passphrase: string, exportedAt: number): string {
  return renderPrintPage(
    html`<h1>Family Vault archive passphrase</h1>
      <p class="box code">${passphrase}</p>
      <p>It opens the archive made on ${formatDate(exportedAt)}, kept at ______________________</p>
      <p>In the app, choose Bring an archive in, in Settings.</p>
      <p>
        Without the app, install the free program age (age-encryption.org), run the line below with the archive’s name,
        and type the passphrase with its dashes. Then unpack vault.zip and open index.html.
      </p>
      <p><code>age --decrypt --output vault.zip NAME.zip.age</code></p>
      <p>Keep this sheet away from the archive. Nobody can send you another copy.</p>`,
  );
}

export function PassphraseCard({ passphrase }: { passphrase: string }) {
  const { exporter, clock } = usePlatform();
  const copy = useCopy();
  const print = useAction(() => exporter.printHtml(renderPassphraseSheet(passphrase, clock.getTime())));
  useScreenshotBlock();
  return (
    <>
      <Card role="group" aria-label="Passphrase" padding="xl">
        <Text variant="code" align="center" style={{ fontSize: 20, lineHeight: 32 }}>
          {passphrase}
        </Text>
      </Card>
      <Row justify="center" wrap>
        <Button label="Copy" icon={Copy} onPress={() => copy(passphrase, CLIPBOARD_CLEAR_SECONDS)} />
        <Button label="Print" icon={Printer} onPress={print.run} />
      </Row>
      <ErrorBanner message={print.error} />
    </>
  );
}
