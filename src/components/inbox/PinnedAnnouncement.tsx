import ArrowRight2 from 'iconsax-react-native/dist/esm/ArrowRight2';
import VolumeHigh from 'iconsax-react-native/dist/esm/VolumeHigh';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useGetAnnouncements} from '../../hooks/announcements/useGetAnnouncements';
import {useOpenEventTab} from '../../navigation/useOpenEventTab';
import type {EventView} from '../../services/generated/api';
import {MAX_HEADER_FONT_SCALE} from '../../theme/fontScales';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** The first lines of the latest announcement. A press opens the Inbox. */
export default function PinnedAnnouncement({
  event,
}: {
  event: EventView;
}): ReactElement | null {
  const {t} = useTranslation('inbox');
  const openEventTab = useOpenEventTab(event.code);
  const announcement = useGetAnnouncements(event.id).data?.announcements[0];

  if (!announcement) {
    return null;
  }
  return (
    <Touchable
      aria-label={t('pinnedLabel', {text: announcement.text})}
      onPress={() => openEventTab('Inbox')}
      className="min-h-11 flex-row items-center gap-2.5 rounded-field bg-accent-tint px-4 py-2">
      <Icon icon={VolumeHigh} size={18} color="accent-text" isFilled />
      <Text
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="flex-1">
        {announcement.text}
      </Text>
      <Icon icon={ArrowRight2} size={14} color="accent-text" />
    </Touchable>
  );
}
