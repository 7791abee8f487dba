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
