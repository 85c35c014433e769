import {useMemo, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useFollowedTeamIds} from '../../hooks/follows/useFollowedTeamIds';
import {useContentPadding} from '../../hooks/ui/useContentPadding';
import type {EventView} from '../../services/generated/api';
import {EMPTY_FILTERS, useFilterStore} from '../../store/filterStore';
import {sortUnscheduledGames} from '../../utils/sortUnscheduledGames';
import ScreenScrollView from '../layout/ScreenScrollView';
import GameDayList, {type GameDayListProps} from './GameDayList';
import NoMatchingGames from './NoMatchingGames';
import ScheduleFilterChips from './ScheduleFilterChips';
import {filterGames} from './scheduleRows';

interface Props extends Omit<GameDayListProps, 'timeZone'> {
  event: EventView;
  /** Content that stays fixed between the chips and the games. */
  header?: ReactNode;
  hasFollowFilter?: boolean;
}

/** Filter chips above the matching games. `games` must be in schedule order. */
export default function ScheduleList({
  event,
  games,
  header,
  hasFollowFilter = false,
  ...listProps
}: Props): ReactElement {
  const {paddingHorizontal} = useContentPadding();
  const followedTeamIds = useFollowedTeamIds(event.id);
  const updateFilters = useFilterStore(state => state.updateFilters);
  const storedFilters = useFilterStore(
    state => state.filtersByEventId[event.id] ?? EMPTY_FILTERS,
  );
  const filters = useMemo(
    () =>
      hasFollowFilter
        ? storedFilters
        : {...storedFilters, isFollowedOnly: false},
    [storedFilters, hasFollowFilter],
  );
  const matchingGames = useMemo(
    () => filterGames(sortUnscheduledGames(games), filters, followedTeamIds),
    [games, filters, followedTeamIds],
  );

  return (
    <>
      <ScheduleFilterChips
        event={event}
        filters={filters}
        hasFollowFilter={hasFollowFilter}
        onChange={changes => updateFilters(event.id, changes)}
      />
      <View className="gap-2" style={{paddingHorizontal}}>
        {header}
        {/* Produces a gap only when `header` renders something. */}
        <View />
      </View>
      {matchingGames.length > 0 ? (
        // The key makes the list reopen at the current games when the filters change.
        <GameDayList
          key={JSON.stringify(filters)}
          games={matchingGames}
          timeZone={event.venue.timeZone}
          {...listProps}
        />
      ) : (
        <ScreenScrollView onRefresh={listProps.onRefresh}>
          <NoMatchingGames
            filters={filters}
            hasFollows={followedTeamIds.size > 0}
            onClearFilters={() => updateFilters(event.id, EMPTY_FILTERS)}
          />
        </ScreenScrollView>
      )}
    </>
  );
}
