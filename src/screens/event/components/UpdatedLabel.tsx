import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Text from '../../../components/ui/Text';
import {useCurrentTime} from '../../../hooks/ui/useCurrentTime';
import {MAX_HEADER_FONT_SCALE} from '../../../theme/fontScales';
import {formatPastTime} from '../../../utils/dateFormat';

const RECENT_UPDATE_MS = 60_000;

export default function UpdatedLabel({
  updatedAt,
}: {
  updatedAt: number;
}): ReactElement {
  const {t} = useTranslation('event');
  const now = useCurrentTime();
  return (
    <Text
      variant="caption"
      color="foreground-subtle"
      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      className="min-w-[72px] flex-1 py-1 text-right">
      {now - updatedAt < RECENT_UPDATE_MS
        ? t('schedule.updatedNow')
        : t('schedule.updatedAt', {time: formatPastTime(updatedAt, now)})}
    </Text>
  );
}
