import ArrowRight from 'iconsax-react-native/dist/esm/ArrowRight';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import Card from '../../../components/ui/Card';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import {formatNamedTimeSlot} from '../../../push/notificationFormat';
import type {
  NamedTimeSlot,
  Notification,
} from '../../../services/generated/api';
import {useIsLargeText} from '../../../theme/useIsLargeText';
import {formatDayAndTime} from '../../../utils/dateFormat';

interface Props {
  change: Notification;
  timeZone: string;
}

export default function TimeSlotChange({
  change: {kind, previousTimeSlot, timeSlot},
  timeZone,
}: Props): ReactElement {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const unscheduledText = t(
    kind === 'cancelled' ? 'game.statuses.cancelled' : 'game.timeToBeAnnounced',
  );

  function formatOnTwoLines({start, fieldName}: NamedTimeSlot): string {
    return `${formatDayAndTime(start, timeZone)}\n${fieldName}`;
  }

  if (!previousTimeSlot || isLargeText) {
    const formatSlot = isLargeText ? formatOnTwoLines : formatNamedTimeSlot;
    return (
      <Card variant="inset" hasPadding={false} className="px-4 py-3">
        {previousTimeSlot && (
          <Text
            variant="caption"
            color="foreground-subtle"
            className="line-through">
            {formatNamedTimeSlot(previousTimeSlot, timeZone)}
          </Text>
        )}
        <Text variant="bodyStrong">
          {timeSlot ? formatSlot(timeSlot, timeZone) : unscheduledText}
        </Text>
      </Card>
    );
  }
  return (
    <Card
      variant="inset"
      hasPadding={false}
      className="flex-row items-center gap-2 px-4 py-3">
      <Text color="foreground-subtle" className="flex-1 line-through">
        {formatOnTwoLines(previousTimeSlot)}
      </Text>
      <Icon icon={ArrowRight} size={16} />
      <Text variant="bodyStrong" className="flex-1 text-right">
        {timeSlot ? formatOnTwoLines(timeSlot) : unscheduledText}
      </Text>
    </Card>
  );
}
