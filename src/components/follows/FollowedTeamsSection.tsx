import type {FC} from 'react';

// TODO: implement.
const FollowedTeamsSection: FC = () => null;

export default FollowedTeamsSection;
