import CalendarAdd from 'iconsax-react-native/dist/esm/CalendarAdd';
import CalendarEdit from 'iconsax-react-native/dist/esm/CalendarEdit';
import CalendarRemove from 'iconsax-react-native/dist/esm/CalendarRemove';
import CalendarTick from 'iconsax-react-native/dist/esm/CalendarTick';
import Clock from 'iconsax-react-native/dist/esm/Clock';
import type {ReactElement} from 'react';

import MessageHeader from '../../../components/inbox/MessageHeader';
import Card from '../../../components/ui/Card';
import type {IconComponent} from '../../../components/ui/Icon';
import {
  formatAlertBody,
  formatNotificationTitle,
  formatOpponent,
} from '../../../push/notificationFormat';
import type {
  NotificationKind,
  NotificationView,
} from '../../../services/generated/api';
import type {Tone} from '../../../theme/tones';
import {formatTime} from '../../../utils/dateFormat';
import TimeSlotChange from './TimeSlotChange';

const BADGES: Record<NotificationKind, {icon: IconComponent; tone: Tone}> = {
  moved: {icon: CalendarEdit, tone: 'caution'},
  postponed: {icon: Clock, tone: 'caution'},
  scheduled: {icon: CalendarTick, tone: 'accent'},
  cancelled: {icon: CalendarRemove, tone: 'danger'},
  assigned: {icon: CalendarAdd, tone: 'rule'},
};

interface Props {
  notification: NotificationView;
  timeZone: string;
  isNew: boolean;
  onPress: () => void;
}

export default function NotificationCard({
  notification,
  timeZone,
  isNew,
  onPress,
}: Props): ReactElement {
  const title = formatNotificationTitle(notification);

  return (
    <Card
      aria-label={`${title}. ${formatAlertBody(notification, timeZone)}`}
      onPress={onPress}
      className="gap-3">
      <MessageHeader
        {...BADGES[notification.change.kind]}
        title={title}
        subtitle={formatOpponent(notification)}
        time={formatTime(notification.createdAt, timeZone)}
        isNew={isNew}
      />
      <TimeSlotChange change={notification.change} timeZone={timeZone} />
    </Card>
  );
}
