import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from '../../../components/ui/Button';
import HeroCard from '../../../components/ui/HeroCard';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import Text from '../../../components/ui/Text';
import type {DivisionView} from '../../../services/generated/api';
import {joinDetails} from '../../../utils/joinDetails';
import type {SheetState} from '../sheets/SetupSheet';

interface Props {
  division: DivisionView;
  teamCount: number;
  poolCount: number;
  /** Undefined makes the summary read-only. */
  onOpenSheet: ((sheet: SheetState) => void) | undefined;
}

export default function DivisionSummary({
  division,
  teamCount,
  poolCount,
  onOpenSheet,
}: Props): ReactElement {
  const {t} = useTranslation(['teams', 'common']);
  const {name, sport, gameMinutes, poolGameCount} = division;
  return (
    <>
      <HeroCard className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-3">
          <View className="grow basis-32">
            <Text variant="caption" color="on-hero-subtle">
              {joinDetails(name, t(`common:sports.${sport}`))}
            </Text>
            <Text variant="display" color="on-hero">
              {t('teamCount', {count: teamCount})}
            </Text>
          </View>
          {onOpenSheet && (
            <Button
              label={t('common:actions.edit')}
              accessibilityLabel={t('division.edit', {name})}
              size="small"
              onPress={() => onOpenSheet({kind: 'division', division})}
            />
          )}
        </View>
        <Text variant="caption" color="on-hero-subtle">
          {joinDetails(
            t('poolCount', {count: poolCount}),
            t('division.gameLength', {minutes: gameMinutes}),
          )}
        </Text>
      </HeroCard>
      {poolCount > 0 && (
        <ListCard>
          <ListRow
            title={t('poolGames.title')}
            value={
              poolGameCount
                ? t('poolGames.gameCount', {count: poolGameCount})
                : t('poolGames.roundRobin')
            }
            onPress={
              onOpenSheet && (() => onOpenSheet({kind: 'poolGames', division}))
            }
          />
        </ListCard>
      )}
    </>
  );
}
