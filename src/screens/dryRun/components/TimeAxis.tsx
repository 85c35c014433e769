import type {ReactElement} from 'react';
import {View} from 'react-native';
import Text from '../../../components/ui/Text';
import type {DayGrid} from '../buildDayGrids';
import {listAxisTicks} from '../listAxisTicks';

interface Props {
  grid: DayGrid;
  timeZone: string;
  height: number;
}

/** Hidden from screen readers, which get each game's time from its field's list. */
export default function TimeAxis({
  grid,
  timeZone,
  height,
}: Props): ReactElement {
  return (
    <View aria-hidden style={{height}}>
      {listAxisTicks(grid, timeZone).map(({label, fraction}) => (
        <View
          key={fraction}
          className="absolute bottom-0 border-l border-outline-strong/50 pl-1"
          style={{left: `${100 * fraction}%`}}>
          <Text variant="caption" color="foreground-subtle" numberOfLines={1}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
