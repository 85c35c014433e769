import CloudCross from 'iconsax-react-native/dist/esm/CloudCross';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useIsOnline} from '../../hooks/runtime/useIsOnline';
import {useCurrentTime} from '../../hooks/ui/useCurrentTime';
import {MAX_HEADER_FONT_SCALE} from '../../theme/fontScales';
import {formatPastTime} from '../../utils/dateFormat';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

export default function LastUpdatedLine({
  updatedAt,
}: {
  updatedAt: number;
}): ReactElement {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const time = formatPastTime(updatedAt, useCurrentTime());
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 px-5 pb-3">
      <Icon icon={CloudCross} size={16} color="foreground-subtle" />
      <Text
        variant="caption"
        color="foreground-subtle"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        className="shrink">
        {t(isOnline ? 'states.outdated' : 'states.offline', {time})}
      </Text>
    </View>
  );
}
