import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {usePlatformServices} from '../runtime/usePlatformServices';
import type {InboxItem} from './useInboxItems';

/** Marks `items` as read while the calling screen is focused. */
export function useMarkItemsRead(items: InboxItem[] | undefined): void {
  const {inboxItems} = usePlatformServices().database;

  useFocusEffect(
    useCallback(() => {
      const unreadItems = items?.filter(item => !item.isRead) ?? [];
      if (unreadItems.length > 0) {
        inboxItems.save(unreadItems.map(item => ({...item, isRead: true})));
      }
    }, [items, inboxItems]),
  );
}
