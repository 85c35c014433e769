import {t} from 'i18next';

import type {RefusalMessages} from './RefusalMessages';

export const eventRefusals = {
  invalid_event_state: ({state}) => t(`errors:invalidEventState.${state}`),
  stale_write: () => t('errors:staleWrite'),
  end_before_start: () => t('errors:endBeforeStart'),
  games_outside_event_times: ({gameIds}, {getGameName}) =>
    t('errors:gamesOutsideEventTimes', {
      count: gameIds.length,
      game: getGameName(gameIds[0]),
    }),
  last_allowed_field: ({divisionId}, {getDivisionName}) =>
    t('errors:lastAllowedField', {division: getDivisionName(divisionId)}),
} satisfies RefusalMessages;
