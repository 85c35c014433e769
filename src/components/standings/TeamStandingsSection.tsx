import type {FC} from 'react';

// TODO: implement.
const TeamStandingsSection: FC<{event: object; teamId: string}> = () => null;

export default TeamStandingsSection;
