import {t} from 'i18next';

import type {EventView, GameView, Side} from '../../services/generated/api';
import {formatDate, formatTime, getLocalDate} from '../dateFormat';
import {createEventNames, type EventNames} from '../eventLookup';
import {formatStage, getSideName} from '../gameFormat';
import {getDisplayStatus} from '../gameSelectors';
import {groupBy} from '../groupBy';
import {joinDetails} from '../joinDetails';
import {sortUnscheduledGames} from '../sortUnscheduledGames';
import {html, type Html} from './html';
import type {PrintDocument} from './renderDocument';
import {renderEventHeader} from './renderEventHeader';
import {renderQrCode} from './renderQrCode';

/** The game property that all games of a sheet share. */
type GroupKey = 'fieldId' | 'divisionId';
type ColumnName = 'time' | 'field' | 'game' | 'away' | 'home' | 'score';

const COLUMN_NAMES: Record<GroupKey, ColumnName[]> = {
  fieldId: ['time', 'game', 'away', 'home', 'score'],
  divisionId: ['time', 'field', 'game', 'away', 'home', 'score'],
};

const CSS = `
  td { font-size: 10pt; padding: 5pt; }
  thead th { padding: 4pt 5pt; }
  thead .day { background: none; border: 0; font-size: 13pt; padding: 10pt 0 4pt; }
  col.time, col.field, col.score { width: 11%; }
  col.game { width: 21%; }
  col.time + col.game { width: 25%; }
  .cancelled .team { text-decoration: line-through; }
`;

function renderTeam(game: GameView, side: Side, names: EventNames): Html {
  return html`<span class="team ${game[`${side}TeamId`] === null && 'subtle'}"
    >${getSideName(game, side, names)}</span
  >`;
}

function renderGameRow(
  game: GameView,
  groupKey: GroupKey,
  names: EventNames,
  timeZone: string,
): Html {
  const status = getDisplayStatus(game);
  const stageNames =
    groupKey === 'divisionId' ? {...names, getDivisionName: () => ''} : names;
  const cells: Record<ColumnName, Html | string> = {
    time: html`<b>${game.start && formatTime(game.start, timeZone)}</b>`,
    field: names.getFieldName(game.fieldId),
    game: html`<span class="subtle">${formatStage(game, stageNames)}</span>`,
    away: renderTeam(game, 'away', names),
    home: renderTeam(game, 'home', names),
    score: html`<b
        >${game.awayRuns !== null && `${game.awayRuns}–${game.homeRuns}`}</b
      >
      ${status && status !== 'final' && t(`game.statuses.${status}`)}`,
  };
  return html`<tr class="${game.status}">
    ${COLUMN_NAMES[groupKey].map(name => html`<td>${cells[name]}</td>`)}
  </tr>`;
}

/** The heading is in the table head, which repeats on each sheet. */
function renderDayTable(
  heading: string,
  columnNames: ColumnName[],
  rows: Html[],
): Html {
  return html`<table>
    <colgroup>
      ${columnNames.map(name => html`<col class="${name}" />`)}
    </colgroup>
    <thead>
      <tr>
        <th class="day" colspan="${columnNames.length}">${heading}</th>
      </tr>
      <tr>
        ${columnNames.map(name => html`<th>${t(`print:schedule.${name}`)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

/** A field or a division with its games, in schedule order. */
interface ScheduleSheet {
  id: string;
  name: string;
  groupKey: GroupKey;
  games: GameView[];
}

/** Omits the fields or divisions that have no games. */
export function listScheduleSheets(
  subjects: {id: string; name: string}[],
  games: GameView[],
  groupKey: GroupKey,
): ScheduleSheet[] {
  const gamesById = groupBy(
    sortUnscheduledGames(games),
    game => game[groupKey],
  );
  return subjects
    .map(({id, name}) => ({id, name, groupKey, games: gamesById.get(id) ?? []}))
    .filter(sheet => sheet.games.length > 0);
}

export async function createScheduleDocument(
  event: EventView,
  sheets: ScheduleSheet[],
): Promise<PrintDocument> {
  const qrCode = await renderQrCode(event.shareUrl);
  const names = createEventNames(event);
  const {timeZone} = event.venue;
  const formatDay = ({start}: GameView): string =>
    start
      ? formatDate(getLocalDate(start, timeZone))
      : t('game.timeToBeAnnounced');

  const pages = sheets.map(({name, groupKey, games}) => {
    const tables = [...groupBy(games, formatDay)].map(([day, dayGames]) =>
      renderDayTable(
        joinDetails(day, name),
        COLUMN_NAMES[groupKey],
        dayGames.map(game => renderGameRow(game, groupKey, names, timeZone)),
      ),
    );
    return html`${renderEventHeader(event, qrCode, joinDetails(name, t('print:schedule.title')))}${tables}`;
  });
  return {
    title: joinDetails(t('print:schedule.title'), event.name),
    pages,
    css: CSS,
  };
}
