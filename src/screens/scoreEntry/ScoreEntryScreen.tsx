import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import MissingGameState from '../../components/games/MissingGameState';
import Screen from '../../components/layout/Screen';
import QueryState from '../../components/states/QueryState';
import {useEventNames} from '../../hooks/events/useEventNames';
import {useEventWithGames} from '../../hooks/events/useEventWithGames';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import type {ScreenProps} from '../../navigation/types';
import type {EventView} from '../../services/generated/api';
import {formatTimeAndField} from '../../utils/gameFormat';
import ScoreEntryForm from './components/ScoreEntryForm';
import ScoreUnavailableState, {
  findUnavailableReason,
} from './components/ScoreUnavailableState';

export default function ScoreEntryScreen({
  route,
}: ScreenProps<'ScoreEntry'>): ReactElement {
  const {eventId, gameId} = route.params;
  const {t} = useTranslation('results');
  const query = useEventWithGames(useGetEvent(eventId));
  const names = useEventNames(eventId);
  const game = query.data?.games.find(({id}) => id === gameId);
  const timeZone = query.data?.event.venue.timeZone;

  function renderContent(event: EventView): ReactElement {
    const division = event.divisions.find(({id}) => id === game?.divisionId);
    if (!game || !division) {
      return <MissingGameState eventId={eventId} />;
    }
    const reason = findUnavailableReason(event, game);
    if (reason) {
      return (
        <ScoreUnavailableState
          reason={reason}
          eventId={eventId}
          gameId={gameId}
        />
      );
    }
    // The key discards runs that were typed for a team that has since been replaced.
    return (
      <ScoreEntryForm
        key={`${game.awayTeamId} ${game.homeTeamId}`}
        game={game}
        division={division}
        names={names}
      />
    );
  }

  return (
    <Screen
      title={t('scoreEntry.title')}
      subtitle={game && timeZone && formatTimeAndField(game, names, timeZone)}>
      <QueryState query={query}>{({event}) => renderContent(event)}</QueryState>
    </Screen>
  );
}
