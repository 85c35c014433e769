import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ActionBar from '../../../components/layout/ActionBar';
import EmptyState from '../../../components/states/EmptyState';
import Button from '../../../components/ui/Button';
import type {
  DivisionView,
  EventView,
  Pool,
  Team,
} from '../../../services/generated/api';
import {useDivisionGames} from '../hooks/useDivisionGames';
import type {SheetState} from '../sheets/SetupSheet';
import DivisionNotice from './DivisionNotice';
import DivisionSummary from './DivisionSummary';
import PoolBoard from './PoolBoard';
import PoolButtons from './PoolButtons';

interface Props {
  event: EventView;
  division: DivisionView;
  onOpenSheet: (sheet: SheetState) => void;
  onRefresh: () => Promise<void>;
}

export default function DivisionContent({
  event,
  division,
  onOpenSheet,
  onRefresh,
}: Props): ReactElement {
  const {t} = useTranslation(['teams', 'common']);
  const navigation = useNavigation();
  const divisionId = division.id;
  const games = useDivisionGames(event.id, divisionId);
  const pools = useMemo(
    () => event.pools.filter(pool => pool.divisionId === divisionId),
    [event.pools, divisionId],
  );
  const teams = useMemo(
    () => event.teams.filter(team => team.divisionId === divisionId),
    [event.teams, divisionId],
  );
  const openTeamActions = useCallback(
    (team: Team) => onOpenSheet({kind: 'teamActions', team}),
    [onOpenSheet],
  );
  const openPoolForm = useCallback(
    (pool?: Pool) => onOpenSheet({kind: 'pool', divisionId, pool}),
    [onOpenSheet, divisionId],
  );
  const openAutomaticPools = (): void =>
    onOpenSheet({kind: 'automaticPools', division});

  const activeTeams = teams.filter(team => !team.isWithdrawn);
  const isEditable = event.state !== 'complete';
  const canBalance = activeTeams.length > 1 && !games.hasActiveGames;
  const needsPools = canBalance && activeTeams.every(team => !team.poolId);

  return (
    <>
      <PoolBoard
        eventId={event.id}
        pools={pools}
        teams={teams}
        isTeamFixed={games.hasActiveTeamGames}
        onTeamPress={isEditable ? openTeamActions : undefined}
        onPoolEdit={isEditable ? openPoolForm : undefined}
        onRefresh={onRefresh}
        header={
          <>
            <DivisionSummary
              division={division}
              teamCount={activeTeams.length}
              poolCount={pools.length}
              onOpenSheet={isEditable ? onOpenSheet : undefined}
            />
            <DivisionNotice
              event={event}
              teams={activeTeams}
              poolCount={pools.length}
              games={games}
            />
          </>
        }
        footer={
          isEditable &&
          (teams.length === 0 ? (
            <EmptyState
              artwork="teams"
              title={t('empty.divisionTitle', {name: division.name})}
              message={t('empty.divisionMessage')}
              action={{
                label: t('add.import'),
                onPress: () =>
                  navigation.navigate('ImportTeams', {eventId: event.id}),
              }}
            />
          ) : (
            <PoolButtons
              onAddPool={openPoolForm}
              onRebalance={
                canBalance && !needsPools ? openAutomaticPools : undefined
              }
            />
          ))
        }
      />
      {isEditable && (
        <ActionBar>
          <Button
            label={t('add.team')}
            variant="secondary"
            className="grow"
            onPress={() => onOpenSheet({kind: 'createTeam', divisionId})}
          />
          {needsPools && (
            <Button
              label={t('automaticPools.create')}
              className="grow"
              onPress={openAutomaticPools}
            />
          )}
          {!needsPools && teams.length > 0 && (
            <Button
              label={t('common:actions.done')}
              className="grow"
              onPress={navigation.goBack}
            />
          )}
        </ActionBar>
      )}
    </>
  );
}
