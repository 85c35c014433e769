import {useNavigation} from '@react-navigation/native';
import Cup from 'iconsax-react-native/dist/esm/Cup';
import Location from 'iconsax-react-native/dist/esm/Location';
import Ranking from 'iconsax-react-native/dist/esm/Ranking';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import GameSideRow from '../../../components/games/GameSideRow';
import GameStatusTag from '../../../components/games/GameStatusTag';
import HeroTimeSlot from '../../../components/games/HeroTimeSlot';
import Banner from '../../../components/ui/Banner';
import HeroCard from '../../../components/ui/HeroCard';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import Text from '../../../components/ui/Text';
import {useOpenDivisionTab} from '../../../hooks/events/useOpenDivisionTab';
import type {EventView, GameView, Side} from '../../../services/generated/api';
import {formatDate, getLocalDate} from '../../../utils/dateFormat';
import type {EventNames} from '../../../utils/eventLookup';
import {formatPreviousTimeSlot} from '../../../utils/gameFormat';
import {SIDES} from '../../../utils/gameResult';
import {getDisplayStatus} from '../../../utils/gameSelectors';
import {joinDetails} from '../../../utils/joinDetails';
import {formatAddress} from '../../../utils/venueFormat';
import RulesSheetRow from './RulesSheetRow';

const EXPLAINED_STATUSES = [
  'unconfirmed',
  'postponed',
  'cancelled',
  'notNeeded',
  'ifNecessary',
] as const;

interface Props {
  event: EventView;
  game: GameView;
  names: EventNames;
}

export default function GameDetails({event, game, names}: Props): ReactElement {
  const {t} = useTranslation('event', {keyPrefix: 'game'});
  const navigation = useNavigation();
  const openDivisionTab = useOpenDivisionTab(event);
  const {code, venue} = event;
  const previousTimeSlot = formatPreviousTimeSlot(game, names, venue.timeZone);
  const explainedStatus = EXPLAINED_STATUSES.find(
    status => status === getDisplayStatus(game),
  );

  function formatSideDetails(side: Side): string {
    const seed = game[`${side}Seed`];
    return joinDetails(
      t(side),
      seed !== null && t('seed', {seed}),
      game.forfeitedBy === side && t('forfeited'),
      game.kind === 'pool' &&
        !game[`${side}CountsInStandings`] &&
        t('notCounted'),
    );
  }

  return (
    <>
      <HeroCard className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          {game.start && (
            <Text variant="caption" color="on-hero-subtle">
              {formatDate(getLocalDate(game.start, venue.timeZone))}
            </Text>
          )}
          <GameStatusTag game={game} />
        </View>
        <HeroTimeSlot game={game} names={names} timeZone={venue.timeZone} />
        {previousTimeSlot && (
          <Text color="on-hero-subtle">{previousTimeSlot}</Text>
        )}
      </HeroCard>
      <ListCard>
        {SIDES.map(side => (
          <View key={side} className="py-2">
            <GameSideRow
              game={game}
              side={side}
              names={names}
              subtitle={formatSideDetails(side)}
              hasFollowButton
              onTeamPress={teamId =>
                navigation.navigate('Team', {code, teamId})
              }
            />
          </View>
        ))}
      </ListCard>
      {explainedStatus && (
        <Banner tone="caution" message={t(`notes.${explainedStatus}`)} />
      )}
      <ListCard>
        {game.tierId ? (
          <ListRow
            icon={Cup}
            title={t('bracket')}
            subtitle={joinDetails(
              names.getDivisionName(game.divisionId),
              names.getTierName(game.tierId),
            )}
            onPress={() => openDivisionTab('Brackets', game.divisionId)}
          />
        ) : (
          <ListRow
            icon={Ranking}
            title={t('standings')}
            subtitle={joinDetails(
              names.getDivisionName(game.divisionId),
              names.getPoolName(game.poolId),
            )}
            onPress={() => openDivisionTab('Standings', game.divisionId)}
          />
        )}
        <RulesSheetRow code={code} divisionId={game.divisionId} />
        <ListRow
          icon={Location}
          tone="caution"
          title={venue.name}
          subtitle={formatAddress(venue)}
          onPress={() =>
            navigation.navigate(
              'EventHome',
              {code, screen: 'Venue'},
              {pop: true},
            )
          }
        />
      </ListCard>
    </>
  );
}
