import {t} from 'i18next';

import type {
  DivisionBracketsView,
  EventView,
  GameView,
  Side,
} from '../../services/generated/api';
import {
  type BracketNode,
  buildBracketTrees,
  keepLastRounds,
  listDrawnSides,
  listRounds,
} from '../brackets/bracketTree';
import {formatGroupName} from '../brackets/formatTier';
import {createEventNames, type EventNames} from '../eventLookup';
import {formatTimeAndField, getSideName} from '../gameFormat';
import {getDisplayStatus} from '../gameSelectors';
import {joinDetails} from '../joinDetails';
import {html, type Html} from './html';
import type {PrintDocument} from './renderDocument';
import {renderEventHeader} from './renderEventHeader';
import {renderQrCode} from './renderQrCode';

/** Four rounds hold 16 teams, which fill a sheet. */
const ROUNDS_PER_BLOCK = 4;

const CSS = `
  .block { margin-bottom: 12pt; page-break-inside: avoid; }
  .block h2 { margin-top: 0; }
  .rounds, .branch, .side { display: flex; }
  .rounds div, .game { flex: none; width: calc((7.4in + 12pt) / var(--column-count) - 12pt); }
  .rounds div { font-size: 8.5pt; font-weight: bold; }
  .rounds div + div { margin-left: 12pt; }
  .feeders { align-self: center; }
  .feeder { padding-right: 6pt; position: relative; }
  .feeder > .branch { justify-content: flex-end; }
  .feeder::after { border: 0 solid; content: ''; height: 50%; position: absolute; right: 0; width: 6pt; }
  .feeder:first-child::after { border-width: 1pt 1pt 0 0; top: 50%; }
  .feeder:last-child::after { border-width: 0 1pt 1pt 0; top: 0; }
  .feeder:only-child::after { border-width: 0 0 1pt; height: calc(50% + 0.4pt); }
  .stem { border-bottom: 1pt solid; align-self: center; width: 6pt; }
  .game { align-self: center; border: 1pt solid; border-radius: 5pt; font-size: 9pt; line-height: 1.2; margin: 2.5pt 0; overflow: hidden; }
  .details { background: var(--fill); font-size: 8pt; padding: 2pt 4pt; }
  .side { align-items: center; min-height: 20pt; padding: 1pt 4pt; }
  .side + .side { border-top: 0.5pt solid var(--outline); }
  .name { flex: 1; min-width: 0; padding-right: 3pt; }
  .team { font-weight: bold; }
`;

function renderSide(game: GameView, side: Side, names: EventNames): Html {
  const seed = game[`${side}Seed`];
  const isFilled = game[`${side}TeamId`] !== null;
  return html`<div class="side">
    <div class="name">
      <span class="subtle">${isFilled && seed !== null && `#${seed}`}</span>
      <span class="${isFilled ? 'team' : 'subtle'}"
        >${getSideName(game, side, names)}</span
      >
    </div>
    <b>${game[`${side}Runs`]}</b>
  </div>`;
}

function renderBranch(
  {game, feeders}: BracketNode,
  names: EventNames,
  timeZone: string,
): Html {
  const status = getDisplayStatus(game);
  return html`<div class="branch">
    <div class="feeders">
      ${feeders.map(feeder => html`<div class="feeder">${renderBranch(feeder, names, timeZone)}</div>`)}
    </div>
    ${feeders.length > 0 && html`<div class="stem"></div>`}
    <div class="game">
      <div class="details">
        <div>
          <b
            >${joinDetails(game.label, status && t(`game.statuses.${status}`))}</b
          >
        </div>
        <div>${formatTimeAndField(game, names, timeZone)}</div>
      </div>
      ${listDrawnSides(game).map(side => renderSide(game, side, names))}
    </div>
  </div>`;
}

/** Splits a tree into parts that each fit a sheet, earliest rounds first. */
function splitIntoBlocks(root: BracketNode): BracketNode[] {
  const rounds = listRounds([root]);
  // A last game with one feeder adds no height, so it fits as a fifth column.
  const maxRoundCount = ROUNDS_PER_BLOCK + Number(root.feeders.length === 1);
  if (rounds.length <= maxRoundCount) {
    return [root];
  }
  return [
    ...(rounds[ROUNDS_PER_BLOCK - 1]?.nodes ?? []),
    ...splitIntoBlocks(keepLastRounds(root, rounds.length - ROUNDS_PER_BLOCK)),
  ];
}

export async function createBracketsDocument(
  event: EventView,
  divisions: DivisionBracketsView[],
): Promise<PrintDocument> {
  const qrCode = await renderQrCode(event.shareUrl);
  const names = createEventNames(event);

  function renderBlock(heading: string, block: BracketNode): Html {
    const rounds = listRounds([block]);
    return html`<div
      class="block"
      style="--column-count: ${Math.max(rounds.length, ROUNDS_PER_BLOCK - 1)}">
      <h2>${heading}</h2>
      <div class="rounds">
        ${rounds.map(({name}) => html`<div>${name}</div>`)}
      </div>
      ${renderBranch(block, names, event.venue.timeZone)}
    </div>`;
  }

  const pages = divisions.flatMap(({divisionId, tiers}) =>
    tiers
      .filter(({games}) => games.length > 0)
      .map(({tierId, games}) => {
        const groupName = formatGroupName({divisionId, tierId}, names);
        const blocks = buildBracketTrees(games).map(({title = '', root}) =>
          splitIntoBlocks(root).map((block, index, {length}) =>
            renderBlock(
              length > 1
                ? joinDetails(
                    groupName,
                    title,
                    t('print:brackets.part', {
                      number: index + 1,
                      total: length,
                    }),
                  )
                : title,
              block,
            ),
          ),
        );
        return html`${renderEventHeader(event, qrCode, groupName)}${blocks}`;
      }),
  );
  return {
    title: joinDetails(t('print:brackets.title'), event.name),
    pages,
    css: CSS,
  };
}
