import {LIGHT_COLORS} from '../../theme/colors';
import {html, type Html} from './html';

export interface PrintDocument {
  title: string;
  /** Each starts on a new sheet and can overflow onto further ones. */
  pages: Html[];
  /** Style rules of this document. They are not escaped, so they must hold no user's text. */
  css?: string;
}

const BASE_CSS = `
  @page { size: letter; margin: 0.5in; }
  :root {
    --foreground: ${LIGHT_COLORS.foreground};
    --subtle: ${LIGHT_COLORS['foreground-subtle']};
    --outline: ${LIGHT_COLORS['outline-strong']};
    --fill: ${LIGHT_COLORS['surface-variant']};
    --accent: ${LIGHT_COLORS.accent};
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    color: var(--foreground);
    font: 11pt/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    overflow-wrap: break-word;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  .page + .page { page-break-before: always; }
  .subtle { color: var(--subtle); }
  header { align-items: center; border-bottom: 3pt solid var(--accent); display: flex; margin-bottom: 8pt; padding-bottom: 4pt; }
  header div { flex: 1; min-width: 0; }
  header svg { width: 0.75in; }
  h1 { font-size: 20pt; line-height: 1.15; }
  h2 { font-size: 13pt; margin: 12pt 0 4pt; page-break-after: avoid; }
  svg { display: block; }
  table { border-collapse: collapse; table-layout: fixed; width: 100%; }
  tr { page-break-inside: avoid; }
  th, td { border-bottom: 0.5pt solid var(--outline); padding: 5pt 6pt; text-align: left; vertical-align: top; }
  thead th { background: var(--fill); font-size: 9pt; }
`;

export function renderPageHeader(
  title: string,
  subtitle: string,
  qrCode?: Html,
): Html {
  return html`<header>
    <div>
      <h1>${title}</h1>
      <p class="subtle">${subtitle}</p>
    </div>
    ${qrCode}
  </header>`;
}

/** Returns an HTML document for portrait Letter paper, with a content area of 7.5 by 10 inches. */
export function renderDocument({
  title,
  pages,
  css = '',
}: PrintDocument): string {
  const style: Html = {markup: `<style>${BASE_CSS}${css}</style>`};
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        ${pages.map(page => html`<section class="page">${page}</section>`)}
      </body>
    </html>`.markup;
}
