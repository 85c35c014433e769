import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import GameStatusTag from '../../../components/games/GameStatusTag';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import type {AffectedGame} from '../../../services/generated/api';
import type {EventLookup} from '../../../utils/eventLookup';
import {formatMatchup, formatStage} from '../../../utils/gameFormat';

interface Props {
  affectedGame: AffectedGame;
  lookup: EventLookup;
}

export default function AffectedGameCard({
  affectedGame,
  lookup,
}: Props): ReactElement | null {
  const {t} = useTranslation('results');
  const game = lookup.getGame(affectedGame.gameId);
  if (!game) {
    return null;
  }
  return (
    <Card variant="inset" className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text
          variant="caption"
          color="foreground-subtle"
          className="max-w-full">
          {formatStage(game, lookup)}
        </Text>
        <GameStatusTag game={game} />
      </View>
      <Text color="foreground-subtle">
        {t('correction.before', {
          matchup: formatMatchup({...game, ...affectedGame.before}, lookup),
        })}
      </Text>
      <Text variant="headline">
        {t('correction.after', {
          matchup: formatMatchup({...game, ...affectedGame.after}, lookup),
        })}
      </Text>
    </Card>
  );
}
