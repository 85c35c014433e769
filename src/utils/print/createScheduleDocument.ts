import {t} from 'i18next';
import type {EventView, GameView} from '../../services/generated/api';
import {formatDate, formatTime, getLocalDate} from '../dateFormat';
import {createEventNames, type EventNames} from '../eventLookup';
import {formatStage, getSideName} from '../gameFormat';
import {getDisplayStatus} from '../gameSelectors';
import {groupBy} from '../groupBy';
import {joinDetails} from '../joinDetails';
import {html, type Html} from './html';
import type {PrintDocument} from './renderDocument';
import {renderEventHeader} from './renderEventHeader';

const COLUMN_WIDTH_PERCENTAGES = {
  time: 12,
  field: 12,
  game: 19,
  away: 21,
  home: 21,
  score: 15,
};
const COLUMN_NAMES = Object.keys(
  COLUMN_WIDTH_PERCENTAGES,
) as (keyof typeof COLUMN_WIDTH_PERCENTAGES)[];

const CSS = `
  td { font-size: 10pt; padding: 7pt 5pt; }
  thead th { padding: 4pt 5pt; }
  thead .day { background: none; border: 0; font-size: 13pt; padding: 10pt 0 4pt; }
  .cancelled .team { text-decoration: line-through; }
`;

function renderGameRow(
  game: GameView,
  names: EventNames,
  timeZone: string,
): Html {
  const status = getDisplayStatus(game);
  return html`<tr class="${game.status}">
    <td><b>${game.start && formatTime(game.start, timeZone)}</b></td>
    <td>${names.getFieldName(game.fieldId)}</td>
    <td class="subtle">${formatStage(game, names)}</td>
    <td class="team">${getSideName(game, 'away', names)}</td>
    <td class="team">${getSideName(game, 'home', names)}</td>
    <td>
      <b>${game.awayRuns !== null && `${game.awayRuns}–${game.homeRuns}`}</b>
      ${status && status !== 'final' && t(`game.statuses.${status}`)}
    </td>
  </tr>`;
}

/** The heading is in the table head, which repeats on each sheet. */
function renderDayTable(heading: string, rows: Html[]): Html {
  return html`<table>
    <colgroup>
      ${COLUMN_NAMES.map(name => html`<col style="width: ${COLUMN_WIDTH_PERCENTAGES[name]}%" />`)}
    </colgroup>
    <thead>
      <tr>
        <th class="day" colspan="${COLUMN_NAMES.length}">${heading}</th>
      </tr>
      <tr>
        ${COLUMN_NAMES.map(name => html`<th>${t(`print:schedule.${name}`)}</th>`)}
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
  games: GameView[];
}

/** Omits the fields or divisions that have no games. */
export function listScheduleSheets(
  subjects: {id: string; name: string}[],
  games: GameView[],
  key: 'fieldId' | 'divisionId',
): ScheduleSheet[] {
  const gamesById = groupBy(games, game => game[key]);
  return subjects
    .map(({id, name}) => ({id, name, games: gamesById.get(id) ?? []}))
    .filter(sheet => sheet.games.length > 0);
}

export function createScheduleDocument(
  event: EventView,
  sheets: ScheduleSheet[],
): PrintDocument {
  const names = createEventNames(event);
  const {timeZone} = event.venue;
  const formatDay = ({start}: GameView): string =>
    start
      ? formatDate(getLocalDate(start, timeZone))
      : t('game.timeToBeAnnounced');

  const pages = sheets.map(({name, games}) => {
    const tables = [...groupBy(games, formatDay)].map(([day, dayGames]) =>
      renderDayTable(
        joinDetails(day, name),
        dayGames.map(game => renderGameRow(game, names, timeZone)),
      ),
    );
    return html`${renderEventHeader(event, name)}${tables}`;
  });
  return {
    title: joinDetails(t('print:schedule.title'), event.name),
    pages,
    css: CSS,
  };
}
