// Renders the data of any kind from the naming conventions of its fields.
import { timeSchema } from '@vault/protocol';
import { type Html, html } from '../html';
import { formatDecimalAmount } from '../money/amounts';
import { formatIdentifier } from './summary';

const FIELD_LABELS = new Map([
  ['ocrText', 'Text'],
  ['offsets', 'Reminders, in minutes before'],
  ['rule', 'Repeats'],
  ['totp', 'One-time code secret'],
  ['urls', 'Addresses'],
]);
/** Fields that only the app can use. They are in records.jsonl. */
const INTERNAL_FIELD_PATTERN =
  /^(pages|photos|voiceNotes|sortIndex|previousTime|uid|gedcomId|readingDeviceId|isTextEdited|isHidden|cardFields|taggedIds|originalAuthorId)$|FileId$/;
/** Bounds the recursion into unknown fields, which another member controls. */
const MAX_DEPTH = 8;

export interface PageContext {
  /** Of people and of records. */
  titlesById: ReadonlyMap<string, string>;
  formatTime(time: number): string;
}

function isBlank(value: unknown): boolean {
  if (typeof value === 'object') return value === null || Object.keys(value).length === 0;
  return value === undefined || value === '';
}

function getFieldLabel(name: string): string {
  return FIELD_LABELS.get(name) ?? formatIdentifier(name.replace(/^is(?=[A-Z])|Id(?=s?$)|At$/g, ''));
}

function formatAmount(amount: unknown, currency: unknown): unknown {
  if (!Number.isSafeInteger(amount) || typeof currency !== 'string') return amount;
  return `${formatDecimalAmount(amount as number, currency)} ${currency}`;
}

/** Amounts are stored in minor units. */
function formatAmounts(data: Record<string, unknown>): Record<string, unknown> {
  const { amount, currency, splitMethod, splitValues } = data;
  if (amount === undefined) return data;
  const formatted = { ...data, amount: formatAmount(amount, currency), currency: undefined };
  if (splitMethod !== 'exact') return formatted;
  const shares = Object.entries(splitValues ?? {}).map(([id, share]) => [id, formatAmount(share, currency)] as const);
  return { ...formatted, splitValues: Object.fromEntries(shares) };
}

function renderValue(context: PageContext, name: string, value: unknown, depth: number): Html {
  if (typeof value === 'boolean') return html`${value ? 'Yes' : 'No'}`;
  if (typeof value === 'number') {
    const isTime = /(At|Until)$/.test(name) && timeSchema.safeParse(value).success;
    return html`${isTime ? context.formatTime(value) : String(value)}`;
  }
  if (typeof value === 'string') {
    const title = context.titlesById.get(value);
    return title ? html`<a href="#${value}">${title}</a>` : html`<span dir="auto">${value}</span>`;
  }
  if (typeof value !== 'object' || value === null || depth >= MAX_DEPTH) return html`…`;
  if (!Array.isArray(value)) return renderFields(context, { ...value }, depth + 1);
  return html`${value.map((item) => html`<div>${renderValue(context, name, item, depth + 1)}</div>`)}`;
}

export function renderFields(context: PageContext, data: Record<string, unknown>, depth = 0): Html {
  const rows = Object.entries(formatAmounts(data))
    .filter(([name, value]) => !INTERNAL_FIELD_PATTERN.test(name) && !isBlank(value))
    .map(
      ([name, value]) =>
        html`<dt>${context.titlesById.get(name) ?? getFieldLabel(name)}</dt>
          <dd>${renderValue(context, name, value, depth)}</dd>`,
    );
  return rows.length > 0 ? html`<dl>${rows}</dl>` : html``;
}
