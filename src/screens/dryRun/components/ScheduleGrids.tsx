import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Sheet from '../../../components/sheets/Sheet';
import Card from '../../../components/ui/Card';
import Text from '../../../components/ui/Text';
import type {EventView, Field, GameView} from '../../../services/generated/api';
import {formatDate, formatTime} from '../../../utils/dateFormat';
import type {EventNames} from '../../../utils/eventLookup';
import {buildDayGrids} from '../buildDayGrids';
import FieldTimeGrid from './FieldTimeGrid';
import InlineChipRow from './InlineChipRow';
import PlannedGameList from './PlannedGameList';

interface Props {
  event: EventView;
  games: GameView[];
  names: EventNames;
  /** When set, every other game is drawn in grey. */
  highlightedGameIds?: Set<string>;
}

/** The field-by-time grid of one day, with a choice of day. */
export default function ScheduleGrids({
  event,
  games,
  names,
  highlightedGameIds,
}: Props): ReactElement | null {
  const {t} = useTranslation('scheduling');
  const grids = useMemo(() => buildDayGrids(event, games), [event, games]);
  const [selectedDate, setSelectedDate] = useState<string>();
  const [openField, setOpenField] = useState<Field>();
  const grid = grids.find(({date}) => date === selectedDate) ?? grids[0];
  if (!grid) {
    return null;
  }
  const {timeZone} = event.venue;
  const fieldGames = grid.cells
    .map(cell => cell.game)
    .filter(game => game.fieldId === openField?.id);

  return (
    <>
      <InlineChipRow
        options={grids.map(({date}) => ({
          id: date,
          name: formatDate(date, 'shortDay'),
        }))}
        selectedId={grid.date}
        onSelect={setSelectedDate}
      />
      <Card className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text role="heading" aria-level={2} variant="headline">
            {formatDate(grid.date, 'weekday')}
          </Text>
          <Text variant="caption" color="foreground-subtle">
            {t('grid.hours', {
              start: formatTime(grid.firstStart, timeZone),
              end: formatTime(grid.lastEnd, timeZone),
            })}
          </Text>
        </View>
        <FieldTimeGrid
          event={event}
          grid={grid}
          names={names}
          highlightedGameIds={highlightedGameIds}
          onFieldPress={setOpenField}
        />
        <Text variant="caption" color="foreground-subtle">
          {t(highlightedGameIds ? 'grid.differenceHint' : 'grid.hint')}
        </Text>
      </Card>
      {openField && (
        <Sheet
          isOpen
          title={openField.name}
          subtitle={formatDate(grid.date)}
          onClose={() => setOpenField(undefined)}>
          {fieldGames.length > 0 ? (
            <PlannedGameList
              games={fieldGames}
              names={names}
              timeZone={timeZone}
            />
          ) : (
            <Text color="foreground-subtle">{t('grid.emptyField')}</Text>
          )}
        </Sheet>
      )}
    </>
  );
}
