import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ComparedGame} from '../../services/generated/api';
import type {EventNames} from '../../utils/eventLookup';
import {SIDES} from '../../utils/gameResult';
import TeamRow from '../teams/TeamRow';
import Card from '../ui/Card';
import Text from '../ui/Text';

interface Props {
  game: ComparedGame;
  names: EventNames;
}

export default function ComparedGameCard({game, names}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const winningRuns = Math.max(game.awayRuns, game.homeRuns);
  return (
    <Card variant="inset" hasPadding={false} className="px-4 py-1">
      {SIDES.map(side => {
        const runs = game[`${side}Runs`];
        const isLoser = runs < winningRuns;
        return (
          <TeamRow
            key={side}
            name={names.getTeamName(game[`${side}TeamId`])}
            subtitle={
              game.forfeitedBy === side ? t('trace.forfeited') : undefined
            }
            isMuted={isLoser}
            trailing={
              <Text
                variant="title"
                color={isLoser ? 'foreground-subtle' : 'foreground'}>
                {runs}
              </Text>
            }
          />
        );
      })}
    </Card>
  );
}
