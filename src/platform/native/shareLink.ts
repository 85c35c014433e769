import {Platform, Share} from 'react-native';

import type {SharedLink, ShareResult} from '../PlatformServices';

export async function shareLink({
  title,
  url,
}: SharedLink): Promise<ShareResult> {
  // Android ignores `url`, so the link goes into the message there.
  const {action} = await Share.share(
    Platform.OS === 'android'
      ? {title, message: `${title}\n${url}`}
      : {message: title, url},
  );
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}
