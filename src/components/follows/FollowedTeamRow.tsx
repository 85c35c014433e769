import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FollowRow} from '../../database/rows';
import {useGetEvent} from '../../hooks/events/useGetEvent';
import type {RootNavigation} from '../../navigation/types';
import {useIsLargeText} from '../../theme/useIsLargeText';
import Skeleton from '../states/Skeleton';
import TeamMonogram from '../teams/TeamMonogram';
import ListRow from '../ui/ListRow';
import FollowButton from './FollowButton';

export default function FollowedTeamRow({
  follow,
}: {
  follow: FollowRow;
}): ReactElement {
  const {id: teamId, eventId} = follow;
  const {t} = useTranslation('follows');
  const navigation = useNavigation<RootNavigation>();
  const {data: event, isLoading, isNotFound} = useGetEvent(eventId);
  const isLargeText = useIsLargeText();

  if (isLoading) {
    return <Skeleton className="my-3 h-10" />;
  }
  const team = event?.teams.find(({id}) => id === teamId);
  const title =
    team?.name ?? t(event || isNotFound ? 'removedTeam' : 'unavailableTeam');
  return (
    <ListRow
      title={title}
      subtitle={event?.name}
      leading={!isLargeText && <TeamMonogram teamName={team?.name} />}
      trailing={
        <FollowButton eventId={eventId} teamId={teamId} teamName={title} />
      }
      onPress={
        event &&
        team &&
        (() => navigation.navigate('Team', {code: event.code, teamId}))
      }
    />
  );
}
