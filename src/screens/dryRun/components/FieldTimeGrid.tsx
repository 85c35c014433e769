import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import Text from '../../../components/ui/Text';
import Touchable from '../../../components/ui/Touchable';
import type {EventView, Field} from '../../../services/generated/api';
import {getPaletteClass} from '../../../theme/monogram';
import {useFontScale} from '../../../theme/useFontScale';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import type {EventNames} from '../../../utils/eventLookup';
import {groupBy} from '../../../utils/groupBy';
import {joinClasses} from '../../../utils/joinClasses';
import type {DayGrid, GridCell} from '../buildDayGrids';
import {MAX_TICK_COUNT} from '../listAxisTicks';
import TimeAxis from './TimeAxis';

const ROW_HEIGHT = 44;
const AXIS_HEIGHT = 22;
const TICK_WIDTH = 46;
const CELL_GAP = 3;
/** Estimates the width of a division's name, so that a cell is wide enough to show it. */
const CHARACTER_WIDTH = 7;
const CELL_PADDING = 10;
const MAX_LINE_LENGTH = 10;

/** Returns the characters that one line needs for `name`. A name of several words takes two lines. */
function getLineLength(name: string): number {
  const wordLengths = name.split(' ').map(word => word.length);
  const wrappedLength =
    Math.max(...wordLengths, Math.ceil(name.length / 2)) + 1;
  return Math.min(name.length, wrappedLength, MAX_LINE_LENGTH);
}

interface Props {
  event: EventView;
  grid: DayGrid;
  names: EventNames;
  highlightedGameIds?: Set<string>;
  onFieldPress: (field: Field) => void;
}

/** One row per field on a common time axis. It scrolls sideways when the cells would be too narrow. */
export default function FieldTimeGrid({
  event,
  grid,
  names,
  highlightedGameIds,
  onFieldPress,
}: Props): ReactElement {
  const {t} = useTranslation('scheduling');
  const fontScale = useFontScale();
  const isLargeText = useIsLargeText();
  const rowHeight = ROW_HEIGHT * Math.max(1, fontScale);
  const axisHeight = AXIS_HEIGHT * fontScale;
  const cellsByField = groupBy(grid.cells, cell => cell.game.fieldId);

  function getMinGridWidth({game, slotMinutes}: GridCell): number {
    const lineLength = getLineLength(names.getDivisionName(game.divisionId));
    const cellWidth = lineLength * CHARACTER_WIDTH * fontScale + CELL_PADDING;
    return (cellWidth * grid.totalMinutes) / slotMinutes;
  }

  function renderCell({
    game,
    offsetMinutes,
    slotMinutes,
  }: GridCell): ReactElement {
    const divisionName = names.getDivisionName(game.divisionId);
    const isMuted = highlightedGameIds?.has(game.id) === false;
    const divisionIndex = event.divisions.findIndex(
      ({id}) => id === game.divisionId,
    );
    return (
      <View
        key={game.id}
        className="absolute inset-y-0"
        style={{
          left: `${(100 * offsetMinutes) / grid.totalMinutes}%`,
          width: `${(100 * slotMinutes) / grid.totalMinutes}%`,
          paddingRight: CELL_GAP,
        }}>
        <View
          className={joinClasses(
            'flex-1 justify-center rounded-[10px]',
            isMuted
              ? 'bg-outline'
              : getPaletteClass(Math.max(0, divisionIndex)),
          )}>
          <Text
            variant="captionStrong"
            color={isMuted ? 'foreground-subtle' : 'on-accent'}
            numberOfLines={divisionName.includes(' ') ? 2 : 1}
            className="text-center">
            {divisionName}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View className="flex-row gap-2">
      <View
        aria-hidden
        className="max-w-[28%]"
        style={{paddingTop: axisHeight}}>
        {event.venue.fields.map(field => (
          <View
            key={field.id}
            className="justify-center"
            style={{height: rowHeight}}>
            <Text
              variant="caption"
              color="foreground-subtle"
              numberOfLines={isLargeText ? 1 : 2}>
              {field.name}
            </Text>
          </View>
        ))}
      </View>
      <ScrollView
        horizontal
        style={{flex: 1}}
        contentContainerStyle={{flexGrow: 1}}>
        <View
          className="grow"
          style={{
            minWidth: Math.max(
              MAX_TICK_COUNT * TICK_WIDTH * fontScale,
              ...grid.cells.map(getMinGridWidth),
            ),
          }}>
          <TimeAxis
            grid={grid}
            timeZone={event.venue.timeZone}
            height={axisHeight}
          />
          {event.venue.fields.map(field => {
            const cells = cellsByField.get(field.id) ?? [];
            return (
              <Touchable
                key={field.id}
                aria-label={t('grid.row', {
                  field: field.name,
                  count: cells.length,
                })}
                onPress={() => onFieldPress(field)}
                className="py-1"
                style={{height: rowHeight}}>
                <View className="flex-1">
                  <View
                    className="flex-1 rounded-[10px] bg-background"
                    style={{marginRight: CELL_GAP}}
                  />
                  {cells.map(renderCell)}
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
