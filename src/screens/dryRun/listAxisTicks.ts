import {addMinutes} from 'date-fns';
import {formatTime, getLocalTime} from '../../utils/dateFormat';
import type {DayGrid} from './buildDayGrids';

export const MAX_TICK_COUNT = 4;
/** A tick beyond this fraction of the axis has no room for its label. */
const MAX_TICK_FRACTION = 0.8;

interface AxisTick {
  label: string;
  /** The position on the axis, from 0 to 1. */
  fraction: number;
}

/** Returns evenly spaced whole hours of `timeZone`, labelled such as "8 AM". */
export function listAxisTicks(
  {firstStart, totalMinutes}: Pick<DayGrid, 'firstStart' | 'totalMinutes'>,
  timeZone: string,
): AxisTick[] {
  const startMinute = Number(getLocalTime(firstStart, timeZone).slice(-2));
  const stepMinutes = 60 * Math.ceil(totalMinutes / 60 / MAX_TICK_COUNT);
  const ticks: AxisTick[] = [];
  for (
    let offsetMinutes = (60 - startMinute) % 60;
    offsetMinutes <= totalMinutes * MAX_TICK_FRACTION;
    offsetMinutes += stepMinutes
  ) {
    const time = formatTime(addMinutes(firstStart, offsetMinutes), timeZone);
    ticks.push({
      label: time.replace(':00', ''),
      fraction: offsetMinutes / totalMinutes,
    });
  }
  return ticks;
}
