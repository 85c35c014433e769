import {t} from 'i18next';
import type {EventView, FieldSlipView} from '../../services/generated/api';
import {formatDateRange} from '../dateFormat';
import {createEventNames} from '../eventLookup';
import {joinDetails} from '../joinDetails';
import {html, type Html} from './html';
import {renderPageHeader, type PrintDocument} from './renderDocument';
import {renderQrCode} from './renderQrCode';

/** A longer field name is set smaller, so that the slip stays on one page. */
const MAX_LARGE_NAME_LENGTH = 16;

const CSS = `
  .slip { text-align: center; }
  .kind { font-size: 15pt; margin-top: 16pt; }
  .field { font-size: 48pt; line-height: 1.1; margin: 2pt 0 0; }
  .field.long { font-size: 20pt; }
  .code { margin: 16pt auto; width: 4in; }
  ol { display: inline-block; font-size: 13pt; line-height: 1.7; text-align: left; }
  .address { background: var(--fill); border-radius: 10pt; margin: 16pt 0 10pt; padding: 10pt; }
  .url { font: bold 13pt/1.5 Menlo, Consolas, monospace; word-break: break-all; }
`;

/** Returns one page for each of `slips`. */
export async function createSlipsDocument(
  event: EventView,
  slips: FieldSlipView[],
): Promise<PrintDocument> {
  const {getFieldName} = createEventNames(event);
  return {
    title: t('results:slips.printout.title', {event: event.name}),
    pages: await Promise.all(
      slips.map(slip =>
        renderSlipPage(event, getFieldName(slip.fieldId), slip.url),
      ),
    ),
    css: CSS,
  };
}

async function renderSlipPage(
  event: EventView,
  fieldName: string,
  url: string,
): Promise<Html> {
  const subtitle = joinDetails(
    formatDateRange(event.startDate, event.endDate),
    event.venue.name,
  );
  const nameClass =
    fieldName.length > MAX_LARGE_NAME_LENGTH ? 'field long' : 'field';
  return html`${renderPageHeader(event.name, subtitle)}
    <div class="slip">
      <p class="kind subtle">${t('results:slips.printout.heading')}</p>
      <h2 class="${nameClass}">${fieldName}</h2>
      <div class="code">${await renderQrCode(url)}</div>
      <ol>
        <li>${t('results:slips.printout.scanStep')}</li>
        <li>${t('results:slips.printout.startStep')}</li>
        <li>${t('results:slips.printout.submitStep')}</li>
      </ol>
      <div class="address">
        <p>${t('results:slips.printout.address')}</p>
        <p class="url">${url}</p>
      </div>
      <p class="subtle">${t('results:slips.printout.warning')}</p>
    </div>`;
}
