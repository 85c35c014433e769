import {useQuery} from '@tanstack/react-query';
import {useCallback, useMemo} from 'react';

import {createEventViewQuery} from '../../queries/eventQueries';
import type {EventView} from '../../services/generated/api';
import {
  createEventNames,
  type EventNames,
  type NamedResources,
} from '../../utils/eventLookup';
import {applyOverlays} from '../../writes/writeDefinitions';
import {useIsScreenFocused} from '../runtime/useIsScreenFocused';
import {useOverlaidWrites} from '../writes/useOverlaidWrites';

/**
 * Returns a lookup whose identity changes only with the named resources, not with each revision.
 * Call it once in a screen and pass it to memoized rows.
 */
export function useEventNames(eventId: string = ''): EventNames {
  const writes = useOverlaidWrites(eventId);
  const isFocused = useIsScreenFocused();

  const {data: resources} = useQuery({
    ...createEventViewQuery(eventId, 'event'),
    enabled: isFocused && eventId !== '',
    select: useCallback(
      (view: EventView): NamedResources => {
        const event = applyOverlays('event', view, writes);
        const {teams, venue, divisions, pools, tiers} = event;
        return {teams, venue, divisions, pools, tiers};
      },
      [writes],
    ),
  });

  return useMemo(() => createEventNames(resources), [resources]);
}
