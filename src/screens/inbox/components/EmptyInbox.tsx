import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import FollowTeamSheet from '../../../components/follows/FollowTeamSheet';
import EmptyState from '../../../components/states/EmptyState';
import {useFollowedTeamIds} from '../../../hooks/follows/useFollowedTeamIds';
import {useOpenEventTab} from '../../../navigation/useOpenEventTab';
import type {EventView} from '../../../services/generated/api';

export default function EmptyInbox({event}: {event: EventView}): ReactElement {
  const {t} = useTranslation('inbox', {keyPrefix: 'empty'});
  const openEventTab = useOpenEventTab(event.code);
  const followedTeamIds = useFollowedTeamIds(event.id);
  const [isSelectingTeam, setIsSelectingTeam] = useState(false);

  if (followedTeamIds.size > 0 || event.teams.length === 0) {
    return (
      <EmptyState
        artwork="inbox"
        title={t('title')}
        message={t('withFollows.message')}
        action={{
          label: t('withFollows.action'),
          onPress: () => openEventTab('Schedule'),
        }}
      />
    );
  }
  return (
    <>
      <EmptyState
        artwork="inbox"
        title={t('title')}
        message={t('withoutFollows.message')}
        action={{
          label: t('withoutFollows.action'),
          onPress: () => setIsSelectingTeam(true),
        }}
      />
      {isSelectingTeam && (
        <FollowTeamSheet
          event={event}
          onClose={() => setIsSelectingTeam(false)}
        />
      )}
    </>
  );
}
