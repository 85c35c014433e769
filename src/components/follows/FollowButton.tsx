import type {FC} from 'react';

// TODO: implement.
const FollowButton: FC<{
  eventId: string;
  teamId: string;
  teamName: string;
  variant?: 'star' | 'button';
}> = () => null;

export default FollowButton;
