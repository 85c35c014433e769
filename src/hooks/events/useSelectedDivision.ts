import type {DivisionView, EventView} from '../../services/generated/api';
import {useFilterStore} from '../../store/filterStore';
import {useFollowedTeamIds} from '../follows/useFollowedTeamIds';

interface DivisionSelection {
  /** Undefined only when the event has no divisions. */
  division: DivisionView | undefined;
  selectDivision: (divisionId: string) => void;
}

/** Returns the division that the event's tabs show: the selected one, a followed team's, or the first. */
export function useSelectedDivision(event: EventView): DivisionSelection {
  const followedTeamIds = useFollowedTeamIds(event.id);
  const updateFilters = useFilterStore(state => state.updateFilters);
  const selectedId = useFilterStore(
    state => state.filtersByEventId[event.id]?.divisionId,
  );
  const divisionId =
    selectedId ??
    event.teams.find(team => followedTeamIds.has(team.id))?.divisionId;

  return {
    division:
      event.divisions.find(({id}) => id === divisionId) ?? event.divisions[0],
    selectDivision: id => updateFilters(event.id, {divisionId: id}),
  };
}
