const TEAM_IDS = new Set<string>();

// TODO: implement.
export const useFollowedTeamIds: (
  eventId: string,
) => ReadonlySet<string> = () => TEAM_IDS;
