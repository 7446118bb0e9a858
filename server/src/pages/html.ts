import escapeHtml from 'escape-html';

/** Markup that is safe to send. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | number | undefined;

function renderValue(value: HtmlValue = ''): string {
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
