import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import type {DashboardProps} from '../DashboardProps';
import {countGames, describeScheduleGap} from '../scheduleProgress';
import {
  countUnassignedTeams,
  describeRules,
  formatCount,
} from '../setupSummaries';
import DashboardTiles from './DashboardTiles';
import EventStatus from './EventStatus';

export default function PublishedDashboard({
  event,
  games,
  presetName,
  onRefresh,
}: DashboardProps): ReactElement {
  const {t} = useTranslation('dashboard', {keyPrefix: 'setup'});
  const {navigate} = useNavigation();
  const params = {eventId: event.id};
  const isOpen = event.state !== 'complete';
  const activeTeams = event.teams.filter(team => !team.isWithdrawn);
  const gameCounts = countGames(games);
  const remainingCount = gameCounts.totalCount - gameCounts.finalCount;

  return (
    <ScreenScrollView onRefresh={onRefresh}>
      <EventStatus
        event={event}
        gameCounts={gameCounts}
        scheduleGap={isOpen ? describeScheduleGap(event, games) : undefined}
      />
      <DashboardTiles event={event} />
      {isOpen && (
        <>
          <SectionHeader title={t('title')} />
          <ListCard>
            <ListRow
              title={t('rules')}
              value={describeRules(event, presetName)}
              onPress={() => navigate('PresetDetail', params)}
            />
            <ListRow
              title={t('divisions')}
              value={
                formatCount('unassignedTeams', countUnassignedTeams(event)) ??
                formatCount('teams', activeTeams.length)
              }
              onPress={() => navigate('Divisions', params)}
            />
            <ListRow
              title={t('brackets')}
              value={formatCount('tiers', event.tiers.length)}
              onPress={() => navigate('Tiers', params)}
            />
            <ListRow
              title={t('rulings')}
              onPress={() => navigate('Rulings', params)}
            />
            <ListRow
              title={t('constraints')}
              onPress={() => navigate('SchedulingConstraints', params)}
            />
            <ListRow
              title={t('dryRun')}
              onPress={() => navigate('DryRun', params)}
            />
            <ListRow
              title={t('close')}
              value={
                remainingCount > 0
                  ? t('remainingGames', {count: remainingCount})
                  : undefined
              }
              onPress={() => navigate('CloseEvent', params)}
            />
          </ListCard>
        </>
      )}
      <ListCard>
        <ListRow
          title={t('publicPage')}
          subtitle={t('publicPageDescription')}
          onPress={() => navigate('EventHome', {code: event.code})}
        />
      </ListCard>
    </ScreenScrollView>
  );
}
