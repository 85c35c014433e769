import {t} from 'i18next';

import type {EventView, GameView} from '../services/generated/api';
import {formatMatchup} from './gameFormat';

type Team = EventView['teams'][number];
type OptionalId = string | null | undefined;

/** Resolves ids to names. An unknown id gives an empty name, never the id. */
export interface EventNames {
  getTeam: (teamId: OptionalId) => Team | undefined;
  getTeamName: (teamId: OptionalId) => string;
  getFieldName: (fieldId: OptionalId) => string;
  getDivisionName: (divisionId: OptionalId) => string;
  getPoolName: (poolId: OptionalId) => string;
  getTierName: (tierId: OptionalId) => string;
}

/** What the wording of a write or a refusal can refer to. */
export interface EventLookup extends EventNames {
  event: EventView | undefined;
  getGame: (gameId: OptionalId) => GameView | undefined;
  /** Returns text such as "Hawks vs Winner of W1-3". */
  getGameName: (gameId: OptionalId) => string;
}

export type NamedResources = Pick<
  EventView,
  'teams' | 'venue' | 'divisions' | 'pools' | 'tiers'
>;

export function createEventNames(resources?: NamedResources): EventNames {
  return {
    getTeam: indexById(resources?.teams),
    getTeamName: indexNamesById(resources?.teams),
    getFieldName: indexNamesById(resources?.venue.fields),
    getDivisionName: indexNamesById(resources?.divisions),
    getPoolName: indexNamesById(resources?.pools),
    getTierName: indexNamesById(resources?.tiers),
  };
}

export function createEventLookup(
  event?: EventView,
  games?: GameView[],
): EventLookup {
  const names = createEventNames(event);
  const getGame = indexById(games);

  function getGameName(gameId: OptionalId): string {
    const game = getGame(gameId);
    return game ? formatMatchup(game, names) : t('writes:unknownGameName');
  }

  return {...names, event, getGame, getGameName};
}

function indexById<Item extends {id: string}>(
  items: Item[] = [],
): (id: OptionalId) => Item | undefined {
  const itemsById = new Map<OptionalId, Item>(
    items.map(item => [item.id, item]),
  );
  return id => itemsById.get(id);
}

function indexNamesById(
  items?: {id: string; name: string}[],
): (id: OptionalId) => string {
  const getItem = indexById(items);
  return id => getItem(id)?.name ?? '';
}
