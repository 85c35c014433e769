import {useNavigation} from '@react-navigation/native';
import VolumeHigh from 'iconsax-react-native/dist/esm/VolumeHigh';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import MessageHeader from '../../../components/inbox/MessageHeader';
import Card from '../../../components/ui/Card';
import SectionHeader from '../../../components/ui/SectionHeader';
import Text from '../../../components/ui/Text';
import {getSentTime, type InboxItem} from '../../../hooks/inbox/useInboxItems';
import {useCurrentTime} from '../../../hooks/ui/useCurrentTime';
import type {RootNavigation} from '../../../navigation/types';
import type {EventView} from '../../../services/generated/api';
import {formatDate, formatTime, getLocalDate} from '../../../utils/dateFormat';
import {groupBy} from '../../../utils/groupBy';
import NotificationCard from './NotificationCard';

interface Props {
  event: EventView;
  items: InboxItem[];
}

/** Lists `items` under the day on which each was sent. */
export default function InboxList({event, items}: Props): ReactElement[] {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation<RootNavigation>();
  const {timeZone} = event.venue;
  const today = getLocalDate(useCurrentTime(), timeZone);
  const itemsByDate = groupBy(items, item =>
    getLocalDate(getSentTime(item), timeZone),
  );

  function renderItem(item: InboxItem): ReactElement {
    return item.kind === 'announcement' ? (
      <Card key={item.id} className="gap-3">
        <MessageHeader
          icon={VolumeHigh}
          tone="accent"
          title={t('announcementTitle')}
          subtitle={t('announcementSubtitle')}
          time={formatTime(getSentTime(item), timeZone)}
        />
        <Text selectable>{item.payload.text}</Text>
      </Card>
    ) : (
      <NotificationCard
        key={item.id}
        notification={item.payload}
        timeZone={timeZone}
        onPress={() =>
          navigation.navigate('Game', {
            code: event.code,
            gameId: item.payload.change.gameId,
          })
        }
      />
    );
  }

  return [...itemsByDate].map(([date, dayItems]) => (
    <Fragment key={date}>
      <SectionHeader
        variant="title"
        title={date === today ? t('today') : formatDate(date)}
      />
      {dayItems.map(renderItem)}
    </Fragment>
  ));
}
