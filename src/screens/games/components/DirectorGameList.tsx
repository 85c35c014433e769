import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ScheduleList from '../../../components/schedule/ScheduleList';
import EmptyState from '../../../components/states/EmptyState';
import Banner from '../../../components/ui/Banner';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useUnsentGameIds} from '../../../hooks/results/useUnsentGameIds';
import type {EventView, GameView} from '../../../services/generated/api';
import DirectorGameCard from './DirectorGameCard';

interface Props {
  event: EventView;
  games: GameView[];
  /** Undefined outside selection mode. */
  selectedIds: string[] | undefined;
  onToggleGame: (gameId: string) => void;
  onRefresh: () => Promise<void>;
}

export default function DirectorGameList({
  event,
  games,
  selectedIds,
  onToggleGame,
  onRefresh,
}: Props): ReactElement {
  const {t} = useTranslation('results');
  const navigation = useNavigation();
  const names = useEventNames(event.id);
  const unsentGameIds = useUnsentGameIds(event.id);
  const {state} = event;
  const {timeZone} = event.venue;

  const renderGame = useCallback(
    (game: GameView) => (
      <DirectorGameCard
        game={game}
        names={names}
        timeZone={timeZone}
        eventState={state}
        isUnsent={unsentGameIds.has(game.id)}
        isSelected={selectedIds?.includes(game.id)}
        onToggle={onToggleGame}
      />
    ),
    [names, timeZone, state, unsentGameIds, selectedIds, onToggleGame],
  );

  if (games.length === 0) {
    return (
      <ScreenScrollView onRefresh={onRefresh}>
        <EmptyState
          artwork="schedule"
          title={t('games.empty.title')}
          message={t('games.empty.message')}
          action={{
            label: t('games.empty.action'),
            onPress: () => navigation.navigate('DryRun', {eventId: event.id}),
          }}
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScheduleList
      event={event}
      games={games}
      renderGame={renderGame}
      onRefresh={onRefresh}
      header={
        state === 'draft' || state === 'complete' ? (
          <Banner message={t(`unavailable.${state}.message`)} />
        ) : undefined
      }
    />
  );
}
