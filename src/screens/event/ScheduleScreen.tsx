import type {ReactElement} from 'react';
import PinnedAnnouncement from '../../components/inbox/PinnedAnnouncement';
import ChampionsBanner from '../../components/placings/ChampionsBanner';
import ScheduleList from '../../components/schedule/ScheduleList';
import QueryState from '../../components/states/QueryState';
import {useCurrentEvent} from '../../hooks/events/useCurrentEvent';
import {useGameCardRenderer} from '../../hooks/events/useGameCardRenderer';
import {useGetSchedule} from '../../hooks/events/useGetSchedule';
import EmptySchedule from './components/EmptySchedule';
import ScheduleSkeleton from './components/ScheduleSkeleton';
import UpdatedLabel from './components/UpdatedLabel';

export default function ScheduleScreen(): ReactElement {
  const event = useCurrentEvent();
  const scheduleQuery = useGetSchedule(event.id);
  const renderGame = useGameCardRenderer(event);
  const header =
    event.state === 'complete' ? (
      <ChampionsBanner event={event} />
    ) : (
      <PinnedAnnouncement event={event} />
    );

  return (
    <QueryState query={scheduleQuery} skeleton={<ScheduleSkeleton />}>
      {({games}) =>
        games.length === 0 ? (
          <EmptySchedule
            event={event}
            header={header}
            onRefresh={scheduleQuery.refetch}
          />
        ) : (
          <ScheduleList
            event={event}
            games={games}
            renderGame={renderGame}
            header={header}
            headingAccessory={
              !scheduleQuery.isOutdated && (
                <UpdatedLabel updatedAt={scheduleQuery.updatedAt} />
              )
            }
            hasFollowFilter
            onRefresh={scheduleQuery.refetch}
          />
        )
      }
    </QueryState>
  );
}
