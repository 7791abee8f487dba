import { type Html, html } from '@vault/core/html';

export { html };

/** A page for `Exporter.printHtml`. The document title names the print job, so it holds no private text. */
export function renderPrintPage(body: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <title>Family Vault</title>
      <style>
        body {
          font:
            13pt/1.5 system-ui,
            sans-serif;
          color: #27301f;
          max-width: 38em;
          margin: 3em auto;
        }
        .box {
          border: 2px solid #41622c;
          border-radius: 14px;
          padding: 1em;
        }
        .code {
          font: bold 20pt monospace;
          text-align: center;
        }
      </style>
      ${body}
    </html>`.markup;
}
