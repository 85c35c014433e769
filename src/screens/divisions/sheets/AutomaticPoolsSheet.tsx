import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ControlRow from '../../../components/fields/ControlRow';
import Stepper from '../../../components/fields/Stepper';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import Banner from '../../../components/ui/Banner';
import ListRow from '../../../components/ui/ListRow';
import {useCreateAutomaticPools} from '../../../hooks/setup/useCreateAutomaticPools';
import type {DivisionView, EventView} from '../../../services/generated/api';
import {joinDetails} from '../../../utils/joinDetails';

const POOL_SIZE = {minimum: 2, smallestSuggested: 3, suggested: 4, maximum: 16};

interface Props {
  event: EventView;
  division: DivisionView;
  onClose: () => void;
}

export default function AutomaticPoolsSheet({
  event,
  division,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('teams');
  const teams = event.teams.filter(
    team => team.divisionId === division.id && !team.isWithdrawn,
  );
  const teamCount = teams.length;
  const minimum = Math.ceil(teamCount / POOL_SIZE.maximum);
  const maximum = Math.floor(teamCount / POOL_SIZE.minimum);
  const [chosenCount, setChosenCount] = useState(
    event.pools.filter(pool => pool.divisionId === division.id).length ||
      Math.min(
        Math.ceil(teamCount / POOL_SIZE.suggested),
        Math.floor(teamCount / POOL_SIZE.smallestSuggested),
      ),
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  const createPools = useCreateAutomaticPools(division, (_error, message) =>
    setErrorMessage(message),
  );

  const poolCount = Math.max(Math.min(chosenCount, maximum), minimum, 1);
  const size = Math.floor(teamCount / poolCount);
  const largerPoolCount = teamCount % poolCount;
  const hasPooledTeams = teams.some(team => team.poolId);

  return (
    <ConfirmSheet
      isOpen
      title={t(
        hasPooledTeams ? 'automaticPools.rebalance' : 'automaticPools.create',
      )}
      message={t('automaticPools.message')}
      confirmLabel={t('automaticPools.confirm', {count: poolCount})}
      isLoading={createPools.isPending}
      error={errorMessage}
      onConfirm={() => createPools.mutate(poolCount, {onSuccess: onClose})}
      onClose={onClose}>
      <ControlRow
        control={
          <Stepper
            label={t('automaticPools.count')}
            value={poolCount}
            minimum={minimum}
            maximum={maximum}
            onChange={setChosenCount}
          />
        }>
        <ListRow
          title={t('automaticPools.count')}
          subtitle={joinDetails(
            largerPoolCount > 0 &&
              t('automaticPools.sizes', {
                count: largerPoolCount,
                size: size + 1,
              }),
            t('automaticPools.sizes', {
              count: poolCount - largerPoolCount,
              size,
            }),
          )}
        />
      </ControlRow>
      {hasPooledTeams && (
        <Banner tone="caution" message={t('automaticPools.replacesPools')} />
      )}
    </ConfirmSheet>
  );
}
