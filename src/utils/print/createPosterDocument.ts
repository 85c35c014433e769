import {t} from 'i18next';
import type {EventView} from '../../services/generated/api';
import {formatDateRange} from '../dateFormat';
import {joinDetails} from '../joinDetails';
import {html} from './html';
import type {PrintDocument} from './renderDocument';
import {renderQrCode} from './renderQrCode';

/** A longer name gets smaller type, so that the poster stays on one sheet. */
const MAX_LARGE_NAME_LENGTH = 40;

const CSS = `
  .page { text-align: center; }
  .band { background: var(--accent); border-radius: 0.3in; padding: 0.4in 0.3in; }
  h1 { font-size: 40pt; margin-bottom: 8pt; }
  h1.long { font-size: 24pt; }
  .band p { font-size: 16pt; }
  h2 { font-size: 23pt; margin: 0.35in 0 0; }
  .qr { margin: 0 auto; width: 4.6in; }
  .code-label { font-size: 14pt; }
  .code { font-size: 46pt; font-weight: bold; letter-spacing: 8pt; line-height: 1.15; }
  .url { font-size: 15pt; margin-bottom: 0.2in; }
`;

export async function createPosterDocument(
  event: EventView,
): Promise<PrintDocument> {
  const page = html`
    <div class="band">
      <h1 class="${event.name.length > MAX_LARGE_NAME_LENGTH && 'long'}">
        ${event.name}
      </h1>
      <p>
        ${joinDetails(formatDateRange(event.startDate, event.endDate), event.venue.name)}
      </p>
    </div>
    <h2>${t('print:poster.headline')}</h2>
    <div class="qr">${await renderQrCode(event.shareUrl)}</div>
    <p class="code-label subtle">${t('print:poster.code')}</p>
    <p class="code">${event.code}</p>
    <p class="url">${event.shareUrl}</p>
    <p class="subtle">${t('print:poster.footer')}</p>
  `;
  return {
    title: joinDetails(t('print:poster.title'), event.name),
    pages: [page],
    css: CSS,
  };
}
