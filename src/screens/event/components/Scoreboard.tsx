import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import GameSideRow from '../../../components/games/GameSideRow';
import Card from '../../../components/ui/Card';
import Divider from '../../../components/ui/Divider';
import {useOpenTeam} from '../../../navigation/useOpenTeam';
import type {GameView, Side} from '../../../services/generated/api';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import type {EventNames} from '../../../utils/eventLookup';
import {joinDetails} from '../../../utils/joinDetails';
import ScoreboardSide from './ScoreboardSide';

interface Props {
  code: string;
  game: GameView;
  names: EventNames;
}

/** Both teams of a game: side by side, or in rows at large text sizes. */
export default function Scoreboard({code, game, names}: Props): ReactElement {
  const {t} = useTranslation('event', {keyPrefix: 'game'});
  const openTeam = useOpenTeam(code);
  const isLargeText = useIsLargeText();

  function getSideProps(side: Side): ComponentProps<typeof ScoreboardSide> {
    const seed = game[`${side}Seed`];
    const subtitle = joinDetails(
      t(side),
      seed !== null && t('seed', {seed}),
      game.forfeitedBy === side && t('forfeited'),
      game.kind === 'pool' &&
        !game[`${side}CountsInStandings`] &&
        t('notCounted'),
    );
    return {game, side, names, subtitle, onTeamPress: openTeam};
  }

  return isLargeText ? (
    <Card className="gap-2">
      <GameSideRow hasFollowButton {...getSideProps('away')} />
      <Divider />
      <GameSideRow hasFollowButton {...getSideProps('home')} />
    </Card>
  ) : (
    <Card hasPadding={false} className="flex-row gap-2 px-2 pb-2 pt-5">
      <ScoreboardSide {...getSideProps('away')} />
      <View className="mb-3 w-px bg-outline" />
      <ScoreboardSide {...getSideProps('home')} />
    </Card>
  );
}
