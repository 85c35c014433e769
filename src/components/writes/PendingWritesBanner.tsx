import {useNavigation} from '@react-navigation/native';
import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import Danger from 'iconsax-react-native/dist/esm/Danger';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDelayedFlag} from '../../hooks/runtime/useDelayedFlag';
import {useIsOnline} from '../../hooks/runtime/useIsOnline';
import {useWriteQueueState} from '../../hooks/writes/useWriteQueueState';
import type {RootNavigation} from '../../navigation/types';
import {TONES} from '../../theme/tones';
import {joinClasses} from '../../utils/joinClasses';
import {selectEditedWrite} from '../../writes/writeQueueState';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A write that the server accepts within this time never shows the banner. */
const APPEARANCE_DELAY_MS = 1500;

/** Links a director screen to the PendingWrites screen while any write is unsent. */
export default function PendingWritesBanner(): ReactElement | null {
  const {t} = useTranslation('writes');
  const navigation = useNavigation<RootNavigation>();
  const isOnline = useIsOnline();
  const writes = useWriteQueueState(state => state.writes);
  const editedWrite = useWriteQueueState(selectEditedWrite);
  const isDelayed = useDelayedFlag(writes.length > 0, APPEARANCE_DELAY_MS);

  const hasRefusal = writes.some(write => write.refusal);
  const isVisible = writes.length > 0 && (hasRefusal || isDelayed || !isOnline);
  if (!isVisible) {
    return null;
  }

  const {backgroundClass, color} = TONES[hasRefusal ? 'danger' : 'caution'];
  const refusalLabel = editedWrite ? t('correcting') : t('needsAttention');
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('PendingWrites', undefined, {pop: true})
      }
      className={joinClasses(
        'mb-3 min-h-11 flex-row items-center gap-2 rounded-card px-4 py-2',
        backgroundClass,
      )}>
      <Icon
        icon={hasRefusal ? Danger : Clock}
        size={18}
        color={color}
        isFilled
      />
      <Text
        aria-live="polite"
        variant="captionStrong"
        color={color}
        className="flex-1">
        {hasRefusal ? refusalLabel : t('waitingCount', {count: writes.length})}
      </Text>
      <Icon icon={ArrowRight2} size={16} color={color} />
    </Touchable>
  );
}
