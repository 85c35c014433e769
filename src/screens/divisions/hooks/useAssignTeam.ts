import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useEventNames} from '../../../hooks/events/useEventNames';
import {useQueuedWrite} from '../../../hooks/writes/useQueuedWrite';
import type {Team} from '../../../services/generated/api';
import type {TeamAssignment} from '../../../writes/definitions/teamWrites';

export type AssignTeam = (team: Team, assignment: TeamAssignment) => void;

/** Returns a function that moves a team and announces the result to screen readers. */
export function useAssignTeam(eventId: string): AssignTeam {
  const {t} = useTranslation('teams');
  const names = useEventNames(eventId);
  const {mutate} = useQueuedWrite('assignTeam', eventId);

  return useCallback(
    (team, assignment) => {
      const {divisionId, poolId} = assignment;
      if (divisionId === team.divisionId && poolId === team.poolId) {
        return;
      }
      const destination =
        names.getPoolName(poolId) || names.getDivisionName(divisionId);
      const message = t('team.moved', {name: team.name, destination});
      mutate(
        {team, assignment},
        {onSuccess: () => AccessibilityInfo.announceForAccessibility(message)},
      );
    },
    [mutate, names, t],
  );
}
