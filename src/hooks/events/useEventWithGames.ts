import type {EventView, GameView} from '../../services/generated/api';
import type {QueryResult} from '../queries/useQueryResult';
import {useGetSchedule} from './useGetSchedule';

export interface EventWithGames {
  event: EventView;
  games: GameView[];
}

/** Combines `eventQuery` and the event's schedule into one query result. */
export function useEventWithGames(
  eventQuery: QueryResult<EventView>,
): QueryResult<EventWithGames> {
  const event = eventQuery.data;
  const scheduleQuery = useGetSchedule(event?.id);
  if (!event) {
    return {...eventQuery, data: undefined};
  }
  return {
    ...scheduleQuery,
    data: scheduleQuery.data && {event, games: scheduleQuery.data.games},
    async refetch() {
      await Promise.all([eventQuery.refetch(), scheduleQuery.refetch()]);
    },
  };
}
