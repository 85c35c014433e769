import {apiClient} from './apiClient';
import type {
  FreeTimeSlotsResponse,
  GameMoveRequest,
  MoveGamesResponse,
  TimeSlot,
} from './generated/api';

/** An existing game, or the teams of a game that is not added yet. */
export type TimeSlotSubject =
  {gameId: string} | {homeTeamId: string; awayTeamId: string};

export async function fetchFreeTimeSlots(
  eventId: string,
  subject: TimeSlotSubject,
): Promise<TimeSlot[]> {
  const {data} = await ('gameId' in subject
    ? apiClient.get<FreeTimeSlotsResponse>(
        `/games/${subject.gameId}/free-time-slots`,
      )
    : apiClient.get<FreeTimeSlotsResponse>(
        `/events/${eventId}/free-time-slots`,
        {params: subject},
      ));
  return data.timeSlots;
}

export async function previewMoves(
  eventId: string,
  moves: GameMoveRequest[],
): Promise<MoveGamesResponse> {
  const {data} = await apiClient.post<MoveGamesResponse>(
    `/events/${eventId}/move-preview`,
    {moves},
  );
  return data;
}
