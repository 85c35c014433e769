import {createEvent, type DivisionDefinition} from '../../dev/demo/createEvent';
import type {DirectorClient} from '../../dev/demo/DirectorClient';
import {playGames} from '../../dev/demo/playGames';
import type {EventView} from '../../src/services/generated/api';

const TOWNS = [
  'Austin',
  'Bastrop',
  'Cedar Park',
  'Dripping Springs',
  'Elgin',
  'Hutto',
  'Kyle',
  'Leander',
];
const MASCOTS = [
  'Hawks',
  'Owls',
  'Foxes',
  'Bears',
  'Storm',
  'Blaze',
  'Comets',
  'Outlaws',
];

export const SIXTY_FOUR_TEAM_DIVISION: DivisionDefinition = {
  name: '12U',
  poolGameCount: 2,
  pools: TOWNS.map(town => MASCOTS.map(mascot => `${town} ${mascot}`)),
  tiers: [
    {
      name: 'Championship',
      poolRanks: [1, 2, 3, 4, 5, 6, 7, 8],
      format: {kind: 'single_elimination', hasThirdPlaceGame: true},
    },
  ],
};

export const DOUBLE_ELIMINATION_DIVISION: DivisionDefinition = {
  name: '14U',
  pools: [
    [
      'Northwest Williamson County Thunderbirds',
      'Stingrays',
      'Breakers',
      'Pelicans',
    ],
    ['Greater San Antonio Diamond Elite Select', 'Sandpipers', 'Marlins'],
  ],
  tiers: [
    {
      name: 'Gold',
      poolRanks: [1, 2, 3, 4],
      format: {kind: 'double_elimination'},
    },
  ],
};

/** Every game is final except the championship of a four-team tier. */
export async function createEventBeforeFinal(
  director: DirectorClient,
): Promise<EventView> {
  const event = await createEvent(director, {
    dayCount: 2,
    divisions: [
      {
        ...DOUBLE_ELIMINATION_DIVISION,
        tiers: [{name: 'Gold', poolRanks: [1, 2]}],
      },
    ],
  });
  await playGames(director, event, game => game.label !== 'W2-1');
  return event;
}
