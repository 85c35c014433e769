import ArrowSwapHorizontal from 'iconsax-react-native/dist/esm/ArrowSwapHorizontal';
import TimerPause from 'iconsax-react-native/dist/esm/TimerPause';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import ActionBar from '../../../components/layout/ActionBar';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import Button from '../../../components/ui/Button';
import {usePreviewMoves} from '../../../hooks/moves/usePreviewMoves';
import {useUnsavedChangesGuard} from '../../../hooks/ui/useUnsavedChangesGuard';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import type {EventView, GameView} from '../../../services/generated/api';
import {hasFinalScore} from '../../../utils/gameResult';
import {showOutcomeToast} from '../../games/showOutcomeToast';
import {createDraft} from '../timeSlotDraft';
import {useMoveDrafts} from '../useMoveDrafts';
import AudienceNote from './AudienceNote';
import GameMoveSection from './GameMoveSection';
import GameStatusSheet, {type GameStatusWrite} from './GameStatusSheet';
import MoveFeedback from './MoveFeedback';
import StandingsInclusionSection from './StandingsInclusionSection';
import SwapGameButton from './SwapGameButton';

interface Props {
  event: EventView;
  /** The one or two games to edit. */
  games: GameView[];
  eventGames: GameView[];
  onSecondGameChoose: (gameId: string) => void;
}

export default function MoveForm({
  event,
  games,
  eventGames,
  onSecondGameChoose,
}: Props): ReactElement {
  const {t} = useTranslation('moves');
  const {timeZone} = event.venue;
  const isClosed = event.state === 'complete';
  const movableGames = games.filter(game => !isClosed && !hasFinalScore(game));
  const [firstGame, secondGame] = movableGames;
  const onlyGame = games.length === 1 ? games[0] : undefined;

  const {moves, hasIncompleteDraft, hasUnsavedChanges, getDraft, setDraft} =
    useMoveDrafts(movableGames, timeZone);
  const {guardSheet, leaveScreen} = useUnsavedChangesGuard(hasUnsavedChanges);
  const [statusWrite, setStatusWrite] = useState<GameStatusWrite>();
  const preview = usePreviewMoves(event.id, moves);
  const moveGames = useQueuedWrite('moveGames', event.id);
  const movedGames = movableGames.filter(game =>
    moves.some(move => move.gameId === game.id),
  );

  function swapGames(first: GameView, second: GameView): void {
    setDraft(first, createDraft(second, timeZone));
    setDraft(second, createDraft(first, timeZone));
    onSecondGameChoose(second.id);
  }

  function saveMoves(): void {
    moveGames.mutate(
      {moves},
      {
        onSuccess(outcome) {
          showOutcomeToast(outcome, t('saved', {count: moves.length}));
          leaveScreen();
        },
      },
    );
  }

  const isCancellable =
    onlyGame && firstGame && onlyGame.status !== 'cancelled';
  const shortcuts = isCancellable && onlyGame.start !== null && (
    <View className="flex-row flex-wrap gap-2">
      <SwapGameButton
        event={event}
        game={onlyGame}
        eventGames={eventGames}
        onSwap={other => swapGames(onlyGame, other)}
      />
      <Button
        label={t('postponeGame.button')}
        icon={TimerPause}
        variant="tonal"
        size="small"
        className="grow"
        onPress={() => setStatusWrite('postponeGame')}
      />
    </View>
  );

  return (
    <>
      <ScreenScrollView key={games.length}>
        {firstGame?.start && secondGame?.start && (
          <Button
            label={t('swap.action')}
            icon={ArrowSwapHorizontal}
            variant="surface"
            onPress={() => swapGames(firstGame, secondGame)}
          />
        )}
        {games.map(game => (
          <GameMoveSection
            key={game.id}
            event={event}
            game={game}
            draft={getDraft(game)}
            move={moves.find(move => move.gameId === game.id)}
            isMovable={movableGames.includes(game)}
            isInitiallyExpanded={game === onlyGame}
            shortcuts={shortcuts}
            onChange={draft => setDraft(game, draft)}
          />
        ))}
        {firstGame && (
          <AudienceNote
            event={event}
            games={movedGames.length > 0 ? movedGames : movableGames}
          />
        )}
        {onlyGame?.kind === 'pool' && !isClosed && (
          <StandingsInclusionSection game={onlyGame} />
        )}
        {isCancellable && (
          <Button
            label={t('cancelGame.action')}
            variant="dangerTonal"
            size="small"
            onPress={() => setStatusWrite('cancelGame')}
          />
        )}
      </ScreenScrollView>
      {firstGame && (
        <>
          <MoveFeedback
            eventId={event.id}
            error={preview.error}
            conflicts={preview.data?.conflicts}
          />
          <ActionBar>
            <Button
              label={
                onlyGame?.status === 'cancelled'
                  ? t('restore')
                  : t('save', {count: Math.max(moves.length, 1)})
              }
              isDisabled={
                moves.length === 0 ||
                hasIncompleteDraft ||
                preview.error?.isTransient === false
              }
              isLoading={moveGames.isPending}
              onPress={saveMoves}
              className="grow"
            />
          </ActionBar>
        </>
      )}
      {onlyGame && statusWrite && (
        <GameStatusSheet
          event={event}
          game={onlyGame}
          type={statusWrite}
          onSaved={() => leaveScreen()}
          onClose={() => setStatusWrite(undefined)}
        />
      )}
      {guardSheet}
    </>
  );
}
