import type {ReactElement} from 'react';

import AlertStatusBanner from '../../components/follows/AlertStatusBanner';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import QueryState from '../../components/states/QueryState';
import {useGetAnnouncements} from '../../hooks/announcements/useGetAnnouncements';
import {useCurrentEvent} from '../../hooks/events/useCurrentEvent';
import {useInboxItems} from '../../hooks/inbox/useInboxItems';
import {useMarkItemsRead} from '../../hooks/inbox/useMarkItemsRead';
import EmptyInbox from './components/EmptyInbox';
import InboxList from './components/InboxList';

export default function InboxScreen(): ReactElement {
  const event = useCurrentEvent();
  const announcementsQuery = useGetAnnouncements(event.id);
  const items = useInboxItems(event.id);
  const newItemIds = useMarkItemsRead(items);

  return (
    <QueryState query={announcementsQuery}>
      {() => (
        <ScreenScrollView onRefresh={announcementsQuery.refetch}>
          <AlertStatusBanner screen="inbox" />
          {items && (
            <InboxList event={event} items={items} newItemIds={newItemIds} />
          )}
          {items?.length === 0 && <EmptyInbox event={event} />}
        </ScreenScrollView>
      )}
    </QueryState>
  );
}
