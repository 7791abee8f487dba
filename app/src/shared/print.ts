const HTML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Markup in which every interpolated string has been escaped. */
export interface Html {
  readonly markup: string;
}

function toMarkup(value: string | Html | Html[]): string {
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (character) => HTML_ENTITIES[character] ?? '');
  return Array.isArray(value) ? value.map(toMarkup).join('') : value.markup;
}

export function html(strings: TemplateStringsArray, ...values: (string | Html | Html[])[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}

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
