import {create} from 'zustand';

export interface EventFilters {
  divisionId: string | null;
  fieldId: string | null;
  isLiveOnly: boolean;
  isFollowedOnly: boolean;
}

export const EMPTY_FILTERS: EventFilters = {
  divisionId: null,
  fieldId: null,
  isLiveOnly: false,
  isFollowedOnly: false,
};

interface FilterState {
  filtersByEventId: Record<string, EventFilters>;
  updateFilters: (eventId: string, changes: Partial<EventFilters>) => void;
}

/** An event's tabs share its filters, so a selected division applies to all of them. */
export const useFilterStore = create<FilterState>()(set => ({
  filtersByEventId: {},
  updateFilters: (eventId, changes) =>
    set(({filtersByEventId}) => ({
      filtersByEventId: {
        ...filtersByEventId,
        [eventId]: {...EMPTY_FILTERS, ...filtersByEventId[eventId], ...changes},
      },
    })),
}));
