import {useMemo} from 'react';

import type {InboxItemRow} from '../../database/rows';
import type {
  Announcement,
  NotificationKind,
  NotificationView,
} from '../../services/generated/api';
import {useGetAnnouncements} from '../announcements/useGetAnnouncements';
import {useTableRows} from '../database/useTableRows';
import {usePlatformServices} from '../runtime/usePlatformServices';

export type InboxItem = InboxItemRow &
  (
    | {kind: 'announcement'; payload: Announcement}
    | {kind: NotificationKind; payload: NotificationView}
  );

export function getSentTime(item: InboxItem): string {
  return item.kind === 'announcement'
    ? (item.payload.sentAt ?? item.payload.sendAt)
    : item.payload.createdAt;
}

/**
 * Returns the event's announcements and this device's notifications, newest first, or undefined
 * until the device's database is read. The server's list decides which announcements exist; a
 * stored announcement only records that it was read.
 */
export function useInboxItems(eventId: string): InboxItem[] | undefined {
  const storedItems = useTableRows(
    usePlatformServices().database.inboxItems,
  ) as InboxItem[] | undefined;
  const announcements = useGetAnnouncements(eventId).data?.announcements;

  return useMemo(() => {
    if (!storedItems) {
      return undefined;
    }
    const storedIds = new Set(storedItems.map(({id}) => id));
    const notificationItems = storedItems.filter(
      item => item.eventId === eventId && item.kind !== 'announcement',
    );
    const announcementItems = (announcements ?? []).map(
      (announcement): InboxItem => ({
        id: announcement.id,
        eventId,
        kind: 'announcement',
        payload: announcement,
        receivedAt: Date.parse(announcement.sendAt),
        isRead: storedIds.has(announcement.id),
      }),
    );
    return [...announcementItems, ...notificationItems].sort(
      (first, second) =>
        Date.parse(getSentTime(second)) - Date.parse(getSentTime(first)),
    );
  }, [storedItems, announcements, eventId]);
}
