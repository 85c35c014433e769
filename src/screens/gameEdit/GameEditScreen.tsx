import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import MissingGameState from '../../components/games/MissingGameState';
import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import SkeletonCards from '../../components/states/SkeletonCards';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import {useGetSchedule} from '../../hooks/events/useGetSchedule';
import type {ScreenProps} from '../../navigation/types';
import MoveForm from './components/MoveForm';

export default function GameEditScreen({
  route,
  navigation,
}: ScreenProps<'GameEdit'>): ReactElement {
  const {eventId, gameId, secondGameId} = route.params;
  const {t} = useTranslation('moves');
  const eventQuery = useGetEvent(eventId);
  const scheduleQuery = useGetSchedule(eventId);
  const games = [...new Set([gameId, secondGameId])].flatMap(
    id => scheduleQuery.data?.games.find(game => game.id === id) ?? [],
  );
  const skeleton = <SkeletonCards cardCount={2} />;

  return (
    <Screen
      title={t('title', {count: secondGameId ? 2 : 1})}
      subtitle={eventQuery.data?.name}>
      <QueryState query={eventQuery} skeleton={skeleton}>
        {event => (
          <QueryState query={scheduleQuery} skeleton={skeleton}>
            {schedule =>
              games.length > 0 ? (
                <MoveForm
                  event={event}
                  games={games}
                  eventGames={schedule.games}
                  onSecondGameChoose={id =>
                    navigation.setParams({secondGameId: id})
                  }
                />
              ) : (
                <MissingGameState eventId={eventId} />
              )
            }
          </QueryState>
        )}
      </QueryState>
    </Screen>
  );
}
