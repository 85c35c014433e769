import Clock from 'iconsax-react-native/dist/esm/Clock';
import Trash from 'iconsax-react-native/dist/esm/Trash';
import VolumeHigh from 'iconsax-react-native/dist/esm/VolumeHigh';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import MessageHeader from '../../../components/inbox/MessageHeader';
import Card from '../../../components/ui/Card';
import IconButton from '../../../components/ui/IconButton';
import Text from '../../../components/ui/Text';
import type {Announcement} from '../../../services/generated/api';
import {formatDayAndTime} from '../../../utils/dateFormat';

interface Props {
  announcement: Announcement;
  timeZone: string;
  isQueued: boolean;
  onDelete: (() => void) | undefined;
}

export default function AnnouncementHistoryCard({
  announcement: {text, sendAt, sentAt},
  timeZone,
  isQueued,
  onDelete,
}: Props): ReactElement {
  const {t} = useTranslation('announcements');
  const storedStatus = sentAt ? 'sent' : 'scheduled';
  const status = isQueued ? 'queued' : storedStatus;
  return (
    <Card className="gap-3">
      <MessageHeader
        icon={status === 'sent' ? VolumeHigh : Clock}
        tone={status === 'sent' ? 'accent' : 'caution'}
        title={t(`history.statuses.${status}`)}
        subtitle={formatDayAndTime(sentAt ?? sendAt, timeZone)}
        trailing={
          onDelete && (
            <IconButton
              icon={Trash}
              variant="plain"
              label={t('history.delete')}
              onPress={onDelete}
            />
          )
        }
      />
      <Text selectable>{text}</Text>
    </Card>
  );
}
