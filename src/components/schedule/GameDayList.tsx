import type {FlashListRef, ViewToken} from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type {GameView} from '../../services/generated/api';
import ScreenList from '../layout/ScreenList';
import SectionHeader from '../ui/SectionHeader';
import DayHeading, {formatScheduleDate} from './DayHeading';
import {
  buildScheduleRows,
  findCurrentRowIndex,
  findFirstGameIndex,
  type ScheduleRow,
} from './scheduleRows';

const VIEWABILITY_CONFIG = {
  itemVisiblePercentThreshold: 20,
  minimumViewTime: 50,
};

export interface GameDayListProps {
  games: GameView[];
  timeZone: string;
  /** A stable identity lets the list skip the rows of unchanged games. */
  renderGame: (game: GameView) => ReactElement;
  onRefresh?: () => Promise<unknown>;
  /** An element opposite the day heading. */
  headingAccessory?: ReactNode;
}

function getRowKey(row: ScheduleRow): string {
  return row.game?.id ?? String(row.date);
}

function getRowType(row: ScheduleRow): string {
  return row.game ? 'game' : 'date';
}

/** Games under a fixed heading that names the visible day. It opens at the current games. */
export default function GameDayList({
  games,
  timeZone,
  renderGame,
  onRefresh,
  headingAccessory,
}: GameDayListProps): ReactElement {
  const listRef = useRef<FlashListRef<ScheduleRow>>(null);
  const rows = useMemo(
    () => buildScheduleRows(games, timeZone),
    [games, timeZone],
  );
  const dates = useMemo(() => [...new Set(rows.map(row => row.date))], [rows]);
  const [initialIndex] = useState(() =>
    findCurrentRowIndex(rows, Date.now(), timeZone),
  );
  const [topIndex, setTopIndex] = useState(initialIndex);
  // A visible date row names its own day, so the heading still names the previous one.
  const headingRow = rows[topIndex]?.game
    ? rows[topIndex]
    : (rows[topIndex - 1] ?? rows.at(-1));

  const renderRow = useCallback(
    ({item}: {item: ScheduleRow}) =>
      item.game ? (
        renderGame(item.game)
      ) : (
        <SectionHeader variant="title" title={formatScheduleDate(item.date)} />
      ),
    [renderGame],
  );
  const updateTopIndex = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<ScheduleRow>[]}) =>
      setTopIndex(index => viewableItems[0]?.index ?? index),
    [],
  );

  return (
    <>
      <DayHeading
        date={headingRow?.date ?? null}
        dates={dates}
        accessory={headingAccessory}
        onSelect={date =>
          listRef.current?.scrollToIndex({
            index: findFirstGameIndex(rows, date),
          })
        }
      />
      <ScreenList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        initialScrollIndex={initialIndex}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={updateTopIndex}
        onRefresh={onRefresh}
      />
    </>
  );
}
