/** Markup that is safe to insert into a document. Only the `html` template creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A tagged template that escapes every interpolated string. False, null and undefined are omitted. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    markup: literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  };
}

const BASE_CSS = `
  @page { size: letter; margin: 0.55in; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: #0f1d22; font: 9pt/1.35 Helvetica, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 16pt; color: #0b3640; }
  h2 { margin: 10pt 0 2pt; border-bottom: 1.5pt solid #0a5566; color: #0a5566; font-size: 8.5pt; letter-spacing: 0.06em; text-transform: uppercase; break-after: avoid; }
  p { margin: 3pt 0; }
  table { width: 100%; border-collapse: collapse; font: inherit; }
  th, td { padding: 2pt 6pt 2pt 0; border-bottom: 0.5pt solid #c9d2d6; text-align: left; vertical-align: top; }
  tr { break-inside: avoid; }
  .muted { color: #46585f; }
  .nowrap { white-space: nowrap; }
  .note { color: #46585f; font-style: italic; white-space: pre-wrap; }`;

interface PrintDocument {
  title: string;
  body: Html;
  /** Added after the base rules. It is not escaped, so it must be a constant. */
  css?: string;
}

/** Returns a self-contained HTML document for printing. It loads no external resource. */
export function renderPrintDocument({ title, body, css = '' }: PrintDocument): string {
  const head = `<meta charset="utf-8"><title>${renderValue(title)}</title><style>${BASE_CSS}${css}</style>`;
  return `<!doctype html><html lang="en"><head>${head}</head><body>${body.markup}</body></html>`;
}
