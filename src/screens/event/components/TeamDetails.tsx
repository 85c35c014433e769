import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import FollowButton from '../../../components/follows/FollowButton';
import NextGameCard from '../../../components/games/NextGameCard';
import TeamStandingsSection from '../../../components/standings/TeamStandingsSection';
import EmptyState from '../../../components/states/EmptyState';
import TeamMonogram from '../../../components/teams/TeamMonogram';
import Banner from '../../../components/ui/Banner';
import Card from '../../../components/ui/Card';
import SectionHeader from '../../../components/ui/SectionHeader';
import Text from '../../../components/ui/Text';
import {useEventNames} from '../../../hooks/events/useEventNames';
import type {EventWithGames} from '../../../hooks/events/useEventWithGames';
import {useGameCardRenderer} from '../../../hooks/events/useGameCardRenderer';
import {useCurrentTime} from '../../../hooks/ui/useCurrentTime';
import type {Team} from '../../../services/generated/api';
import {findActiveGame, includesTeam} from '../../../utils/gameSelectors';
import {joinDetails} from '../../../utils/joinDetails';
import BracketPathSection from './BracketPathSection';
import CalendarButton from './CalendarButton';

interface Props extends EventWithGames {
  team: Team;
}

export default function TeamDetails({event, games, team}: Props): ReactElement {
  const {t} = useTranslation('event', {keyPrefix: 'team'});
  const navigation = useNavigation();
  const names = useEventNames(event.id);
  const renderGame = useGameCardRenderer(event, true);
  const teamGames = games.filter(game => includesTeam(game, team.id));
  const nextGame = findActiveGame(teamGames, useCurrentTime());
  const origin = joinDetails(team.club, team.city);
  const isComplete = event.state === 'complete';

  return (
    <>
      {team.isWithdrawn && <Banner tone="caution" message={t('withdrawn')} />}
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
      <Card className="gap-4">
        <View className="flex-row items-center gap-3.5">
          <TeamMonogram teamName={team.name} size="large" />
          <View className="flex-1">
            <Text variant="title">
              {joinDetails(
                names.getDivisionName(team.divisionId),
                names.getPoolName(team.poolId),
              )}
            </Text>
            {origin !== '' && <Text color="foreground-subtle">{origin}</Text>}
          </View>
        </View>
        {!isComplete && (
          <View className="flex-row flex-wrap gap-2.5">
            <View className="grow">
              <FollowButton
                eventId={event.id}
                teamId={team.id}
                teamName={team.name}
                variant="button"
              />
            </View>
            <CalendarButton team={team} />
          </View>
        )}
      </Card>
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
    </>
  );
}
