import {useState} from 'react';
import {useRefusedInput} from '../../hooks/writes/useRefusedInput';
import type {GameMoveRequest, GameView} from '../../services/generated/api';
import {
  createDraft,
  isSameTimeSlot,
  parseDraft,
  type TimeSlotDraft,
} from './timeSlotDraft';

interface MoveDrafts {
  /** One move for each game whose draft is complete and changes it. */
  moves: GameMoveRequest[];
  hasIncompleteDraft: boolean;
  hasUnsavedChanges: boolean;
  getDraft: (game: GameView) => TimeSlotDraft;
  setDraft: (game: GameView, draft: TimeSlotDraft) => void;
}

export function useMoveDrafts(games: GameView[], timeZone: string): MoveDrafts {
  const refusedMoves = useRefusedInput('moveGames')?.moves ?? [];
  const [drafts, setDrafts] = useState<Record<string, TimeSlotDraft>>(() =>
    Object.fromEntries(
      refusedMoves.map(move => [move.gameId, createDraft(move, timeZone)]),
    ),
  );
  const getDraft = (game: GameView): TimeSlotDraft =>
    drafts[game.id] ?? createDraft(game, timeZone);

  const moves = games.flatMap(game => {
    const timeSlot = parseDraft(getDraft(game), timeZone);
    const isChange =
      game.status === 'cancelled' || !isSameTimeSlot(timeSlot, game);
    return timeSlot && isChange
      ? {
          gameId: game.id,
          ...timeSlot,
          previous: {fieldId: game.fieldId, start: game.start},
        }
      : [];
  });
  const hasIncompleteDraft = games.some(
    game => game.id in drafts && !parseDraft(getDraft(game), timeZone),
  );

  return {
    moves,
    hasIncompleteDraft,
    hasUnsavedChanges:
      hasIncompleteDraft || moves.some(move => move.gameId in drafts),
    getDraft,
    setDraft: (game, draft) =>
      setDrafts(current => ({...current, [game.id]: draft})),
  };
}
