import {useNavigation} from '@react-navigation/native';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import TickCircle from 'iconsax-react-native/dist/esm/TickCircle';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import GameCard from '../../../components/games/GameCard';
import Button from '../../../components/ui/Button';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import {useCurrentTime} from '../../../hooks/ui/useCurrentTime';
import type {GameView, RunTotals} from '../../../services/generated/api';
import {formatDayAndTime} from '../../../utils/dateFormat';
import type {EventNames} from '../../../utils/eventLookup';
import {formatScoreLine} from '../../../utils/gameResult';
import {getSideNames} from '../../../utils/getSideNames';
import {formatInnings} from '../../../utils/innings';

const MAX_RELATIVE_MINUTES = 90;

interface Props {
  game: GameView;
  names: EventNames;
  timeZone: string;
  note: ReactNode;
  canConfirm: boolean;
  onConfirm: (runs: RunTotals) => void;
}

export default function ScoreReviewCard({
  game,
  names,
  timeZone,
  note,
  canConfirm,
  onConfirm,
}: Props): ReactElement {
  const {t} = useTranslation(['results', 'common']);
  const navigation = useNavigation();
  const ageMinutes = Math.max(
    differenceInMinutes(useCurrentTime(), game.updatedAt),
    0,
  );
  const age =
    ageMinutes > MAX_RELATIVE_MINUTES
      ? formatDayAndTime(game.updatedAt, timeZone)
      : t('reviews.age', {count: ageMinutes});
  const teamNames = getSideNames(game, names);
  const runs = {homeRuns: game.homeRuns ?? 0, awayRuns: game.awayRuns ?? 0};
  const scoreLine = formatScoreLine(teamNames, runs);

  return (
    <GameCard
      game={game}
      names={names}
      timeZone={timeZone}
      tag={<Tag label={age} tone="caution" />}
      footer={
        <View className="gap-2.5">
          {game.awayDefensiveOuts !== null &&
            game.homeDefensiveOuts !== null && (
              <Text variant="caption" color="foreground-subtle">
                {t('reviews.innings', {
                  ...teamNames,
                  awayInnings: formatInnings(game.awayDefensiveOuts),
                  homeInnings: formatInnings(game.homeDefensiveOuts),
                })}
              </Text>
            )}
          {note}
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              label={t('common:actions.edit')}
              accessibilityLabel={`${t('common:actions.edit')}: ${scoreLine}`}
              variant="secondary"
              size="small"
              className="min-w-[72px]"
              onPress={() =>
                navigation.navigate('ScoreEntry', {
                  eventId: game.eventId,
                  gameId: game.id,
                })
              }
            />
            <Button
              label={t('reviews.confirm')}
              accessibilityLabel={`${t('reviews.confirm')}: ${scoreLine}`}
              icon={TickCircle}
              size="small"
              className="grow"
              isDisabled={!canConfirm}
              onPress={() => onConfirm(runs)}
            />
          </View>
        </View>
      }
    />
  );
}
