import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import SectionHeader from '../../../components/ui/SectionHeader';
import {getSentTime, type InboxItem} from '../../../hooks/inbox/useInboxItems';
import {useCurrentTime} from '../../../hooks/ui/useCurrentTime';
import type {EventView} from '../../../services/generated/api';
import {formatDate, formatTime, getLocalDate} from '../../../utils/dateFormat';
import {groupBy} from '../../../utils/groupBy';
import AnnouncementCard from './AnnouncementCard';
import NotificationCard from './NotificationCard';

interface Props {
  event: EventView;
  items: InboxItem[];
  newItemIds: string[];
}

/** Lists `items` under the day on which each was sent. */
export default function InboxList({
  event,
  items,
  newItemIds,
}: Props): ReactElement[] {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation();
  const {timeZone} = event.venue;
  const today = getLocalDate(useCurrentTime(), timeZone);
  const itemsByDate = groupBy(items, item =>
    getLocalDate(getSentTime(item), timeZone),
  );

  function renderItem(item: InboxItem): ReactElement {
    const isNew = newItemIds.includes(item.id);
    return item.kind === 'announcement' ? (
      <AnnouncementCard
        key={item.id}
        text={item.payload.text}
        time={formatTime(getSentTime(item), timeZone)}
        isNew={isNew}
      />
    ) : (
      <NotificationCard
        key={item.id}
        notification={item.payload}
        timeZone={timeZone}
        isNew={isNew}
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
