import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useCurrentTime} from '../../hooks/ui/useCurrentTime';
import type {GameView} from '../../services/generated/api';
import {useIsLargeText} from '../../theme/useIsLargeText';
import type {EventNames} from '../../utils/eventLookup';
import {
  formatPreviousTimeSlot,
  formatRunningScore,
  formatTimeUntil,
  getSideName,
} from '../../utils/gameFormat';
import {joinDetails} from '../../utils/joinDetails';
import TeamMonogram from '../teams/TeamMonogram';
import HeroCard from '../ui/HeroCard';
import Text from '../ui/Text';
import GameStatusTag from './GameStatusTag';
import HeroTimeSlot from './HeroTimeSlot';

interface Props {
  game: GameView;
  teamId: string;
  names: EventNames;
  timeZone: string;
  onPress: () => void;
  /** False on a screen that already names the team. */
  showsTeam?: boolean;
}

export default function NextGameCard({
  game,
  teamId,
  names,
  timeZone,
  onPress,
  showsTeam = true,
}: Props): ReactElement {
  const {t} = useTranslation();
  const now = useCurrentTime();
  const isLargeText = useIsLargeText();
  const teamName = names.getTeamName(teamId);
  const [side, opponentSide] =
    game.homeTeamId === teamId
      ? (['home', 'away'] as const)
      : (['away', 'home'] as const);
  const runs = game[`${side}Runs`];
  const opponentRuns = game[`${opponentSide}Runs`];

  const caption = (
    <Text variant="caption" color="on-hero-subtle">
      {game.status === 'live'
        ? t('game.playingNow')
        : joinDetails(
            t('game.next'),
            game.start && formatTimeUntil(game.start, now, timeZone),
          )}
    </Text>
  );

  return (
    <HeroCard onPress={onPress} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {showsTeam ? (
          <View className="min-w-[8rem] flex-1 flex-row items-center gap-2.5">
            {!isLargeText && <TeamMonogram teamName={teamName} />}
            <Text variant="headline" color="on-hero" className="flex-1">
              {joinDetails(teamName, names.getDivisionName(game.divisionId))}
            </Text>
          </View>
        ) : (
          caption
        )}
        <GameStatusTag game={game} />
      </View>
      {showsTeam && <View className="mt-2">{caption}</View>}
      <HeroTimeSlot game={game} names={names} timeZone={timeZone} />
      <Text color="on-hero-subtle" className="mt-1">
        {joinDetails(
          t('game.opponent', {name: getSideName(game, opponentSide, names)}),
          runs !== null &&
            opponentRuns !== null &&
            formatRunningScore(runs, opponentRuns),
          formatPreviousTimeSlot(game, names, timeZone),
        )}
      </Text>
    </HeroCard>
  );
}
