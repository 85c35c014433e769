import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {getEventQueryKey} from '../../queries/eventQueries';
import type {
  GameMoveRequest,
  MoveGamesResponse,
} from '../../services/generated/api';
import {previewMoves} from '../../services/moveService';

/** Returns the warnings about `moves` as data, and their refusal as the error. */
export function usePreviewMoves(
  eventId: string,
  moves: GameMoveRequest[],
): UseQueryResult<MoveGamesResponse> {
  return useQuery({
    queryKey: [...getEventQueryKey(eventId), 'movePreview', moves],
    queryFn: () => previewMoves(eventId, moves),
    enabled: moves.length > 0,
    meta: {isPersisted: false},
    gcTime: 0,
  });
}
