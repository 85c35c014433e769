import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import GameStatusTag from '../../../components/games/GameStatusTag';
import ListCard from '../../../components/ui/ListCard';
import ListRow from '../../../components/ui/ListRow';
import {useCurrentTime} from '../../../hooks/ui/useCurrentTime';
import {useOpenEventTab} from '../../../navigation/useOpenEventTab';
import type {EventView, GameView} from '../../../services/generated/api';
import {EMPTY_FILTERS, useFilterStore} from '../../../store/filterStore';
import {
  formatDayAndTime,
  formatTime,
  getLocalDate,
} from '../../../utils/dateFormat';
import {findActiveGame} from '../../../utils/gameSelectors';
import {groupBy} from '../../../utils/groupBy';

interface Props {
  event: EventView;
  games: GameView[] | undefined;
}

/** Each field with its live or next game. A row opens the schedule filtered to that field. */
export default function FieldList({event, games}: Props): ReactElement {
  const {t} = useTranslation('event');
  const openEventTab = useOpenEventTab(event.code);
  const now = useCurrentTime();
  const updateFilters = useFilterStore(state => state.updateFilters);
  const gamesByFieldId = useMemo(
    () => groupBy(games ?? [], game => game.fieldId),
    [games],
  );
  const {fields, timeZone} = event.venue;

  function formatNextStart(start: string): string {
    const isToday =
      getLocalDate(start, timeZone) === getLocalDate(now, timeZone);
    return t('venue.nextGame', {
      time: isToday
        ? formatTime(start, timeZone)
        : formatDayAndTime(start, timeZone),
    });
  }

  function openFieldSchedule(fieldId: string): void {
    updateFilters(event.id, {...EMPTY_FILTERS, fieldId});
    openEventTab('Schedule');
  }

  return (
    <ListCard>
      {fields.map(field => {
        const game = findActiveGame(gamesByFieldId.get(field.id) ?? [], now);
        const isLive = game?.status === 'live';
        return (
          <ListRow
            key={field.id}
            title={field.name}
            value={
              game?.start && !isLive ? formatNextStart(game.start) : undefined
            }
            tag={isLive && <GameStatusTag game={game} />}
            onPress={() => openFieldSchedule(field.id)}
          />
        );
      })}
    </ListCard>
  );
}
