import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import Text from '../../../components/ui/Text';
import type {QueuedWriteRow} from '../../../database/rows';
import {useEventView} from '../../../hooks/events/useEventView';
import {formatDayAndTime} from '../../../utils/dateFormat';
import {joinDetails} from '../../../utils/joinDetails';

export default function WriteSummary({
  write,
}: {
  write: QueuedWriteRow;
}): ReactElement {
  const {t} = useTranslation('writes');
  const {data: event} = useEventView(write.eventId, 'event');
  const time = formatDayAndTime(write.queuedAt, event?.venue.timeZone);

  return (
    <View className="shrink grow">
      <Text variant="headline">{write.description}</Text>
      <Text variant="caption" color="foreground-subtle">
        {joinDetails(t('queuedAt', {time}), event?.name)}
      </Text>
    </View>
  );
}
