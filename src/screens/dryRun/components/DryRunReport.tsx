import {useNavigation} from '@react-navigation/native';
import Setting4 from 'iconsax-react-native/dist/esm/Setting4';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import ScreenScrollView from '../../../components/layout/ScreenScrollView';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import SectionHeader from '../../../components/ui/SectionHeader';
import type {DryRunView, EventView} from '../../../services/generated/api';
import {createEventLookup} from '../../../utils/eventLookup';
import ApplyBar from './ApplyBar';
import ConflictList from './ConflictList';
import DiscardGamesCard from './DiscardGamesCard';
import PlannedGameList from './PlannedGameList';
import RemedySection from './RemedySection';
import ScheduleGrids from './ScheduleGrids';
import SummaryCard from './SummaryCard';
import TeamDayList from './TeamDayList';

interface Props {
  event: EventView;
  dryRun: DryRunView;
  /** Called when the event has changed, so that `dryRun` no longer describes it. */
  onOutdated: () => void;
}

export default function DryRunReport({
  event,
  dryRun,
  onOutdated,
}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  const navigation = useNavigation();
  const lookup = useMemo(
    () => createEventLookup(event, dryRun.games),
    [event, dryRun],
  );
  const changedGameIds = new Set(dryRun.changedGameIds);
  const scheduledGames = dryRun.games.filter(
    game => game.start && game.status !== 'cancelled',
  );
  const addedGames = scheduledGames.filter(game => changedGameIds.has(game.id));
  const keptGameCount = scheduledGames.length - addedGames.length;
  const showsDifference = keptGameCount > 0 && addedGames.length > 0;

  return (
    <>
      <ScreenScrollView>
        <SummaryCard
          summary={dryRun.summary}
          addedGameCount={addedGames.length}
          keptGameCount={keptGameCount}
          timeZone={event.venue.timeZone}
        />
        {dryRun.summary.unscheduledGameCount > 0 && (
          <RemedySection
            event={event}
            planHash={dryRun.planHash}
            onApplied={onOutdated}
          />
        )}
        <ConflictList
          eventId={event.id}
          conflicts={dryRun.conflicts}
          lookup={lookup}
        />
        {event.state === 'draft' && event.gameCount > 0 && (
          <DiscardGamesCard eventId={event.id} onDiscarded={onOutdated} />
        )}
        {showsDifference && (
          <>
            <SectionHeader title={t('changes.title')} />
            <PlannedGameList
              games={addedGames}
              names={lookup}
              timeZone={event.venue.timeZone}
            />
          </>
        )}
        <ScheduleGrids
          event={event}
          games={dryRun.games}
          names={lookup}
          highlightedGameIds={showsDifference ? changedGameIds : undefined}
        />
        <TeamDayList event={event} teamDays={dryRun.teamDays} lookup={lookup} />
        <ListCard>
          <ListRow
            icon={Setting4}
            tone="neutral"
            title={t('constraints.title')}
            subtitle={t('constraints.summary')}
            onPress={() =>
              navigation.navigate('SchedulingConstraints', {eventId: event.id})
            }
          />
        </ListCard>
      </ScreenScrollView>
      <ApplyBar event={event} dryRun={dryRun} onOutdated={onOutdated} />
    </>
  );
}
