import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {readStoredValue, writeStoredValue} from '../../database/storedValues';
import {useAppRuntime} from '../../hooks/runtime/useAppRuntime';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import AlertPermissionSheet from './AlertPermissionSheet';
import StarIcon from './StarIcon';

const WAS_PERMISSION_EXPLAINED_KEY = 'wasAlertPermissionExplained';

interface Props {
  eventId: string;
  teamId: string;
  teamName: string;
  variant?: 'star' | 'button';
}

export default function FollowButton({
  eventId,
  teamId,
  teamName,
  variant = 'star',
}: Props): ReactElement {
  const {t} = useTranslation('follows');
  const {followList, services} = useAppRuntime();
  const isFollowed = useStore(followList.store, ({follows}) =>
    follows.some(({id}) => id === teamId),
  );
  const [isExplainingPermission, setIsExplainingPermission] = useState(false);
  const label = t(isFollowed ? 'unfollowTeam' : 'followTeam', {team: teamName});

  async function followTeam(): Promise<void> {
    const {alerts, database} = services;
    await followList.followTeam(eventId, teamId);
    const wasExplained = await readStoredValue(
      database,
      WAS_PERMISSION_EXPLAINED_KEY,
    );
    if (!wasExplained && (await alerts.getPermission()) === 'undetermined') {
      await writeStoredValue(database, WAS_PERMISSION_EXPLAINED_KEY, true);
      setIsExplainingPermission(true);
    }
  }

  const toggleFollow = isFollowed
    ? () => followList.unfollowTeam(teamId)
    : followTeam;

  return (
    <>
      {variant === 'button' ? (
        <Button
          label={t(isFollowed ? 'following' : 'follow')}
          accessibilityLabel={label}
          icon={StarIcon}
          isIconFilled={isFollowed}
          variant={isFollowed ? 'secondary' : 'primary'}
          className="grow"
          onPress={toggleFollow}
        />
      ) : (
        <Touchable
          aria-label={label}
          onPress={toggleFollow}
          className="h-11 w-11 items-center justify-center">
          <Icon
            icon={StarIcon}
            size={18}
            isFilled={isFollowed}
            color={isFollowed ? 'accent-text' : 'foreground-subtle'}
          />
        </Touchable>
      )}
      {isExplainingPermission && (
        <AlertPermissionSheet
          teamName={teamName}
          onClose={() => setIsExplainingPermission(false)}
        />
      )}
    </>
  );
}
