import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {useFollowTeam} from '../../hooks/follows/useFollowTeam';
import {useAppRuntime} from '../../hooks/runtime/useAppRuntime';
import {useIsLargeText} from '../../theme/useIsLargeText';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import StarIcon from './StarIcon';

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
  const {followList} = useAppRuntime();
  const followTeam = useFollowTeam(eventId);
  const isFollowed = useStore(followList.store, ({follows}) =>
    follows.some(({id}) => id === teamId),
  );
  const isLargeText = useIsLargeText();
  const label = t(isFollowed ? 'unfollowTeam' : 'followTeam', {team: teamName});

  function toggleFollow(): Promise<void> {
    return isFollowed
      ? followList.unfollowTeam(teamId)
      : followTeam({id: teamId, name: teamName});
  }

  return variant === 'button' ? (
    <Button
      label={t(isFollowed ? 'following' : 'follow')}
      accessibilityLabel={label}
      icon={StarIcon}
      isIconFilled={isFollowed}
      variant={isFollowed ? 'accentTonal' : 'primary'}
      size="small"
      className="grow"
      onPress={toggleFollow}
    />
  ) : (
    <Touchable
      aria-label={label}
      onPress={toggleFollow}
      className="h-11 w-11 items-center justify-center rounded-full">
      <Icon
        icon={StarIcon}
        size={isLargeText ? 26 : 18}
        isFilled={isFollowed}
        color={isFollowed ? 'accent-text' : 'foreground-subtle'}
      />
    </Touchable>
  );
}
