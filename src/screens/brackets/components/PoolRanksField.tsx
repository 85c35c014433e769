import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import FieldFrame from '../../../components/fields/FieldFrame';
import Chip from '../../../components/ui/Chip';
import type {Team} from '../../../services/generated/api';
import {formatOrdinal} from '../../../utils/formatOrdinal';
import {groupBy} from '../../../utils/groupBy';
import type {TierFormControl} from '../../../utils/validation/tierSchema';

const RANK_COUNT_WITHOUT_POOLS = 4;

interface Props {
  control: TierFormControl;
  teams: Team[];
}

export default function PoolRanksField({control, teams}: Props): ReactElement {
  const {t} = useTranslation('tiers', {keyPrefix: 'editor'});
  const {field, fieldState} = useController({
    control,
    name: 'seeding.poolRanks',
  });
  const pools = [
    ...groupBy(
      teams.filter(team => team.poolId),
      team => team.poolId,
    ).values(),
  ];
  const largestPoolSize = Math.max(0, ...pools.map(pool => pool.length));
  const rankCount = Math.max(
    largestPoolSize || RANK_COUNT_WITHOUT_POOLS,
    ...field.value,
  );
  const ranks = Array.from({length: rankCount}, (_, index) => index + 1);

  function toggleRank(toggledRank: number): void {
    field.onChange(
      ranks.filter(
        rank => field.value.includes(rank) !== (rank === toggledRank),
      ),
    );
  }

  return (
    <FieldFrame
      label={t('poolRanks')}
      hint={pools.length === 0 ? t('noPoolsHint') : undefined}
      error={fieldState.error?.message}>
      <View className="flex-row flex-wrap gap-2">
        {ranks.map(rank => (
          <Chip
            key={rank}
            kind="toggle"
            label={formatOrdinal(rank)}
            accessibilityLabel={t('poolRank', {rank: formatOrdinal(rank)})}
            isSelected={field.value.includes(rank)}
            onPress={() => toggleRank(rank)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
