import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import EmptyState from '../../components/states/EmptyState';
import QueryState from '../../components/states/QueryState';
import SkeletonCards from '../../components/states/SkeletonCards';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import type {ScreenProps} from '../../navigation/types';
import {groupBy} from '../../utils/groupBy';
import GameCreateForm from './components/GameCreateForm';

export default function GameCreateScreen({
  route,
  navigation,
}: ScreenProps<'GameCreate'>): ReactElement {
  const {eventId} = route.params;
  const {t} = useTranslation('moves');
  const eventQuery = useGetEvent(eventId);
  const activeTeams =
    eventQuery.data?.teams.filter(team => !team.isWithdrawn) ?? [];
  const teamsByDivision = [
    ...groupBy(activeTeams, team => team.divisionId).values(),
  ];
  const teams = teamsByDivision.filter(group => group.length > 1).flat();

  return (
    <Screen title={t('create.title')} subtitle={t('create.subtitle')}>
      <QueryState query={eventQuery} skeleton={<SkeletonCards cardCount={2} />}>
        {event =>
          teams.length > 0 ? (
            <GameCreateForm event={event} teams={teams} />
          ) : (
            <ScreenScrollView>
              <EmptyState
                artwork="teams"
                title={t('create.emptyTitle')}
                message={t('create.emptyMessage')}
                action={{
                  label: t('create.emptyAction'),
                  onPress: () => navigation.replace('Divisions', {eventId}),
                }}
              />
            </ScreenScrollView>
          )
        }
      </QueryState>
    </Screen>
  );
}
