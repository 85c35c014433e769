import {t} from 'i18next';

import type {
  CreateTeamRequest,
  ReplaceTeamRequest,
  Team,
  UpdateTeamRequest,
} from '../../services/generated/api';
import {joinDetails} from '../../utils/joinDetails';
import {defineWrite} from '../defineWrite';
import {addItem, removeItem, updateItem} from '../overlayItems';
import {getDivisionsRoute} from './divisionWrites';

type TeamDetails = Pick<Team, 'name' | 'club' | 'city'>;
export type TeamAssignment = Pick<Team, 'divisionId' | 'poolId'>;

/** `team` is the team as the director saw it before the write. */
interface TeamInput {
  team: Team;
}

export const teamWrites = {
  createTeam: defineWrite<Omit<Team, 'isWithdrawn'>>({
    createRequest: (team, eventId) => ({
      method: 'POST',
      url: `/events/${eventId}/teams`,
      data: team satisfies CreateTeamRequest,
    }),
    describe: ({name, divisionId}, {getDivisionName}) =>
      t('teams:writes.addToDivision', {
        name,
        division: getDivisionName(divisionId),
      }),
    overlays: {
      event: (event, team) => ({
        ...event,
        teams: addItem(event.teams, {...team, isWithdrawn: false}),
      }),
    },
    getEditRoute: getDivisionsRoute,
  }),

  updateTeam: defineWrite<TeamInput & {details: TeamDetails}>({
    createRequest: ({team: {id, name, club, city}, details}) => ({
      method: 'PATCH',
      url: `/teams/${id}`,
      data: {
        ...details,
        previous: {name, club, city},
      } satisfies UpdateTeamRequest,
    }),
    describe: ({team}) => t('teams:writes.updateTeam', {name: team.name}),
    overlays: {
      event: (event, {team, details}) => ({
        ...event,
        teams: updateItem(event.teams, team.id, details),
      }),
    },
    getEditRoute: ({team}, eventId) => getDivisionsRoute(team, eventId),
  }),

  assignTeam: defineWrite<TeamInput & {assignment: TeamAssignment}>({
    createRequest: ({team: {id, divisionId, poolId}, assignment}) => ({
      method: 'PATCH',
      url: `/teams/${id}`,
      data: {
        ...assignment,
        previous: {divisionId, poolId},
      } satisfies UpdateTeamRequest,
    }),
    describe: ({team, assignment}, {getDivisionName, getPoolName}) =>
      t('teams:writes.assignTeam', {
        name: team.name,
        destination: joinDetails(
          getDivisionName(assignment.divisionId),
          getPoolName(assignment.poolId) || t('teams:pool.unassigned'),
        ),
      }),
    overlays: {
      event: (event, {team, assignment}) => ({
        ...event,
        teams: updateItem(event.teams, team.id, assignment),
      }),
    },
    getEditRoute: ({team}, eventId) => getDivisionsRoute(team, eventId),
  }),

  deleteTeam: defineWrite<Team>({
    createRequest: ({id}) => ({method: 'DELETE', url: `/teams/${id}`}),
    describe: ({name}) => t('teams:writes.delete', {name}),
    overlays: {
      event: (event, {id}) => ({...event, teams: removeItem(event.teams, id)}),
    },
    getEditRoute: getDivisionsRoute,
  }),

  withdrawTeam: defineWrite<Team>({
    createRequest: ({id}) => ({method: 'POST', url: `/teams/${id}/withdraw`}),
    describe: ({name}) => t('teams:writes.withdrawTeam', {name}),
    overlays: {
      event: (event, {id}) => ({
        ...event,
        teams: updateItem(event.teams, id, {isWithdrawn: true}),
      }),
    },
    getEditRoute: getDivisionsRoute,
  }),

  replaceTeam: defineWrite<
    TeamInput & {replacementId: string; details: TeamDetails}
  >({
    createRequest: ({team, replacementId, details}) => ({
      method: 'POST',
      url: `/teams/${team.id}/replace`,
      data: {id: replacementId, ...details} satisfies ReplaceTeamRequest,
    }),
    describe: ({team, details}) =>
      t('teams:writes.replaceTeam', {
        previousName: team.name,
        name: details.name,
      }),
    overlays: {
      event: (event, {team, replacementId, details}) => ({
        ...event,
        teams: addItem(
          updateItem(event.teams, team.id, {isWithdrawn: true, poolId: null}),
          {...team, ...details, id: replacementId},
        ),
      }),
      schedule: (schedule, {team, replacementId}) => ({
        ...schedule,
        games: schedule.games.map(game => {
          if (game.homeTeamId === team.id) {
            return {...game, homeTeamId: replacementId};
          }
          return game.awayTeamId === team.id
            ? {...game, awayTeamId: replacementId}
            : game;
        }),
      }),
    },
    getEditRoute: ({team}, eventId) => getDivisionsRoute(team, eventId),
  }),
};
