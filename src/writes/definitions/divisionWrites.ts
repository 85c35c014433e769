import {t} from 'i18next';

import type {
  CreateDivisionRequest,
  Pool,
  UpdateDivisionRequest,
  UpdatePoolRequest,
  DivisionView,
} from '../../services/generated/api';
import {defineWrite, type EditRoute} from '../defineWrite';
import {addItem, removeItem, updateItem} from '../overlayItems';

export type DivisionDetails = Pick<
  DivisionView,
  'name' | 'sport' | 'age' | 'gameMinutes'
>;
type DivisionChanges = Partial<
  DivisionDetails & Pick<DivisionView, 'fieldIds' | 'poolGameCount'>
>;

export function getDivisionsRoute(
  {divisionId}: {divisionId: string},
  eventId: string,
): EditRoute {
  return {name: 'Divisions', params: {eventId, divisionId}};
}

export const divisionWrites = {
  createDivision: defineWrite<{divisionId: string; details: DivisionDetails}>({
    createRequest: ({divisionId, details}, eventId) => ({
      method: 'POST',
      url: `/events/${eventId}/divisions`,
      data: {id: divisionId, ...details} satisfies CreateDivisionRequest,
    }),
    describe: ({details}) =>
      t('teams:writes.createDivision', {name: details.name}),
    overlays: {
      event: (event, {divisionId, details}) => ({
        ...event,
        divisions: addItem(event.divisions, {
          ...details,
          id: divisionId,
          eventId: event.id,
          fieldIds: [],
          poolGameCount: null,
          requiresDefensiveOuts: false,
          forfeitRuns: 0,
        }),
      }),
    },
    getEditRoute: getDivisionsRoute,
  }),

  updateDivision: defineWrite<{
    divisionId: string;
    changes: DivisionChanges;
    previous: DivisionChanges;
  }>({
    createRequest: ({divisionId, changes, previous}) => ({
      method: 'PATCH',
      url: `/divisions/${divisionId}`,
      data: {...changes, previous} satisfies UpdateDivisionRequest,
    }),
    describe: ({divisionId}, {getDivisionName}) =>
      t('teams:writes.updateDivision', {name: getDivisionName(divisionId)}),
    overlays: {
      event: (event, {divisionId, changes}) => ({
        ...event,
        divisions: updateItem(event.divisions, divisionId, changes),
      }),
    },
    getEditRoute: (input, eventId) =>
      input.changes.fieldIds
        ? {name: 'SchedulingConstraints', params: {eventId}}
        : getDivisionsRoute(input, eventId),
  }),

  deleteDivision: defineWrite<{divisionId: string}>({
    createRequest: ({divisionId}) => ({
      method: 'DELETE',
      url: `/divisions/${divisionId}`,
    }),
    describe: ({divisionId}, {getDivisionName}) =>
      t('teams:writes.delete', {name: getDivisionName(divisionId)}),
    overlays: {
      event: (event, {divisionId}) => ({
        ...event,
        divisions: removeItem(event.divisions, divisionId),
        pools: event.pools.filter(pool => pool.divisionId !== divisionId),
        teams: event.teams.filter(team => team.divisionId !== divisionId),
        tiers: event.tiers.filter(tier => tier.divisionId !== divisionId),
      }),
    },
    getEditRoute: getDivisionsRoute,
  }),

  createPool: defineWrite<Pool>({
    createRequest: ({divisionId, ...data}) => ({
      method: 'POST',
      url: `/divisions/${divisionId}/pools`,
      data,
    }),
    describe: ({name, divisionId}, {getDivisionName}) =>
      t('teams:writes.addToDivision', {
        name,
        division: getDivisionName(divisionId),
      }),
    overlays: {
      event: (event, pool) => ({...event, pools: addItem(event.pools, pool)}),
    },
    getEditRoute: getDivisionsRoute,
  }),

  renamePool: defineWrite<Pool & {previous: {name: string}}>({
    createRequest: ({id, name, previous}) => ({
      method: 'PATCH',
      url: `/pools/${id}`,
      data: {name, previous} satisfies UpdatePoolRequest,
    }),
    describe: ({name, previous}) =>
      t('teams:writes.renamePool', {previousName: previous.name, name}),
    overlays: {
      event: (event, {id, name}) => ({
        ...event,
        pools: updateItem(event.pools, id, {name}),
      }),
    },
    getEditRoute: getDivisionsRoute,
  }),

  deletePool: defineWrite<Pool>({
    createRequest: ({id}) => ({method: 'DELETE', url: `/pools/${id}`}),
    describe: ({name}) => t('teams:writes.delete', {name}),
    overlays: {
      event: (event, {id}) => ({
        ...event,
        pools: removeItem(event.pools, id),
        teams: event.teams.map(team =>
          team.poolId === id ? {...team, poolId: null} : team,
        ),
      }),
    },
    getEditRoute: getDivisionsRoute,
  }),
};
