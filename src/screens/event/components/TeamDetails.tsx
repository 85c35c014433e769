import {useNavigation} from '@react-navigation/native';
import Calendar from 'iconsax-react-native/dist/esm/Calendar';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import NextGameCard from '../../../components/games/NextGameCard';
import TeamStandingsSection from '../../../components/standings/TeamStandingsSection';
import EmptyState from '../../../components/states/EmptyState';
import Banner from '../../../components/ui/Banner';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import {useEventNames} from '../../../hooks/events/useEventNames';
import type {EventWithGames} from '../../../hooks/events/useEventWithGames';
import {useGameCardRenderer} from '../../../hooks/events/useGameCardRenderer';
import {useCurrentTime} from '../../../hooks/ui/useCurrentTime';
import {useOpenEventTab} from '../../../navigation/useOpenEventTab';
import type {Team} from '../../../services/generated/api';
import {findActiveGame, includesTeam} from '../../../utils/gameSelectors';
import BracketPathSection from './BracketPathSection';
import TeamPlacingCard from './TeamPlacingCard';
import TeamProfileCard from './TeamProfileCard';
import VenueRow from './VenueRow';

interface Props extends EventWithGames {
  team: Team;
}

export default function TeamDetails({event, games, team}: Props): ReactElement {
  const {t} = useTranslation('event', {keyPrefix: 'team'});
  const navigation = useNavigation();
  const openEventTab = useOpenEventTab(event.code);
  const names = useEventNames(event.id);
  const renderGame = useGameCardRenderer(event, true);
  const teamGames = games.filter(game => includesTeam(game, team.id));
  const nextGame = findActiveGame(teamGames, useCurrentTime());
  const isComplete = event.state === 'complete';

  return (
    <>
      {team.isWithdrawn && <Banner tone="caution" message={t('withdrawn')} />}
      {isComplete && (
        <TeamPlacingCard event={event} team={team} names={names} />
      )}
      {nextGame && !isComplete && (
        <NextGameCard
          game={nextGame}
          teamId={team.id}
          names={names}
          timeZone={event.venue.timeZone}
          showsTeam={false}
          onPress={() =>
            navigation.navigate('Game', {code: event.code, gameId: nextGame.id})
          }
        />
      )}
      <TeamProfileCard event={event} team={team} names={names} />
      {teamGames.length > 0 ? (
        <SectionHeader title={t('games')} />
      ) : (
        <EmptyState
          artwork="schedule"
          title={t('noGames.title')}
          message={t('noGames.message')}
        />
      )}
      {teamGames.map(game => (
        <Fragment key={game.id}>{renderGame(game)}</Fragment>
      ))}
      <TeamStandingsSection event={event} teamId={team.id} />
      <BracketPathSection event={event} team={team} names={names} />
      <SectionHeader title={t('tournament')} />
      <ListCard>
        <ListRow
          icon={Calendar}
          title={t('fullSchedule')}
          subtitle={event.name}
          onPress={() => openEventTab('Schedule')}
        />
        <VenueRow event={event} />
      </ListCard>
    </>
  );
}
