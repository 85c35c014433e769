import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../../components/ui/Button';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import type {GameView} from '../../../services/generated/api';
import type {EventNames} from '../../../utils/eventLookup';
import {formatMatchup} from '../../../utils/gameFormat';
import {isGamePlayable} from '../../../utils/gameResult';

const ACTION_ROUTES = {
  move: 'GameEdit',
  chooseTeams: 'BracketSlotAssignment',
  score: 'ScoreEntry',
  review: 'ScoreEntry',
  correct: 'ScoreEntry',
} as const;

type GameAction = keyof typeof ACTION_ROUTES | 'start';

interface Props {
  game: GameView;
  names: EventNames;
  isPublished: boolean;
}

function listActions(game: GameView, isPublished: boolean): GameAction[] {
  if (!isPublished || !game.isNeeded) {
    return ['move'];
  }
  switch (game.status) {
    case 'scheduled':
      return isGamePlayable(game)
        ? ['move', 'start', 'score']
        : ['move', 'chooseTeams'];
    case 'live':
      return ['move', 'score'];
    case 'final_unconfirmed':
      return ['review'];
    case 'final':
      return ['correct'];
    case 'cancelled':
      return ['move'];
  }
}

export default function GameActions({
  game,
  names,
  isPublished,
}: Props): ReactElement {
  const {t} = useTranslation('results');
  const navigation = useNavigation();
  const startGame = useQueuedWrite('startGame', game.eventId);

  function runAction(action: GameAction): void {
    if (action === 'start') {
      startGame.mutate({gameId: game.id});
    } else {
      navigation.navigate(ACTION_ROUTES[action], {
        eventId: game.eventId,
        gameId: game.id,
      });
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {listActions(game, isPublished).map(action => (
        <Button
          key={action}
          label={t(`games.actions.${action}`)}
          accessibilityLabel={`${t(`games.actions.${action}`)}: ${formatMatchup(game, names)}`}
          variant={
            action === 'score' || action === 'review' ? 'primary' : 'tonal'
          }
          size="small"
          className="grow"
          onPress={() => runAction(action)}
        />
      ))}
    </View>
  );
}
