import {t} from 'i18next';
import type {
  AssignBracketSlotRequest,
  BracketsView,
  CreateTierRequest,
  TierBracketView,
  TierView,
  UpdateTierRequest,
} from '../../services/generated/api';
import type {EventLookup} from '../../utils/eventLookup';
import {defineWrite, type EditRoute} from '../defineWrite';
import {addItem, removeItem, updateItem} from '../overlayItems';

export type TierSettings = Pick<
  TierView,
  'name' | 'size' | 'seeding' | 'format'
>;

interface TierReference {
  tierId: string;
  divisionId: string;
}

function updateTierBrackets(
  view: BracketsView,
  update: (tier: TierBracketView) => TierBracketView,
): BracketsView {
  return {
    ...view,
    divisions: view.divisions.map(division => ({
      ...division,
      tiers: division.tiers.map(update),
    })),
  };
}

function removeTierGames(
  view: BracketsView,
  {tierId}: TierReference,
): BracketsView {
  return updateTierBrackets(view, tier =>
    tier.tierId === tierId ? {...tier, games: [], isOutdated: false} : tier,
  );
}

function getTiersRoute(
  {divisionId}: TierReference,
  eventId: string,
): EditRoute {
  return {name: 'Tiers', params: {eventId, divisionId}};
}

function describeUpdate({tierId}: TierReference, lookup: EventLookup): string {
  return t('brackets:writes.updateTier', {name: lookup.getTierName(tierId)});
}

export const bracketWrites = {
  createTier: defineWrite<TierReference & {settings: TierSettings}>({
    createRequest: ({tierId, divisionId, settings}) => ({
      method: 'POST',
      url: `/divisions/${divisionId}/tiers`,
      data: {id: tierId, ...settings} satisfies CreateTierRequest,
    }),
    describe: ({divisionId, settings}, lookup) =>
      t('brackets:writes.createTier', {
        name: settings.name,
        division: lookup.getDivisionName(divisionId),
      }),
    overlays: {
      event: (event, {tierId, divisionId, settings}) => ({
        ...event,
        tiers: addItem(event.tiers, {
          id: tierId,
          divisionId,
          order: event.tiers.filter(tier => tier.divisionId === divisionId)
            .length,
          placingsFrom: [],
          ...settings,
        }),
      }),
    },
    getEditRoute: ({divisionId}, eventId) => ({
      name: 'TierEdit',
      params: {eventId, divisionId},
    }),
  }),

  updateTier: defineWrite<
    TierReference & {
      changes: Partial<TierSettings>;
      previous: Partial<TierSettings>;
      discardsGames: boolean;
    }
  >({
    createRequest: ({tierId, changes, previous, discardsGames}) => ({
      method: 'PATCH',
      url: `/tiers/${tierId}`,
      data: {...changes, previous, discardsGames} satisfies UpdateTierRequest,
    }),
    describe: describeUpdate,
    overlays: {
      event: (event, {tierId, changes}) => ({
        ...event,
        tiers: updateItem(event.tiers, tierId, changes),
      }),
      brackets: (view, input) =>
        input.discardsGames ? removeTierGames(view, input) : view,
    },
    getEditRoute: ({divisionId, tierId}, eventId) => ({
      name: 'TierEdit',
      params: {eventId, divisionId, tierId},
    }),
  }),

  moveTier: defineWrite<TierReference & {order: number}>({
    createRequest: ({tierId, order}) => ({
      method: 'PATCH',
      url: `/tiers/${tierId}`,
      data: {order} satisfies UpdateTierRequest,
    }),
    describe: describeUpdate,
    overlays: {
      event(event, {tierId, divisionId, order}) {
        const tiers = removeItem(event.tiers, tierId);
        const next = tiers.filter(tier => tier.divisionId === divisionId)[
          order
        ];
        tiers.splice(
          next ? tiers.indexOf(next) : tiers.length,
          0,
          ...event.tiers.filter(({id}) => id === tierId),
        );
        return {...event, tiers};
      },
    },
    getEditRoute: getTiersRoute,
  }),

  discardTierGames: defineWrite<TierReference>({
    createRequest: ({tierId}) => ({
      method: 'DELETE',
      url: `/tiers/${tierId}/games`,
    }),
    describe: ({tierId}, lookup) =>
      t('brackets:writes.discardTierGames', {name: lookup.getTierName(tierId)}),
    overlays: {
      brackets: removeTierGames,
      schedule: (view, {tierId}) => ({
        ...view,
        games: view.games.filter(game => game.tierId !== tierId),
      }),
    },
    getEditRoute: getTiersRoute,
  }),

  deleteTier: defineWrite<TierReference>({
    createRequest: ({tierId}) => ({method: 'DELETE', url: `/tiers/${tierId}`}),
    describe: ({tierId}, lookup) =>
      t('brackets:writes.deleteTier', {name: lookup.getTierName(tierId)}),
    overlays: {
      event: (event, {tierId}) => ({
        ...event,
        tiers: removeItem(event.tiers, tierId),
      }),
    },
    getEditRoute: getTiersRoute,
  }),

  assignBracketSlot: defineWrite<AssignBracketSlotRequest & {gameId: string}>({
    createRequest: ({gameId, ...data}) => ({
      method: 'PUT',
      url: `/games/${gameId}/bracket-slot`,
      data,
    }),
    describe({gameId, teamId}, lookup) {
      const game = lookup.getGameName(gameId);
      return teamId
        ? t('brackets:writes.assignSlot', {
            game,
            team: lookup.getTeamName(teamId),
          })
        : t('brackets:writes.releaseSlot', {game});
    },
    overlays: {
      brackets: (view, {gameId, side, teamId}) =>
        updateTierBrackets(view, tier => ({
          ...tier,
          games: tier.games.map(game =>
            game.id === gameId
              ? {
                  ...game,
                  [`${side}TeamId`]: teamId,
                  [`${side}Slot`]: {
                    ...game[`${side}Slot`],
                    isLocked: teamId !== null,
                  },
                }
              : game,
          ),
        })),
      schedule: (view, {gameId, side, teamId}) => ({
        ...view,
        games: updateItem(view.games, gameId, {[`${side}TeamId`]: teamId}),
      }),
    },
    getEditRoute: ({gameId}, eventId) => ({
      name: 'BracketSlotAssignment',
      params: {eventId, gameId},
    }),
    listTargetKeys: ({gameId, side, previous}) => [
      `bracketSlot/${gameId}/${previous?.[`${side}Source`] ?? side}`,
    ],
  }),
};
