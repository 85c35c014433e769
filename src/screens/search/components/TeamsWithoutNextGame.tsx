import type {ReactElement} from 'react';

import FollowedTeamRow from '../../../components/follows/FollowedTeamRow';
import ListCard from '../../../components/ui/ListCard';
import {useFollowedTeams} from '../../../hooks/follows/useFollowedTeams';

export default function TeamsWithoutNextGame({
  eventId,
}: {
  eventId: string;
}): ReactElement | null {
  const teams = useFollowedTeams(eventId).filter(({nextGame}) => !nextGame);

  if (teams.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {teams.map(({teamId}) => (
        <FollowedTeamRow key={teamId} follow={{id: teamId, eventId}} />
      ))}
    </ListCard>
  );
}
