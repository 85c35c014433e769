import {useNavigation} from '@react-navigation/native';
import Magicpen from 'iconsax-react-native/dist/esm/Magicpen';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {RootNavigation} from '../../navigation/types';
import {useOpenTeam} from '../../navigation/useOpenTeam';
import type {
  EventView,
  PoolStandings,
  TiebreakerRules,
} from '../../services/generated/api';
import type {EventNames} from '../../utils/eventLookup';
import Button from '../ui/Button';
import StandingsCard from './StandingsCard';

interface Props {
  event: EventView;
  pool: PoolStandings;
  rules: TiebreakerRules;
  names: EventNames;
}

export default function PoolStandingsCard({
  event,
  pool,
  rules,
  names,
}: Props): ReactElement {
  const {t} = useTranslation('standings');
  const navigation = useNavigation<RootNavigation>();
  const {code} = event;
  const openTeam = useOpenTeam(code);
  const poolName = names.getPoolName(pool.poolId);
  return (
    <StandingsCard
      eventId={event.id}
      title={poolName}
      ranking={pool}
      rules={rules}
      names={names}
      onTeamPress={openTeam}>
      {!pool.isComplete && event.state !== 'complete' && (
        <Button
          label={t('whatIf.open')}
          accessibilityLabel={t('whatIf.openLabel', {pool: poolName})}
          icon={Magicpen}
          variant="tonal"
          size="small"
          className="mb-3 mt-1"
          onPress={() =>
            navigation.navigate('WhatIf', {code, poolId: pool.poolId})
          }
        />
      )}
    </StandingsCard>
  );
}
