import {useInboxItems} from './useInboxItems';

export function useUnreadCount(eventId: string): number {
  return useInboxItems(eventId)?.filter(item => !item.isRead).length ?? 0;
}
