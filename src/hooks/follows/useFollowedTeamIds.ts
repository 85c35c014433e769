import {useMemo} from 'react';

import {useFollows} from './useFollows';

export function useFollowedTeamIds(eventId: string): ReadonlySet<string> {
  const follows = useFollows();
  return useMemo(
    () =>
      new Set(
        follows.filter(follow => follow.eventId === eventId).map(({id}) => id),
      ),
    [follows, eventId],
  );
}
