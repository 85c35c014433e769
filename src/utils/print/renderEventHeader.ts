import {t} from 'i18next';

import type {EventView} from '../../services/generated/api';
import {formatDateRange} from '../dateFormat';
import {joinDetails} from '../joinDetails';
import type {Html} from './html';
import {renderPageHeader} from './renderDocument';

/** A page header that names the event and where its live pages are. */
export function renderEventHeader(
  event: EventView,
  qrCode: Html,
  title: string,
): Html {
  return renderPageHeader(
    title,
    joinDetails(
      event.name,
      formatDateRange(event.startDate, event.endDate),
      t('print:latest', {url: event.shareUrl}),
    ),
    qrCode,
  );
}
