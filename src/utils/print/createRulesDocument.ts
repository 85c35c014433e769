import {t} from 'i18next';

import type {
  DivisionView,
  EventView,
  RulesView,
} from '../../services/generated/api';
import {joinDetails} from '../joinDetails';
import {findRulesSheet} from '../rules/findRulesSheet';
import {formatPresetName} from '../rules/formatCitation';
import {formatRulesSheet, type RulesSheetRow} from '../rules/formatRulesSheet';
import {html, type Html} from './html';
import type {PrintDocument} from './renderDocument';
import {renderEventHeader} from './renderEventHeader';
import {renderQrCode} from './renderQrCode';

const CSS = `
  tbody { font-size: 10pt; }
  .source { font-size: 8.5pt; }
  .disclaimer { font-size: 9pt; margin-top: 10pt; }
`;

function renderRuleRow({
  label,
  lines,
  sourceLabel,
  citation,
  url,
}: RulesSheetRow): Html {
  return html`<tr>
    <th>${label}</th>
    <td>${lines.map(line => html`<div>${line}</div>`)}</td>
    <td class="source">
      <b>${sourceLabel}</b> ${citation}
      <div class="subtle">${url && new URL(url).hostname}</div>
    </td>
  </tr>`;
}

export async function createRulesDocument(
  event: EventView,
  rules: RulesView,
  divisions: DivisionView[],
): Promise<PrintDocument> {
  const qrCode = await renderQrCode(event.shareUrl);
  const pages = divisions.map(division => {
    const sheet = findRulesSheet(rules, division.id);
    return html`
      ${renderEventHeader(event, qrCode, joinDetails(division.name, t('print:rules.title')))}
      <h2>${formatPresetName(sheet.preset)}</h2>
      <table>
        <thead>
          <tr>
            <th style="width: 21%">${t('print:rules.rule')}</th>
            <th style="width: 41%">${t('print:rules.value')}</th>
            <th>${t('print:rules.source')}</th>
          </tr>
        </thead>
        <tbody>
          ${formatRulesSheet(sheet).map(renderRuleRow)}
        </tbody>
      </table>
      <p class="disclaimer subtle">
        ${t('print:rules.links', {url: `${event.shareUrl}/rules`})}<br />${t('rules:disclaimer')}
      </p>
    `;
  });
  return {
    title: joinDetails(t('print:rules.title'), event.name),
    pages,
    css: CSS,
  };
}
