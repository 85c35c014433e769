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
  setTime: 'GameEdit',
  restore: 'GameEdit',
  chooseTeams: 'BracketSlotAssignment',
  score: 'ScoreEntry',
  review: 'ScoreEntry',
  correct: 'ScoreEntry',
} as const;

type GameAction = keyof typeof ACTION_ROUTES | 'start';

const PRIMARY_ACTIONS: GameAction[] = ['score', 'review', 'setTime'];

interface Props {
  game: GameView;
  names: EventNames;
  isPublished: boolean;
}

function listActions(game: GameView, isPublished: boolean): GameAction[] {
  if (game.status === 'cancelled') {
    return ['restore'];
  }
  const moveAction = game.start ? 'move' : 'setTime';
  if (!isPublished || !game.isNeeded) {
    return [moveAction];
  }
  switch (game.status) {
    case 'scheduled':
      if (!isGamePlayable(game)) {
        return [moveAction, 'chooseTeams'];
      }
      return game.start ? ['move', 'start', 'score'] : ['score', 'setTime'];
    case 'live':
      return [moveAction, 'score'];
    case 'final_unconfirmed':
      return ['review'];
    case 'final':
      return ['correct'];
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
  const actions = listActions(game, isPublished);
  const primaryAction = actions.findLast(action =>
    PRIMARY_ACTIONS.includes(action),
  );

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
      {actions.map(action => (
        <Button
          key={action}
          label={t(`games.actions.${action}`)}
          accessibilityLabel={`${t(`games.actions.${action}`)}: ${formatMatchup(game, names)}`}
          variant={action === primaryAction ? 'primary' : 'tonal'}
          size="small"
          className="grow"
          onPress={() => runAction(action)}
        />
      ))}
    </View>
  );
}
